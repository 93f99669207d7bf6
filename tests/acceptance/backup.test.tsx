import { screen } from '@testing-library/react-native';

import { launchWithServer, signInByGoogle, signInByPhone } from '../helpers/accountInteractions';
import { getToast, openTab, pressControl, runAndFlush } from '../helpers/interactions';

async function seedThreeTransactions(ledger) {
  await ledger.addSale(5_000_00);
  const { customerId } = await ledger.addCreditSale('Ada', 3_000_00);
  await ledger.addPayment(customerId, 1_000_00);
}

describe('check 7: backup and restore', () => {
  it('brings back all 3 transactions and the same balances after a reinstall', async () => {
    const first = await launchWithServer(undefined, { seed: seedThreeTransactions });
    await signInByPhone(first.server);
    await pressControl('Back up now');
    expect(screen.getByText('Everything is backed up')).toBeVisible();
    screen.unmount();

    const second = await launchWithServer(first.server);
    await signInByPhone(first.server);
    expect(
      screen.getByText(/^Your backup from 9 Jan 2027.* 3 records and 1 customer\.$/),
    ).toBeVisible();
    await pressControl('Restore');

    expect(await second.ledger.listTransactions()).toEqual(await first.ledger.listTransactions());
    await openTab('Customers');
    expect(screen.getByRole('button', { name: /Ada/ })).toHaveTextContent(/₦2,000/);
  });
});

describe('check 8: offline backup', () => {
  it('shows the offline message, sends nothing and changes nothing', async () => {
    const { device, ledger } = await launchWithServer(undefined, { seed: seedThreeTransactions });
    const uploadRecords = jest.spyOn(device.api, 'uploadRecords');
    await signInByGoogle();
    const expectedTransactions = await ledger.listTransactions();
    await runAndFlush(() => device.network.setOffline(true));

    await pressControl('Back up now');

    expect(getToast()).toHaveTextContent("You're offline – try again later");
    expect(screen.getByText('4 changes are waiting for backup')).toBeVisible();
    expect(uploadRecords).not.toHaveBeenCalled();
    expect(await ledger.listTransactions()).toEqual(expectedTransactions);
  });
});
