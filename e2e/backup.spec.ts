import { randomUUID } from 'node:crypto';

import { fetchSmsCode, generatePhone } from './support/developmentServer';
import { expect, test } from './support/fixtures';
import { chooseGoogleAccount, signInByGoogle } from './support/googleSignIn';
import { downloadSharedFile } from './support/sharedFiles';

async function expectAdaToOwe(app, amount) {
  await app.openTab('Customers');
  await expect(app.getControl(/^Ada/)).toContainText(amount);
}

// The second sign-in is by Google, because the number cannot get another code for a minute.
test('check 7: a new phone restores the backup', async ({ app, installApp }) => {
  const phone = generatePhone();
  const login = randomUUID();
  await app.saveEntry('Money In', '5000');
  await app.saveEntry('Money Out', '1200');
  await app.saveEntry('Credit sale', '3000', 'Ada');
  await app.openTab('Settings');
  await app.pressControl('Sign in to back up');
  await app.typeText('Phone number', phone);
  await app.pressControl('Send code');
  await expect(app.getControl('6-digit code', 'textbox')).toBeVisible();
  await app.typeText('6-digit code', await fetchSmsCode(phone));
  await app.pressControl('Back up now');
  await expect(app.page.getByText('Everything is backed up')).toBeVisible();
  await app.pressControl(/^Account/);
  await chooseGoogleAccount(app, /^Add Google/, login);
  await expect(app.page.getByText('Connected')).toBeVisible();

  const newApp = await installApp();
  await signInByGoogle(newApp, login);
  await expect(newApp.page.getByRole('dialog')).toContainText('3 records and 1 customer');
  await newApp.pressControl('Restore');

  await expectAdaToOwe(newApp, '₦3,000');
  await newApp.openTab('Home');
  await expect(newApp.getFigure('Net today ₦3,800')).toBeVisible();
});

test('check 8: Back up now changes nothing offline, and reconnecting backs up', async ({ app }) => {
  await signInByGoogle(app, randomUUID());
  await expect(app.getControl('Back up now')).toBeVisible();
  await app.page.context().setOffline(true);
  await app.openTab('Home');
  await app.saveEntry('Money In', '5000');

  await app.pressControl('1 change is waiting for backup');
  await app.pressControl('Back up now');

  await expect(app.getToast()).toHaveText("You're offline – try again later");
  await app.openTab('Home');
  await expect(app.getFigure('In ₦5,000')).toBeVisible();
  await app.page.context().setOffline(false);
  await expect(app.getControl('Everything is backed up')).toBeVisible();
});

test('a backup file under another name restores without an account', async ({
  app,
  installApp,
}) => {
  await app.saveEntry('Credit sale', '3000', 'Ada');
  await app.openTab('Settings');
  await app.pressControl(/^Backup file/);
  const filePath = await downloadSharedFile(app, 'Save a backup file');

  const newApp = await installApp();
  await newApp.openTab('Settings');
  await newApp.pressControl(/^Backup file/);
  const fileChooser = newApp.page.waitForEvent('filechooser');
  await newApp.pressControl('Restore from a file');
  await (await fileChooser).setFiles(filePath);
  await newApp.pressControl('Restore');

  await expect(newApp.getToast()).toHaveText('Your records are back');
  await newApp.pressControl('Back');
  await expectAdaToOwe(newApp, '₦3,000');
});
