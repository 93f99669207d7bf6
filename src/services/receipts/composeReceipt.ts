import type { TFunction } from 'i18next';

import { selectBusinessProfile } from '../../database/businessProfile';
import { selectCustomer } from '../../database/customers';
import { selectDepositAmount } from '../../database/transactions';
import { describeItem } from '../../domain/describeItem';
import { formatNaira } from '../../domain/money';
import { formatPhone } from '../../domain/phone';
import type { BusinessProfile, Customer, Transaction } from '../../domain/records';
import { getTransactionKind } from '../../domain/transactionKinds';
import { formatDate, formatTime } from '../../i18n/dateFormat';
import type { LedgerContext } from '../ledger/context';

const REFERENCE_LENGTH = 8;

interface ReceiptDetails {
  transaction: Transaction;
  customer: Customer | null;
  profile: BusinessProfile;
  depositKobo: number;
  now: number;
}

export function hasReceipt(transaction: Transaction): boolean {
  const kind = getTransactionKind(transaction);
  return kind === 'sale' || kind === 'credit_sale' || kind === 'payment';
}

export function readReceiptDetails(
  { database, getCurrentTime }: LedgerContext,
  transaction: Transaction,
): Promise<ReceiptDetails> {
  const { customerId, type } = transaction;
  return database.read(async (connection) => ({
    transaction,
    customer: customerId === null ? null : await selectCustomer(connection, customerId),
    profile: await selectBusinessProfile(connection),
    depositKobo: type === 'credit_sale' ? await selectDepositAmount(connection, transaction) : 0,
    now: getCurrentTime(),
  }));
}

/** Writes a plain-text receipt in the language of `t`. */
export function composeReceipt(t: TFunction, details: ReceiptDetails): string {
  const { transaction, customer, profile } = details;
  const { id, occurredAt } = transaction;
  const paragraphs = [
    [profile.name, profile.phone && formatPhone(profile.phone)],
    [
      t('receipt.title', { reference: id.slice(0, REFERENCE_LENGTH).toUpperCase() }),
      t('dates.dayAndTime', { day: formatDate(t, occurredAt), time: formatTime(t, occurredAt) }),
      customer && t('receipt.customer', { name: customer.name }),
    ],
    listAmountLines(t, details),
    listBalanceLines(t, details),
    [t('receipt.thanks')],
  ];
  return paragraphs
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}

function listAmountLines(t: TFunction, { transaction, depositKobo }: ReceiptDetails) {
  const { type, paymentMethod } = transaction;
  const amount = formatNaira(transaction.amount);
  return [
    describeItem(transaction),
    t(type === 'credit_sale' ? 'receipt.onCredit' : 'receipt.paid', { amount }),
    paymentMethod && t('receipt.method', { method: t(`ledger.methods.${paymentMethod}`) }),
    depositKobo > 0 ? t('receipt.paid', { amount: formatNaira(depositKobo) }) : null,
  ];
}

/** The balance is the current one, and is dated, because a receipt can be shared days later. */
function listBalanceLines(t: TFunction, { customer, profile, now }: ReceiptDetails) {
  if (customer === null) return [];
  const values = { day: formatDate(t, now), amount: formatNaira(Math.abs(customer.balance)) };
  const paymentInstructions = customer.balance > 0 ? profile.paymentInstructions : null;
  return [
    t(customer.balance < 0 ? 'receipt.overpaid' : 'receipt.balance', values),
    paymentInstructions && t('shop.howToPayLine', { text: paymentInstructions }),
  ];
}
