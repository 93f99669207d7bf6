import { screen } from '@testing-library/react-native';

import { LedgerError } from '../../src/domain/errors';
import { CATALOGS } from '../../src/i18n/catalogs';
import { getToast, openTab, pressControl, runAndFlush } from '../helpers/interactions';
import { launchApp } from '../helpers/launchApp';
import { parseLocalTime } from '../helpers/time';

const DECEMBER_DAY = parseLocalTime('2026-12-20 12:00');
const MONDAY = parseLocalTime('2027-01-04 12:00');

async function seed(ledger) {
  await ledger.addSale(800_00, { occurredAt: DECEMBER_DAY });
  await ledger.addSale(5_000_00, { occurredAt: MONDAY });
  await ledger.addExpense(1_200_00, { occurredAt: MONDAY });
}

async function openExport() {
  const app = await launchApp({ seed });
  await openTab('History');
  await pressControl('Export');
  return app;
}

/** Starts an export whose first read waits. Returns the function that lets it continue. */
async function startPausedExport({ connection }) {
  let resumeRead;
  jest.spyOn(connection, 'selectRows').mockImplementationOnce(async (statement) => {
    await new Promise((resolve) => (resumeRead = resolve));
    return connection.selectRows(statement);
  });
  await pressControl('Share file');
  return () => runAndFlush(resumeRead);
}

it('previews the count and totals of this month', async () => {
  await openExport();

  expect(screen.getByText('2 records')).toBeVisible();
  expect(screen.getByText('+₦5,000')).toBeVisible();
  expect(screen.getByText('−₦1,200')).toBeVisible();
});

it('previews a zero total without a sign', async () => {
  await launchApp({ seed: (ledger) => ledger.addSale(500_00) });
  await openTab('History');

  await pressControl('Export');

  expect(screen.getByText('+₦500')).toBeVisible();
  expect(screen.queryByText('−₦0')).toBeNull();
});

it('previews a custom range', async () => {
  const { device } = await openExport();
  device.datePicker.openDialog.mockResolvedValue(DECEMBER_DAY);

  await pressControl(/^From/);

  expect(screen.getByText('3 records')).toBeVisible();
});

it('has nothing to share for an empty range', async () => {
  await openExport();

  await pressControl('Today', 'radio');

  expect(screen.getByText('Nothing to export')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Share file' })).toBeNull();
});

it('shows progress while it writes', async () => {
  const { ledger } = await openExport();

  await startPausedExport(ledger);

  expect(screen.getByRole('progressbar', { name: '0 of 2 ready' })).toBeVisible();
});

it.each(['Cancel', 'Back'])('aborts without a message after %s', async (buttonName) => {
  const { ledger, device } = await openExport();
  const resumeExport = await startPausedExport(ledger);

  await pressControl(buttonName);
  await resumeExport();

  expect(device.sharing.sharedFiles).toEqual([]);
  expect(screen.queryByRole('status')).toBeNull();
});

it('explains a full phone in the chosen language', async () => {
  const { device } = await launchApp({ seed, settings: { language: 'ha' } });
  const error = new LedgerError('storage_full', 'ENOSPC');
  jest.spyOn(device.sharing, 'shareFile').mockRejectedValue(error);
  await openTab('Tarihi');
  await pressControl('Fitar da bayanai');

  await pressControl('Raba fayil');

  expect(getToast()).toHaveTextContent(CATALOGS.ha.errors.storage_full);
});

// The test clock reads a Saturday, so the week's report ends tomorrow.
describe('opened from the report of the current week', () => {
  beforeEach(async () => {
    await launchApp({ seed });
    await openTab('Reports');
    await pressControl('Export these records');
  });

  it('ends the dates today', () => {
    expect(screen.getByRole('button', { name: 'To: Today' })).toBeVisible();
  });

  it('selects the preset that has the same days', () => {
    expect(screen.getByRole('radio', { name: 'This week' })).toBeChecked();
  });
});
