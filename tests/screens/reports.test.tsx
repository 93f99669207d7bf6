import { fireEvent, screen } from '@testing-library/react-native';
import { BarChart } from 'react-native-gifted-charts';

import { ChartBars } from '../../src/components/reports/ChartBars';
import {
  listTexts,
  openTab,
  pressControl,
  runAndFlush,
  saveAmount,
  typeText,
} from '../helpers/interactions';
import { launchApp } from '../helpers/launchApp';
import { createPendingPromise } from '../helpers/promises';
import { parseLocalTime } from '../helpers/time';

const SEARCH_LABEL = 'Search item or customer';

/** The test clock reads Saturday 9 January, 16:00. */
async function seedTwoWeeks(ledger) {
  const addSale = (description, amountKobo, time) =>
    ledger.addSale(amountKobo, { description, occurredAt: parseLocalTime(time) });
  await addSale('Yam', 4_000_00, '2027-01-02 10:00');
  await addSale('Yam', 9_000_00, '2027-01-02 18:00');
  await addSale('Bread', 1_000_00, '2027-01-04 12:00');
  await addSale('Rice', 5_000_00, '2027-01-09 09:00');
  await ledger.addExpense(300_00, { description: 'Keke', category: 'transport' });
  await ledger.addExpense(900_00, { description: 'Lunch', category: 'food', paymentMethod: 'pos' });
}

async function openReports(options = {}) {
  const app = await launchApp({ seed: seedTwoWeeks, ...options });
  await openTab('Reports');
  return app;
}

const listTitles = () => listTexts(/^(Yam|Bread|Rice|Keke|Lunch)$/);

describe('figures', () => {
  it('compares this week with the same part of last week', async () => {
    await openReports();

    expect(screen.getByLabelText('Net this week ₦4,800')).toBeVisible();
    expect(screen.getByText('↑ Up 20%')).toBeVisible();
    expect(screen.getByText('₦4,000 by this time last week')).toBeVisible();
  });

  it('counts only cash toward the drawer', async () => {
    await openReports();

    expect(screen.getByText(/^Your drawer should have ₦5,700 more/)).toBeVisible();
  });

  it('draws In and Out for each day on one scale', async () => {
    await openReports();
    const [plot] = screen.UNSAFE_getByType(ChartBars).children;

    await runAndFlush(() => fireEvent(plot, 'layout', { nativeEvent: { layout: { width: 316 } } }));

    const { data, maxValue } = screen.UNSAFE_getByType(BarChart).props;
    const percentages = data.map(({ value }) => Math.round((value / maxValue) * 100));
    expect(percentages).toEqual([20, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 24, 0, 0]);
  });

  it('neither shows nor speaks an amount while amounts are hidden', async () => {
    await openReports({ settings: { hideAmounts: true } });

    expect(screen.getByLabelText('Monday, 4 January: In ₦••••, Out ₦••••')).toBeVisible();
    expect(screen.queryAllByText(/₦\d/)).toHaveLength(0);
    expect(screen.queryAllByLabelText(/₦\d/)).toHaveLength(0);
  });

  it('replaces the empty state with a sale saved from it', async () => {
    await openReports({ seed: undefined });

    await saveAmount('+ Money In', '700');

    expect(screen.getByLabelText('Net this week ₦700')).toBeVisible();
  });

  it('shows the new day when the app resumes on the next morning', async () => {
    const { device } = await openReports();
    await pressControl('Day', 'radio');

    jest.setSystemTime(parseLocalTime('2027-01-10 07:00'));
    await runAndFlush(() => device.appState.emitState('active'));

    expect(screen.getByText('Sunday, 10 January 2027')).toBeVisible();
  });

  it('hides the previous period’s figures during a slow read', async () => {
    const { ledger } = await openReports();
    jest.spyOn(ledger.connection, 'selectRows').mockReturnValue(createPendingPromise());

    await pressControl('Year', 'radio');

    expect(screen.queryByLabelText('Net this week ₦4,800')).toBeNull();
  });

  it('loads on retry after a failed read', async () => {
    const { ledger } = await openReports();
    jest.spyOn(ledger.connection, 'selectRows').mockRejectedValueOnce(new Error('SQLITE_IOERR'));
    await pressControl('Year', 'radio');

    await pressControl('Try again');

    expect(screen.getByLabelText('Net this year ₦17,800')).toBeVisible();
  });
});

describe('periods', () => {
  it('steps back to the whole previous week', async () => {
    await openReports();

    await pressControl('Previous week');

    expect(screen.getByText('28 Dec 2026 – 3 Jan 2027')).toBeVisible();
    expect(screen.getByLabelText('Net ₦13,000')).toBeVisible();
  });

  it('steps forward no further than the running period', async () => {
    await openReports();
    await pressControl('Previous week');

    await pressControl('Next week');

    expect(screen.getByRole('button', { name: 'Next week' })).toBeDisabled();
  });
});

describe('opening History', () => {
  it('shows the records of a category', async () => {
    await openReports();

    await pressControl('Transport ₦300');

    expect(listTitles()).toEqual(['Keke']);
  });

  it('shows the hours of a bar in a day’s report', async () => {
    await openReports();
    await pressControl('Day', 'radio');

    await pressControl('8 am – 12 pm: In ₦5,000, Out ₦0');

    expect(screen.getByText('Today, 8 am – 12 pm')).toBeVisible();
    expect(listTitles()).toEqual(['Rice']);
  });

  it('drops an earlier search and type, even when the same bar is tapped again', async () => {
    await openReports();
    await pressControl(/^Monday/);
    await typeText(SEARCH_LABEL, 'keke');
    await pressControl('Expenses', 'radio');
    await openTab('Reports');

    await pressControl(/^Monday/);

    expect(listTitles()).toEqual(['Bread']);
  });

  it('keeps a search across a change of tab', async () => {
    await openReports();
    await pressControl(/^Saturday/);
    await typeText(SEARCH_LABEL, 'keke');

    await openTab('Reports');
    await openTab('History');

    expect(listTitles()).toEqual(['Keke']);
  });

  it('goes back to the same report', async () => {
    await openReports();
    await pressControl('Previous week');
    await pressControl(/^Saturday/);

    await pressControl('Back');

    expect(screen.getByLabelText('Net ₦13,000')).toBeVisible();
  });
});

describe('sharing', () => {
  it('shares the summary as text', async () => {
    const { device } = await openReports();

    await pressControl('Share summary');

    expect(device.sharing.sharedTexts[0].split('\n\n')).toEqual([
      'Jarabook\n4 – 10 Jan 2027',
      'In: ₦6,000\nOut: ₦1,200\nNet: ₦4,800',
      'Credit given: ₦0\nPaid back: ₦0',
      'Cash, transfer and POS\nCash: ₦5,700\nPOS: −₦900',
      'Where money went\nFood: ₦900\nTransport: ₦300',
      'Best-selling items\nRice: ₦5,000\nBread: ₦1,000',
    ]);
  });

  it('opens Export on the dates of the report', async () => {
    await openReports();

    await pressControl('Export these records');

    expect(screen.getByText('4 records')).toBeVisible();
  });
});
