import { screen } from '@testing-library/react-native';

import { LedgerError } from '../../src/domain/errors';
import { editCustomer } from '../../src/services/customers/saveCustomer';
import { saveBusinessProfile } from '../../src/services/ledger/saveBusinessProfile';
import { pressControl, selectOption } from '../helpers/interactions';
import { launchApp } from '../helpers/launchApp';
import { openCustomer } from '../helpers/openCustomer';
import { parseLocalTime } from '../helpers/time';

describe('Statement', () => {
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
});

describe('Receipt', () => {
  async function shareReceipt(rowName, seed) {
    const { device } = await launchApp({ seed });
    await pressControl(rowName);
    await pressControl('Share receipt');
    return device.sharing.sharedTexts[0];
  }

  it('lists a cash sale under the shop’s details', async () => {
    const receipt = await shareReceipt('2 × Bread', async (ledger) => {
      const profile = { name: 'Ngozi Provisions', phone: '08030001122', paymentInstructions: null };
      await saveBusinessProfile(ledger, profile);
      await ledger.addSale(1_600_00, { description: 'Bread', quantity: 2 });
    });

    expect(receipt.split('\n\n')).toEqual([
      'Ngozi Provisions\n0803 000 1122',
      expect.stringMatching(/^Receipt [0-9A-F]{8}\n9 Jan 2027, 4:00\spm$/),
      '2 × Bread\nPaid: ₦1,600\nPaid by: Cash',
      'Thank you.',
    ]);
  });

  it('shows the deposit and the balance of a credit sale', async () => {
    const deposit = { amountKobo: 4_000_00, paymentMethod: 'cash' };

    const receipt = await shareReceipt('On credit', (ledger) =>
      ledger.addCreditSale('Ada', 10_000_00, { deposit }),
    );

    expect(receipt).toContain(
      'Bought on credit: ₦10,000\nPaid: ₦4,000\n\nBalance on 9 Jan 2027: ₦6,000',
    );
  });

  it('words a payment in the customer’s language', async () => {
    const receipt = await shareReceipt('+₦1,000', async (ledger) => {
      const { customerId } = await ledger.addCreditSale('Musa', 3_000_00);
      await editCustomer(ledger, customerId, { language: 'ha' });
      await ledger.addPayment(customerId, 1_000_00);
    });

    expect(receipt).toContain('Abokin ciniki: Musa\n\nAn biya: ₦1,000');
  });

  it('is not offered for an expense', async () => {
    await launchApp({ seed: (ledger) => ledger.addExpense(500_00, { description: 'Keke' }) });
    await pressControl('Keke');

    expect(screen.queryByRole('button', { name: 'Share receipt' })).toBeNull();
  });
});
