import { screen } from '@testing-library/react-native';

import { ApiError } from '../../src/api/errors';
import { launchWithServer, signInByGoogle, signInByPhone } from '../helpers/accountInteractions';
import { addSales } from '../helpers/backupRecords';
import { advanceTime, getToast, openTab, pressControl } from '../helpers/interactions';
import { launchApp, restartApp } from '../helpers/launchApp';
import { createPendingPromise } from '../helpers/promises';
import { createSignedInPhone } from '../helpers/testPhone';

const seedSales = (count) => ({ seed: (ledger) => addSales(ledger, count) });

async function createBackedUpPhone(saleCount) {
  const phone = await createSignedInPhone();
  await addSales(phone, saleCount);
  await phone.backUp();
  return phone;
}

describe('backup status', () => {
  it('keeps the prompt on Home dismissed after a restart', async () => {
    const { device } = await launchApp(seedSales(1));
    expect(screen.getByText('Keep your records safe')).toBeVisible();

    await pressControl('Not now');
    await restartApp(device);

    expect(screen.queryByText('Keep your records safe')).toBeNull();
  });

  it('shows the pending count on Home until 40 sales are backed up automatically', async () => {
    await launchWithServer(undefined, seedSales(40));
    await signInByGoogle();
    await openTab('Home');
    expect(screen.getByLabelText('40 changes are waiting for backup')).toBeVisible();

    await advanceTime(3000);

    expect(screen.getByLabelText('Everything is backed up')).toBeVisible();
  });

  it('shows the progress of a backup', async () => {
    const { device, server } = await launchWithServer(undefined, seedSales(625));
    device.api.uploadRecords = jest
      .fn(createPendingPromise)
      .mockImplementationOnce(server.api.uploadRecords);
    await signInByGoogle();

    await pressControl('Back up now');

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 80 });
  });

  describe('after a failed backup', () => {
    beforeEach(async () => {
      const { device } = await launchWithServer(undefined, seedSales(1));
      const uploadRecords = jest.spyOn(device.api, 'uploadRecords');
      uploadRecords.mockRejectedValue(new ApiError('timeout', 'no response'));
      await signInByGoogle();
      await advanceTime(15_000);
      uploadRecords.mockRestore();
    });

    it('names the cause', () => {
      expect(screen.getByText('The network is too slow. Try again')).toBeVisible();
    });

    it('backs up on retry', async () => {
      await pressControl('Try again');

      expect(screen.getByText('Everything is backed up')).toBeVisible();
    });
  });
});

describe('restore', () => {
  describe('of 40 records to a phone with 500', () => {
    let ledger;

    beforeEach(async () => {
      const { server } = await createBackedUpPhone(40);
      ({ ledger } = await launchWithServer(server, seedSales(500)));
      await signInByGoogle();
    });

    async function replaceRecords() {
      await pressControl(/Removes 500 records and edits/, 'radio');
      await pressControl('Restore');
    }

    it('shows both counts with the date of the backup', () => {
      expect(
        screen.getByText(/9 Jan 2027.* 40 records .*This phone has 500 records/),
      ).toBeVisible();
    });

    it('leaves only the backup’s records after a replace', async () => {
      await replaceRecords();

      expect(await ledger.listTransactions()).toHaveLength(40);
    });

    it('undoes a replace', async () => {
      await replaceRecords();

      await pressControl('Undo the replace');

      expect(await ledger.listTransactions()).toHaveLength(540);
    });
  });

  describe('after a restart with the offer unanswered', () => {
    let server;

    beforeEach(async () => {
      ({ server } = await createBackedUpPhone(2));
      const { device } = await launchWithServer(server, seedSales(1));
      await signInByGoogle();
      await restartApp(device);
    });

    it('uploads nothing', async () => {
      await advanceTime(5000);

      expect((await server.readBackup()).transactions).toHaveLength(2);
    });

    it('starts backups once the repeated offer is declined', async () => {
      await pressControl('Not now');
      await advanceTime(5000);

      expect((await server.readBackup()).transactions).toHaveLength(3);
    });
  });

  it('lets the merchant finish setting up when the offer could not be loaded', async () => {
    const { device } = await launchWithServer((await createBackedUpPhone(2)).server);
    const timeout = new ApiError('timeout', 'no response');
    jest.spyOn(device.api, 'getBackupSummary').mockRejectedValueOnce(timeout);
    await signInByGoogle();

    await pressControl('Finish setting up');

    expect(screen.getByText('Restore your records')).toBeVisible();
  });

  it('can be cancelled from Settings after its sheet is closed', async () => {
    const { device } = await launchWithServer((await createBackedUpPhone(2)).server);
    device.api.downloadRecords = createPendingPromise;
    await signInByGoogle();
    await pressControl('Restore');
    await pressControl('Keep selling');

    await pressControl('Cancel');

    expect(getToast()).toHaveTextContent('Restore stopped. Nothing changed');
  });

  it.each([
    ['copies', ['Copy them to this account'], 1],
    ['removes', ['Remove them from this phone', 'Remove records'], 0],
  ])('%s another account’s records when asked', async (_, controls, expectedCount) => {
    const { server, ledger } = await launchWithServer(undefined, seedSales(1));
    await signInByPhone(server);
    for (const control of ['Account', 'Sign out', 'Sign out']) await pressControl(control);
    await signInByGoogle();

    for (const control of [...controls, 'Back up now']) await pressControl(control);

    expect(await ledger.listTransactions()).toHaveLength(expectedCount);
    expect((await server.readBackup()).transactions).toHaveLength(expectedCount);
  });
});

describe('the backup file', () => {
  async function pickBytes(bytes) {
    const file = { readChunks: () => [bytes], deleteCopy: jest.fn() };
    const app = await launchWithServer(undefined, { dependencies: { pickFile: async () => file } });
    await pressControl('Backup file');
    await pressControl('Restore from a file');
    return { ...app, file };
  }

  it('restores the records on another phone', async () => {
    const { device } = await launchWithServer(undefined, seedSales(3));
    await pressControl('Backup file');
    await pressControl('Save a backup file');
    screen.unmount();

    const { ledger } = await pickBytes(device.sharing.sharedFiles[0].bytes);
    await pressControl('Restore');

    expect(await ledger.listTransactions()).toHaveLength(3);
  });

  it('says when a file is not a backup', async () => {
    await pickBytes(Buffer.from('a photograph'));

    expect(getToast()).toHaveTextContent('This is not a Jarabook backup file');
  });

  it('deletes the picker’s copy of a refused file', async () => {
    const { file } = await pickBytes(Buffer.from('a photograph'));

    expect(file.deleteCopy).toHaveBeenCalled();
  });
});
