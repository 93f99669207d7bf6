import { randomUUID } from 'node:crypto';

import { test } from './support/fixtures';
import { pauseRequests } from './support/pauseRequests';
import { buildSampleBackup } from './support/sampleBackup';

const RECORDS_URL = /\/backup\/records/;

async function signInToNewAccount(app) {
  await app.pressButton('backup.signIn');
  app.page.once('dialog', (dialog) => dialog.accept(randomUUID()));
  await app.pressButton('signIn.google');
}

test('backup', async ({ app }) => {
  await app.startWithSampleLedger();
  await app.page.route(RECORDS_URL, (route) => route.abort());
  await signInToNewAccount(app);
  await app.waitForText('backup.failed');
  await app.page.getByText(app.t('backup.failed')).scrollIntoViewIfNeeded();
  await app.captureScreen('failed');
  await app.setOffline(true);
  await app.captureScreen('offline');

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
  resumeDownload();
  await app.waitForText('restore.done');

  await app.pressRow(app.t('account.google'));
  await app.pressRow(app.t('account.signOutDetail'));
  await app.pressButton('account.signOut');
  await signInToNewAccount(app);
  await app.waitForText('restore.otherOwnerTitle');
  await app.capturePages('other-owner-sheet');
  await app.closeSheet();
  await app.page.getByText(app.t('backup.setupPending')).scrollIntoViewIfNeeded();
  await app.captureScreen('setup-pending');
});

test('backup file', async ({ app, sample }) => {
  await app.startWithEmptyLedger();
  await app.openTab('settings');
  await app.pressRow(app.t('backupFile.subtitle'));
  await app.capturePages('introduction');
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
