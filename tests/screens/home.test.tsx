import { screen } from '@testing-library/react-native';

import { openBetterSqliteConnection } from '../../dev/node/betterSqliteConnection';
import { openTab, pressControl, runAndFlush, saveAmount } from '../helpers/interactions';
import { launchApp, restartApp } from '../helpers/launchApp';
import { setUpTemporaryDirectory } from '../helpers/temporaryDirectory';
import { parseLocalTime } from '../helpers/time';

const getTemporaryPath = setUpTemporaryDirectory();
const addSale = (ledger) => ledger.addSale(5_000_00);

describe('start', () => {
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
});

describe('Home', () => {
  it('lists the last five records', async () => {
    await launchApp({
      async seed(ledger) {
        for (let number = 1; number <= 6; number++) {
          await ledger.addSale(100_00, {
            description: `Item ${number}`,
            occurredAt: parseLocalTime(`2027-01-09 0${number}:00`),
          });
        }
      },
    });

    const titles = screen.getAllByText(/^Item/).map((text) => text.props.children);
    expect(titles).toEqual(['Item 6', 'Item 5', 'Item 4', 'Item 3', 'Item 2']);
  });

  it('shows earlier records below the empty state', async () => {
    const occurredAt = parseLocalTime('2027-01-08 12:00');
    await launchApp({ seed: (ledger) => ledger.addSale(800_00, { occurredAt }) });

    expect(screen.getByText('No records today')).toBeVisible();
    expect(screen.getByText('Cash · Yesterday')).toBeVisible();
  });

  it('counts a sale at 00:30 on its local day', async () => {
    const occurredAt = parseLocalTime('2027-01-09 00:30');
    await launchApp({ seed: (ledger) => ledger.addSale(800_00, { occurredAt }) });

    expect(screen.getByLabelText('In ₦800')).toBeVisible();
  });

  it('rolls over at midnight', async () => {
    jest.setSystemTime(parseLocalTime('2027-01-09 23:59'));
    await launchApp({ seed: addSale });

    await runAndFlush(() => jest.advanceTimersByTime(60_000));

    expect(screen.getByText('Sunday, 10 January')).toBeVisible();
    expect(screen.getByLabelText('In ₦0')).toBeVisible();
  });

  it('saves on the new day after a night in the background', async () => {
    jest.setSystemTime(parseLocalTime('2027-01-09 21:00'));
    const { device } = await launchApp({ seed: addSale });
    await runAndFlush(() => device.appState.emitState('background'));
    jest.setSystemTime(parseLocalTime('2027-01-10 07:00'));
    await runAndFlush(() => device.appState.emitState('active'));

    await saveAmount('Money In', '700');

    expect(screen.getByText('Sunday, 10 January')).toBeVisible();
    expect(screen.getByLabelText('In ₦700')).toBeVisible();
  });

  it('keeps amounts hidden after a restart', async () => {
    const { device } = await launchApp({ seed: addSale });
    await pressControl('Hide amounts');

    await restartApp(device);

    expect(screen.getByLabelText('In ₦••••')).toBeVisible();
    expect(screen.queryByText(/5,000/)).toBeNull();
  });
});
