import { fireEvent, screen } from '@testing-library/react-native';

import { selectCustomers } from '../../src/database/customers';
import { addCustomer } from '../../src/services/customers/saveCustomer';
import { openForm, saveForm } from '../helpers/entryForm';
import {
  flushUpdates,
  getInlineError,
  pressControl,
  pressKeys,
  typeText,
} from '../helpers/interactions';

describe('customer', () => {
  async function addTwoAdas(ledger) {
    await ledger.addCreditSale('Ada', 2_000_00);
    await addCustomer(ledger, { name: 'Ada', phone: '08030001122' });
  }

  it('is required for a credit sale', async () => {
    await openForm('Credit sale');
    await pressKeys('500');
    await pressControl(/^Save/);

    expect(getInlineError()).toHaveTextContent(/Enter the customer’s name/);
  });

  it('shows what a suggested customer already owes', async () => {
    await openForm('Credit sale', (ledger) => ledger.addCreditSale('Ọláyínká', 2_000_00));
    await typeText('Customer’s name', 'olay');
    await pressControl(/^Ọláyínká/);

    expect(screen.getByText('Already owes ₦2,000')).toBeVisible();
  });

  it('asks which customer is meant when two share the typed name', async () => {
    await openForm('Credit sale', addTwoAdas);
    await pressKeys('500');
    await typeText('Customer’s name', 'Ada');
    await pressControl(/^Save/);

    expect(getInlineError()).toHaveTextContent(/More than one customer has this name/);
  });

  it('distinguishes two customers with one name by phone number', async () => {
    const { ledger } = await openForm('Credit sale', addTwoAdas);
    await pressKeys('500');
    await typeText('Customer’s name', 'Ada');
    await pressControl(/0803 000 1122/);

    const { customerId } = await saveForm(ledger);
    expect(await ledger.getCustomer(customerId)).toMatchObject({ phone: '+2348030001122' });
  });

  it('saves one customer and one sale when Save is tapped twice', async () => {
    const { ledger } = await openForm('Credit sale');
    await pressKeys('3000');
    await typeText('Customer’s name', 'Ada');

    const saveButton = screen.getByRole('button', { name: 'Save ₦3,000' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushUpdates();

    expect(await ledger.listTransactions()).toHaveLength(1);
    expect(await selectCustomers(ledger.connection)).toHaveLength(1);
  });
});

describe('credit terms', () => {
  async function fillCreditSale(depositDigits?) {
    const app = await openForm('Credit sale');
    await pressKeys('10000');
    await typeText('Customer’s name', 'Ada');
    if (depositDigits) {
      await pressControl('Paid now');
      await pressKeys(depositDigits);
      await pressControl('Done');
    }
    return app;
  }

  it('counts a deposit as In and the rest as debt', async () => {
    await fillCreditSale('4000');
    await pressControl('Save ₦10,000');

    expect(screen.getByLabelText('In ₦4,000')).toBeVisible();
    expect(screen.getByRole('button', { name: '1 customer owes you' })).toHaveTextContent(/₦6,000/);
  });

  it('refuses a deposit above the sale', async () => {
    await fillCreditSale('12000');
    await pressControl('Save ₦10,000');

    expect(getInlineError()).toHaveTextContent(/Paid now is more than the sale/);
  });

  it('stores the promised date on the customer', async () => {
    const { ledger } = await fillCreditSale();
    await pressControl('Promised date');
    await pressControl('In a week');

    const { customerId } = await saveForm(ledger);
    expect(await ledger.getCustomer(customerId)).toMatchObject({ dueDate: '2027-01-16' });
  });
});
