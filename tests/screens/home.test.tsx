import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  listTexts,
  pressControl,
  runAndFlush,
  saveAmount,
} from '../helpers/interactions';
import { launchApp, restartApp } from '../helpers/launchApp';
import { parseLocalTime } from '../helpers/time';

const addSale = (ledger) => ledger.addSale(5_000_00);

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

  expect(listTexts(/^Item/)).toEqual(['Item 6', 'Item 5', 'Item 4', 'Item 3', 'Item 2']);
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

  await advanceTime(60_000);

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
