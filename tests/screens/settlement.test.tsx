import { screen } from '@testing-library/react-native';

import { deleteTransaction } from '../../src/services/ledger/deletion';
import { chooseFromCustomerMenu, openCustomer, seedCustomers } from '../helpers/customers';
import {
  advanceTime,
  getInlineError,
  listTexts,
  pressControl,
  pressKeys,
} from '../helpers/interactions';
import { launchApp } from '../helpers/launchApp';

const READ_DELAY_MS = 2000;

function delayReads(connection) {
  const { selectRows } = connection;
  return jest.spyOn(connection, 'selectRows').mockImplementation(async (query) => {
    await new Promise((resolve) => setTimeout(resolve, READ_DELAY_MS));
    return selectRows(query);
  });
}

describe('Record payment', () => {
  async function openPaymentForm() {
    await launchApp({ seed: seedCustomers });
    await pressControl('Record payment');
    await pressControl('Ada');
  }

  it('offers only customers who owe', async () => {
    await launchApp({ seed: seedCustomers });
    await pressControl('Record payment');

    expect(listTexts(/^(Ada|Bola|Chidi)$/)).toEqual(['Bola', 'Ada']);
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

  it('fills in the new balance when it opens before it has been read', async () => {
    const { ledger } = await openCustomer('Ada', {
      seed: ({ addCreditSale }) => addCreditSale('Ada', 2_000_00, { description: 'Rice' }),
    });
    await pressControl('Credit sale');
    await pressKeys('500');
    const delayedReads = delayReads(ledger.connection);
    await pressControl('Save ₦500');
    await screen.findByText('Undo', {}, { timeout: 10 * READ_DELAY_MS, interval: 500 });

    await pressControl('Record payment');
    delayedReads.mockRestore();
    await advanceTime(READ_DELAY_MS);

    expect(screen.getByLabelText('Amount ₦2,500')).toBeVisible();
  });
});

describe('Write off', () => {
  it('settles the whole debt without raising In', async () => {
    const { ledger } = await chooseFromCustomerMenu('Ada', 'Write off debt');
    await pressControl('Write off');

    expect(screen.getByLabelText('Balance Settled')).toBeVisible();
    expect(await ledger.getDayTotals()).toMatchObject({ inKobo: 0, outKobo: 0 });
  });

  it('refuses more than the debt', async () => {
    await chooseFromCustomerMenu('Ada', 'Write off debt');
    await pressKeys('2500');
    await pressControl('Write off');

    expect(getInlineError()).toHaveTextContent(/Amount is more than owed/);
  });
});

it('settles a negative balance with a refund', async () => {
  await openCustomer('Ada', {
    async seed(ledger) {
      const { id, customerId } = await ledger.addCreditSale('Ada', 1_000_00);
      await ledger.addPayment(customerId, 1_000_00);
      await deleteTransaction(ledger, id);
    },
  });
  expect(screen.getByLabelText('You owe Ada ₦1,000')).toBeVisible();

  await pressControl('Refund');
  await pressControl('Save refund');

  expect(screen.getByLabelText('Balance Settled')).toBeVisible();
});
