import { test } from './support/fixtures';

/** Long enough to count as a press, and too short for a voice note. */
const tapRecordButton = (app) => app.getControl(app.t('voice.record')).click({ delay: 100 });

/** Holds the microphone until the meter shows two seconds. */
async function holdRecordButton(app) {
  await app.page.context().grantPermissions(['microphone']);
  await app.getControl(app.t('voice.record')).hover();
  await app.page.mouse.down();
  await app.page.getByText(/^0:(?!0[01])\d\d \/ 1:00/).waitFor();
}

async function captureRecording(app) {
  await holdRecordButton(app);
  await app.captureScreen('recording');
  await app.page.mouse.up();
  await app.getControl(app.t('voice.play')).waitFor();
}

async function captureDenial(app) {
  // Granting an empty list denies every permission.
  await app.page.context().grantPermissions([]);
  await tapRecordButton(app);
  await app.getControl(app.t('voice.allow')).scrollIntoViewIfNeeded();
  await app.captureScreen('denied');
}

/** Runs in the page. */
async function corruptVoiceFiles() {
  const cache = await caches.open('voice');
  for (const request of await cache.keys()) await cache.put(request, new Response('not audio'));
}

/** Runs in the page. */
function failNextCacheWrite() {
  const { put } = Cache.prototype;
  Cache.prototype.put = async () => {
    Cache.prototype.put = put;
    throw new Error('ENOSPC (No space left on device)');
  };
}

/** Runs in the page. */
function reportPermissionPromptOnce() {
  navigator.permissions.query = async () => {
    delete navigator.permissions.query;
    return { state: 'prompt' };
  };
}

test('voice on the form', async ({ app }) => {
  await app.startWithEmptyLedger();
  await app.pressButton('ledger.actions.sale');
  await app.pressKeys('500');
  await captureDenial(app);
  await captureRecording(app);
  await app.captureScreen('recorded');

  await app.pressButton('voice.delete');
  await tapRecordButton(app);
  await app.waitForText('voice.tooShort');
  await app.captureScreen('too-short');

  await app.page.evaluate(failNextCacheWrite);
  await holdRecordButton(app);
  await app.page.mouse.up();
  await app.scrollToText('errors.storage_full');
  await app.captureScreen('storage-full');

  await app.page.evaluate(reportPermissionPromptOnce);
  await tapRecordButton(app);
  await app.waitForText('voice.granted');
  await app.captureScreen('granted');

  await app.page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error('microphone in use'));
  });
  await tapRecordButton(app);
  await app.waitForText('voice.recordFailed');
  await app.captureScreen('error');
});

test('voice on a record', async ({ app }) => {
  await app.startWithEmptyLedger();
  await app.saveSale('500');
  await app.pressRow('+₦500');
  await app.waitForText('voice.holdHint');
  await app.capturePages('without-note');
  await captureDenial(app);
  await captureRecording(app);
  await app.pressButton('voice.play');
  await app.captureScreen('playing');
  await app.pressButton('voice.delete');
  await app.captureScreen('delete-sheet');
  await app.closeSheet();

  await app.page.evaluate(corruptVoiceFiles);
  await app.pressButton('voice.play');
  await app.scrollToText('voice.playFailed');
  await app.captureScreen('playback-error');

  await app.page.evaluate(() => caches.delete('voice'));
  await app.pressButton('common.retry');
  await app.scrollToText('voice.unavailable');
  await app.captureScreen('unavailable');
});
