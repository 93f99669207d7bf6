import { randomInt } from 'node:crypto';

import { SERVER_URL } from '../../playwright.config';

/** The server sends one code a minute to a number, so each test needs its own. */
export const generatePhone = () => `+234803${randomInt(1_000_000, 10_000_000)}`;

export async function fetchSmsCode(phone) {
  const response = await fetch(`${SERVER_URL}/dev/sms/latest?${new URLSearchParams({ phone })}`);
  return (await response.json()).code;
}
