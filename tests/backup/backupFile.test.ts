import { gunzipSync, gzipSync } from 'node:zlib';

import { createRandom } from '../../dev/demo/random';
import { upsertBusinessProfile } from '../../src/database/businessProfile';
import { BackupFileError } from '../../src/domain/backup/fileErrors';
import { readFilePages, readFileSummary } from '../../src/domain/backup/fileFormat';
import { shareBackupFile } from '../../src/services/backup/backupFile';
import { deleteTransaction } from '../../src/services/ledger/deletion';
import { addSales, addVoiceNote } from '../helpers/backupRecords';
import { getRunCount, SEED } from '../helpers/seed';
import { createSignedInPhone, createTestPhone } from '../helpers/testPhone';

let oldPhone;
let phone;
let file;
beforeEach(async () => {
  oldPhone = await createTestPhone();
  phone = await createTestPhone();
  await oldPhone.addCreditSale('Ọláyínká', 3_000_00, { description: 'ẹ̀wà 🍲' });
  await deleteTransaction(oldPhone, (await oldPhone.addSale(100_00)).id);
  const profile = { name: 'Ngozi', phone: null, paymentInstructions: null };
  await upsertBusinessProfile(oldPhone.connection, profile, oldPhone.clock.now);
  await addSales(oldPhone, 30);
  file = await oldPhone.saveFile();
});

const editFile = (pattern, replacement) =>
  gzipSync(gunzipSync(file).toString().replace(pattern, replacement));

async function listPages(chunks) {
  const pages = [];
  for await (const page of readFilePages(chunks)) pages.push(page);
  return pages;
}

it('restores a ledger of several pages without an account', async () => {
  await addSales(oldPhone, 1100);

  await phone.restoreFile(await oldPhone.saveFile());

  expect(await phone.dumpLedger()).toEqual(await oldPhone.dumpLedger());
});

it('counts the records that are not deleted in its header', async () => {
  expect(await readFileSummary([file])).toMatchObject({ transactionCount: 31, customerCount: 1 });
});

it('holds a voice note’s metadata and no reference to its audio', async () => {
  await addVoiceNote(oldPhone, (await oldPhone.addSale(100_00)).id);
  await oldPhone.connection.executeScript("UPDATE voiceNotes SET remoteKey = 'key'");

  await phone.restoreFile(await oldPhone.saveFile());

  expect(await phone.selectRows('SELECT * FROM voiceNotes')).toMatchObject([
    { durationMs: 4000, localPath: null, remoteKey: null },
  ]);
});

it('holds the customer of a sale saved while it is written', async () => {
  const saveSale = jest.fn().mockImplementationOnce(() => oldPhone.addCreditSale('Bola', 900_00));
  await shareBackupFile(oldPhone, saveSale);

  await phone.restoreFile(oldPhone.sharing.sharedFiles.at(-1).bytes);

  expect(await phone.dumpLedger()).toEqual(await oldPhone.dumpLedger());
});

it('reads the same pages one byte at a time', async () => {
  const chunks = Array.from(file, (byte) => Uint8Array.of(byte));

  expect(await listPages(chunks)).toEqual(await listPages([file]));
});

it('backs up the rows that it merged', async () => {
  const signedInPhone = await createSignedInPhone();
  await signedInPhone.restoreFile(file);

  await signedInPhone.backUp();

  expect((await signedInPhone.server.readBackup()).transactions).toHaveLength(32);
});

it('cannot replace the ledger while signed in', async () => {
  const signedInPhone = await createSignedInPhone();

  await expect(signedInPhone.restoreFile(file, 'replace')).rejects.toThrow('mode must be merge');
});

it.each([
  ['an empty file', 'foreign', () => Buffer.alloc(0)],
  ['a CSV file', 'foreign', () => Buffer.from('date,amount\n2027-01-09,500\n')],
  ['another app’s gzip file', 'foreign', () => gzipSync('{"format":"other","version":1}\n')],
  ['a newer version', 'too_new', () => editFile(/"version":1.*/, '"version":2}')],
  ['half a file', 'truncated', () => file.subarray(0, file.length / 2)],
  ['a file without its trailer', 'truncated', () => editFile('{"end":true}\n', '')],
  ['a negative amount', 'damaged', () => editFile('"amount":', '"amount":-')],
  ['a wrong checksum', 'damaged', () => Buffer.from(file).fill(0, file.length - 8)],
  ['too many records', 'too_large', () => editFile(/"recordCount":\d+/, '"recordCount":1000001')],
])('refuses %s as %s, and changes nothing', async (_, code, createBytes) => {
  await phone.addSale(700_00);

  await expect(phone.restoreFile(createBytes(), 'replace')).rejects.toMatchObject({ code });

  expect(await phone.listAmounts()).toEqual([700_00]);
});

it.each([
  ['one endless line', gzipSync(' '.repeat(4_000_000))],
  ['endless empty pages', gzipSync('{}\n'.repeat(1_000_000))],
  ['endless empty gzip members', gzipSync('')],
])('stops reading a bomb of %s', async (_, member) => {
  let readBytes = 0;
  function* generateChunks() {
    yield editFile(/\n.*/s, '\n');
    for (; readBytes < 1_000_000; readBytes += member.length) yield member;
  }

  await expect(listPages(generateChunks())).rejects.toMatchObject({ code: 'damaged' });

  expect(readBytes).toBeLessThan(200_000);
});

it(`refuses a file with a flipped bit, or reads the same records (seed ${SEED})`, async () => {
  const random = createRandom(SEED);
  const expectedPages = await listPages([file]);

  for (let run = 0; run < getRunCount(300); run++) {
    const mutated = Buffer.from(file);
    mutated[random.pickInteger(0, file.length - 1)] ^= 1 << random.pickInteger(0, 7);

    await listPages([mutated]).then(
      (pages) => expect(pages).toEqual(expectedPages),
      (error) => expect(error).toBeInstanceOf(BackupFileError),
    );
  }
});
