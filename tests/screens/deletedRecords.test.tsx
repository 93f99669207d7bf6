import { screen } from '@testing-library/react-native';

import { undoSave } from '../../src/services/ledger/undoSave';
import { getToast, openTab, pressControl } from '../helpers/interactions';
import { launchApp } from '../helpers/launchApp';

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
