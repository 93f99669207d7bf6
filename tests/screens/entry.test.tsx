import { screen } from '@testing-library/react-native';

import { openForm, saveForm } from '../helpers/entryForm';
import {
  getInlineError,
  pressControl,
  pressKeys,
  runAndFlush,
  saveAmount,
  selectOption,
  typeText,
} from '../helpers/interactions';
import { launchApp } from '../helpers/launchApp';
import { parseLocalTime } from '../helpers/time';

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

describe('leaving', () => {
  it('undoes a save from its toast', async () => {
    await launchApp();
    await saveAmount('Money In', '5000');
    await pressControl('Undo');

    expect(screen.getByLabelText('In ₦0')).toBeVisible();
  });

  it('removes Undo when another screen opens', async () => {
    await launchApp();
    await saveAmount('Money In', '5000');
    await pressControl('Record payment');

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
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
