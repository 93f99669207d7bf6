import { saveOpeningBalance } from './saveOpeningBalance';
import { undoSave } from './undoSave';
import { createTestLedger } from '../../../tests/helpers/testLedger';
import { selectCustomers } from '../../database/customers';
import { addCustomer } from '../customers/saveCustomer';

const DRAFT = {
  customer: { kind: 'typed', name: 'Ada' },
  amountKobo: 500_00,
  phone: '08030001122',
};

let ledger;
beforeEach(async () => {
  ledger = await createTestLedger();
});

it.each([
  [null, '+2348030001122'],
  ['+2347060003344', '+2347060003344'],
])('leaves a customer whose phone was %s with %s', async (phone, expectedPhone) => {
  const customerId = await addCustomer(ledger, { name: 'Ada', phone });

  await saveOpeningBalance(ledger, DRAFT);

  expect(await ledger.getCustomer(customerId)).toMatchObject({ phone: expectedPhone });
});

it('removes on undo the phone number that it added', async () => {
  const customerId = await addCustomer(ledger, { name: 'Ada', phone: null });

  await undoSave(ledger, await saveOpeningBalance(ledger, DRAFT));

  expect(await ledger.getCustomer(customerId)).toMatchObject({ phone: null, balance: 0 });
});

it('adds no customer when the amount is refused', async () => {
  await expect(saveOpeningBalance(ledger, { ...DRAFT, amountKobo: 0 })).rejects.toMatchObject({
    code: 'amount_too_small',
  });

  expect(await selectCustomers(ledger.connection)).toEqual([]);
});
