import { subDays } from 'date-fns/subDays';

import { createRandom } from './random';
import { EXPENSES, GOODS, type DemoCustomer } from './shopData';
import { getDayStart } from '../../src/domain/dates';
import { KOBO_PER_NAIRA } from '../../src/domain/money';
import type { TransactionFields } from '../../src/domain/records';

const SEED = 7;
const DAY_COUNT = 92;
const HOUR_MS = 3_600_000;
const OPENING_HOUR = 7;
const CLOSING_HOUR = 19;
const CREDIT_PROBABILITY = 0.09;

type DemoRow = Partial<TransactionFields> & Pick<TransactionFields, 'type' | 'amount'>;
type Random = ReturnType<typeof createRandom>;

type StoredCustomer = DemoCustomer & { id: string };

const ROW_DEFAULTS = {
  description: '',
  quantity: null,
  category: null,
  paymentMethod: null,
  customerId: null,
  voiceNoteId: null,
  source: 'manual',
} as const;

/** Returns three months of trading up to `now`, oldest first. */
export function generateDemoTransactions(
  customers: StoredCustomer[],
  now: number,
): Omit<TransactionFields, 'id'>[] {
  const random = createRandom(SEED);
  const debtors = customers.map((customer) => ({ ...customer, balanceKobo: 0 }));

  const openingBalances = customers.flatMap(createOpeningBalances).map((row) => ({
    ...ROW_DEFAULTS,
    occurredAt: subDays(now, DAY_COUNT).getTime(),
    ...row,
  }));
  const tradingRows = Array.from({ length: DAY_COUNT }, (_item, dayIndex) => {
    const rows = [
      ...createExpenses(dayIndex),
      ...debtors.flatMap((debtor) => createPayments(debtor, random)),
      ...Array.from({ length: random.pickInteger(10, 20) }, () => createSale(debtors, random)),
    ];
    const dayStart = getDayStart(subDays(now, DAY_COUNT - 1 - dayIndex).getTime());
    const closesAt = Math.min(now, dayStart + CLOSING_HOUR * HOUR_MS);
    const opensAt = Math.min(dayStart + OPENING_HOUR * HOUR_MS, (dayStart + closesAt) / 2);
    const intervalMs = (closesAt - opensAt) / rows.length;

    return rows.map((row, index) => ({
      ...ROW_DEFAULTS,
      occurredAt: Math.floor(opensAt + (index + random.getFraction()) * intervalMs),
      ...row,
    }));
  }).flat();
  return [...openingBalances, ...tradingRows];
}

/** `balanceKobo` leaves out an opening balance, which therefore stays unpaid. */
type Debtor = StoredCustomer & { balanceKobo: number };

function createOpeningBalances({ id, openingBalance }: StoredCustomer): DemoRow[] {
  if (openingBalance === undefined) return [];
  const amount = openingBalance * KOBO_PER_NAIRA;
  return [{ type: 'credit_sale', source: 'opening_balance', amount, customerId: id }];
}

function createExpenses(dayIndex: number): DemoRow[] {
  return EXPENSES.filter(({ intervalDays }) => dayIndex % intervalDays === 0).map(
    ({ description, category, price }) => ({
      type: 'expense',
      amount: price * KOBO_PER_NAIRA,
      paymentMethod: price > 20_000 ? 'transfer' : 'cash',
      description,
      category,
    }),
  );
}

function createPayments(debtor: Debtor, random: Random): DemoRow[] {
  if (debtor.balanceKobo === 0 || random.getFraction() > debtor.paymentProbability) return [];
  const roundingKobo = 500 * KOBO_PER_NAIRA;
  const partKobo = Math.floor(debtor.balanceKobo / 2 / roundingKobo) * roundingKobo;
  const amount = partKobo > 0 && random.getFraction() < 0.6 ? partKobo : debtor.balanceKobo;
  debtor.balanceKobo -= amount;
  const paymentMethod = random.pickItem(['cash', 'transfer'] as const);
  return [{ type: 'payment', amount, paymentMethod, customerId: debtor.id }];
}

function createSale(debtors: Debtor[], random: Random): DemoRow {
  // Picking from a random prefix favours the popular goods.
  const goods = random.pickItem(GOODS.slice(0, random.pickInteger(3, GOODS.length + 6)));
  const quantity = random.pickInteger(1, goods.maxQuantity);
  const amount = goods.price * quantity * KOBO_PER_NAIRA;
  const sale = { description: goods.description, quantity, amount };

  if (random.getFraction() > CREDIT_PROBABILITY) {
    const paymentMethod = random.pickItem(['cash', 'cash', 'cash', 'transfer', 'pos'] as const);
    return { ...sale, type: 'sale', paymentMethod };
  }
  const debtor = random.pickItem(debtors);
  debtor.balanceKobo += amount;
  return { ...sale, type: 'credit_sale', customerId: debtor.id };
}
