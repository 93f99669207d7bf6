import { MAX_AMOUNT_KOBO, MAX_DESCRIPTION_LENGTH, MAX_NAME_LENGTH } from '../limits.js';
import { LANGUAGE_NAMES } from './parseCommand.js';
import type { DebtDetails, DebtRefusal } from './parseDebt.js';
import type { ReplyCatalog } from './replies/en.js';

const nairaFormat = new Intl.NumberFormat('en-NG', {
  style: 'currency',
  currency: 'NGN',
  trailingZeroDisplay: 'stripIfInteger',
});

export function formatNaira(amountKobo: number): string {
  return nairaFormat.format(amountKobo / 100);
}

export function formatSavedDebt(
  replies: ReplyCatalog,
  { customerName, amount, note, phone }: DebtDetails,
): string {
  const lines = [
    replies.debtSaved(customerName, formatNaira(amount)),
    note,
    phone,
    replies.undoHint,
  ];
  return lines.filter(Boolean).join('\n');
}

export function formatLanguageChoices(replies: ReplyCatalog): string {
  const commands = Object.values(LANGUAGE_NAMES).map((name) => `*language ${name}*`);
  return [replies.chooseLanguage, ...commands].join('\n');
}

export function formatRefusal(replies: ReplyCatalog, reason: DebtRefusal): string {
  switch (reason) {
    case 'payment':
      return replies.payment;
    case 'multipleDebts':
      return replies.multipleDebts;
    case 'ambiguousTotal':
      return replies.ambiguousTotal;
    case 'invalidPhone':
      return replies.invalidPhone;
    case 'nameTooLong':
      return replies.nameTooLong(MAX_NAME_LENGTH);
    case 'noteTooLong':
      return replies.noteTooLong(MAX_DESCRIPTION_LENGTH);
    case 'amountTooLarge':
      return replies.amountTooLarge(formatNaira(MAX_AMOUNT_KOBO));
  }
}
