// The smaller metadata checks lengths only, and accepts a Nigerian number with a digit too many.
import { parsePhoneNumberFromString } from 'libphonenumber-js/max';

const DEFAULT_COUNTRY = 'NG';

/** Returns the E.164 form of a number as typed, or null when it is not a valid number. */
export function parsePhone(text: string): string | null {
  const phoneNumber = parsePhoneNumberFromString(text, DEFAULT_COUNTRY);
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}

/** Formats an E.164 number as Nigerians write it: `0803 000 1122`, or `+233 …` when foreign. */
export function formatPhone(phone: string): string {
  const phoneNumber = parsePhoneNumberFromString(phone);
  if (!phoneNumber) return phone;
  return phoneNumber.country === DEFAULT_COUNTRY
    ? phoneNumber.formatNational()
    : phoneNumber.formatInternational();
}

/** Returns the digits to look for inside E.164 numbers, or null when `query` is not a number. */
export function getPhoneSearchDigits(query: string): string | null {
  if (!/^[\d\s+()-]+$/.test(query)) return null;
  const digits = query.replace(/\D/g, '').replace(/^0(?=\d)/, '');
  return digits === '' ? null : digits;
}
