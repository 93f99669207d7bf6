import { screen } from '@testing-library/react-native';

import {
  launchWithServer,
  requestCode,
  signInByGoogle,
  signInByPhone,
  TEST_PHONE,
} from '../helpers/accountInteractions';
import {
  getInlineError,
  getToast,
  openTab,
  pressControl,
  runAndFlush,
  typeText,
} from '../helpers/interactions';
import { createSignedInPhone } from '../helpers/testPhone';

describe('sign-in', () => {
  let app;
  beforeEach(async () => {
    app = await launchWithServer(undefined, { dependencies: { googleSignIn: null } });
    await pressControl('Sign in to back up');
  });

  it('has no Google button in a build without a client ID', () => {
    expect(screen.queryByText('Continue with Google')).toBeNull();
  });

  it('explains a number that is too short', async () => {
    await requestCode('0803 000');

    expect(getInlineError()).toHaveTextContent(/Check the phone number/);
  });

  it('keeps the typed number while offline', async () => {
    await runAndFlush(() => app.device.network.setOffline(true));

    await requestCode();

    expect(getInlineError()).toHaveTextContent(/You're offline/);
    expect(screen.getByLabelText('Phone number')).toHaveDisplayValue(TEST_PHONE);
  });

  it('shows a wrong code inline', async () => {
    await requestCode();

    await typeText('6-digit code', '000 000');

    expect(getInlineError()).toHaveTextContent(/That code is wrong/);
  });

  it('starts a new code when a digit follows a wrong one', async () => {
    await requestCode();
    await typeText('6-digit code', '000000');

    await typeText('6-digit code', '0000004');

    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('4');
  });

  it('signs in with a pasted SMS, resent after the countdown', async () => {
    await requestCode('+234 803-000-1122');
    await runAndFlush(() => jest.advanceTimersByTimeAsync(18_000));
    expect(screen.getByText('Send a new code in 0:42')).toBeVisible();
    await runAndFlush(() => jest.advanceTimersByTimeAsync(42_000));

    await pressControl('Send a new code');
    await typeText('6-digit code', `For 10 minutes: ${app.server.getSmsCode(TEST_PHONE)}`);

    expect(getToast()).toHaveTextContent('Signed in. Backup is on');
  });
});

describe('on a new phone', () => {
  beforeEach(() => launchWithServer());

  it.each([
    ['Settings', 'New phone? Get your records back'],
    ['Home', 'Backup is off'],
  ])('%s opens sign-in with one tap on “%s”', async (tab, label) => {
    await openTab(tab);

    await pressControl(label);

    expect(screen.getByLabelText('Phone number')).toBeVisible();
  });
});

describe('the Account screen', () => {
  async function openAccount() {
    const app = await launchWithServer(undefined, { seed: (ledger) => ledger.addSale(500_00) });
    await signInByGoogle();
    await pressControl('Account');
    return app;
  }

  it('adds a phone number to a Google account', async () => {
    const { server } = await openAccount();

    await pressControl('Add a phone number');
    await requestCode();
    await typeText('6-digit code', server.getSmsCode(TEST_PHONE));

    expect(screen.getByRole('button', { name: TEST_PHONE })).toHaveTextContent(/Change number/);
  });

  it('says when another account uses the Google account', async () => {
    const { server } = await launchWithServer();
    await createSignedInPhone(server);
    await signInByPhone(server);
    await pressControl('Account');

    await pressControl('Add Google');

    expect(getToast()).toHaveTextContent('Another account already uses that Google account');
  });

  it('signs out other phones', async () => {
    const otherPhone = await createSignedInPhone((await openAccount()).server);

    await pressControl('Sign out other phones');
    await pressControl('Sign out other phones');

    await expect(otherPhone.restore()).rejects.toMatchObject({ code: 'unauthorized' });
  });

  it('warns that a lost SIM can sign in again', async () => {
    await signInByPhone((await launchWithServer()).server);
    await pressControl('Account');

    await pressControl('Sign out other phones');

    expect(screen.getByText(/^Whoever has the SIM of 0803 000 1122/)).toBeVisible();
  });

  it('offers to sign out other phones after the number changes', async () => {
    const { server, device } = await launchWithServer();
    const signOutOthers = jest.spyOn(device.api, 'signOutOthers');
    await signInByPhone(server);
    await pressControl('Account');
    await pressControl(TEST_PHONE);
    await requestCode('0805 111 2233');
    await typeText('6-digit code', server.getSmsCode('0805 111 2233'));

    await pressControl('Sign out other phones');

    expect(signOutOthers).toHaveBeenCalledTimes(1);
  });

  it('warns about what is not backed up before it removes the records', async () => {
    const { ledger } = await openAccount();

    await pressControl('Remove my records from this phone');
    expect(screen.getByText('1 change is not backed up. It will be lost for good.')).toBeVisible();
    await pressControl('Remove records');

    expect(await ledger.listTransactions()).toEqual([]);
  });

  it('deletes the account and keeps the records', async () => {
    const { ledger } = await openAccount();

    await pressControl('Delete my account');
    await pressControl('Delete my account');

    expect(screen.getByRole('heading', { name: 'Not signed in' })).toBeVisible();
    expect(await ledger.listTransactions()).toHaveLength(1);
  });
});
