import { screen } from '@testing-library/react-native';

import { launchLinkedBot } from '../helpers/botInteractions';
import { getToast, pressControl } from '../helpers/interactions';
import { failNextCall } from '../helpers/testBot';

describe('check 10: bot import', () => {
  it('creates two credit sales with source bot', async () => {
    const { ledger } = await launchLinkedBot();

    await pressControl('Import 2 debts · ₦7,500');

    expect(getToast()).toHaveTextContent('2 debts imported');
    expect(await ledger.listTransactions()).toMatchObject([
      { type: 'credit_sale', source: 'bot', customerName: 'Bola', amount: 4_500_00 },
      { type: 'credit_sale', source: 'bot', customerName: 'Ada', amount: 3_000_00 },
    ]);
  });

  it('adds none when the bot serves the same debts again', async () => {
    const { device, ledger } = await launchLinkedBot();
    failNextCall(device.api, 'acknowledgeBotDebts');
    await pressControl('Import 2 debts · ₦7,500');

    await pressControl('Check for new debts');

    expect(screen.getByText('No debts waiting')).toBeVisible();
    expect(await ledger.listTransactions()).toHaveLength(2);
  });
});
