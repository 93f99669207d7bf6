import { screen } from '@testing-library/react-native';

import { selectCustomers } from '../../src/database/customers';
import { deleteTransaction } from '../../src/services/ledger/deletion';
import { chooseFromCustomerMenu, openCustomer, seedCustomers } from '../helpers/customers';
import { getToast, listTexts, pressControl, typeText } from '../helpers/interactions';

it('renames the customer', async () => {
  await chooseFromCustomerMenu('Ada', 'Edit customer');
  await typeText('Name', 'Ada Okafor');
  await pressControl('Save');

  expect(screen.getByRole('heading', { name: 'Ada Okafor' })).toBeVisible();
});

it('blocks deletion while the customer owes', async () => {
  await chooseFromCustomerMenu('Ada', 'Delete customer');

  expect(getToast()).toHaveTextContent('Settle the balance before you delete this customer');
});

it('deletes a settled customer', async () => {
  await chooseFromCustomerMenu('Chidi', 'Delete customer');
  await pressControl('Delete');

  expect(listTexts(/^(Ada|Bola|Chidi)$/)).toEqual(['Bola', 'Ada']);
});

it('stops being late once a promised date is set', async () => {
  await openCustomer('Bola', { seed: seedCustomers });
  await pressControl('Promised date');
  await pressControl('Tomorrow');

  expect(screen.getByRole('button', { name: 'Promised date' })).toHaveTextContent(/Tomorrow$/);
});

describe('Merge customers', () => {
  const openMerge = (seed) => chooseFromCustomerMenu('Ada Okafor', 'Merge customers', seed);
  const seedAda = (ledger) => ledger.addCreditSale('Ada Okafor', 2_000_00);

  async function seedDuplicates(ledger) {
    await seedAda(ledger);
    await ledger.addCreditSale('Bola', 9_000_00);
    return ledger.addCreditSale('Ada', 5_000_00);
  }

  it('offers a similar name first', async () => {
    await openMerge(seedDuplicates);

    expect(listTexts(/^(Ada|Bola)/)).toEqual(['Ada', 'Bola']);
  });

  it('merges the two ledgers', async () => {
    await openMerge(seedDuplicates);
    await pressControl('Ada');
    await pressControl('Merge');

    expect(screen.getByLabelText('Owes you ₦7,000')).toBeVisible();
    expect(screen.getByRole('button', { name: '₦5,000' })).toBeVisible();
  });

  it('changes nothing when cancelled', async () => {
    const { ledger } = await openMerge(seedDuplicates);
    await pressControl('Ada');
    await pressControl('Cancel');

    expect(await selectCustomers(ledger.connection)).toHaveLength(3);
  });

  it('warns first when the result is negative', async () => {
    await openMerge(async (ledger) => {
      const { id, customerId } = await seedDuplicates(ledger);
      await ledger.addPayment(customerId, 5_000_00);
      await deleteTransaction(ledger, id);
    });
    await pressControl('Ada');

    expect(screen.getByText('After this, you will owe Ada Okafor ₦3,000.')).toBeVisible();
  });

  it('says so when there is no other customer', async () => {
    await openMerge(seedAda);

    expect(screen.getByText('No other customers')).toBeVisible();
  });
});
