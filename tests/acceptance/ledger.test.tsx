import { screen } from '@testing-library/react-native';

import {
  getInlineError,
  getToast,
  openTab,
  pressControl,
  pressKeys,
  saveAmount,
  selectOption,
  typeText,
} from '../helpers/interactions';
import { launchApp } from '../helpers/launchApp';

async function sellOnCreditToAda() {
  await pressControl('Credit sale');
  await pressKeys('3000');
  await typeText('Customer’s name', 'Ada');
  await pressControl('Save ₦3,000');
}

async function takePaymentFromAda(digits) {
  await pressControl('Record payment');
  await pressControl('Ada');
  await pressKeys(digits);
  await pressControl('Save payment');
}

describe('check 1: daily totals', () => {
  it('shows In, Out and Net after a sale and an expense on a fresh install', async () => {
    await launchApp({ settings: { language: null } });
    await pressControl('English');

    await saveAmount('Money In', '5000');
    await saveAmount('Money Out', '1200');

    expect(screen.getByLabelText('In ₦5,000')).toBeVisible();
    expect(screen.getByLabelText('Out ₦1,200')).toBeVisible();
    expect(screen.getByLabelText('Net today ₦3,800')).toBeVisible();
  });
});

describe('check 2: credit sale', () => {
  beforeEach(async () => {
    await launchApp();
    await sellOnCreditToAda();
  });

  it('lists the new customer with the balance', async () => {
    await openTab('Customers');

    expect(screen.getByRole('button', { name: 'Ada' })).toHaveTextContent(/₦3,000/);
  });

  it('leaves In unchanged', () => {
    expect(screen.getByLabelText('In ₦0')).toBeVisible();
  });
});

describe('check 3: part payment', () => {
  beforeEach(async () => {
    await launchApp({ seed: (ledger) => ledger.addCreditSale('Ada', 3_000_00) });
    await takePaymentFromAda('1000');
  });

  it('shows the remaining balance on Customer detail', () => {
    expect(screen.getByLabelText('Owes you ₦2,000')).toBeVisible();
  });

  it('adds the payment to In', async () => {
    await pressControl('Back');

    expect(screen.getByLabelText('In ₦1,000')).toBeVisible();
  });
});

describe('check 4: overpayment', () => {
  it('refuses a payment above the balance', async () => {
    const { ledger } = await launchApp({ seed: (seeded) => seeded.addCreditSale('Ada', 2_000_00) });

    await takePaymentFromAda('2500');

    expect(getInlineError()).toHaveTextContent(/Amount is more than owed/);
    expect(getToast()).toHaveTextContent('Amount is more than owed');
    expect(await ledger.listTransactions({ type: 'payment' })).toEqual([]);
  });
});

describe('check 9: language', () => {
  beforeEach(async () => {
    await launchApp({ seed: (ledger) => ledger.addCreditSale('Ada', 2_000_00) });
    await openTab('Settings');
    await selectOption('Language', 'Hausa');
    await openTab('Gida');
  });

  it('shows Home in Hausa', () => {
    expect(screen.getByText('Asabar, 9 ga Janairu')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Kuɗin shiga' })).toBeVisible();
  });

  it('shows the overpayment toast in Hausa', async () => {
    await pressControl('Biyan bashi');
    await pressControl('Ada');
    await pressKeys('2500');
    await pressControl('Ajiye biyan bashi');

    expect(getToast()).toHaveTextContent('Kuɗin ya fi bashin yawa');
  });
});
