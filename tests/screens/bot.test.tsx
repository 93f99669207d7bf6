import { screen } from '@testing-library/react-native';

import { failNextCall } from '../helpers/apiFaults';
import { launchBotScreen, launchLinkedBot, submitLinkCode } from '../helpers/botInteractions';
import {
  advanceTime,
  getInlineError,
  getToast,
  pressControl,
  runAndFlush,
  typeText,
} from '../helpers/interactions';
import { buildBotDebt } from '../helpers/testBot';
import { MINUTE_MS } from '../helpers/time';

const getDebtRow = (name) => screen.getByRole('checkbox', { name });

describe('linking', () => {
  it('opens the chat with the link command typed in', async () => {
    const { device } = await launchBotScreen();

    await pressControl('Open the chat');

    expect(device.links.openUrl).toHaveBeenCalledWith(
      'whatsapp://send?phone=2348000000000&text=link',
    );
  });

  it('has no chat button in a build without the number', async () => {
    await launchBotScreen({ dependencies: { botPhone: null } });

    expect(screen.queryByText('Open the chat')).toBeNull();
  });

  it('shows only the code of a pasted reply', async () => {
    await launchBotScreen();

    await typeText('Link code', 'Your link code is ZHS2V2RK. Do not share it.');

    expect(screen.getByLabelText('Link code')).toHaveDisplayValue('ZHS2V2RK');
  });

  it('says that a wrong code is invalid', async () => {
    await launchBotScreen();

    await submitLinkCode('AAAA2222');

    expect(getInlineError()).toHaveTextContent(/Invalid code/);
  });

  it('asks for a new code when the link was revoked', async () => {
    const { device, server } = await launchLinkedBot();
    await server.api.unlinkBot(await device.secureStorage.getItem('botToken'));

    await pressControl('Check for new debts');
    expect(screen.getByText('The bot is no longer linked. Link it again')).toBeVisible();
    await submitLinkCode();

    expect(screen.getByText('2 debts waiting')).toBeVisible();
  });

  it('shows the code field after unlinking', async () => {
    await launchLinkedBot();

    await pressControl('Unlink');
    await pressControl('Unlink');

    expect(screen.getByLabelText('Link code')).toBeVisible();
  });
});

describe('the list', () => {
  it('imports only the checked debts', async () => {
    const { ledger } = await launchLinkedBot();

    await pressControl(/Ada/, 'checkbox');
    await pressControl('Import 1 debt · ₦4,500');

    expect(await ledger.listTransactions()).toMatchObject([{ customerName: 'Bola' }]);
  });

  it('says which customer each debt joins', async () => {
    await launchLinkedBot({ seed: (ledger) => ledger.addCreditSale('Bọ́lá', 500_00) });

    expect(getDebtRow(/Ada/)).toHaveTextContent(/New customer/);
    expect(getDebtRow(/Bola/)).toHaveTextContent(/Adds to Bọ́lá/);
  });

  it('lets the merchant pick between two customers with one name', async () => {
    async function seed(ledger) {
      await ledger.addCreditSale('Bola', 900_00);
      await ledger.addCreditSale('Bola', 200_00, { customer: { kind: 'new', name: 'Bola' } });
    }
    const { ledger } = await launchLinkedBot({ seed });

    await pressControl(/Tap to pick/, 'checkbox');
    await pressControl(/₦200/);
    await pressControl('Import 2 debts · ₦7,500');

    const [sale] = await ledger.listTransactions({ search: 'milk' });
    expect(await ledger.getCustomer(sale.customerId)).toMatchObject({ balance: 4_700_00 });
  });

  it('drops a skipped debt', async () => {
    await launchLinkedBot();

    await pressControl('Options for Ada’s debt');
    await pressControl(/Skip this debt/);
    await pressControl('Skip this debt');

    expect(screen.getByRole('checkbox')).toHaveTextContent(/Bola/);
  });

  it('says when a debt was undone in the chat before the import', async () => {
    const { server } = await launchLinkedBot();
    server.setBotDebts([buildBotDebt('b-1029')]);

    await pressControl(/^Import 2/);

    expect(getToast()).toHaveTextContent('The list changed in the chat. Imported 1 of 2');
  });

  it('imports nothing offline', async () => {
    const { device, ledger } = await launchLinkedBot();
    await runAndFlush(() => device.network.setOffline(true));

    await pressControl(/^Import 2/);

    expect(getToast()).toHaveTextContent("You're offline – try again later");
    expect(await ledger.listTransactions()).toEqual([]);
  });

  it('recovers from a failed check on retry', async () => {
    const { device } = await launchBotScreen();
    failNextCall(device.api, 'listBotDebts');
    await submitLinkCode();

    await pressControl('Try again');

    expect(screen.getByText('2 debts waiting')).toBeVisible();
  });

  it('reloads on return from the chat', async () => {
    const { device, server } = await launchLinkedBot();
    server.setBotDebts([buildBotDebt('b-1', { customerName: 'Musa' })]);

    await runAndFlush(() => device.appState.emitState('active'));

    expect(getDebtRow(/Musa/)).toBeChecked();
  });

  it('does not poll', async () => {
    const { device } = await launchLinkedBot();
    const listBotDebts = jest.spyOn(device.api, 'listBotDebts');

    await advanceTime(10 * MINUTE_MS);

    expect(listBotDebts).not.toHaveBeenCalled();
  });
});
