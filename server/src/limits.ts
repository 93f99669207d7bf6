const MEBIBYTE = 1024 * 1024;

// Text lengths count Unicode code points.
export const MAX_NAME_LENGTH = 60;
export const MAX_DESCRIPTION_LENGTH = 140;
export const MAX_PAYMENT_INSTRUCTIONS_LENGTH = 200;
export const MAX_AMOUNT_KOBO = 10_000_000_000;

export const MAX_JSON_BODY_BYTES = 64 * 1024;
export const MAX_WEBHOOK_BODY_BYTES = 3 * MEBIBYTE;

export const MAX_PAGE_RECORDS = 1000;
export const MAX_PAGE_BYTES = 2 * MEBIBYTE;
export const MAX_ACCOUNT_RECORDS = 2_000_000;

export const MAX_VOICE_DURATION_MS = 60_000;
export const MAX_VOICE_FILE_BYTES = 2 * MEBIBYTE;
export const MAX_ACCOUNT_VOICE_BYTES = 2048 * MEBIBYTE;

export const MAX_PENDING_DEBTS = 500;
/** In a message to the bot, a smaller number is a quantity. */
export const MIN_BOT_AMOUNT_KOBO = 5000;
export const LINK_CODE_LIFETIME_MINUTES = 10;
