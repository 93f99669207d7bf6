import path from 'node:path';

import { buildSampleBackup } from './sampleBackup';
import { createI18n } from '../../../src/i18n/createI18n';
import { createAppPage } from '../../support/appPage';

/** Longer than a search's debounce and a skeleton's delay. */
const SETTLE_DELAY_MS = 300;
const LOAD_TIMEOUT_MS = 60_000;

/** Runs in the page. Scrolls the uncovered scroll view by one page, and returns whether it moved. */
function scrollByPage() {
  const scrollView = [...document.querySelectorAll('div')].findLast(
    (element) =>
      element.scrollHeight - element.scrollTop - element.clientHeight > 32 &&
      getComputedStyle(element).overflowY === 'auto' &&
      !element.closest('[aria-hidden=true]'),
  );
  if (scrollView) scrollView.scrollTop += scrollView.clientHeight * 0.9;
  return scrollView !== undefined;
}

/** An app page whose controls are found by catalog key, so that a scenario runs in any language. */
export function createScreenshotPage(page, { language, sample, outputDirectory }) {
  const app = createAppPage(page);
  const { t } = createI18n(language);
  let screenshotCount = 0;

  const pressButton = (key, values?) => app.pressControl(t(key, values));
  /** A row's name is all of its text, so this matches a part of it. */
  const pressRow = (text) => page.getByRole('button', { name: text }).first().click();
  const openTab = (name) => app.openTab(t(`tabs.${name}`));
  const goBack = () => pressButton('common.back');
  const waitForToastToHide = () => app.getToast().waitFor({ state: 'hidden' });

  function waitForText(key, values?) {
    const matches = page.getByText(t(key, values)).filter({ visible: true });
    return matches.first().waitFor({ timeout: LOAD_TIMEOUT_MS });
  }

  async function captureLoadingScreen(name) {
    const index = String(++screenshotCount).padStart(2, '0');
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await page.screenshot({
      path: path.join(outputDirectory, `${index}-${name}.png`),
    });
  }

  async function captureScreen(name) {
    await app.getControl(t('common.loading'), 'progressbar').waitFor({ state: 'hidden' });
    await captureLoadingScreen(name);
  }

  /** Captures a screen that scrolls, one page at a time. */
  async function capturePages(name, maxPageCount = Infinity) {
    await captureScreen(name);
    for (let pageNumber = 2; pageNumber <= maxPageCount; pageNumber++) {
      if (!(await page.evaluate(scrollByPage))) return;
      await captureScreen(`${name}-page-${pageNumber}`);
    }
  }

  async function pickBackupFile(buffer) {
    const fileChooser = page.waitForEvent('filechooser');
    await pressButton('backupFile.restore');
    const file = { name: 'sample.jarabook', mimeType: 'application/octet-stream', buffer };
    await (await fileChooser).setFiles(file);
  }

  const startWithEmptyLedger = () => pressRow(t('language.name'));

  /** Ends on Settings. */
  async function startWithSampleLedger() {
    await startWithEmptyLedger();
    await openTab('settings');
    await pressRow(t('backupFile.subtitle'));
    await pickBackupFile(await buildSampleBackup(sample));
    await pressButton('restore.action');
    await waitForText('restore.done');
    await goBack();
    await waitForToastToHide();
  }

  return {
    ...app,
    t,
    pressButton,
    pressRow,
    openTab,
    goBack,
    waitForText,
    waitForToastToHide,
    captureScreen,
    captureLoadingScreen,
    capturePages,
    pickBackupFile,
    startWithEmptyLedger,
    startWithSampleLedger,
    chooseOption: (key) => app.pressControl(t(key), 'radio'),
    fillField: (key, text) => app.typeText(t(key), text),
    /** Escape stands in for Android's back button. */
    closeSheet: () => page.keyboard.press('Escape'),
    setOffline: (isOffline) => page.context().setOffline(isOffline),
    setSqliteMode: (mode) => page.evaluate((value) => window.setSqliteMode(value), mode),
  };
}
