import type { TFunction } from 'i18next';

import { CATALOGS } from './catalogs';
import { ApiError } from '../api/errors';
import { BackupFileError, MAX_FILE_RECORDS } from '../domain/backup/fileErrors';
import { isLedgerErrorCode, LedgerError } from '../domain/errors';
import { formatNaira, MAX_AMOUNT_KOBO, MIN_AMOUNT_KOBO } from '../domain/money';
import {
  MAX_DESCRIPTION_LENGTH,
  MAX_NAME_LENGTH,
  MAX_PAYMENT_INSTRUCTIONS_LENGTH,
  MAX_QUANTITY,
} from '../domain/validation';

const LIMITS = {
  minAmount: formatNaira(MIN_AMOUNT_KOBO),
  maxAmount: formatNaira(MAX_AMOUNT_KOBO),
  maxNameLength: MAX_NAME_LENGTH,
  maxDescriptionLength: MAX_DESCRIPTION_LENGTH,
  maxPaymentInstructionsLength: MAX_PAYMENT_INSTRUCTIONS_LENGTH,
  maxQuantity: MAX_QUANTITY,
};

function translateErrorCode(t: TFunction, code: string | undefined): string {
  return isLedgerErrorCode(code) ? t(`errors.${code}`, LIMITS) : t('errors.unexpected');
}

/** Translates a form field's error, whose message is a LedgerErrorCode. */
export function translateFieldError(t: TFunction, error: { message?: string } | undefined) {
  return error && translateErrorCode(t, error.message);
}

/** The other codes mean a fault in the app, about which the merchant can do nothing. */
function hasApiMessage(code: string): code is keyof typeof CATALOGS.en.apiErrors {
  return code in CATALOGS.en.apiErrors;
}

/** Translates a thrown value. The error's own message is never shown. */
export function translateError(t: TFunction, error: unknown): string {
  if (error instanceof ApiError && hasApiMessage(error.code)) return t(`apiErrors.${error.code}`);
  if (error instanceof BackupFileError) {
    return t(`backupFile.errors.${error.code}`, { maxRecords: MAX_FILE_RECORDS });
  }
  return translateErrorCode(t, error instanceof LedgerError ? error.code : undefined);
}
