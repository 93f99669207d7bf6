import { render, screen } from '@testing-library/react-native';

import { setUpFakeTimers } from './fakeTimers';
import { flushUpdates } from './interactions';
import { createTestDevice } from './testDevice';
import { createTestLedger } from './testLedger';
import { App } from '../../src/App';

setUpFakeTimers();

/**
 * Starts the whole app on a new phone, in English unless `settings` says otherwise.
 * `seed` fills the ledger first, and `dependencies` replaces fakes.
 */
export async function launchApp({ seed = undefined, settings = {}, dependencies = {} } = {}) {
  const ledger = await createTestLedger();
  await seed?.(ledger);

  const device = createTestDevice(ledger.connection, dependencies);
  const state = { language: 'en', ...settings };
  await device.keyValueStorage.setItem('settings', JSON.stringify({ state, version: 0 }));

  await renderApp(device);
  return { ledger, device };
}

export async function restartApp(device) {
  screen.unmount();
  await renderApp(device);
}

async function renderApp(device) {
  render(<App dependencies={device} />);
  await flushUpdates();
}
