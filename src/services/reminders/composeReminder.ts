import type { TFunction } from 'i18next';

import { selectBusinessProfile } from '../../database/businessProfile';
import { selectCustomer } from '../../database/customers';
import { selectStatementRows } from '../../database/statements';
import { getDayRange, getDayStart, parseIsoDate } from '../../domain/dates';
import { formatNaira } from '../../domain/money';
import { formatPhone } from '../../domain/phone';
import type { BusinessProfile, Customer } from '../../domain/records';
import { formatLongDay } from '../../i18n/dateFormat';
import type { LedgerContext } from '../ledger/context';

export const REMINDER_TONES = ['gentle', 'firm'] as const;
export type ReminderTone = (typeof REMINDER_TONES)[number];

export interface ReminderDetails {
  customer: Customer;
  profile: BusinessProfile;
  paidTodayKobo: number;
  now: number;
}

const AFTERNOON_START_HOUR = 12;
const EVENING_START_HOUR = 17;

export function readReminderDetails(
  { database, getCurrentTime }: LedgerContext,
  customerId: string,
): Promise<ReminderDetails> {
  return database.read(async (connection) => {
    const now = getCurrentTime();
    const { rows } = await selectStatementRows(connection, customerId, getDayRange(now));
    const payments = rows.filter((row) => row.type === 'payment');
    return {
      customer: await selectCustomer(connection, customerId),
      profile: await selectBusinessProfile(connection),
      paidTodayKobo: payments.reduce((total, payment) => total + payment.amount, 0),
      now,
    };
  });
}

/** Writes the message in the language of `t`. A sentence whose detail is missing is left out. */
export function composeReminder(t: TFunction, details: ReminderDetails, tone: ReminderTone) {
  const { customer, profile, paidTodayKobo, now } = details;
  const amount = formatNaira(customer.balance);
  const sentences = [
    t(`reminder.greetings.${getDayPeriod(now)}`, { name: customer.name }),
    paidTodayKobo > 0 && t('reminder.paidToday', { amount: formatNaira(paidTodayKobo) }),
    profile.name === null
      ? t(`reminder.${tone}.balance`, { amount })
      : t(`reminder.${tone}.balanceAtShop`, { amount, shop: profile.name }),
    customer.dueDate && describeDueDate(t, parseIsoDate(customer.dueDate), now),
    t(`reminder.${tone}.closing`),
  ];
  const lines = [
    sentences.filter(Boolean).join(' '),
    profile.paymentInstructions && t('shop.howToPayLine', { text: profile.paymentInstructions }),
    profile.phone && t('shop.phoneLine', { phone: formatPhone(profile.phone) }),
  ];
  return lines.filter(Boolean).join('\n');
}

function getDayPeriod(instant: number) {
  const hour = new Date(instant).getHours();
  if (hour < AFTERNOON_START_HOUR) return 'morning';
  return hour < EVENING_START_HOUR ? 'afternoon' : 'evening';
}

function describeDueDate(t: TFunction, dueDay: number, now: number) {
  const day = formatLongDay(t, dueDay);
  return t(dueDay < getDayStart(now) ? 'reminder.wasDue' : 'reminder.isDue', { day });
}
