import { screen } from '@testing-library/react-native';

import { launchWithServer, requestCode, TEST_PHONE } from '../helpers/accountInteractions';
import {
  advanceTime,
  getInlineError,
  getToast,
  openTab,
  pressControl,
  runAndFlush,
  typeText,
} from '../helpers/interactions';
import { MINUTE_MS } from '../helpers/time';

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

  it('signs in with a pasted SMS', async () => {
    await requestCode('+234 803-000-1122');

    await typeText('6-digit code', `For 10 minutes: ${app.server.getSmsCode(TEST_PHONE)}`);

    expect(getToast()).toHaveTextContent('Signed in. Backup is on');
  });

  it('counts down to the next code', async () => {
    await requestCode();

    await advanceTime(18_000);

    expect(screen.getByText('Send a new code in 0:42')).toBeVisible();
  });

  it('signs in with a code resent after the countdown', async () => {
    await requestCode();
    await advanceTime(MINUTE_MS);

    await pressControl('Send a new code');
    await typeText('6-digit code', app.server.getSmsCode(TEST_PHONE));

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
