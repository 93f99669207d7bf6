export const SMS_CODE_LENGTH = 6;

/** Whether a proven identity starts a session, or is added to the signed-in account. */
export type CredentialPurpose = 'signIn' | 'link';

/** Keeps the code's digits from typed text, or from a whole pasted SMS. */
export function extractSmsCode(text: string): string {
  return /\d{6}/.exec(text)?.[0] ?? text.replace(/\D/g, '').slice(0, SMS_CODE_LENGTH);
}
