import { screen } from '@testing-library/react-native';

import { openBetterSqliteConnection } from '../../dev/node/betterSqliteConnection';
import { openTab, pressControl, saveAmount } from '../helpers/interactions';
import { launchApp, restartApp } from '../helpers/launchApp';
import { setUpTemporaryDirectory } from '../helpers/temporaryDirectory';

const getTemporaryPath = setUpTemporaryDirectory();
const addSale = (ledger) => ledger.addSale(5_000_00);

it('highlights the language of the phone on first launch', async () => {
  await launchApp({
    settings: { language: null },
    dependencies: { getLanguageCodes: () => ['fr', 'yo'] },
  });

  expect(screen.getByRole('button', { name: 'Yorùbá' })).toHaveTextContent(/Èdè fóònù/);
});

it('reads the saved records from the database file after a restart', async () => {
  const openSqlConnection = async () => openBetterSqliteConnection(getTemporaryPath('ledger.db'));
  const { device } = await launchApp({ dependencies: { openSqlConnection } });
  await saveAmount('Money In', '5000');

  await restartApp(device);

  expect(screen.getByLabelText('In ₦5,000')).toBeVisible();
});

it('keeps the theme after a restart', async () => {
  const { device } = await launchApp();
  await openTab('Settings');
  await pressControl('Dark', 'radio');

  await restartApp(device);
  await openTab('Settings');

  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

it('opens the same records on retry after the database failed to open', async () => {
  const { device } = await launchApp({ seed: addSale, settings: { language: 'ha' } });
  jest.spyOn(device, 'openSqlConnection').mockRejectedValueOnce(new Error('SQLITE_CANTOPEN'));
  await restartApp(device);
  expect(screen.getByText('Ba a iya buɗe littafin ba')).toBeVisible();

  await pressControl('Sake gwadawa');

  expect(screen.getByLabelText('Shiga ₦5,000')).toBeVisible();
});

it('recovers on retry from a render failure', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const getCurrentTime = jest.fn(() => Number.NaN);
  await launchApp({ seed: addSale, dependencies: { getCurrentTime } });
  expect(screen.getByText('Something went wrong')).toBeVisible();
  consoleError.mockRestore();

  getCurrentTime.mockImplementation(() => Date.now());
  await pressControl('Try again');

  expect(screen.getByLabelText('In ₦5,000')).toBeVisible();
});
