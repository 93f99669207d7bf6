import { selectPendingBotDebts } from '../../src/database/botDebts';
import { selectCustomers } from '../../src/database/customers';
import { importBotDebts } from '../../src/services/bot/importBotDebts';
import { linkBot } from '../../src/services/bot/link';
import { refreshBotDebts } from '../../src/services/bot/pendingDebts';
import { flushPromises } from '../helpers/promises';
import { LINK_CODE } from '../helpers/testBot';
import { createSignedInPhone } from '../helpers/testPhone';

const listIds = (debts) => debts.map((debt) => debt.externalId);

/** A signed-in phone that has linked a bot holding `debts`, and has loaded them. */
export async function createLinkedPhone(debts, server = undefined) {
  const phone = await createSignedInPhone(server);
  await linkBot(phone, LINK_CODE);
  const botToken = await phone.secureStorage.getItem('botToken');
  phone.server.setBotDebts(debts);
  await refreshBotDebts(phone);

  return Object.assign(phone, {
    importDebts: (externalIds = listIds(debts), choices = {}) =>
      importBotDebts(phone, externalIds, new Map(Object.entries(choices))),
    listCustomers: () => phone.database.read(selectCustomers),
    listPendingIds: async () => listIds(await phone.database.read(selectPendingBotDebts)),
    async listServerIds() {
      // Lets an acknowledgement that has started finish.
      await flushPromises();
      return listIds(await phone.server.api.listBotDebts(botToken));
    },
  });
}
