import { decompressPage } from './decompressPage';
import { createFakeAccounts } from './fakeAccounts';
import { createFakeBot } from './fakeBot';
import { readRecordPage, storeRecordPage, summarizeRecords } from './fakeRecords';
import type { Api } from '../../src/api/api';
import { ApiError } from '../../src/api/errors';

/** Turns a synchronous handler into a request: what it throws becomes a rejection. */
function createEndpoint<Arguments extends unknown[], Result>(
  handleRequest: (...parameters: Arguments) => Result,
) {
  return (...parameters: Arguments) => Promise.resolve().then(() => handleRequest(...parameters));
}

/**
 * The server, in memory. The contract suite holds it to the real one. Any text that starts with
 * `google:` is a valid Google ID token, and names the Google account.
 */
export function createFakeServer(generateId: () => string, getCurrentTime = () => Date.now()) {
  const accounts = createFakeAccounts(generateId, getCurrentTime);
  const bot = createFakeBot(generateId);
  const { requireUser } = accounts;

  const api: Api = {
    requestPhoneCode: createEndpoint(accounts.requestPhoneCode),
    signIn: createEndpoint(accounts.signIn),
    refreshTokens: createEndpoint(accounts.refreshTokens),
    signOut: createEndpoint(accounts.signOut),
    signOutOthers: createEndpoint(accounts.signOutOthers),
    getAccount: createEndpoint(accounts.getAccount),
    linkIdentity: createEndpoint(accounts.linkIdentity),
    deleteAccount: createEndpoint(accounts.deleteAccount),

    uploadRecords: createEndpoint((token, body) =>
      storeRecordPage(requireUser(token).backup, decompressPage(body), getCurrentTime()),
    ),
    downloadRecords: createEndpoint((token, query) =>
      readRecordPage(requireUser(token).backup, query),
    ),
    getBackupSummary: createEndpoint((token) => summarizeRecords(requireUser(token).backup)),

    uploadMedia: createEndpoint((token, voiceNoteId, bytes) => {
      requireUser(token).backup.voiceFiles.set(voiceNoteId, bytes);
      return { remoteKey: voiceNoteId };
    }),
    downloadMedia: createEndpoint((token, remoteKey) => {
      const bytes = requireUser(token).backup.voiceFiles.get(remoteKey);
      if (!bytes) throw new ApiError('media_not_found', `no file has remoteKey ${remoteKey}`);
      return bytes;
    }),

    linkBot: createEndpoint(bot.linkBot),
    listBotDebts: createEndpoint(bot.listDebts),
    acknowledgeBotDebts: createEndpoint(bot.acknowledgeDebts),
    unlinkBot: createEndpoint(bot.unlinkBot),
  };

  return {
    api,
    getSmsCode: accounts.getSmsCode,
    expireAccessTokens: accounts.expireAccessTokens,
    setBotDebts: bot.setDebts,
  };
}
