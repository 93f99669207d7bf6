import { createLinkedPhone } from './linkedPhone';
import { refreshBotDebts, skipBotDebt } from '../../src/services/bot/pendingDebts';
import { editCustomer } from '../../src/services/customers/saveCustomer';
import { deleteTransaction } from '../../src/services/ledger/deletion';
import { failNextCall } from '../helpers/apiFaults';
import { buildBotDebt } from '../helpers/testBot';

const ADA_DEBT = buildBotDebt('b-1');
const BOLA_DEBT = buildBotDebt('b-2', { customerName: 'Bola', amount: 4_500_00 });
/** Computed with Python's `uuid.uuid5`. */
const ADA_SALE_ID = '6f112ad6-5385-5080-8b34-911efdd6ef26';

let phone;
beforeEach(async () => {
  phone = await createLinkedPhone([ADA_DEBT, BOLA_DEBT]);
});

it('lists debts from the same second in the server’s order', async () => {
  phone.server.setBotDebts([buildBotDebt('b-9'), buildBotDebt('b-8')]);

  await refreshBotDebts(phone);

  expect(await phone.listPendingIds()).toEqual(['b-9', 'b-8']);
});

describe('an import', () => {
  it('takes the id and the times of the credit sale from the debt', async () => {
    await phone.importDebts(['b-1']);

    const sentAt = Date.parse(ADA_DEBT.createdAt);
    expect(await phone.listTransactions()).toMatchObject([
      { id: ADA_SALE_ID, occurredAt: sentAt, updatedAt: sentAt },
    ]);
  });

  it('leaves out a debt that was undone in the chat', async () => {
    phone.server.setBotDebts([ADA_DEBT]);

    await phone.importDebts();

    expect(await phone.listAmounts()).toEqual([3_000_00]);
  });

  it('leaves pending a debt that the merchant has not seen', async () => {
    phone.server.setBotDebts([ADA_DEBT, BOLA_DEBT, buildBotDebt('b-3')]);

    await phone.importDebts();

    expect(await phone.listPendingIds()).toEqual(['b-3']);
  });

  it('changes nothing when its last debt cannot be saved', async () => {
    await phone.connection.executeScript(`
      CREATE TRIGGER injectFault BEFORE INSERT ON transactions WHEN NEW.amount = 450000
      BEGIN SELECT RAISE(ABORT, 'injected fault'); END`);

    await expect(phone.importDebts()).rejects.toMatchObject({ message: 'injected fault' });

    expect((await phone.dumpLedger()).flat()).toEqual([]);
    expect(await phone.listServerIds()).toEqual(['b-1', 'b-2']);
  });

  it.each([{ amount: 12.5 }, { amount: -1 }, { customerName: ' ' }, { createdAt: 'today' }])(
    'refuses a response with %j',
    async (fields) => {
      phone.server.setBotDebts([buildBotDebt('b-1', fields)]);

      await expect(phone.importDebts()).rejects.toMatchObject({ code: 'internal_error' });
    },
  );
});

describe('the acknowledgement', () => {
  it('leaves an unchecked debt on the server', async () => {
    await phone.importDebts(['b-1']);

    expect(await phone.listServerIds()).toEqual(['b-2']);
  });

  it('removes a skipped debt from the server', async () => {
    await skipBotDebt(phone, 'b-2');

    expect(await phone.listServerIds()).toEqual(['b-1']);
  });

  it('is sent again by the next refresh when it was lost', async () => {
    failNextCall(phone.api, 'acknowledgeBotDebts');
    await phone.importDebts();
    expect(await phone.listServerIds()).toEqual(['b-1', 'b-2']);

    await refreshBotDebts(phone);

    expect(await phone.listServerIds()).toEqual([]);
  });

  it('does not list a skipped debt again when it was lost', async () => {
    failNextCall(phone.api, 'acknowledgeBotDebts');
    await skipBotDebt(phone, 'b-2');

    await refreshBotDebts(phone);

    expect(await phone.listPendingIds()).toEqual(['b-1']);
  });
});

describe('a repeated import', () => {
  it('adds nothing after a delete, a backup, a reinstall and a restore', async () => {
    await phone.importDebts(['b-1']);
    await deleteTransaction(phone, ADA_SALE_ID);
    await phone.backUp();
    const newPhone = await createLinkedPhone([ADA_DEBT], phone.server);
    await newPhone.restore();

    await newPhone.importDebts();

    expect(await newPhone.listTransactions()).toEqual([]);
  });

  it('on a second phone merges into the customer that the first phone renamed', async () => {
    await phone.importDebts(['b-1']);
    const [ada] = await phone.listCustomers();
    await editCustomer(phone, ada.id, { name: 'Ada Okafor' });
    await phone.backUp();
    const secondPhone = await createLinkedPhone([ADA_DEBT], phone.server);
    secondPhone.clock.now += 60_000;

    await secondPhone.importDebts();
    await secondPhone.backUp();
    await secondPhone.restore();

    expect(await secondPhone.listCustomers()).toMatchObject([
      { name: 'Ada Okafor', balance: 3_000_00 },
    ]);
  });
});
