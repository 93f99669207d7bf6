import { decompressPage } from '../../dev/api/decompressPage';
import { ApiError } from '../../src/api/errors';
import { upsertBusinessProfile } from '../../src/database/businessProfile';
import { signOut } from '../../src/services/account/signOut';
import { startAutomaticBackup } from '../../src/services/backup/automaticBackup';
import { restoreFromServer } from '../../src/services/backup/restoreFromServer';
import { fetchBackupSummary } from '../../src/services/backup/restoreOffer';
import { deleteTransaction } from '../../src/services/ledger/deletion';
import { loseResponse } from '../helpers/apiFaults';
import { addSales, editSale } from '../helpers/backupRecords';
import { createSignedInPhone, listAmounts, runTimersUntilSettled } from '../helpers/testPhone';

let phone;
beforeEach(async () => {
  jest.useFakeTimers();
  phone = await createSignedInPhone();
});
afterEach(() => jest.useRealTimers());

const listServerAmounts = async () => listAmounts((await phone.server.readBackup()).transactions);
const listSentCollections = () =>
  phone.api.uploadRecords.mock.calls.flatMap(([, body]) => Object.keys(decompressPage(body)));

it('sends an edit made during its upload', async () => {
  const sale = await phone.addSale(3_000_00);
  phone.runDuringCall('uploadRecords', () => editSale(phone, sale.id, 3_500_00));

  await phone.backUp();

  expect(await listServerAmounts()).toEqual([3_500_00]);
});

it('sends a sale saved while a backup with nothing pending checks the account', async () => {
  await phone.addSale(100_00);
  await phone.backUp();
  phone.runDuringCall('uploadRecords', () => phone.addSale(200_00));

  await phone.backUp();

  expect(await listServerAmounts()).toEqual([100_00, 200_00]);
});

it('sends a new row and an edit after the clock is set back', async () => {
  const sale = await phone.addSale(100_00);
  await phone.backUp();
  phone.clock.now -= 3_600_000;
  await phone.addSale(200_00);
  await editSale(phone, sale.id, 300_00);

  await phone.backUp();

  expect(await listServerAmounts()).toEqual([200_00, 300_00]);
});

it('sends a deletion', async () => {
  const sale = await phone.addSale(100_00);
  await phone.backUp();
  await deleteTransaction(phone, sale.id);

  await phone.backUp();

  expect((await phone.server.readBackup()).transactions[0].deletedAt).toEqual(expect.any(String));
});

it('sends a customer saved during an upload before her sale', async () => {
  await phone.addSale(100_00);
  phone.runDuringCall('uploadRecords', () => phone.addCreditSale('Ada', 3_000_00));

  await phone.backUp();

  expect(listSentCollections()).toEqual(['transactions', 'customers', 'transactions']);
});

it('repeats a failed page of customers before it sends their sales', async () => {
  await phone.addCreditSale('Ada', 3_000_00);
  jest.spyOn(phone.api, 'uploadRecords').mockImplementationOnce(loseResponse);

  await runTimersUntilSettled(phone.backUp());

  expect(listSentCollections()).toEqual(['customers', 'customers', 'transactions']);
});

it('sends no row that a replace removed between two pages', async () => {
  await phone.server.storePage({});
  const summary = await fetchBackupSummary(phone);
  const request = { mode: 'replace', summary, unknownCustomerName: 'Unknown' };
  await phone.addCreditSale('Ada', 3_000_00);
  phone.runDuringCall('uploadRecords', () => void restoreFromServer(phone, request));

  await phone.backUp();

  expect(await listServerAmounts()).toEqual([]);
});

it('lowers the pending count after each page', async () => {
  await addSales(phone, 1001);
  await phone.restart();
  const pendingCounts = new Set();
  phone.backupStore.subscribe(({ ledger }) => pendingCounts.add(ledger.pendingCount));

  await phone.backUp();

  expect([...pendingCounts]).toEqual([1001, 501, 1, 0]);
});

it('omits nulls and derived columns', async () => {
  await phone.addCreditSale('Ada', 3_000_00);

  await phone.backUp();

  const [customer] = (await phone.server.readBackup()).customers;
  expect(Object.keys(customer)).toEqual(['id', 'createdAt', 'updatedAt', 'name']);
});

