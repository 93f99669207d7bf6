import { screen } from '@testing-library/react-native';

import { LedgerError } from '../../src/domain/errors';
import { openCustomer } from '../helpers/customers';
import { pressControl, selectOption } from '../helpers/interactions';
import { parseLocalTime } from '../helpers/time';

async function openStatement() {
  const { device } = await openCustomer('Ọlá / Shop 2', {
    async seed(ledger) {
      const occurredAt = parseLocalTime('2026-12-20 10:00');
      const { customerId } = await ledger.addCreditSale('Ọlá / Shop 2', 3_000_00, { occurredAt });
      await ledger.addPayment(customerId, 1_000_00);
    },
  });
  await pressControl('Statement');
  return device.pdfSharing;
}

it('names the file after the customer and the last day', async () => {
  const { sharedPdfs } = await openStatement();
  await pressControl('Share PDF');

  expect(sharedPdfs).toMatchObject([{ fileName: 'statement-ola-shop-2-2027-01-09.pdf' }]);
});

it('opens with the balance from before the chosen dates', async () => {
  const { sharedPdfs } = await openStatement();
  await pressControl('This month', 'radio');
  await pressControl('Share PDF');

  expect(sharedPdfs[0].html).toMatch(/Opening balance<\/dt>\s*<dd>₦3,000/);
});

it('starts at the customer’s first record when only the last day is picked', async () => {
  const { device } = await openCustomer('Ada', {
    async seed(ledger) {
      await ledger.addSale(500_00, { occurredAt: parseLocalTime('2026-11-01 10:00') });
      await ledger.addCreditSale('Ada', 900_00, {
        occurredAt: parseLocalTime('2026-12-20 10:00'),
      });
    },
  });
  device.datePicker.openDialog.mockResolvedValue(parseLocalTime('2026-12-31 12:00'));
  await pressControl('Statement');
  await pressControl('To: Today');

  expect(screen.getByRole('button', { name: 'From: 20 Dec 2026' })).toBeVisible();
});

it('is written in the customer’s language', async () => {
  const { sharedPdfs } = await openStatement();
  await selectOption('Customer’s language', 'Yorùbá');
  await pressControl('Share PDF');

  expect(sharedPdfs[0].html).toContain('Ìwé ìṣirò oníbàárà');
});

it('stays open with the cause when printing fails', async () => {
  const pdfSharing = await openStatement();
  jest.spyOn(pdfSharing, 'sharePdf').mockRejectedValue(new LedgerError('storage_full', 'ENOSPC'));
  await pressControl('Share PDF');

  expect(screen.getByRole('status', { hidden: true })).toHaveTextContent(/Your phone is full/);
  expect(screen.getByRole('button', { name: 'Share PDF' })).toBeEnabled();
});
