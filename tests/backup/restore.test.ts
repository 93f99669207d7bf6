import { randomUUID } from 'node:crypto';

import { ApiError } from '../../src/api/errors';
import { upsertBusinessProfile } from '../../src/database/businessProfile';
import { deleteCustomer } from '../../src/services/customers/deleteCustomer';
import { deleteTransaction } from '../../src/services/ledger/deletion';
import { addSales, addVoiceNote, editSale } from '../helpers/backupRecords';
import { createSignedInPhone, runTimersUntilSettled } from '../helpers/testPhone';
import { DAY_MS } from '../helpers/time';
import { buildWireTransaction } from '../helpers/wireRecords';

let phone;
let otherPhone;
beforeEach(async () => {
  jest.useFakeTimers();
  phone = await createSignedInPhone();
  otherPhone = await createSignedInPhone(phone.server);
});
afterEach(() => jest.useRealTimers());

async function backUpSale(amountKobo) {
  const sale = await phone.addSale(amountKobo);
  await phone.backUp();
  return sale;
}

describe('merge', () => {
  it('gives a new phone every column of every table', async () => {
    const fields = { description: 'Ẹ̀wà "big"', quantity: 1.5, dueDate: '2027-02-01' };
    const { customerId } = await phone.addCreditSale('Ọláyínká', 100_000_000_00, fields);
    await phone.addPayment(customerId, 1_000_50);
    await deleteTransaction(phone, (await phone.addExpense(700_00, { category: 'rent' })).id);
    const profile = { name: 'Ngozi', phone: '+2348030001122', paymentInstructions: '0123456789' };
    await upsertBusinessProfile(phone.connection, profile, phone.clock.now);
    await addSales(phone, 600, () => ({ description: '007' }));
    await phone.backUp();

    await otherPhone.restore();

    expect(await otherPhone.dumpLedger()).toEqual(await phone.dumpLedger());
  });

  it('keeps a row added offline, still pending', async () => {
    await addSales(phone, 3);
    await phone.backUp();
    const { id } = await phone.addSale(900_00);

    await phone.restore();

    expect(await phone.listAmounts()).toHaveLength(4);
    expect(await phone.selectRows('SELECT id FROM transactions WHERE pending')).toEqual([{ id }]);
  });

  it.each([
    ['keeps a newer local edit, pending', 1000, 300_00, 1],
    ['takes a newer edit from the backup', -1000, 200_00, 0],
    ['takes the server’s copy on a tie', 0, 200_00, 0],
  ])('%s', async (_, clockOffsetMs, expectedAmount, expectedPendingCount) => {
    const { id } = await backUpSale(100_00);
    await otherPhone.restore();
    otherPhone.clock.now += 5000;
    await editSale(otherPhone, id, 200_00);
    await otherPhone.backUp();
    phone.clock.now += 5000 + clockOffsetMs;
    await editSale(phone, id, 300_00);

    await phone.restore();

    expect(await phone.listAmounts()).toEqual([expectedAmount]);
    expect((await phone.getState()).pendingCount).toBe(expectedPendingCount);
  });

  it('brings back a deleted customer who owes on the other phone', async () => {
    const { customerId } = await phone.addCreditSale('Ada', 100_00);
    await phone.addPayment(customerId, 100_00);
    await phone.backUp();
    await otherPhone.restore();
    await otherPhone.addCreditSale('Ada', 500_00);
    await otherPhone.backUp();
    await deleteCustomer(phone, customerId);

    await phone.restore();

    expect(await phone.getCustomer(customerId)).toMatchObject({ balance: 500_00, deletedAt: null });
  });

  it('keeps the debt of a customer whom the backup lacks', async () => {
    const sale = buildWireTransaction({ type: 'credit_sale', customerId: randomUUID() });
    await phone.server.storePage({ transactions: [sale] });

    await phone.restore();

    expect(await phone.getCustomer(sale.customerId)).toMatchObject({
      name: 'Unknown customer',
      balance: sale.amount,
      updatedAt: 0,
    });
  });

  it('reads an unknown category as other', async () => {
    await backUpSale(100_00);
    const expense = buildWireTransaction({ type: 'expense', category: 'insurance' });
    phone.api.downloadRecords = async () => ({ transactions: [expense], nextCursor: null });

    await phone.restore();

    expect((await phone.getTransaction(expense.id)).category).toBe('other');
  });

  it('marks a row that the server has lost as pending', async () => {
    await backUpSale(100_00);
    phone.api.downloadRecords = async () => ({ nextCursor: null });

    await phone.restore();

    expect((await phone.getState()).pendingCount).toBe(1);
  });

  it('takes a voice note’s remoteKey from the server and keeps its local file', async () => {
    const noteId = await addVoiceNote(phone, (await phone.addSale(100_00)).id);
    await phone.voiceFiles.writeFile('note.m4a', Uint8Array.of(1));
    await phone.backUp();
    await phone.connection.executeScript('UPDATE voiceNotes SET remoteKey = NULL');

    await phone.restore();

    expect(await phone.selectRows('SELECT localPath, remoteKey FROM voiceNotes')).toEqual([
      { localPath: 'note.m4a', remoteKey: noteId },
    ]);
  });

  it('retries a failed page', async () => {
    await backUpSale(100_00);
    const timeout = new ApiError('timeout', 'no response');
    jest.spyOn(otherPhone.api, 'downloadRecords').mockRejectedValueOnce(timeout);

    await runTimersUntilSettled(otherPhone.restore());

    expect(await otherPhone.listAmounts()).toEqual([100_00]);
  });
});

describe('replace', () => {
  let ada;
  beforeEach(async () => {
    await editSale(phone, (await backUpSale(100_00)).id, 150_00);
    ada = await phone.addCreditSale('Ada', 3_000_00);
    await addVoiceNote(phone, ada.id);
  });

  it('makes the ledger equal to the backup', async () => {
    await otherPhone.restore();

    await phone.restore('replace');

    expect(await phone.dumpLedger()).toEqual(await otherPhone.dumpLedger());
  });

  it('is undone exactly, pending marks and audio file names included', async () => {
    const expectedLedger = await phone.dumpLedger();
    await phone.restore('replace');

    await phone.undoReplace();

    expect(await phone.dumpLedger()).toEqual(expectedLedger);
  });

  it('keeps a sale saved during the download, with its customer', async () => {
    phone.runDuringCall('downloadRecords', () => phone.addCreditSale('Ada', 700_00));

    await phone.restore('replace');

    expect(await phone.listAmounts()).toEqual([100_00, 700_00]);
    expect(await phone.getCustomer(ada.customerId)).toMatchObject({ name: 'Ada', balance: 700_00 });
  });

  it('undoes two replaces together', async () => {
    await phone.restore('replace');
    await phone.addSale(900_00);
    await phone.restore('replace');

    await phone.undoReplace();

    expect(await phone.listAmounts()).toEqual([150_00, 900_00, 3_000_00]);
  });

  it.each([
    [30, 4],
    [31, 0],
  ])('after %i days by the server’s clock holds %i rows for undo', async (days, expectedCount) => {
    await phone.restore('replace');
    await phone.backUp();
    phone.clock.now += 400 * DAY_MS;

    jest.advanceTimersByTime(days * DAY_MS);
    await phone.backUp();

    expect((await phone.getState()).replacedCount).toBe(expectedCount);
  });
});
