import { parsePhoneNumberFromString, type PhoneNumber } from 'libphonenumber-js';

/** libphonenumber also accepts Nigerian fixed-line and toll-free numbers of up to 14 digits. */
const NIGERIAN_MOBILE_PATTERN = /^(7[012]|[89][01])\d{8}$/;
/** Spaces, parentheses, and the direction marks around a number copied from a contact or chat. */
const IGNORED_CHARACTERS = /[\s()\p{Cf}]/gu;

/** Parses a number as typed. Without a country code it is Nigerian. */
export function parsePhone(typedPhone: string): PhoneNumber | null {
  const phone = parsePhoneNumberFromString(typedPhone.replace(IGNORED_CHARACTERS, ''), {
    defaultCountry: 'NG',
    extract: false,
  });
  if (!phone?.isValid()) return null;
  if (phone.country === 'NG' && !NIGERIAN_MOBILE_PATTERN.test(phone.nationalNumber)) return null;
  return phone;
}
