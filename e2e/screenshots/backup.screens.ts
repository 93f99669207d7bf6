import { randomUUID } from 'node:crypto';
import { gunzipSync } from 'node:zlib';

import { test } from './support/fixtures';
import { fulfillWithError } from './support/fulfillWithError';
import { pauseRequests } from './support/pauseRequests';
import { buildSampleBackup } from './support/sampleBackup';

const RECORDS_URL = /\/backup\/records/;

async function signInToNewAccount(app) {
  await app.pressButton('backup.signIn');
  app.page.once('dialog', (dialog) => dialog.accept(randomUUID()));
  await app.pressButton('signIn.google');
}

function rejectUploadedTransactions(route) {
  const { transactions } = JSON.parse(gunzipSync(route.request().postDataBuffer()).toString());
  const rejectedIds = transactions.map(({ id }) => id);
  return fulfillWithError(route, 400, { code: 'invalid_records', rejectedIds });
}

test('backup', async ({ app, sample }) => {
  await app.startWithSampleLedger();
  await app.page.route(RECORDS_URL, (route) => route.abort());
  await signInToNewAccount(app);
  await app.scrollToText('backup.failed');
  await app.captureScreen('failed');
  await app.setOffline(true);
  await app.captureScreen('offline');
  await app.openTab('home');
  await app.captureScreen('home-offline');
  await app.openTab('settings');

  await app.page.unroute(RECORDS_URL);
  const resumeUpload = await pauseRequests(app.page, RECORDS_URL);
  await app.setOffline(false);
  await app.waitForText('backup.running');
  await app.captureScreen('in-progress');
  resumeUpload();
  await app.waitForText('backup.backedUp');
  await app.captureScreen('done');

  const resumeDownload = await pauseRequests(app.page, RECORDS_URL);
  await app.pressButton('restore.action');
  await app.waitForText('restore.mergeDetail');
  await app.capturePages('restore-sheet');
  await app.pressButton('restore.action');
  await app.captureScreen('restore-in-progress');
  await app.pressButton('restore.keepSelling');
  await app.captureScreen('restore-in-background');
  resumeDownload();
  await app.waitForText('restore.done');

  await app.pressRow(app.t('backupFile.subtitle'));
  await app.pickBackupFile(await buildSampleBackup(sample));
  await app.waitForText('restore.mergeOnly');
  await app.capturePages('merge-only-sheet');
  await app.closeSheet();
  await app.goBack();

  await app.pressRow(app.t('account.google'));
  await app.pressRow(app.t('account.signOutDetail'));
  await app.pressButton('account.signOut');
  await signInToNewAccount(app);
  await app.waitForText('restore.otherOwnerTitle');
  await app.capturePages('other-owner-sheet');
  await app.closeSheet();
  await app.scrollToText('backup.setupPending');
  await app.captureScreen('setup-pending');
});

test('backup with pending records', async ({ app }) => {
  await app.startWithEmptyLedger();
  await app.saveSale('500');
  await app.openTab('settings');
  await signInToNewAccount(app);
  await app.waitForText('backup.turnedOn');
  await app.captureScreen('waiting');
  await app.waitForText('backup.backedUp');

  await app.page.route(RECORDS_URL, rejectUploadedTransactions);
  await app.saveSale('800');
  await app.openTab('settings');
  await app.scrollToText('backup.rejected', { count: 1 });
  await app.captureScreen('rejected');

  await app.pressButton('restore.action');
  await app.page.getByRole('radio', { name: app.t('restore.modes.replace') }).click();
  await app.capturePages('replace-sheet');
  await app.page.unroute(RECORDS_URL);
  await app.pressButton('restore.action');
  await app.scrollToText('restore.undoTitle');
  await app.captureScreen('replaced');
  await app.pressRow(app.t('restore.undoTitle'));
  await app.waitForText('restore.undone');
  await app.captureScreen('replace-undone');
});

test('backup file', async ({ app, sample }) => {
  await app.startWithEmptyLedger();
  await app.openTab('settings');
  await app.pressRow(app.t('backupFile.subtitle'));
  await app.capturePages('introduction');
  await app.pressButton('backupFile.save');
  await app.waitForText('backupFile.empty');
  await app.captureScreen('empty');
  await app.pickBackupFile(Buffer.from('not a backup'));
  await app.waitForText('backupFile.errors.foreign');
  await app.captureScreen('refused');

  await app.pickBackupFile(await buildSampleBackup(sample));
  await app.waitForText('common.notNow');
  await app.captureScreen('restore-sheet');
  await app.pressButton('restore.action');
  await app.waitForText('restore.done');
  await app.setSqliteMode('paused');
  await app.waitForToastToHide();
  await app.pressButton('backupFile.save');
  await app.captureScreen('save-in-progress');
});
