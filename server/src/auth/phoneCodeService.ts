import type { PhoneNumber } from 'libphonenumber-js';
import { runTransaction, type Executor } from '../database/connection.js';
import type { Dependencies } from '../dependencies.js';
import { ApiError } from '../errors.js';
import { DEFAULT_LANGUAGE } from '../languages.js';
import { parsePhone } from '../phoneNumbers.js';
import { computeKeyedHash, generateCode, normalizeCode } from '../secrets.js';
import { addSeconds, countSecondsUntil, SECONDS_PER_DAY, SECONDS_PER_MINUTE } from '../time.js';
import {
  attemptPhoneCode,
  lockPhoneCode,
  revertPhoneCode,
  updatePhoneCode,
  type HashedCode,
  type PhoneCodeRow,
} from './phoneCodeQueries.js';
import type { PhoneCodeRequest, PhoneCodeResponse, PhoneCredentials } from './schemas.js';
import { consumeSmsQuota } from './smsQuota.js';
import { SMS_TEXTS } from './smsText.js';

const CODE_LENGTH = 6;
const CODE_LIFETIME_MINUTES = 10;
const CODE_LIFETIME_SECONDS = CODE_LIFETIME_MINUTES * SECONDS_PER_MINUTE;
const RESEND_DELAY_SECONDS = 60;
const MAX_DAILY_SENDS = 10;

function requirePhone(typedPhone: string): PhoneNumber {
  const phone = parsePhone(typedPhone);
  if (!phone) throw new ApiError('invalid_phone', 'phone is not a valid mobile number');
  return phone;
}

function hashCode(tokenSecret: string, phone: string, code: string): HashedCode {
  return { phone, codeHash: computeKeyedHash(tokenSecret, 'phone-code', `${phone}:${code}`) };
}

/** Returns the row that the code replaces. */
async function storeCodeWithinLimits(
  transaction: Executor,
  hashedCode: HashedCode,
  now: Date,
): Promise<PhoneCodeRow> {
  const previousRow = await lockPhoneCode(transaction, hashedCode.phone);
  const { dailySendCount, dailyWindowEndsAt } =
    previousRow.dailyWindowEndsAt > now
      ? previousRow
      : { dailySendCount: 0, dailyWindowEndsAt: addSeconds(now, SECONDS_PER_DAY) };

  if (dailySendCount >= MAX_DAILY_SENDS) {
    throw new ApiError(
      'daily_code_limit_reached',
      `A number is limited to ${MAX_DAILY_SENDS} codes a day`,
      { retryAfterSeconds: countSecondsUntil(dailyWindowEndsAt, now) },
    );
  }
  if (previousRow.resendAt > now) {
    throw new ApiError(
      'resend_too_soon',
      `A number is limited to 1 code in ${RESEND_DELAY_SECONDS} s`,
      { retryAfterSeconds: countSecondsUntil(previousRow.resendAt, now) },
    );
  }

  await updatePhoneCode(transaction, {
    ...hashedCode,
    expiresAt: addSeconds(now, CODE_LIFETIME_SECONDS),
    attemptCount: 0,
    resendAt: addSeconds(now, RESEND_DELAY_SECONDS),
    dailySendCount: dailySendCount + 1,
    dailyWindowEndsAt,
  });
  return previousRow;
}

/** Never reads the users table, so the outcome cannot reveal whether the number has an account. */
export async function sendPhoneCode(
  { database, tokenSecret, smsCountries, smsHourlyLimit, smsGateway, getCurrentTime }: Dependencies,
  { phone: typedPhone, language = DEFAULT_LANGUAGE }: PhoneCodeRequest,
): Promise<PhoneCodeResponse> {
  const { number: phone, country } = requirePhone(typedPhone);
  if (!country || !smsCountries.includes(country)) {
    throw new ApiError(
      'unsupported_country',
      `phone must be a number in ${smsCountries.join(', ')}`,
    );
  }

  const code = generateCode('0123456789', CODE_LENGTH);
  const hashedCode = hashCode(tokenSecret, phone, code);
  const now = getCurrentTime();
  // One transaction, so that a request refused by either limit counts against neither.
  const previousRow = await runTransaction(database, async (transaction) => {
    const replacedRow = await storeCodeWithinLimits(transaction, hashedCode, now);
    await consumeSmsQuota(transaction, smsHourlyLimit, now);
    return replacedRow;
  });

  try {
    await smsGateway.sendSms({
      phone,
      text: SMS_TEXTS[language](code),
      validityMinutes: CODE_LIFETIME_MINUTES,
    });
  } catch (error) {
    // The quota stays consumed, because a request that timed out may still be sent and billed.
    await revertPhoneCode(database, hashedCode, previousRow);
    throw new ApiError('sms_unavailable', 'The SMS gateway did not accept the message', {
      cause: error,
    });
  }
  return { resendAfterSeconds: RESEND_DELAY_SECONDS, expiresInSeconds: CODE_LIFETIME_SECONDS };
}

/** Consumes the code and returns the number in E.164. */
export async function verifyPhoneCredentials(
  { database, tokenSecret, getCurrentTime }: Dependencies,
  credentials: PhoneCredentials,
): Promise<string> {
  const phone = requirePhone(credentials.phone).number;
  const hashedCode = hashCode(tokenSecret, phone, normalizeCode(credentials.code));

  switch (await attemptPhoneCode(database, hashedCode, getCurrentTime())) {
    case 'match':
      return phone;
    case 'mismatch':
      throw new ApiError('invalid_code', 'code is incorrect');
    case 'no_usable_code':
      throw new ApiError('code_expired', 'The code is expired, used or out of attempts');
  }
}
