import { screen } from '@testing-library/react-native';

import { selectCustomers } from '../../src/database/customers';
import { deleteTransaction } from '../../src/services/ledger/deletion';
import { undoSave } from '../../src/services/ledger/undoSave';
import {
  getInlineError,
  getToast,
  openTab,
  pressControl,
  pressKeys,
} from '../helpers/interactions';
import { launchApp } from '../helpers/launchApp';
import { openCustomer } from '../helpers/openCustomer';

const seedAda = (ledger) => ledger.addCreditSale('Ada Okafor', 2_000_00);

async function chooseFromMenu(item, seed) {
  const { ledger } = await openCustomer('Ada Okafor', { seed });
  await pressControl('More');
  await pressControl(item);
  return ledger;
}

describe('Write off', () => {
  it('settles the whole debt without raising In', async () => {
    const ledger = await chooseFromMenu('Write off debt', seedAda);
    await pressControl('Write off');

    expect(screen.getByLabelText('Balance Settled')).toBeVisible();
    expect(await ledger.getDayTotals()).toMatchObject({ inKobo: 0, outKobo: 0 });
  });

  it('refuses more than the debt', async () => {
    await chooseFromMenu('Write off debt', seedAda);
    await pressKeys('2500');
    await pressControl('Write off');

    expect(getInlineError()).toHaveTextContent(/Amount is more than owed/);
  });
});

describe('Merge customers', () => {
  async function seedDuplicates(ledger) {
    await seedAda(ledger);
    await ledger.addCreditSale('Bola', 9_000_00);
    return ledger.addCreditSale('Ada', 5_000_00);
  }

  it('offers a similar name first', async () => {
    await chooseFromMenu('Merge customers', seedDuplicates);

    const names = screen.getAllByText(/^(Ada|Bola)/).map((text) => text.props.children);
    expect(names).toEqual(['Ada', 'Bola']);
  });

  it('joins the two ledgers', async () => {
    await chooseFromMenu('Merge customers', seedDuplicates);
    await pressControl('Ada');
    await pressControl('Merge');

    expect(screen.getByLabelText('Owes you ₦7,000')).toBeVisible();
    expect(screen.getByRole('button', { name: '₦5,000' })).toBeVisible();
  });

  it('changes nothing when cancelled', async () => {
    const ledger = await chooseFromMenu('Merge customers', seedDuplicates);
    await pressControl('Ada');
    await pressControl('Cancel');

    expect(await selectCustomers(ledger.connection)).toHaveLength(3);
  });

  it('warns first when the result is negative', async () => {
    await chooseFromMenu('Merge customers', async (ledger) => {
      const { id, customerId } = await seedDuplicates(ledger);
      await ledger.addPayment(customerId, 5_000_00);
      await deleteTransaction(ledger, id);
    });
    await pressControl('Ada');

    expect(screen.getByText('After this, you will owe Ada Okafor ₦3,000.')).toBeVisible();
  });

  it('says so when there is no other customer', async () => {
    await chooseFromMenu('Merge customers', seedAda);

    expect(screen.getByText('No other customers')).toBeVisible();
  });
});

describe('Deleted records', () => {
  async function undeleteRecord(rowName, seed) {
    await launchApp({ seed });
    await openTab('Settings');
    await pressControl('Deleted records');
    await pressControl(rowName);
    await pressControl('Bring back');
  }

  it('moves a record from the list back into the totals', async () => {
    await undeleteRecord('+₦500', async (ledger) => undoSave(ledger, await ledger.addSale(500_00)));
    expect(screen.getByText('Nothing deleted')).toBeVisible();

    await pressControl('Back');
    await openTab('Home');

    expect(screen.getByLabelText('In ₦500')).toBeVisible();
  });

  it('refuses a payment whose credit sale is still deleted', async () => {
    const deposit = { amountKobo: 400_00, paymentMethod: 'cash' };

    await undeleteRecord('+₦400', async (ledger) =>
      undoSave(ledger, await ledger.addCreditSale('Ada', 1_000_00, { deposit })),
    );

    expect(getToast()).toHaveTextContent(/This is more than is owed now/);
  });
});
