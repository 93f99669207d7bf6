import { readFileSync } from 'node:fs';

import { expect, test } from './support/fixtures';
import { getDayRange } from '../src/domain/dates';
import { createI18n } from '../src/i18n/createI18n';
import { editCustomer } from '../src/services/customers/saveCustomer';
import { saveBusinessProfile } from '../src/services/ledger/saveBusinessProfile';
import { readStatement } from '../src/services/statements/readStatement';
import { renderStatement } from '../src/services/statements/renderStatement';
import { createTestLedger } from '../tests/helpers/testLedger';
import { NOW, parseLocalTime } from '../tests/helpers/time';
import { seedYorubaLedger } from '../tests/helpers/yorubaLedger';

const RANGE = getDayRange(parseLocalTime('2026-11-01 00:00'), NOW);

function readFont(weight) {
  const path = require.resolve(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`);
  return readFileSync(path, 'base64');
}

/** Prints a Yoruba statement to `statement.pdf` in the test's output, and counts its pages. */
async function printStatement(page, ledger, customerId) {
  const statement = await readStatement(ledger, customerId, RANGE);
  const fonts = { regular: readFont('400Regular'), semibold: readFont('600SemiBold') };
  await page.setContent(renderStatement(createI18n('yo').t, statement, fonts));
  const path = test.info().outputPath('statement.pdf');
  const pdf = (await page.pdf({ path, preferCSSPageSize: true })).toString('latin1');
  return {
    pageCount: pdf.match(/\/Type \/Page\b/g).length,
    fontNames: [...new Set(pdf.match(/(?<=\/FontName \/\w{6}\+)\S+/g))].sort(),
  };
}

test('a Yoruba statement prints on three pages in the embedded fonts', async ({ page }) => {
  const ledger = await createTestLedger();

  const pdf = await printStatement(page, ledger, await seedYorubaLedger(ledger));

  expect(pdf).toEqual({ pageCount: 3, fontNames: ['Inter-Regular', 'Inter-SemiBold'] });
  await expect(page.locator('thead')).toHaveCount(3);
  await expect(page.getByRole('row').last()).toHaveText('Owó tó kù ní ìparí ₦25,020');
});

test('no page overflows with the longest text and the largest amounts', async ({ page }) => {
  const createText = (length) => ''.padEnd(length, 'MAMA NKECHI PROVISIONS ');
  const ledger = await createTestLedger();
  const customerId = await seedYorubaLedger(ledger);
  const name = createText(60);
  await editCustomer(ledger, customerId, { name });
  await saveBusinessProfile(ledger, {
    name,
    phone: '08030001122',
    paymentInstructions: createText(200),
  });
  const fields = { occurredAt: RANGE.start, description: createText(140) };
  for (let index = 0; index < 12; index++) {
    await ledger.addCreditSale(name, 99_999_999_99, fields);
  }
  await ledger.addPayment(customerId, 99_999_999_99, fields);

  const { pageCount } = await printStatement(page, ledger, customerId);

  await expect(page.locator('section')).toHaveCount(pageCount);
});
