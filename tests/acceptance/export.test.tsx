import { parseCsvFile } from '../helpers/csv';
import { openTab, pressControl } from '../helpers/interactions';
import { launchApp } from '../helpers/launchApp';
import { parseLocalTime } from '../helpers/time';

describe('check 11: export', () => {
  it('offers today’s transactions to the share sheet as a header and one row each', async () => {
    const { device } = await launchApp({
      async seed(ledger) {
        await ledger.addSale(800_00, { occurredAt: parseLocalTime('2027-01-08 12:00') });
        await ledger.addSale(5_000_00, { occurredAt: parseLocalTime('2027-01-09 09:00') });
        await ledger.addExpense(1_200_00);
      },
    });

    await openTab('Settings');
    await pressControl('Export');
    await pressControl('Today', 'radio');
    await pressControl('Share file');

    const [file] = device.sharing.sharedFiles;
    expect(file).toMatchObject({ fileName: 'jarabook-2027-01-09.csv', mimeType: 'text/csv' });
    expect(parseCsvFile(file)).toMatchObject([
      { Date: '2027-01-09', Type: 'Sale', In: '5000.00' },
      { Date: '2027-01-09', Type: 'Expense', Out: '1200.00' },
    ]);
  });
});
