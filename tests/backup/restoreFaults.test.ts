import { openCrashableConnection } from './crashableConnection';
import { ApiError } from '../../src/api/errors';
import { addSales, addVoiceNote, editSale } from '../helpers/backupRecords';
import { createSignedInPhone, createTestPhone } from '../helpers/testPhone';

let oldPhone;
let phone;
let file;

// The ledger shares one row with the backup, has edited it, and has rows of its own.
beforeEach(async () => {
  oldPhone = await createSignedInPhone();
  phone = await createTestPhone(oldPhone.server, openCrashableConnection());
  const sharedSale = await oldPhone.addSale(100_00);
  await phone.restoreFile(await oldPhone.saveFile());
  await editSale(phone, sharedSale.id, 150_00);
  await addVoiceNote(phone, (await phone.addCreditSale('Bola', 900_00)).id);

  await oldPhone.addCreditSale('Ada', 3_000_00);
  await oldPhone.backUp();
  file = await oldPhone.saveFile();
});

const dumpState = async () => [await phone.dumpLedger(), await phone.getState()];

/** Crashes `operation` at its first statement, then its second, until it commits. */
async function expectAtomicity(operation) {
  const expectedState = await dumpState();
  for (let statementCount = 0; ; statementCount++) {
    phone.connection.crashAfter(statementCount);
    const [{ status, reason }] = await Promise.allSettled([operation()]);
    await phone.connection.recover();
    await phone.restart();
    if (status === 'fulfilled') return;

    expect(reason.message).toBe('simulated crash');
    expect(await dumpState()).toEqual(expectedState);
  }
}

describe.each([
  ['merge', [150_00, 900_00, 3_000_00]],
  ['replace', [100_00, 3_000_00]],
])('a crash at each statement of a %s leaves the earlier ledger whole', (mode, expectedAmounts) => {
  it('from the server', async () => {
    await phone.signIn();

    await expectAtomicity(() => phone.restore(mode));

    expect(await phone.listAmounts()).toEqual(expectedAmounts);
  });

  it('from a file', async () => {
    await expectAtomicity(() => phone.restoreFile(file, mode));

    expect(await phone.listAmounts()).toEqual(expectedAmounts);
  });
});

it('keeps the undo copy through a crash at each statement of an undo', async () => {
  await phone.restoreFile(file, 'replace');

  await expectAtomicity(() => phone.undoReplace());

  expect(await phone.listAmounts()).toEqual([150_00, 900_00, 3_000_00]);
});

describe.each([0, 1, 2])('the ledger is unchanged when page %i', (pageIndex) => {
  let expectedState;
  beforeEach(async () => {
    await addSales(oldPhone, 1000);
    await oldPhone.backUp();
    await phone.signIn();
    expectedState = await dumpState();
  });

  function replaceDownload(downloadPage) {
    const { downloadRecords } = phone.api;
    let callCount = 0;
    phone.api.downloadRecords = (...parameters) =>
      callCount++ < pageIndex ? downloadRecords(...parameters) : downloadPage();
  }

  it.each([
    ['cannot be downloaded', () => Promise.reject(new ApiError('offline', 'no network'))],
    ['is malformed', async () => ({ transactions: [{ amount: -1 }], nextCursor: null })],
    ['has no cursor field', async () => ({})],
  ])('%s', async (_, downloadPage) => {
    replaceDownload(downloadPage);

    await expect(phone.restore('replace')).rejects.toThrow();

    expect(await dumpState()).toEqual(expectedState);
  });

  it('hangs and the merchant cancels', async () => {
    replaceDownload(async () => {
      await Promise.resolve();
      phone.backupStore.getState().restore.cancel();
      await new Promise(() => undefined);
    });

    expect(await phone.restore('replace')).toBe('cancelled');

    expect(await dumpState()).toEqual(expectedState);
  });
});
