import type { SmsGateway } from './gateway.js';

const REQUEST_TIMEOUT_MS = 10_000;
/** A subset of the GSM-7 alphabet. Other text is sent as UCS-2. */
const GSM_TEXT_PATTERN = /^[A-Za-z0-9 .,:'!?-]*$/;

export interface KannelConfig {
  /** The address of smsbox's `/cgi-bin/sendsms`. */
  url: string;
  username: string;
  password: string;
  sender: string;
}

export function createKannelGateway({ url, username, password, sender }: KannelConfig): SmsGateway {
  return {
    async sendSms({ phone, text, validityMinutes }) {
      const parameters = {
        username,
        password,
        from: sender,
        to: phone,
        text,
        charset: 'UTF-8',
        coding: GSM_TEXT_PATTERN.test(text) ? '0' : '2',
        validity: String(validityMinutes),
      };
      // The URL holds the password and the text, so no error message includes it.
      const requestUrl = new URL(url);
      for (const [name, value] of Object.entries(parameters)) {
        requestUrl.searchParams.set(name, value);
      }

      const response = await fetch(requestUrl, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
      await response.body?.cancel();
      if (response.status !== 202) {
        throw new Error(`Kannel answered with HTTP status ${response.status}`);
      }
    },
  };
}
