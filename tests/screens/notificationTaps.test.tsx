import { screen } from '@testing-library/react-native';

import { openTab, pressControl, pressKeys, runAndFlush, saveAmount } from '../helpers/interactions';
import { launchApp, restartApp } from '../helpers/launchApp';
import { parseLocalTime } from '../helpers/time';

async function launchWithRecords() {
  const { device } = await launchApp({
    settings: { weeklySummary: true },
    async seed(ledger) {
      await ledger.addCreditSale('Ada', 3_000_00, {
        occurredAt: parseLocalTime('2026-12-20 10:00'),
      });
      await ledger.addCreditSale('Bola', 500_00);
      await ledger.addSale(2_000_00, { occurredAt: parseLocalTime('2027-01-05 10:00') });
      await ledger.addSale(5_000_00);
      await ledger.addExpense(1_200_00);
    },
  });
  return device;
}

function tapNotification({ notifications }, kind) {
  return runAndFlush(() => notifications.emitTap(notifications.listPending(kind)[0]));
}

const getOverdueChip = () => screen.getByRole('radio', { name: /^Late/ });

it('opens the day’s report from the closing bell', async () => {
  const device = await launchWithRecords();

  await tapNotification(device, 'closingBell');

  expect(screen.getByRole('tab', { name: 'Reports' })).toBeSelected();
  expect(screen.getByLabelText(/^Net.* ₦3,800$/)).toBeVisible();
});

it('opens the summarized week’s report from a cold start in the next week', async () => {
  const device = await launchWithRecords();
  screen.unmount();
  jest.setSystemTime(parseLocalTime('2027-01-11 08:00'));

  await tapNotification(device, 'weeklySummary');
  await restartApp(device);

  expect(screen.getByLabelText(/^Net.* ₦5,800$/)).toBeVisible();
});

it('opens the overdue customers from a debt alert', async () => {
  const device = await launchWithRecords();

  await tapNotification(device, 'debtAlerts');

  expect(screen.getByText('Ada')).toBeVisible();
  expect(screen.queryByText('Bola')).toBeNull();
});

it('opens the same target again after the merchant has left it', async () => {
  const device = await launchWithRecords();
  await tapNotification(device, 'debtAlerts');
  await pressControl(/^All/, 'radio');
  await openTab('Home');

  await tapNotification(device, 'debtAlerts');

  expect(getOverdueChip()).toBeChecked();
});

it('does not return to the target after a later save from Home', async () => {
  const device = await launchWithRecords();
  await tapNotification(device, 'debtAlerts');
  await openTab('Home');

  await saveAmount('Money In', '500');

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

it('closes a sheet of the screen that it leaves', async () => {
  const device = await launchWithRecords();
  await openTab('Customers');
  await pressControl('Ada');
  await pressControl('More');

  await tapNotification(device, 'debtAlerts');

  expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
  expect(getOverdueChip()).toBeChecked();
});

describe('over a form with unsaved input', () => {
  beforeEach(async () => {
    const device = await launchWithRecords();
    await pressControl('Money In');
    await pressKeys('750');
    await tapNotification(device, 'debtAlerts');
  });

  it('keeps the input when the merchant keeps editing', async () => {
    await pressControl('Keep editing');

    expect(screen.getByLabelText('Amount ₦750')).toBeVisible();
  });

  it('opens the target once the merchant discards the input', async () => {
    await pressControl('Discard');

    expect(getOverdueChip()).toBeChecked();
  });
});
