/** A sender who hides the phone number behind a username has only a user id. */
export type WhatsAppAddress = { phone: string } | { userId: string };

export interface WhatsAppClient {
  sendText(address: WhatsAppAddress, text: string): Promise<void>;
}

export interface WhatsAppConnection {
  client: WhatsAppClient;
  appSecret: string;
  verifyToken: string;
}
