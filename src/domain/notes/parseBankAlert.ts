import { convertToKobo, parseDigits } from './digits';
import { extractCategory } from './extractDetails';
import type { ParsedNote } from './parsedNote';
import { readTerms } from './readTerms';

const NUMBER = String.raw`(\d+(?:,\d{3})*(?:\.\d{1,2})?)`;
const CURRENCY = String.raw`(?:NGN|₦|\bN)`;
const LABEL =
  '(?:acc(?:t|ount)?|amt|amount|desc?|description|narration|remarks?|date|dt|time|txn|ref|total|' +
  String.raw`(?:avail(?:able)?\.? ?)?bal(?:ance)?|[cd]r(?: amt)?) ?:`;

const FIELD_LABELS = new RegExp(LABEL, 'gi');

/** Wording that a bank uses and a trader does not. */
const ALERT_SIGNATURES = [
  /[*x]{2,}\d{2}/i,
  /\b(?:amt|acc(?:t|ount)?) ?:/i,
  /\.\d\d ?[CD]R\b/,
  /\bbal(?:ance)?:? ?NGN/i,
  /\b(?:credit|debit) alert/i,
  /\b(?:been|was|is|acct|account) (?:credited|debited)/i,
  /\byou(?: have|['’]ve)? (?:just |successfully )?(?:received|sent|transferred)/i,
];
const NARRATION = new RegExp(
  String.raw`\b(?:desc?|description|narration|remarks?) ?: ?(.*?)[. ]*(?=\b${LABEL}|$)`,
  'i',
);
const BALANCE_OR_FEE = new RegExp(
  String.raw`\b(?:bal(?:ance)?|total|fee|vat)\b\D{0,16}${NUMBER}(?: ?[CD]R\b)?`,
  'gi',
);
const DIRECTION = /(?:\b|\d)(?:(credit(?:ed)?|cr|received)|debit(?:ed)?|dr|sent|transferred)\b/i;

/** In order of reliability. */
const AMOUNT_PATTERNS = [
  new RegExp(String.raw`\b(?:amt|amount)\D{0,8}${NUMBER}`, 'i'),
  new RegExp(String.raw`${CURRENCY}[ -]*${NUMBER}(?![\d.]*[km]\b)`, 'i'),
  /(\d+(?:,\d{3})*\.\d\d)(?![.\d]\d)/,
  /\balert\D*(\d[\d,]*(?:\.\d+)?(?:k\d*|m)?)\b/i,
];

/** Reads a bank's SMS on one line. Returns null for any other text. */
export function parseBankAlert(text: string): ParsedNote | null {
  if (!ALERT_SIGNATURES.some((pattern) => pattern.test(text))) return null;

  // Pasting into a single-line field can drop the line breaks between fields.
  const alertText = text.replace(FIELD_LABELS, ' $&');
  // A narration can hold "DR" as a title, and a balance has its own amount and CR or DR.
  const transactionText = alertText.replace(NARRATION, ' ').replace(BALANCE_OR_FEE, ' ');
  const direction = DIRECTION.exec(transactionText);
  const isDebit = direction ? direction[1] === undefined : /(?:NGN|:) ?-\d/.test(transactionText);
  const description = NARRATION.exec(alertText)?.[1] || null;

  return {
    type: isDebit ? 'expense' : 'sale',
    isTypeStated: isDebit || direction !== null,
    amountKobo: findAmount(transactionText),
    unitPriceKobo: null,
    quantity: null,
    customerName: null,
    description,
    category: isDebit && description ? extractCategory(readTerms(description, [])) : null,
    paymentMethod: 'transfer',
  };
}

function findAmount(text: string): number | null {
  const digits = AMOUNT_PATTERNS.map((pattern) => pattern.exec(text)?.[1]).find(Boolean);
  return digits ? convertToKobo(parseDigits(digits.toLowerCase())) : null;
}
