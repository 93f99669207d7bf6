import { randomUUID } from 'node:crypto';

import config from '../playwright.config';
import { expect, test } from './support/fixtures';
import { signInByGoogle } from './support/googleSignIn';

test.use({
  launchOptions: { ...config.use.launchOptions, args: ['--use-fake-device-for-media-stream'] },
});

function readVoiceFiles(app) {
  return app.page.evaluate(async () => {
    const responses = await (await caches.open('voice')).matchAll();
    return Promise.all(
      responses.map(async (file) => [...new Uint8Array(await file.arrayBuffer())]),
    );
  });
}

test('check 6: a denied microphone shows a message, and the sale saves', async ({ app }) => {
  // Granting an empty list denies every permission.
  await app.page.context().grantPermissions([]);
  await app.pressControl('Money In');
  await app.pressKeys('500');

  await app.getControl('Record a voice note').click({ delay: 100 });
  await expect(app.getInlineError()).toContainText('The microphone is not allowed');
  await app.pressControl(/^Save/);

  await expect(app.getFigure('In ₦500')).toBeVisible();
  expect(await readVoiceFiles(app)).toEqual([]);
});

test('a recording survives backup, reinstall and restore', async ({ app, installApp }) => {
  const login = randomUUID();
  await app.page.context().grantPermissions(['microphone']);
  await app.pressControl('Money In');
  await app.pressKeys('500');
  await app.getControl('Record a voice note').hover();
  await app.page.mouse.down();
  await expect(app.page.getByText(/^0:(?!0[01])\d\d \/ 1:00/)).toBeVisible();
  await app.page.mouse.up();
  await app.pressControl(/^Save/);
  await signInByGoogle(app, login);
  await app.pressControl('Back up now');
  await expect(app.page.getByText('Everything is backed up')).toBeVisible();
  const [expectedBytes] = await readVoiceFiles(app);

  const newApp = await installApp();
  await signInByGoogle(newApp, login);
  await newApp.pressControl('Restore');
  await newApp.openTab('Home');
  await newApp.pressControl(/Voice note/);
  expect(await readVoiceFiles(newApp)).toEqual([]);
  await newApp.pressControl('Play the voice note');

  await expect(newApp.getControl('Pause the voice note')).toBeVisible();
  expect(await readVoiceFiles(newApp)).toEqual([expectedBytes]);
});