it('repeats a page whose response was lost, and adds no duplicate', async () => {
  await phone.addSale(100_00);
  phone.runDuringCall('uploadRecords', loseResponse);

  await runTimersUntilSettled(phone.backUp());

  expect(await listServerAmounts()).toEqual([100_00]);
  expect((await phone.getState()).pendingCount).toBe(0);
});

it.each([
  ['every attempt fails', loseResponse],
  ['a 200 is not the server’s acknowledgement', async () => ({ portal: 'Buy data' })],
])('leaves rows pending when %s', async (_, uploadRecords) => {
  await phone.addSale(100_00);
  phone.api.uploadRecords = uploadRecords;

  await expect(runTimersUntilSettled(phone.backUp())).rejects.toThrow();

  expect(await phone.getState()).toMatchObject({ pendingCount: 1, lastBackupAt: null });
});

describe('a page with a refused row', () => {
  beforeEach(async () => {
    const { id } = await phone.addSale(100_00);
    await phone.addSale(200_00);
    const refusal = new ApiError('record_quota_exceeded', 'full', { rejectedIds: [id] });
    jest.spyOn(phone.api, 'uploadRecords').mockRejectedValueOnce(refusal);
    await phone.backUp();
  });

  it('is sent again without that row', async () => {
    expect(await listServerAmounts()).toEqual([200_00]);
  });

  it('adds that row to the rejected count', () => {
    expect(phone.backupStore.getState().rejectedCount).toBe(1);
  });
});

it('counts a refused business profile', async () => {
  const profile = { name: 'x'.repeat(61), phone: null, paymentInstructions: null };
  await upsertBusinessProfile(phone.connection, profile, phone.clock.now);

  await phone.backUp();

  expect(phone.backupStore.getState().rejectedCount).toBe(1);
});

it('stops after the current page when the merchant signs out', async () => {
  await addSales(phone, 501);
  phone.runDuringCall('uploadRecords', () => void signOut(phone));

  await phone.backUp();

  expect((await phone.getState()).pendingCount).toBe(1);
});

describe('automatic backup', () => {
  beforeEach(() => void startAutomaticBackup(phone));

  it('sends 40 quick sales in one request', async () => {
    const uploadRecords = jest.spyOn(phone.api, 'uploadRecords');
    await addSales(phone, 40);

    await jest.advanceTimersByTimeAsync(3000);

    expect(uploadRecords).toHaveBeenCalledTimes(1);
    expect(await listServerAmounts()).toHaveLength(40);
  });

  it('uses no data while nothing is pending', async () => {
    await phone.addSale(100_00);
    await phone.backUp();
    const uploadRecords = jest.spyOn(phone.api, 'uploadRecords');

    await jest.advanceTimersByTimeAsync(3_600_000);

    expect(uploadRecords).not.toHaveBeenCalled();
  });

  it('runs on reconnect', async () => {
    phone.network.setOffline(true);
    await phone.addSale(100_00);
    await jest.advanceTimersByTimeAsync(60_000);

    phone.network.setOffline(false);
    await jest.advanceTimersByTimeAsync(3000);

    expect(await listServerAmounts()).toEqual([100_00]);
  });

  it('waits until an offer opened from Settings has closed', async () => {
    phone.backupStore.setState({ isOfferRunning: true });
    await phone.addSale(100_00);
    await jest.advanceTimersByTimeAsync(60_000);
    expect(await listServerAmounts()).toEqual([]);

    phone.backupStore.setState({ isOfferRunning: false });
    await jest.advanceTimersByTimeAsync(3000);

    expect(await listServerAmounts()).toEqual([100_00]);
  });

  it('runs at once when the app goes to the background', async () => {
    await phone.addSale(100_00);
    await jest.advanceTimersByTimeAsync(100);

    phone.appState.emitState('background');
    await jest.advanceTimersByTimeAsync(0);

    expect(await listServerAmounts()).toEqual([100_00]);
  });

  it('tries again five minutes after a failure', async () => {
    const uploadRecords = jest.spyOn(phone.api, 'uploadRecords').mockImplementation(loseResponse);
    await phone.addSale(100_00);
    await jest.advanceTimersByTimeAsync(60_000);
    uploadRecords.mockRestore();

    await jest.advanceTimersByTimeAsync(300_000);

    expect(await listServerAmounts()).toEqual([100_00]);
  });
});
