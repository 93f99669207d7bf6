import { screen } from '@testing-library/react-native';

import { addCustomer } from '../../src/services/customers/saveCustomer';
import { deleteTransaction } from '../../src/services/ledger/deletion';
import {
  getInlineError,
  getToast,
  openTab,
  pressControl,
  pressKeys,
  runAndFlush,
  typeText,
} from '../helpers/interactions';
import { launchApp } from '../helpers/launchApp';
import { parseLocalTime } from '../helpers/time';

async function seedCustomers(ledger) {
  await ledger.addCreditSale('Ada', 2_000_00);
  await ledger.addCreditSale('Bola', 9_000_00, { occurredAt: parseLocalTime('2026-12-31 10:00') });
  await addCustomer(ledger, { name: 'Chidi', phone: '08030001122' });
}

async function openCustomers(seed = seedCustomers) {
  const app = await launchApp({ seed });
  await openTab('Customers');
  return app;
}

const listNames = () =>
  screen.queryAllByText(/^(Ada|Bola|Chidi)$/).map((text) => text.props.children);

describe('Customers', () => {
  it('says so when there are none', async () => {
    await openCustomers(async () => {});

    expect(screen.getByText('No customers yet')).toBeVisible();
  });

  it('sorts by balance, largest first', async () => {
    await openCustomers();

    expect(listNames()).toEqual(['Bola', 'Ada', 'Chidi']);
  });

  it.each([
    ['Owing 2', ['Bola', 'Ada']],
    ['Late 1', ['Bola']],
    ['Settled 1', ['Chidi']],
  ])('filters with the chip %s', async (chip, expectedNames) => {
    await openCustomers();
    await pressControl(chip, 'radio');

    expect(listNames()).toEqual(expectedNames);
  });

  it('counts late customers on Home', async () => {
    await launchApp({ seed: seedCustomers });

    expect(screen.getByText('1 late')).toBeVisible();
  });

  it('searches by phone number', async () => {
    await openCustomers();
    await typeText('Search name or phone', '0803 000');

    expect(listNames()).toEqual(['Chidi']);
  });

  it('clears an earlier search when Home opens the tab', async () => {
    await openCustomers();
    await typeText('Search name or phone', 'Chidi');
    await openTab('Home');
    await pressControl(/2 customers owe you/);

    expect(listNames()).toHaveLength(3);
  });

  it('clears an earlier search each time that a debt alert opens the tab', async () => {
    const { notifications } = (await openCustomers()).device;
    const tapAlert = () => notifications.emitTap(notifications.listPending('debtAlerts')[0]);
    await runAndFlush(tapAlert);
    await typeText('Search name or phone', 'Chidi');
    await runAndFlush(tapAlert);

    expect(listNames()).toEqual(['Bola']);
  });

  it('keeps the search when a filter chip is pressed', async () => {
    await openCustomers();
    await typeText('Search name or phone', 'Ada');
    await pressControl('Owing 1', 'radio');

    expect(listNames()).toEqual(['Ada']);
  });

  it('adds a customer', async () => {
    await openCustomers();
    await pressControl('New customer');
    await typeText('Name', 'Mama Nkechi');
    await typeText('Phone number (optional)', '+234 706 000 3344');
    await pressControl('Save');

    expect(screen.getByRole('heading', { name: 'Mama Nkechi' })).toBeVisible();
    expect(screen.getByText('0706 000 3344')).toBeVisible();
  });

  it('refuses an incomplete phone number', async () => {
    await openCustomers();
    await pressControl('New customer');
    await typeText('Name', 'Mama Nkechi');
    await typeText('Phone number (optional)', '0706 000');
    await pressControl('Save');

    expect(getInlineError()).toHaveTextContent(/Check the phone number/);
  });

  it('offers the existing customer who has a typed name', async () => {
    await openCustomers();
    await pressControl('New customer');
    await typeText('Name', 'ADA ');

    expect(listNames()).toEqual(['Ada']);
  });
});

describe('Customer detail', () => {
  async function chooseFromMenu(name, item) {
    await openCustomers();
    await pressControl(name);
    await pressControl('More');
    await pressControl(item);
  }

  it('renames the customer', async () => {
    await chooseFromMenu('Ada', 'Edit customer');
    await typeText('Name', 'Ada Okafor');
    await pressControl('Save');

    expect(screen.getByRole('heading', { name: 'Ada Okafor' })).toBeVisible();
  });

  it('blocks deletion while the customer owes', async () => {
    await chooseFromMenu('Ada', 'Delete customer');

    expect(getToast()).toHaveTextContent('Settle the balance before you delete this customer');
  });

  it('deletes a settled customer', async () => {
    await chooseFromMenu('Chidi', 'Delete customer');
    await pressControl('Delete');

    expect(listNames()).toEqual(['Bola', 'Ada']);
  });

  it('stops being late once a promised date is set', async () => {
    await openCustomers();
    await pressControl('Bola');
    await pressControl('Promised date');
    await pressControl('Tomorrow');

    expect(screen.getByRole('button', { name: 'Promised date' })).toHaveTextContent(/Tomorrow$/);
  });

  it('settles a negative balance with a refund', async () => {
    await openCustomers(async (ledger) => {
      const { id, customerId } = await ledger.addCreditSale('Ada', 1_000_00);
      await ledger.addPayment(customerId, 1_000_00);
      await deleteTransaction(ledger, id);
    });
    await pressControl('Ada');
    expect(screen.getByLabelText('You owe Ada ₦1,000')).toBeVisible();

    await pressControl('Refund');
    await pressControl('Save refund');

    expect(screen.getByLabelText('Balance Settled')).toBeVisible();
  });
});

describe('Record payment', () => {
  async function openPaymentForm() {
    await launchApp({ seed: seedCustomers });
    await pressControl('Record payment');
    await pressControl('Ada');
  }

  it('offers only customers who owe', async () => {
    await launchApp({ seed: seedCustomers });
    await pressControl('Record payment');

    expect(listNames()).toEqual(['Bola', 'Ada']);
  });

  it('says so when nobody owes', async () => {
    await launchApp();
    await pressControl('Record payment');

    expect(screen.getByText('Nobody owes you')).toBeVisible();
  });

  it('settles the debt with the pre-filled amount', async () => {
    await openPaymentForm();
    await pressControl('Save payment');

    expect(screen.getByLabelText('Balance Settled')).toBeVisible();
  });

  it('replaces the pre-filled amount with typed digits', async () => {
    await openPaymentForm();
    await pressKeys('500');

    expect(screen.getByLabelText('Amount ₦500')).toBeVisible();
  });

  it('fills half of the balance from its chip', async () => {
    await openPaymentForm();
    await pressControl('Half ₦1,000');

    expect(screen.getByLabelText('Amount ₦1,000')).toBeVisible();
  });

  it('takes the balance of another customer after a change', async () => {
    await openPaymentForm();
    await pressControl('Tap to change');
    await pressControl('Bola');

    expect(screen.getByLabelText('Amount ₦9,000')).toBeVisible();
  });

  it('recomputes the balance when the payment is edited', async () => {
    await openPaymentForm();
    await pressControl('Save payment');
    await pressControl('Payment');
    await pressControl('Edit');
    await pressKeys('1500');
    await pressControl('Save payment');
    await pressControl('Back');

    expect(screen.getByLabelText('Owes you ₦500')).toBeVisible();
  });
});
