import { screen } from '@testing-library/react-native';

import { getToast, openTab, pressControl, pressKeys, runAndFlush } from '../helpers/interactions';
import { launchApp } from '../helpers/launchApp';
import { MINUTE_MS } from '../helpers/time';

function launchWithScreenLock(verification, settings = { appLock: true }) {
  const screenLock = { verifyOwner: jest.fn(async () => verification) };
  return launchApp({ settings, dependencies: { screenLock } });
}

async function launchUnlocked() {
  const { device } = await launchWithScreenLock('verified');
  device.screenLock.verifyOwner.mockResolvedValue('refused');
  return device;
}

async function leaveApp(device, durationMs) {
  await runAndFlush(() => device.appState.emitState('background'));
  jest.setSystemTime(Date.now() + durationMs);
  await runAndFlush(() => device.appState.emitState('active'));
}

const isLocked = () => screen.queryByText('Your book is locked') !== null;

describe('the setting', () => {
  async function pressSwitch(verification) {
    await launchWithScreenLock(verification, { appLock: false });
    await openTab('Settings');
    await pressControl('App lock', 'switch');
    return screen.getByRole('switch', { name: 'App lock' });
  }

  it('turns on after the owner is verified', async () => {
    expect(await pressSwitch('verified')).toBeChecked();
  });

  it('stays off when the prompt is cancelled', async () => {
    expect(await pressSwitch('refused')).not.toBeChecked();
  });

  it('asks for a screen lock on a phone without one', async () => {
    await pressSwitch('unavailable');

    expect(getToast()).toHaveTextContent(/First set a PIN/);
  });
});

describe('with the lock on', () => {
  it('hides the ledger at start until the owner is verified', async () => {
    await launchWithScreenLock('refused');

    expect(screen.queryByText('Net today')).toBeNull();
  });

  it('opens when the phone no longer has a screen lock', async () => {
    await launchWithScreenLock('unavailable');

    expect(screen.getByText('Net today')).toBeVisible();
  });

  it.each([
    ['50 seconds away', 50_000, false],
    ['a minute away', MINUTE_MS, true],
    ['the clock was set back', -10 * MINUTE_MS, true],
  ])('after %s (%i ms), locked is %s', async (_description, durationMs, expected) => {
    await leaveApp(await launchUnlocked(), durationMs);

    expect(isLocked()).toBe(expected);
  });

  it.each([
    [2, false],
    [10, true],
  ])('after %i minutes in a share sheet, locked is %s', async (minuteCount, expected) => {
    const device = await launchUnlocked();
    jest.spyOn(device.appState, 'isSystemUiOpen').mockReturnValue(true);

    await leaveApp(device, minuteCount * MINUTE_MS);

    expect(isLocked()).toBe(expected);
  });

  it('keeps a half-typed form', async () => {
    const device = await launchUnlocked();
    await pressControl('Money In');
    await pressKeys('450');
    await leaveApp(device, MINUTE_MS);

    device.screenLock.verifyOwner.mockResolvedValue('verified');
    await pressControl('Unlock');

    expect(screen.getByLabelText('Amount ₦450')).toBeVisible();
  });
});
