import { fireEvent, screen } from '@testing-library/react-native';

import { selectCustomers } from '../../src/database/customers';
import {
  flushUpdates,
  getInlineError,
  openTab,
  pressControl,
  typeText,
} from '../helpers/interactions';
import { launchApp } from '../helpers/launchApp';

let ledger;
beforeEach(async () => {
  ({ ledger } = await launchApp());
  await openTab('Customers');
  await pressControl('Add old debts');
});

async function fillForm(name, amount) {
  await typeText('Name', name);
  await typeText('Amount owed (₦)', amount);
}

async function saveDebt(name, amount) {
  await fillForm(name, amount);
  await pressControl('Save and next');
}

async function listBalances() {
  return (await selectCustomers(ledger.connection)).map((customer) => customer.balance);
}

it('counts and totals the debts as they are saved', async () => {
  await saveDebt('Ada', '4,500');
  await saveDebt('Bola', '₦2000.50');

  expect(screen.getByText('2 debts · ₦6,500.50')).toBeVisible();
});

it('lists the customer with an old debt, not with a purchase today', async () => {
  await saveDebt('Ada', '4500');
  await pressControl('Back');

  expect(screen.getByRole('button', { name: 'Ada' })).toHaveTextContent(/Old debt₦4,500/);
});

it('shows no error while the next amount is half typed', async () => {
  await saveDebt('Ada', '4500');
  await fillForm('Bola', '4,5');

  expect(screen.queryByRole('alert')).toBeNull();
});

it('saves once when the keyboard’s key is pressed twice', async () => {
  await fillForm('Ada', '4500');
  fireEvent(screen.getByLabelText('Phone number (optional)'), 'submitEditing');
  fireEvent(screen.getByLabelText('Phone number (optional)'), 'submitEditing');
  await flushUpdates();

  expect(await listBalances()).toEqual([4_500_00]);
});

it('undoes the last debt only', async () => {
  await saveDebt('Ada', '4500');
  await saveDebt('Bola', '20000');
  await pressControl('Undo');

  expect(await listBalances()).toEqual([4_500_00]);
});

it('names a misplaced comma and keeps the input', async () => {
  await saveDebt('Ada', '45,00');

  expect(getInlineError()).toHaveTextContent(/The comma is in the wrong place/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ada');
});

it.each([
  ['Ọlá', [1_500_00]],
  ['This is another person', [1_000_00, 500_00]],
  ['Cancel', [1_000_00]],
])('asks about a repeated name and follows the answer "%s"', async (answer, expectedBalances) => {
  await saveDebt('Ọlá', '1000');
  await saveDebt('ola ', '500');
  await pressControl(answer);

  expect(await listBalances()).toEqual(expectedBalances);
});

it('asks before leaving with a half-typed debt', async () => {
  await saveDebt('Ada', '4500');
  await typeText('Name', 'Bola');
  await pressControl('Back');

  expect(screen.getByText('Leave without saving?')).toBeVisible();
});
