import { randomUUID } from 'node:crypto';

import { createTestDevice } from './testDevice';
import { createTestLedger } from './testLedger';
import { createFakeServer } from '../../dev/api/createFakeServer';
import { compressPage } from '../../src/api/compressPage';
import { selectLedgerState } from '../../src/database/backup/ledgerOwner';
import { readFileSummary } from '../../src/domain/backup/fileFormat';
import { loadAccountState } from '../../src/services/account/context';
import { signIn } from '../../src/services/account/signIn';
import { restoreFromFile, shareBackupFile } from '../../src/services/backup/backupFile';
import { restoreFromServer } from '../../src/services/backup/restoreFromServer';
import { fetchBackupSummary, skipRestore } from '../../src/services/backup/restoreOffer';
import { undoReplace } from '../../src/services/backup/restoreRecords';
import { runBackup } from '../../src/services/backup/runBackup';

const unknownCustomerName = 'Unknown customer';

/** The fake server, with a view of each account that does not go through a phone. */
export function createTestServer(getCurrentTime = undefined) {
  const server = createFakeServer(randomUUID, getCurrentTime);
  const getAccessToken = async (login) =>
    (await server.api.signIn({ idToken: `google:${login}` })).accessToken;
  return {
    ...server,
    readBackup: async (login = 'ada') =>
      server.api.downloadRecords(await getAccessToken(login), { limit: Infinity }),
    storePage: async (page) =>
      server.api.uploadRecords(await getAccessToken('ada'), compressPage(page)),
  };
}

/** An `AccountContext` over real SQLite. Its `api` is a copy, so a test can replace one call. */
export async function createTestPhone(server = createTestServer(), connection = undefined) {
  const ledger = await createTestLedger(connection);
  const device = createTestDevice(ledger.connection, { api: { ...server.api } });
  const loadState = () => loadAccountState(ledger.database, device.secureStorage);
  const selectRows = (sql) => ledger.connection.selectRows({ sql, values: [] });

  const phone = {
    ...device,
    ...ledger,
    ...(await loadState()),
    server,
    selectRows,
    restart: async () => Object.assign(phone, await loadState()),
    getState: () => ledger.database.read(selectLedgerState),
    getSession: () => phone.sessionStore.getState().session,
    listAmounts: async () => listAmounts(await ledger.listTransactions()),
    dumpLedger: () =>
      Promise.all(
        ['customers', 'transactions', 'voiceNotes', 'businessProfile'].map((table) =>
          selectRows(`SELECT * FROM ${table} ORDER BY id`),
        ),
      ),

    /** Signs in and leaves the restore offer open. */
    signIn: (login = 'ada') => signIn(phone, { idToken: `google:${login}` }),
    backUp: () => runBackup(phone),
    async restore(mode = 'merge') {
      const summary = await fetchBackupSummary(phone);
      if (summary === null) return skipRestore(phone);
      return restoreFromServer(phone, { mode, summary, unknownCustomerName });
    },
    undoReplace: () => undoReplace(phone, unknownCustomerName),
    async saveFile() {
      await shareBackupFile(phone, () => undefined);
      return device.sharing.sharedFiles.at(-1).bytes;
    },
    async restoreFile(bytes, mode = 'merge') {
      const summary = await readFileSummary([bytes]);
      const file = { readChunks: () => [bytes] };
      return restoreFromFile(phone, file, { mode, summary, unknownCustomerName });
    },

    /** Runs `action` after the server has handled the next `callName`, before it resolves. */
    runDuringCall(callName, action) {
      jest.spyOn(phone.api, callName).mockImplementationOnce(async (...parameters) => {
        const result = await server.api[callName](...parameters);
        await action();
        return result;
      });
    },
  };
  return phone;
}

/** A phone whose backups have started. */
export async function createSignedInPhone(server = undefined, connection = undefined) {
  const phone = await createTestPhone(server, connection);
  await phone.signIn();
  await skipRestore(phone);
  return phone;
}

export function listAmounts(transactions) {
  return transactions.map(({ amount }) => amount).sort((first, second) => first - second);
}

/** Advances fake timers until `promise` settles, and returns it. */
export async function runTimersUntilSettled(promise) {
  await Promise.allSettled([promise, jest.runAllTimersAsync()]);
  return promise;
}
