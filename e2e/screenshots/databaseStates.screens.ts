import { test } from './support/fixtures';

const TABS = ['home', 'history', 'customers', 'reports'];

test('database', async ({ app }) => {
  await app.setSqliteMode('paused');
  await app.startWithEmptyLedger();
  for (const tab of TABS) {
    await app.openTab(tab);
    await app.captureLoadingScreen(`${tab}-loading`);
  }

  await app.setSqliteMode('failing');
  for (const tab of TABS) {
    await app.openTab(tab);
    await app.capturePages(`${tab}-error`);
  }

  await app.openTab('home');
  await app.pressButton('ledger.actions.sale');
  await app.pressKeys('5');
  await app.pressButton('entry.saveAmount', { amount: '₦5' });
  await app.captureScreen('save-error');

  await app.page.reload();
  await app.waitForText('errors.openFailedTitle');
  await app.captureScreen('startup-error');
});
