import { expect, test } from './support/fixtures';
import { readSharedText } from './support/sharedFiles';

test('check 11: today’s export has a header and one row per transaction', async ({ app }) => {
  await app.saveEntry('Money In', '5000');
  await app.saveEntry('Credit sale', '3000', 'Ọláyínká');
  await app.openTab('History');
  await app.pressControl('Export');
  await app.pressControl('Today', 'radio');

  const csv = await readSharedText(app, 'Share file');

  expect(csv.trimEnd().split('\r\n')).toEqual([
    expect.stringMatching(/^\ufeffDate,Time,Type,Amount,In,Out,/),
    expect.stringContaining(',Sale,5000.00,5000.00,0.00,'),
    expect.stringContaining(',Credit sale,3000.00,0.00,0.00,,,,Ọláyínká,'),
  ]);
});

test('a bar opens its records, and Back returns to the report', async ({ app }) => {
  await app.saveEntry('Money Out', '1200');
  await app.openTab('Reports');
  await app.pressControl('Month', 'radio');

  await app.pressControl(/: In ₦0, Out ₦1,200$/);
  await expect(app.getControl(/^Expense.*−₦1,200/)).toBeVisible();
  await app.pressControl('Back');

  await expect(app.getControl('Month', 'radio')).toBeChecked();
});
