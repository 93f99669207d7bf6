import { createLinkedPhone } from './linkedPhone';
import { clearLocalData } from '../../src/services/account/clearLocalData';
import { isBotLinked, unlinkBot } from '../../src/services/bot/link';
import { refreshBotDebts } from '../../src/services/bot/pendingDebts';
import { failNextCall } from '../helpers/apiFaults';
import { buildBotDebt } from '../helpers/testBot';

let phone;
beforeEach(async () => {
  phone = await createLinkedPhone([buildBotDebt('b-1')]);
});

it('revokes the token on the server when it unlinks', async () => {
  await unlinkBot(phone);

  await expect(phone.listServerIds()).rejects.toMatchObject({ code: 'invalid_bot_token' });
});

it('removes the pending debts from the phone when it unlinks', async () => {
  await unlinkBot(phone);

  expect(await phone.listPendingIds()).toEqual([]);
});

it('unlinks offline', async () => {
  phone.network.setOffline(true);

  await unlinkBot(phone);

  expect(await isBotLinked(phone)).toBe(false);
});

it('stays linked after a network failure', async () => {
  failNextCall(phone.api, 'listBotDebts');

  await expect(refreshBotDebts(phone)).rejects.toMatchObject({ code: 'network_failed' });

  expect(await isBotLinked(phone)).toBe(true);
});

it('stores no debts that arrive after the records were removed', async () => {
  phone.runDuringCall('listBotDebts', () => clearLocalData(phone));

  await refreshBotDebts(phone);

  expect(await phone.listPendingIds()).toEqual([]);
});
