import type { Executor } from '../database/connection.js';
import type { Dependencies } from '../dependencies.js';
import { ApiError } from '../errors.js';
import { LINK_CODE_LIFETIME_MINUTES } from '../limits.js';
import {
  computeKeyedHash,
  generateCode,
  generateToken,
  hashToken,
  normalizeCode,
} from '../secrets.js';
import { addSeconds, SECONDS_PER_MINUTE } from '../time.js';
import type { BotLinkResult } from './schemas.js';
import { redeemLinkCode, updateSender } from './senderQueries.js';

/** Without the look-alikes 0, O, 1, I and L. */
const LINK_CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
const LINK_CODE_LENGTH = 8;

/** Replaces the sender's previous code. */
export async function issueLinkCode(
  { tokenSecret, getCurrentTime }: Dependencies,
  executor: Executor,
  senderId: string,
): Promise<string> {
  const code = generateCode(LINK_CODE_ALPHABET, LINK_CODE_LENGTH);
  await updateSender(executor, senderId, {
    linkCodeHash: computeKeyedHash(tokenSecret, 'link-code', code),
    linkCodeExpiresAt: addSeconds(
      getCurrentTime(),
      LINK_CODE_LIFETIME_MINUTES * SECONDS_PER_MINUTE,
    ),
  });
  return code;
}

export async function linkSender(
  { database, tokenSecret, getCurrentTime }: Dependencies,
  typedCode: string,
): Promise<BotLinkResult> {
  const botToken = generateToken();
  const hashes = {
    linkCodeHash: computeKeyedHash(tokenSecret, 'link-code', normalizeCode(typedCode)),
    tokenHash: hashToken(botToken),
  };
  if (!(await redeemLinkCode(database, hashes, getCurrentTime()))) {
    throw new ApiError('invalid_link_code', 'code is unknown, used or expired');
  }
  return { botToken };
}

export async function unlinkSender({ database }: Dependencies, senderId: string) {
  await updateSender(database, senderId, { tokenHash: null });
}
