export const LEDGER_ERROR_CODES = [
  'amount_missing',
  'amount_too_small',
  'amount_too_large',
  'amount_misplaced_comma',
  'amount_too_many_decimals',
  'amount_unreadable',
  'amount_exceeds_balance',
  'deposit_exceeds_amount',
  'quantity_invalid',
  'description_too_long',
  'customer_missing',
  'customer_ambiguous',
  'customer_has_balance',
  'name_too_long',
  'phone_invalid',
  'payment_instructions_too_long',
  'record_not_found',
  'storage_full',
  'database_too_new',
] as const;
export type LedgerErrorCode = (typeof LEDGER_ERROR_CODES)[number];

/** An expected failure. Screens translate `code`; `message` is for developers. */
export class LedgerError extends Error {
  override name = 'LedgerError';
  readonly code: LedgerErrorCode;

  constructor(code: LedgerErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}

export function isLedgerErrorCode(value: unknown): value is LedgerErrorCode {
  return LEDGER_ERROR_CODES.some((code) => code === value);
}
