import { screen } from '@testing-library/react-native';

import {
  getInlineError,
  openTab,
  pressControl,
  pressKeys,
  saveAmount,
  typeText,
} from '../helpers/interactions';
import { launchApp } from '../helpers/launchApp';
import { suggestNote } from '../helpers/suggestNote';

const getNoteField = () => screen.getByLabelText('Quick note');
const seedDebtor = (ledger) => ledger.addCreditSale('Ada', 3_000_00, { description: 'Rice' });

describe('the note bar on Home', () => {
  it('saves the reviewed form with the source note', async () => {
    const { ledger } = await launchApp();

    await suggestNote('paid for fuel 3k by transfer');
    await pressControl('Save ₦3,000');

    expect(await ledger.listTransactions()).toMatchObject([
      { type: 'expense', category: 'power_fuel', paymentMethod: 'transfer', source: 'note' },
    ]);
  });

  it('clears once the note is saved', async () => {
    await launchApp();

    await suggestNote('rice 500');
    await pressControl('Save ₦500');

    expect(getNoteField()).toHaveDisplayValue('');
  });

  it('hides the previous save’s toast when it refuses a note', async () => {
    await launchApp();
    await saveAmount('Money In', '500');

    await suggestNote('rice');

    expect(screen.queryByRole('status')).toBeNull();
  });

  it('keeps a note whose form was left, also when another note is saved', async () => {
    await launchApp();
    await suggestNote('rice 500');
    await pressControl('Back');

    await pressControl('Money In');
    await suggestNote('beans 700');
    await pressControl('Save ₦700');

    expect(getNoteField()).toHaveDisplayValue('rice 500');
  });

  it.each([
    ["Couldn't find an amount", 'bread for Sani'],
    ['Use 1,000 letters or fewer', 'rice 500 '.repeat(112)],
    ['Amount cannot be more than ₦100,000,000', 'land 200m'],
    ['You have no customer called Bola', 'Bola paid me 500'],
  ])('says "%s" and keeps the text', async (message, text) => {
    await launchApp();

    await suggestNote(text);

    expect(getInlineError()).toHaveTextContent(message, { exact: false });
    expect(getNoteField().props.value).toBe(text);
  });
});

describe('a payment note', () => {
  it('records the payment of the named customer', async () => {
    const { ledger } = await launchApp({ seed: seedDebtor });

    await suggestNote('ada don pay 1000 by transfer');
    await pressControl('Save payment');

    expect(await ledger.listTransactions()).toContainEqual(
      expect.objectContaining({
        type: 'payment',
        amount: 1_000_00,
        customerName: 'Ada',
        paymentMethod: 'transfer',
        source: 'note',
      }),
    );
  });

  it('asks who is paying when it names no one, and keeps the amount', async () => {
    await launchApp({ seed: seedDebtor });

    await suggestNote('paid me 700');
    await pressControl('Ada');

    expect(screen.getByLabelText('Amount ₦700')).toBeVisible();
  });

  it('offers a choice when the name fits two debtors', async () => {
    await launchApp({
      seed: async (ledger) => {
        await ledger.addCreditSale('Ada Obi', 3_000_00);
        await ledger.addCreditSale('Ada Eze', 2_000_00);
      },
    });

    await suggestNote('Ada paid me 500');
    await pressControl('Ada Eze');

    expect(screen.getByRole('button', { name: 'All ₦2,000' })).toBeVisible();
  });

  it('closes the form that it was typed in once it is saved', async () => {
    await launchApp({ seed: seedDebtor });
    await pressControl('Money In');

    await suggestNote('Ada paid me 1000');
    await pressControl('Save payment');
    await pressControl('Back');

    expect(screen.getByLabelText('In ₦1,000')).toBeVisible();
  });

  it('leaves that form open when it holds other input', async () => {
    await launchApp({ seed: seedDebtor });
    await pressControl('Money In');
    await pressKeys('250');

    await suggestNote('Ada paid me 1000');
    await pressControl('Save payment');
    await pressControl('Back');

    expect(screen.getByLabelText('Amount ₦250')).toBeVisible();
  });

  it('returns to Customer detail without a question when the form was opened there', async () => {
    await launchApp({ seed: seedDebtor });
    await openTab('Customers');
    await pressControl('Ada');
    await pressControl('Credit sale');

    await suggestNote('Ada paid me 1000');
    await pressControl('Save payment');

    expect(screen.getByLabelText('Owes you ₦2,000')).toBeVisible();
  });

  it('keeps other input of a form that was opened on Customer detail', async () => {
    await launchApp({ seed: seedDebtor });
    await openTab('Customers');
    await pressControl('Ada');
    await pressControl('Credit sale');
    await pressKeys('500');

    await suggestNote('Ada paid me 1000');
    await pressControl('Save payment');
    await pressControl('Back');

    expect(screen.getByLabelText('Amount ₦500')).toBeVisible();
  });
});

describe('the note bar on the entry form', () => {
  it('keeps the chosen type when the note states none', async () => {
    await launchApp();
    await pressControl('Money Out');

    await suggestNote('nylon 500');

    expect(screen.getByRole('radio', { name: 'Money Out' })).toBeChecked();
  });

  it('keeps nothing from an earlier note', async () => {
    const { ledger } = await launchApp();
    await suggestNote('3 tins milk for Bola 4500');

    await suggestNote('bread 800');
    await pressControl('Save ₦800');

    expect(await ledger.listTransactions()).toMatchObject([
      { type: 'sale', description: 'bread', quantity: null, customerId: null },
    ]);
  });

  it('names the limit when a note’s item is too long to save', async () => {
    await launchApp();
    await suggestNote(`${'rice '.repeat(30)}500`);

    await pressControl('Save ₦500');

    expect(getInlineError()).toHaveTextContent(/Use 140 letters or fewer/);
  });

  it('asks before discarding a typed note', async () => {
    await launchApp();
    await pressControl('Money In');
    await typeText('Quick note', 'rice 500');

    await pressControl('Back');

    expect(screen.getByText('Leave without saving?')).toBeVisible();
  });
});
