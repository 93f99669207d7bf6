import { fetchSmsCode, generatePhone } from '../support/developmentServer';
import { test } from './support/fixtures';
import { pauseRequests } from './support/pauseRequests';

const CODE_REQUEST_URL = /\/auth\/phone\/request/;

const CONFIRMED_ACTIONS = {
  'sign-out': 'account.signOutDetail',
  'sign-out-others': 'account.signOutOthersDetail',
  'remove-records': 'account.removeDetail',
  delete: 'account.deleteDetail',
};

test('account', async ({ app }) => {
  const phone = generatePhone();
  await app.startWithEmptyLedger();
  await app.openTab('settings');
  await app.pressRow(app.t('account.notSignedIn'));
  await app.captureScreen('signed-out');

  await app.pressButton('backup.signIn');
  await app.capturePages('sign-in');
  await app.fillField('signIn.phoneLabel', '0803');
  await app.pressButton('signIn.sendCode');
  await app.captureScreen('sign-in-invalid');
  await app.fillField('signIn.phoneLabel', phone);
  await app.setOffline(true);
  await app.pressButton('signIn.sendCode');
  await app.captureScreen('sign-in-offline');
  await app.setOffline(false);
  const resumeCodeRequest = await pauseRequests(app.page, CODE_REQUEST_URL);
  await app.pressButton('signIn.sendCode');
  await app.captureScreen('sign-in-in-progress');
  resumeCodeRequest();
  await app.waitForText('signIn.codeSentTo');
  await app.captureScreen('code');
  await app.fillField('signIn.codeLabel', '000000');
  await app.waitForText('apiErrors.invalid_code');
  await app.captureScreen('code-wrong');
  await app.fillField('signIn.codeLabel', await fetchSmsCode(phone));
  await app.waitForText('backup.turnedOn');
  await app.waitForToastToHide();

  await app.pressRow(phone.slice(-4));
  await app.capturePages('signed-in');
  for (const [name, key] of Object.entries(CONFIRMED_ACTIONS)) {
    await app.pressRow(app.t(key));
    // The row shows a spinner behind its sheet.
    await app.captureLoadingScreen(`${name}-sheet`);
    await app.closeSheet();
  }
  await app.setOffline(true);
  await app.scrollToText('apiErrors.offline');
  await app.captureScreen('offline');
  await app.pressRow(app.t('signIn.changeNumber'));
  await app.captureScreen('change-number');

  await app.setOffline(false);
  await app.page.route(CODE_REQUEST_URL, (route) =>
    route.fulfill({ json: { resendAfterSeconds: 0 } }),
  );
  await app.fillField('signIn.phoneLabel', generatePhone());
  await app.pressButton('signIn.sendCode');
  await app.pressButton('signIn.confirmNumber');
  await app.captureScreen('code-incomplete');
});
