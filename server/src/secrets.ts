import { createHash, createHmac, randomBytes, randomInt, timingSafeEqual } from 'node:crypto';

/** Separates the uses of `TOKEN_SECRET`, so that a value made for one is useless for another. */
type Purpose = 'access-token-key' | 'refresh-token' | 'phone-code' | 'link-code';

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

export function generateCode(alphabet: string, length: number): string {
  return Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
}

/** Unkeyed, so unsuitable for a code short enough to enumerate: use `computeKeyedHash`. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

export function computeKeyedHash(tokenSecret: string, purpose: Purpose, value = ''): string {
  return createHmac('sha256', tokenSecret).update(`${purpose}:${value}`).digest('base64url');
}

export function isEqualInConstantTime(actual: string, expected: string): boolean {
  return timingSafeEqual(Buffer.from(hashToken(actual)), Buffer.from(hashToken(expected)));
}

/** Removes what people add when they type or paste a code. */
export function normalizeCode(typedCode: string): string {
  return typedCode.replace(/[\s\p{Cf}\p{P}]/gu, '').toUpperCase();
}
