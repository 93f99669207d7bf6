import { fireEvent, screen } from '@testing-library/react-native';

import { selectCustomers } from '../../src/database/customers';
import { addCustomer } from '../../src/services/customers/saveCustomer';
import {
  flushUpdates,
  getInlineError,
  getToast,
  pressControl,
  pressKeys,
  runAndFlush,
  saveAmount,
  selectOption,
  typeText,
} from '../helpers/interactions';
import { launchApp } from '../helpers/launchApp';
import { parseLocalTime } from '../helpers/time';

async function openForm(action, seed?) {
  const app = await launchApp({ seed });
  await pressControl(action);
  return app;
}

async function saveForm(ledger) {
  await pressControl(/^Save/);
  const [latest] = await ledger.listTransactions();
  return latest;
}

describe('amount', () => {
  it('saves the result of a calculation', async () => {
    const { ledger } = await openForm('Money In');
    await pressKeys(['3', 'Times', '8', '000', 'Plus', '2', '5', '0']);

    expect(await saveForm(ledger)).toMatchObject({ type: 'sale', amount: 24_250_00 });
  });

  it('accepts a pasted amount', async () => {
    const { ledger, device } = await openForm('Money In');
    device.readClipboardText.mockResolvedValue('₦4,500.50');
    await pressControl('Paste amount');

    expect(await saveForm(ledger)).toMatchObject({ amount: 4_500_50 });
  });

  it('names the comma when a pasted amount misplaces it', async () => {
    const { device } = await openForm('Money In');
    device.readClipboardText.mockResolvedValue('45,50');
    await pressControl('Paste amount');

    expect(getInlineError()).toHaveTextContent(/The comma is in the wrong place/);
  });

  it.each([
    { keys: [], shown: '₦0', message: /Enter an amount/ },
    { keys: ['Dot', '9', '9'], shown: '₦0.99', message: /at least ₦1$/ },
    { keys: '100000001', shown: '₦100,000,001', message: /more than ₦100,000,000/ },
  ])('refuses $shown and keeps it', async ({ keys, shown, message }) => {
    await openForm('Money In');
    await pressKeys(keys);
    await pressControl('Save');

    expect(getInlineError()).toHaveTextContent(message);
    expect(screen.getByLabelText(`Amount ${shown}`)).toBeVisible();
  });
});

describe('details', () => {
  it('saves the item, quantity and payment method', async () => {
    const { ledger } = await openForm('Money In');
    await pressKeys('2400');
    await typeText('What did you sell?', '  Bread ');
    await typeText('Quantity', '3');
    await pressControl('Transfer', 'radio');

    expect(await saveForm(ledger)).toMatchObject({
      amount: 2_400_00,
      description: 'Bread',
      quantity: 3,
      paymentMethod: 'transfer',
    });
  });

  it('saves the category of an expense', async () => {
    const { ledger } = await openForm('Money Out');
    await pressKeys('500');
    await selectOption('Category', 'Market levy');

    expect(await saveForm(ledger)).toMatchObject({ type: 'expense', category: 'market_levy' });
  });

  it('refuses an overlong description and keeps it', async () => {
    await openForm('Money In');
    await pressKeys('500');
    await typeText('What did you sell?', 'x'.repeat(141));
    await pressControl(/^Save/);

    expect(getInlineError()).toHaveTextContent(/140 letters or fewer/);
    expect(screen.getByLabelText('What did you sell?')).toHaveDisplayValue('x'.repeat(141));
  });

  it('counts a backdated sale on its own day', async () => {
    const { ledger, device } = await openForm('Money In');
    const monday = parseLocalTime('2027-01-04 00:00');
    device.datePicker.openDialog.mockResolvedValue(monday);
    await pressKeys('500');
    await pressControl('Date: Today');
    await pressControl(/^Save/);

    expect(await ledger.getDayTotals(monday)).toMatchObject({ inKobo: 500_00 });
  });

  it('offers no future day', async () => {
    const { device } = await openForm('Money In');
    await pressControl('Date: Today');

    const [{ maximum }] = device.datePicker.openDialog.mock.lastCall;
    expect(maximum).toBe(parseLocalTime('2027-01-10 00:00') - 1);
  });
});

describe('item chips', () => {
  const sellBread = (ledger) => ledger.addSale(1_600_00, { description: 'Bread', quantity: 2 });

  it('repeats a sale at the last price in three taps', async () => {
    const { ledger } = await openForm('Money In', sellBread);
    await pressControl('Bread ₦800');

    expect(await saveForm(ledger)).toMatchObject({ description: 'Bread', amount: 800_00 });
  });

  it('raises the quantity on each further tap', async () => {
    const { ledger } = await openForm('Money In', sellBread);
    await pressControl('Bread ₦800');
    await pressControl('Bread ₦800');
    await pressControl('Bread ₦800');

    expect(await saveForm(ledger)).toMatchObject({ quantity: 3, amount: 2_400_00 });
  });
});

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

  it('tells two customers with one name apart by phone number', async () => {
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

describe('leaving', () => {
  it('undoes a save from its toast', async () => {
    await launchApp();
    await saveAmount('Money In', '5000');
    await pressControl('Undo');

    expect(screen.getByLabelText('In ₦0')).toBeVisible();
  });

  it('leaves a blank form without asking', async () => {
    await openForm('Money In');
    await pressControl('Money Out', 'radio');
    await pressControl('Back');

    expect(screen.getByText('No records today')).toBeVisible();
  });

  it('discards input only after a confirmation', async () => {
    await openForm('Money In');
    await pressKeys('500');
    await pressControl('Back');
    await pressControl('Discard');

    expect(screen.getByText('No records today')).toBeVisible();
  });

  it('closes only the sheet on the back button', async () => {
    const { device } = await openForm('Money In');
    await pressKeys('500');
    await pressControl('Back');
    await runAndFlush(device.backButton.emitPress);

    expect(screen.getByLabelText('Amount ₦500')).toBeVisible();
  });
});

describe('with a full disk', () => {
  let ledger;

  beforeEach(async () => {
    ({ ledger } = await openForm('Money In'));
    await ledger.connection.executeScript('PRAGMA max_page_count = 1');
    await expect(async () => {
      for (;;) await ledger.addExpense(100_00);
    }).rejects.toMatchObject({ code: 'storage_full' });
    await pressKeys('500');
    await typeText('What did you sell?', 'x'.repeat(140));
    await pressControl('Save ₦500');
  });

  it('says that the phone is full', () => {
    expect(getToast()).toHaveTextContent(/Your phone is full/);
  });

  it('saves the kept input once there is space', async () => {
    await ledger.connection.executeScript('PRAGMA max_page_count = 10000');

    expect(await saveForm(ledger)).toMatchObject({ type: 'sale', amount: 500_00 });
  });
});
