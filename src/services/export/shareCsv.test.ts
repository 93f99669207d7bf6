import sql from 'sql-template-tag';

import { CSV_PAGE_SIZE } from './shareCsv';
import { exportCsvFile, exportCsvRows } from '../../../tests/helpers/csv';
import { createTestLedger } from '../../../tests/helpers/testLedger';
import { NOW, parseLocalTime } from '../../../tests/helpers/time';
import { getPeriodRange } from '../../domain/reports/periods';
import { deleteTransaction } from '../ledger/deletion';

let ledger;
beforeEach(async () => {
  ledger = await createTestLedger();
});

/** Stores the text unchanged, as a restore does. The entry form would remove line breaks. */
async function addSaleWithRawDescription(description) {
  const { id } = await ledger.addSale(100_00);
  await ledger.connection.runStatement(
    sql`UPDATE transactions SET description = ${description} WHERE id = ${id}`,
  );
}

async function addSimultaneousSales(rowCount) {
  for (let index = 1; index <= rowCount; index++) await ledger.addSale(index * 1_00);
}

describe('content', () => {
  it('has a header and one line per transaction, oldest first', async () => {
    await ledger.addSale(1_250_50, { description: 'Rice', quantity: 2.5, paymentMethod: 'pos' });
    await ledger.addExpense(300_00, {
      category: 'transport',
      source: 'note',
      occurredAt: parseLocalTime('2027-01-08 07:05'),
    });

    expect((await exportCsvFile(ledger)).bytes.toString().split('\r\n')).toEqual([
      '\ufeffDate,Time,Type,Amount,In,Out,Quantity,Description,Category,Customer,Payment method,Source',
      '2027-01-08,07:05,Expense,300.00,0.00,300.00,,,Transport,,Cash,A quick note',
      '2027-01-09,16:00,Sale,1250.50,1250.50,0.00,2.5,Rice,,,POS,Typed in',
      '',
    ]);
  });

  it('counts a payment as In, and neither a credit sale nor a write-off', async () => {
    const { customerId } = await ledger.addCreditSale('Ada', 3_000_00);
    await ledger.addPayment(customerId, 1_000_00);
    ledger.clock.now += 60_000;
    await ledger.addPayment(customerId, 500_00, { kind: 'write_off' });

    expect(await exportCsvRows(ledger)).toMatchObject([
      { Type: 'Credit sale', Amount: '3000.00', In: '0.00', Out: '0.00' },
      { Type: 'Payment', Amount: '1000.00', In: '1000.00', Out: '0.00' },
      { Type: 'Written off', Amount: '500.00', In: '0.00', Out: '0.00' },
    ]);
  });

  it('leaves out a deleted transaction', async () => {
    await ledger.addSale(100_00);
    await deleteTransaction(ledger, (await ledger.addSale(200_00)).id);

    expect(await exportCsvRows(ledger)).toMatchObject([{ Amount: '100.00' }]);
  });

  it('translates the header and the labels', async () => {
    await ledger.addSale(100_00);

    expect(await exportCsvRows(ledger, { language: 'ha' })).toMatchObject([
      { 'Kwanan wata': '2027-01-09', Iri: 'Ciniki', 'Hanyar biya': 'Tsaba' },
    ]);
  });

  it('includes the first and last minutes of a month, with their local dates', async () => {
    const times = ['2026-12-31 23:59', '2027-01-01 00:30', '2027-01-31 23:59', '2027-02-01 00:00'];
    for (const time of times) await ledger.addSale(100_00, { occurredAt: parseLocalTime(time) });

    expect(await exportCsvRows(ledger, { range: getPeriodRange('month', NOW) })).toMatchObject([
      { Date: '2027-01-01', Time: '00:30' },
      { Date: '2027-01-31', Time: '23:59' },
    ]);
  });

  it.each([
    [getPeriodRange('day', NOW), 'jarabook-2027-01-09.csv'],
    [getPeriodRange('week', NOW), 'jarabook-2027-01-04-to-2027-01-10.csv'],
    [null, 'jarabook-all-2027-01-09.csv'],
  ])('names the file of range %j %s', async (range, fileName) => {
    expect(await exportCsvFile(ledger, { range })).toMatchObject({ fileName });
  });
});

describe('spreadsheet compatibility', () => {
  it('is UTF-8 with a byte-order mark', async () => {
    await ledger.addCreditSale('Ọláyínká', 100_00);

    const { bytes } = await exportCsvFile(ledger);

    expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
    expect(bytes.toString('utf8')).toContain(',Ọláyínká,');
  });

  it('writes an amount without separators', async () => {
    await ledger.addSale(1_250_000_00);

    expect(await exportCsvRows(ledger)).toMatchObject([{ Amount: '1250000.00' }]);
  });

  it.each(['rice, beans', '6" nails', 'two\nlines', 'two\r\nlines', 'Coca-Cola @ 300'])(
    'keeps %j as one field of one record',
    async (description) => {
      await addSaleWithRawDescription(description);

      expect(await exportCsvRows(ledger)).toMatchObject([{ Description: description }]);
    },
  );

  it.each(['=1+1', '+1+1', '-1+1', '@SUM(A1)', '=1+1\nrice', ' =1+1', '\t=1+1', '＝1+1'])(
    'marks the description %j as text',
    async (description) => {
      await addSaleWithRawDescription(description);

      expect(await exportCsvRows(ledger)).toMatchObject([{ Description: `'${description}` }]);
    },
  );

  it('marks a customer name that starts like a formula as text', async () => {
    await ledger.addCreditSale('=Ada', 100_00);

    expect(await exportCsvRows(ledger)).toMatchObject([{ Customer: "'=Ada" }]);
  });
});

describe('paging', () => {
  it.each([CSV_PAGE_SIZE, CSV_PAGE_SIZE + 1])(
    'writes each of %i rows with the same time once',
    async (rowCount) => {
      await addSimultaneousSales(rowCount);

      const lines = (await exportCsvFile(ledger)).bytes.toString().split('\r\n').slice(1, -1);

      expect([lines.length, new Set(lines).size]).toEqual([rowCount, rowCount]);
    },
  );

  it('reports progress after each page', async () => {
    await addSimultaneousSales(CSV_PAGE_SIZE + 1);
    const onProgress = jest.fn();

    await exportCsvFile(ledger, { onProgress });

    expect(onProgress.mock.calls).toEqual([[CSV_PAGE_SIZE], [CSV_PAGE_SIZE + 1]]);
  });

  it('shares nothing when aborted between pages', async () => {
    await addSimultaneousSales(CSV_PAGE_SIZE + 1);
    const controller = new AbortController();
    const request = { signal: controller.signal, onProgress: () => controller.abort() };

    expect(await exportCsvFile(ledger, request)).toBeUndefined();
  });
});
