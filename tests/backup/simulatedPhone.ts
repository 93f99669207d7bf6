import { v4 as generateUuid } from 'uuid';

import { openCrashableConnection } from './crashableConnection';
import { selectVersions, writeRandomVersion } from './simulatedWrites';
import { ApiError } from '../../src/api/errors';
import { clearLocalData } from '../../src/services/account/clearLocalData';
import { signOut } from '../../src/services/account/signOut';
import { releaseLedger, skipRestore } from '../../src/services/backup/restoreOffer';
import { createSignedInPhone, runTimersUntilSettled } from '../helpers/testPhone';

const LOSS_PROBABILITY = 0.25;
/** Small, so that writes and faults fall between the pages of a restore. */
const DOWNLOAD_PAGE_SIZE = 7;
const CLOCK_JUMPS_MS = [-31_536_000_000, -3_600_000, -1, 1, 60_000, 3_600_000, 31_536_000_000];

/** A phone on a faulty network, with a merchant who does random things. `models` is by login. */
export async function createSimulatedPhone(server, models, random) {
  const phone = await createSignedInPhone(server, openCrashableConnection());
  const isChosen = (probability) => random.getFraction() < probability;
  let login = 'ada';
  let hasFaults = false;
  /** Versions in this ledger that the app has not yet called backed up. */
  let unconfirmedVersions = [];

  phone.generateId = () =>
    generateUuid({ random: Uint8Array.from({ length: 16 }, () => random.pickInteger(0, 255)) });
  phone.api.refreshTokens = addFaults(server.api.refreshTokens);
  phone.api.downloadRecords = addFaults((token, query) =>
    server.api.downloadRecords(token, { ...query, limit: DOWNLOAD_PAGE_SIZE }),
  );
  phone.api.uploadRecords = addFaults(async (token, body) => {
    const result = await server.api.uploadRecords(token, body);
    expectNoMissingCustomer(await server.api.downloadRecords(token, { limit: Infinity }));
    return result;
  });

  function addFaults(sendRequest) {
    return async (...parameters) => {
      if (!hasFaults) return sendRequest(...parameters);
      if (isChosen(LOSS_PROBABILITY)) throw new ApiError('timeout', 'simulated loss');
      const result = await sendRequest(...parameters);
      if (isChosen(0.3)) await writeVersion();
      if (isChosen(LOSS_PROBABILITY)) throw new ApiError('network_failed', 'simulated loss');
      return result;
    };
  }

  async function runWithFaults(operation) {
    const shouldCrash = isChosen(0.25);
    hasFaults = true;
    if (shouldCrash) phone.connection.crashAfter(random.pickInteger(0, 80));
    await runTimersUntilSettled(operation()).catch((error) => {
      if (!error.message.startsWith('simulated')) throw error;
    });
    hasFaults = false;
    if (shouldCrash) await phone.connection.recover().then(phone.restart);
  }

  async function writeVersion() {
    const version = await writeRandomVersion(phone, random);
    unconfirmedVersions.push(version);
    models[login].allowVersions([version]);
  }

  async function confirmVersions() {
    const { pendingCount, replacedCount } = await phone.getState();
    if (pendingCount + replacedCount === 0) {
      models[login].requireVersions(unconfirmedVersions.splice(0));
    }
  }

  async function backUpEverything() {
    await skipRestore(phone);
    await phone.undoReplace();
    await phone.backUp();
    models[login].requireVersions(unconfirmedVersions.splice(0));
  }

  async function switchAccount() {
    const shouldCopy = isChosen(0.5);
    if (!shouldCopy) await backUpEverything();
    await signOut(phone);
    login = random.pickItem(Object.keys(models).filter((other) => other !== login));
    const expectedBackup = await server.readBackup(login);
    await phone.signIn(login);
    await phone.backUp();
    expect(await server.readBackup(login)).toEqual(expectedBackup);

    await (shouldCopy ? releaseLedger(phone) : clearLocalData(phone, { keepsSession: true }));
    unconfirmedVersions = [...unconfirmedVersions, ...(await selectVersions(phone))];
    models[login].allowVersions(unconfirmedVersions);
    if (isChosen(0.7)) await skipRestore(phone);
  }

  const steps = [
    ...Array(6).fill(writeVersion),
    ...Array(4).fill(() => runWithFaults(phone.backUp)),
    ...Array(2).fill(() => runWithFaults(() => phone.restore('merge'))),
    () => runWithFaults(() => phone.restore('replace')),
    () => runWithFaults(phone.undoReplace),
    () => (phone.clock.now += random.pickItem(CLOCK_JUMPS_MS)),
    () => phone.restart(),
    () => server.expireAccessTokens(),
    () => isChosen(0.6) && switchAccount(),
  ];

  return {
    phone,
    getLogin: () => login,
    backUpEverything,
    async runRandomStep() {
      await random.pickItem(steps)();
      await confirmVersions();
    },
  };
}

function expectNoMissingCustomer({ customers, transactions }) {
  const customerIds = new Set([undefined, ...customers.map(({ id }) => id)]);
  expect(transactions.filter(({ customerId }) => !customerIds.has(customerId))).toEqual([]);
}
