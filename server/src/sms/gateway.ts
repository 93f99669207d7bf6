export interface SmsMessage {
  /** E.164. */
  phone: string;
  text: string;
  /** The carrier stops attempting delivery after this long. */
  validityMinutes: number;
}

export interface SmsGateway {
  /** Resolves when the gateway has accepted the message, which is before its delivery. */
  sendSms(message: SmsMessage): Promise<void>;
}
