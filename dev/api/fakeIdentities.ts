import type { Credentials, Schemas } from '../../src/api/api';
import { ApiError } from '../../src/api/errors';
import { parsePhone } from '../../src/domain/phone';

const RESEND_DELAY_SECONDS = 60;
const CODE_LIFETIME_SECONDS = 600;

export interface Identity {
  kind: 'phone' | 'google';
  value: string;
}

function requirePhone(text: string): string {
  const phone = parsePhone(text);
  if (phone === null) throw new ApiError('invalid_phone', `phone is not a number: ${text}`);
  return phone;
}

export function createFakeIdentities(getCurrentTime: () => number) {
  const codesByPhone = new Map<string, { code: string; sentAt: number }>();
  const getAgeSeconds = (phone: string) =>
    (getCurrentTime() - (codesByPhone.get(phone)?.sentAt ?? -Infinity)) / 1000;
  const getSmsCode = (phone: string) => codesByPhone.get(requirePhone(phone))?.code;

  function requestPhoneCode(request: Schemas['PhoneCodeRequest']) {
    const phone = requirePhone(request.phone);
    const retryAfterSeconds = Math.ceil(RESEND_DELAY_SECONDS - getAgeSeconds(phone));
    if (retryAfterSeconds > 0) {
      throw new ApiError('resend_too_soon', 'a code was just sent', { retryAfterSeconds });
    }
    const code = String(100_000 + Math.floor(Math.random() * 900_000));
    codesByPhone.set(phone, { code, sentAt: getCurrentTime() });
    return { resendAfterSeconds: RESEND_DELAY_SECONDS, expiresInSeconds: CODE_LIFETIME_SECONDS };
  }

  function verifyCredentials(credentials: Credentials): Identity {
    if ('idToken' in credentials) {
      if (credentials.idToken.startsWith('google:')) {
        return { kind: 'google', value: credentials.idToken };
      }
      throw new ApiError('invalid_google_token', 'idToken must start with "google:"');
    }
    const phone = requirePhone(credentials.phone);
    if (getAgeSeconds(phone) > CODE_LIFETIME_SECONDS) {
      throw new ApiError('code_expired', 'the code is expired or used');
    }
    if (credentials.code !== getSmsCode(phone)) {
      throw new ApiError('invalid_code', 'code is incorrect');
    }
    codesByPhone.delete(phone);
    return { kind: 'phone', value: phone };
  }

  return { getSmsCode, requestPhoneCode, verifyCredentials };
}
