import { test } from './support/fixtures';
import { fulfillWithError } from './support/fulfillWithError';
import { pauseRequests } from './support/pauseRequests';
import { KOBO_PER_NAIRA } from '../../src/domain/money';

const DEBTS_URL = /\/bot\/debts$/;

/** The development server answers this code with two debts, the first of them Ada's. */
const DEMO_LINK_CODE = 'JARA2345';

function replaceSecondDebt(page, { customerName, item, amount }) {
  const fields = { customerName, note: item, amount: Number(amount) * KOBO_PER_NAIRA };
  return page.route(DEBTS_URL, async (route) => {
    const response = await route.fetch();
    const [first, second] = await response.json();
    await route.fulfill({ response, json: [first, { ...second, ...fields }] });
  });
}

async function addCustomer(app, name, phone) {
  await app.pressButton('customers.add');
  await app.fillField('customers.name', name);
  await app.fillField('customers.optionalPhone', phone);
  await app.pressButton('common.save');
  await app.waitForText('customers.noRecordsMessage');
  await app.goBack();
}

test('bot', async ({ app, sample }) => {
  await replaceSecondDebt(app.page, sample);
  await app.startWithEmptyLedger();
  await app.openTab('settings');
  await app.pressRow(app.t('bot.title'));
  await app.capturePages('link');
  await app.fillField('bot.codeLabel', 'AAAA2222');
  await app.pressButton('bot.link');
  await app.waitForText('apiErrors.invalid_link_code');
  await app.captureScreen('link-wrong-code');

  const resumeDownload = await pauseRequests(app.page, DEBTS_URL);
  await app.fillField('bot.codeLabel', DEMO_LINK_CODE);
  await app.pressButton('bot.link');
  await app.waitForText('bot.checking');
  await app.captureLoadingScreen('loading');
  resumeDownload();
  await app.waitForText('bot.selectNone');
  await app.capturePages('debts');

  await app.pressButton('bot.options', { name: 'Ada' });
  await app.captureScreen('debt-sheet');
  await app.pressButton('bot.skip');
  await app.captureScreen('skip-sheet');
  await app.closeSheet();
  await app.pressButton('bot.unlink');
  await app.captureScreen('unlink-sheet');
  await app.closeSheet();

  await app.page.getByRole('button', { name: '₦' }).click();
  await app.waitForText('bot.emptyTitle');
  await app.captureScreen('imported');
  await app.page.route(DEBTS_URL, (route) => route.abort());
  await app.pressButton('bot.checkAgain');
  await app.waitForToastToHide();
  await app.captureScreen('error');
  await app.setOffline(true);
  await app.captureScreen('offline');
});

test('bot conflicts', async ({ app, sample }) => {
  const openBot = () => app.pressRow(app.t('bot.title'));
  await replaceSecondDebt(app.page, sample);
  await app.startWithEmptyLedger();
  await app.openTab('customers');
  await addCustomer(app, sample.customerName, '08030001111');
  await addCustomer(app, sample.customerName, '08030002222');
  await app.openTab('settings');
  await openBot();
  await app.fillField('bot.codeLabel', DEMO_LINK_CODE);
  await app.pressButton('bot.link');
  await app.scrollToText('bot.pickCustomer');
  await app.captureScreen('ambiguous-customer');
  await app.pressButton('bot.options', { name: sample.customerName });
  await app.capturePages('candidates-sheet');
  await app.closeSheet();
  await app.goBack();
  await app.captureLoadingAndError('debts', openBot);

  await app.page.route(DEBTS_URL, (route) =>
    fulfillWithError(route, 401, { code: 'invalid_bot_token' }),
  );
  await openBot();
  await app.waitForText('apiErrors.invalid_bot_token');
  await app.captureScreen('link-revoked');
});
