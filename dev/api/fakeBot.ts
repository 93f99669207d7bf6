import type { Schemas } from '../../src/api/api';
import { ApiError } from '../../src/api/errors';

/** The development server accepts the same code and serves the same debts. */
const LINK_CODE = 'JARA2345';
const DEBTS: Schemas['BotDebt'][] = [
  {
    externalId: 'b-1029',
    createdAt: '2025-03-02T10:00:00.000Z',
    customerName: 'Ada',
    note: 'rice',
    amount: 300_000,
    phone: '08012345678',
  },
  {
    externalId: 'b-1030',
    createdAt: '2025-03-02T11:30:00.000Z',
    customerName: 'Bola',
    note: '3 tins milk',
    amount: 450_000,
    phone: null,
  },
];

export function createFakeBot(generateId: () => string) {
  const debtsByToken = new Map<string, Schemas['BotDebt'][]>();

  function listDebts(botToken: string) {
    const debts = debtsByToken.get(botToken);
    if (!debts) throw new ApiError('invalid_bot_token', 'botToken is unknown or revoked');
    return debts;
  }

  return {
    listDebts,
    /** Replaces the pending debts of every link, as messages in the chat would. */
    setDebts(debts: Schemas['BotDebt'][]) {
      for (const botToken of debtsByToken.keys()) debtsByToken.set(botToken, debts);
    },
    linkBot(code: string) {
      if (code.replace(/[\s-]/g, '').toUpperCase() !== LINK_CODE) {
        throw new ApiError('invalid_link_code', `code must be ${LINK_CODE}, received ${code}`);
      }
      const botToken = generateId();
      debtsByToken.set(botToken, DEBTS);
      return { botToken };
    },
    acknowledgeDebts(botToken: string, externalIds: string[]) {
      const debts = listDebts(botToken).filter((debt) => !externalIds.includes(debt.externalId));
      debtsByToken.set(botToken, debts);
    },
    unlinkBot(botToken: string) {
      listDebts(botToken);
      debtsByToken.delete(botToken);
    },
  };
}
