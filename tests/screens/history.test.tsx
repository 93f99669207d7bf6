import { fireEvent, screen } from '@testing-library/react-native';

import {
  flushUpdates,
  listTexts,
  openTab,
  pressControl,
  selectOption,
  typeText,
} from '../helpers/interactions';
import { launchApp } from '../helpers/launchApp';
import { NOW, parseLocalTime } from '../helpers/time';

const MONDAY_NOON = parseLocalTime('2027-01-04 12:00');

async function seedWeek(ledger) {
  await ledger.addSale(800_00, { description: 'Bread', occurredAt: MONDAY_NOON });
  await ledger.addExpense(300_00, { description: 'Keke', category: 'transport' });
  await ledger.addExpense(900_00, { description: 'Lunch', category: 'food' });
  await ledger.addCreditSale('Ọláyínká', 4_500_00, { description: 'Milk' });
}

async function openHistory(seed = seedWeek) {
  const app = await launchApp({ seed });
  await openTab('History');
  return app;
}

const listTitles = () => listTexts(/^(Bread|Keke|Lunch|Ọláyínká)$/);

it('invites the first record when the ledger is empty', async () => {
  await openHistory(async () => {});

  expect(screen.getByText('No records yet')).toBeVisible();
});

it('shows the subtotals of each day', async () => {
  await openHistory();

  const badges = listTexts(/^(In|Out) ₦/);
  expect(badges.slice(0, 4)).toEqual(['In ₦0', 'Out ₦1,200', 'In ₦800', 'Out ₦0']);
});

it('filters by type', async () => {
  await openHistory();
  await pressControl('Sales', 'radio');

  expect(listTitles()).toEqual(['Bread']);
});

it('filters expenses by category', async () => {
  await openHistory();
  await pressControl('Expenses', 'radio');
  await selectOption('Category', 'Transport');

  expect(listTitles()).toEqual(['Keke']);
});

it('leaves out the records before the first day of a date range', async () => {
  const { device } = await openHistory();
  device.datePicker.openDialog.mockResolvedValue(parseLocalTime('2027-01-05 12:00'));
  await pressControl('Choose dates');
  await pressControl(/^From:/);
  await pressControl('Show records');

  expect(listTitles().sort()).toEqual(['Keke', 'Lunch', 'Ọláyínká']);
});

it('starts at the first record when only the last day is picked', async () => {
  const { device } = await openHistory();
  device.datePicker.openDialog.mockResolvedValue(MONDAY_NOON);
  await pressControl('Choose dates');
  await pressControl('To: Today');
  await pressControl('Show records');

  expect(listTitles()).toEqual(['Bread']);
});

it('searches by customer', async () => {
  await openHistory();
  await typeText('Search item or customer', 'olayinka');

  expect(listTitles()).toEqual(['Ọláyínká']);
});

it('runs one page query for a word typed letter by letter', async () => {
  const { ledger } = await openHistory();
  const selectRows = jest.spyOn(ledger.connection, 'selectRows');

  for (const text of ['b', 'br', 'bre', 'brea', 'bread']) {
    fireEvent.changeText(screen.getByLabelText('Search item or customer'), text);
  }
  await flushUpdates();

  expect(selectRows.mock.calls.filter(([{ sql }]) => sql.includes('LIMIT'))).toHaveLength(1);
});

it('offers all records again when nothing matches', async () => {
  await openHistory();
  await typeText('Search item or customer', 'cement');
  await pressControl('Show all');

  expect(listTitles()).toHaveLength(4);
});

it('loads the next page when scrolled to the end', async () => {
  await openHistory(async (ledger) => {
    for (let index = 0; index < 55; index++) {
      await ledger.addSale(100_00, { description: `Item ${index}`, occurredAt: NOW - index });
    }
  });

  fireEvent.scroll(screen.getByText('Item 0'), {
    nativeEvent: {
      contentOffset: { x: 0, y: 2400 },
      contentSize: { width: 400, height: 3300 },
      layoutMeasurement: { width: 400, height: 900 },
    },
  });
  await flushUpdates();

  expect(screen.getByText('Item 52')).toBeVisible();
});

it('loads on retry after a failed read', async () => {
  const { ledger } = await launchApp({ seed: seedWeek });
  const selectRows = jest.spyOn(ledger.connection, 'selectRows');
  selectRows.mockRejectedValue(new Error('SQLITE_IOERR'));
  await openTab('History');
  selectRows.mockRestore();

  await pressControl('Try again');

  expect(listTitles()).toHaveLength(4);
});
