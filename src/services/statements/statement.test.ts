import { paginateStatement } from './paginateStatement';
import { readStatement } from './readStatement';
import { renderStatement } from './renderStatement';
import { createTestLedger } from '../../../tests/helpers/testLedger';
import { NOW, parseLocalTime } from '../../../tests/helpers/time';
import { seedYorubaLedger } from '../../../tests/helpers/yorubaLedger';
import { getDayRange } from '../../domain/dates';
import { createI18n } from '../../i18n/createI18n';
import { deleteTransaction } from '../ledger/deletion';
import { saveBusinessProfile } from '../ledger/saveBusinessProfile';

const { t } = createI18n('en');
const FONTS = { regular: 'AAAA', semibold: 'BBBB' };
const FIFTH_OF_JANUARY = getDayRange(parseLocalTime('2027-01-05 12:00'));

let ledger;
beforeEach(async () => {
  ledger = await createTestLedger();
});

const addCreditSaleAt = (time, amountKobo) =>
  ledger.addCreditSale('Ada', amountKobo, { occurredAt: parseLocalTime(time) });

async function renderHtml(customerId, range = null) {
  return renderStatement(t, await readStatement(ledger, customerId, range), FONTS);
}

describe('readStatement', () => {
  it('bounds the range at local midnight', async () => {
    const { customerId } = await addCreditSaleAt('2027-01-04 23:59', 1_00);
    await addCreditSaleAt('2027-01-05 00:00', 20_00);
    await addCreditSaleAt('2027-01-05 23:59', 300_00);
    await addCreditSaleAt('2027-01-06 00:00', 4_000_00);

    expect(await readStatement(ledger, customerId, FIFTH_OF_JANUARY)).toMatchObject({
      openingKobo: 1_00,
      rows: [{ runningBalance: 21_00 }, { runningBalance: 321_00 }],
      closingKobo: 321_00,
    });
  });

  it('lists a credit sale before its deposit', async () => {
    const deposit = { amountKobo: 4_000_00, paymentMethod: 'cash' };
    const { customerId } = await ledger.addCreditSale('Ada', 10_000_00, { deposit });

    const { rows } = await readStatement(ledger, customerId, null);

    expect(rows.map((row) => row.runningBalance)).toEqual([10_000_00, 6_000_00]);
  });

  it('runs from the first record to today without a range', async () => {
    const { customerId } = await addCreditSaleAt('2027-01-05 09:00', 500_00);

    const { range } = await readStatement(ledger, customerId, null);

    expect(range).toEqual(getDayRange(FIFTH_OF_JANUARY.start, NOW));
  });
});

describe('paginateStatement', () => {
  let statement;
  beforeEach(async () => {
    statement = await readStatement(ledger, await seedYorubaLedger(ledger), null);
  });

  it('puts every row on one page, in order', () => {
    expect(paginateStatement(t, statement).flatMap((page) => page.rows)).toMatchObject(
      statement.rows,
    );
  });

  it('carries the balance from each page to the next', () => {
    const [first, second, third] = paginateStatement(t, statement);

    expect(second.openingKobo).toBe(first.rows.at(-1).runningBalance);
    expect(third).toMatchObject({ openingKobo: second.closingKobo, closingKobo: 25_020_00 });
  });
});

describe('renderStatement', () => {
  it('escapes the text of the shop, the customer and the rows', async () => {
    const text = '<img src="x">&';
    await saveBusinessProfile(ledger, { name: text, phone: null, paymentInstructions: text });
    const { customerId } = await ledger.addCreditSale(text, 500_00, { description: text });

    const html = await renderHtml(customerId);

    expect(html).not.toContain('<img');
    expect(html).toContain('<td class="details">&lt;img src=&quot;x&quot;&gt;&amp;</td>');
  });

  it('keeps the balance over a range without records', async () => {
    const { customerId } = await addCreditSaleAt('2027-01-01 09:00', 500_00);

    const html = await renderHtml(customerId, FIFTH_OF_JANUARY);

    expect(html).toMatch(/No records on these dates.*Closing balance.*₦500/s);
  });

  it('says so when the shop owes the customer', async () => {
    const { id, customerId } = await ledger.addCreditSale('Ada', 500_00);
    await ledger.addPayment(customerId, 500_00);
    await deleteTransaction(ledger, id);

    expect(await renderHtml(customerId)).toMatch(/We owe you<\/dt>\s*<dd>₦500/);
  });
});
