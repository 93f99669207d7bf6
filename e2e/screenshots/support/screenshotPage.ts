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
  const setSqliteMode = (mode) => page.evaluate((value) => window.setSqliteMode(value), mode);

  function findText(key, values?) {
    return page.getByText(t(key, values)).filter({ visible: true }).first();
  }

  function waitForText(key, values?) {
    return findText(key, values).waitFor({ timeout: LOAD_TIMEOUT_MS });
  }

  function scrollToText(key, values?) {
    return findText(key, values).scrollIntoViewIfNeeded({ timeout: LOAD_TIMEOUT_MS });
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

  /** Opens a screen while SQLite is paused, then fails its read, and goes back. */
  async function captureLoadingAndError(name, openScreen) {
    await setSqliteMode('paused');
    await openScreen();
    await captureLoadingScreen(`${name}-loading`);
    await setSqliteMode('failing');
    await scrollToText('common.retry');
    await captureScreen(`${name}-error`);
    await setSqliteMode('normal');
    await goBack();
  }

  async function pickBackupFile(buffer) {
    const fileChooser = page.waitForEvent('filechooser');
    await pressButton('backupFile.restore');
    const file = { name: 'sample.jarabook', mimeType: 'application/octet-stream', buffer };
    await (await fileChooser).setFiles(file);
  }

  /** Starts on any tab and ends on Home. `digits` is an amount below ₦1,000. */
  async function saveSale(digits) {
    await openTab('home');
    await pressButton('ledger.actions.sale');
    await app.pressKeys(digits);
    await pressButton('entry.saveAmount', { amount: `₦${digits}` });
    await waitForText('entry.saved.sale', { amount: `₦${digits}` });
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
    scrollToText,
    setSqliteMode,
    waitForToastToHide,
    captureScreen,
    captureLoadingScreen,
    captureLoadingAndError,
    capturePages,
    saveSale,
    pickBackupFile,
    startWithEmptyLedger,
    startWithSampleLedger,
    chooseOption: (key) => app.pressControl(t(key), 'radio'),
    fillField: (key, text) => app.typeText(t(key), text),
    /** Escape stands in for Android's back button. */
    closeSheet: () => page.keyboard.press('Escape'),
    setOffline: (isOffline) => page.context().setOffline(isOffline),
  };
}
