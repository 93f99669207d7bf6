import { screen } from '@testing-library/react-native';

import { editCustomer } from '../../src/services/customers/saveCustomer';
import { saveBusinessProfile } from '../../src/services/ledger/saveBusinessProfile';
import { pressControl } from '../helpers/interactions';
import { launchApp } from '../helpers/launchApp';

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

it('writes a payment in the customer’s language', async () => {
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
