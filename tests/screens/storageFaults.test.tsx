import { screen } from '@testing-library/react-native';

import { openBetterSqliteConnection } from '../../dev/node/betterSqliteConnection';
import { launchLinkedBot } from '../helpers/botInteractions';
import { openForm, saveForm } from '../helpers/entryForm';
import { getToast, pressControl, pressKeys, runAndFlush, typeText } from '../helpers/interactions';
import { launchApp } from '../helpers/launchApp';
import { failStatement, fillAllocatedPages, limitDiskSpace } from '../helpers/storageFaults';

describe('a save with a failed statement', () => {
  let ledger;

  beforeEach(async () => {
    ({ ledger } = await openForm('Money In'));
    await pressKeys('500');
    await typeText('What did you sell?', 'Bread');
    await failStatement(ledger.connection, 1);
    await pressControl('Save ₦500');
  });

  it('asks the merchant to try again', () => {
    expect(getToast()).toHaveTextContent(/That did not work. Try again/);
  });

  it('saves the kept input on the next try', async () => {
    await pressControl('Save ₦500');

    expect(await ledger.listTransactions()).toMatchObject([
      { amount: 500_00, description: 'Bread' },
    ]);
  });
});

describe('a save on a full disk', () => {
  let ledger;
  let removeLimit;

  beforeEach(async () => {
    ({ ledger } = await openForm('Money In'));
    await runAndFlush(() => fillAllocatedPages(ledger));
    removeLimit = await limitDiskSpace(ledger.connection, 0);
    await pressKeys('500');
    await typeText('What did you sell?', 'x'.repeat(140));
    await pressControl('Save ₦500');
  });

  it('says that the phone is full', () => {
    expect(getToast()).toHaveTextContent(/Your phone is full/);
  });

  it('saves the kept input once there is space', async () => {
    await removeLimit();

    expect(await saveForm(ledger)).toMatchObject({ type: 'sale', amount: 500_00 });
  });
});

describe('a bot import on a full disk', () => {
  let ledger;
  let removeLimit;

  beforeEach(async () => {
    ({ ledger } = await launchLinkedBot());
    await pressControl(/Ada/, 'checkbox');
    await runAndFlush(() => fillAllocatedPages(ledger));
    removeLimit = await limitDiskSpace(ledger.connection, 0);
    await pressControl(/^Import 1 debt/);
  });

  it('says that the phone is full', () => {
    expect(getToast()).toHaveTextContent(/Your phone is full/);
  });

  it('imports the kept selection once there is space', async () => {
    await removeLimit();

    await pressControl(/^Import 1 debt/);

    expect(await ledger.listTransactions({ type: 'credit_sale' })).toMatchObject([
      { customerName: 'Bola' },
    ]);
  });
});

it('says in the chosen language that a full disk stopped the migration', async () => {
  const connection = openBetterSqliteConnection();
  await limitDiskSpace(connection, 2);

  await launchApp({
    settings: { language: 'ha' },
    dependencies: { openSqlConnection: async () => connection },
  });

  expect(screen.getByText(/^Wayar ta cika/)).toBeVisible();
});
