import { screen } from '@testing-library/react-native';

import { openTab, pressControl } from '../helpers/interactions';
import { launchApp } from '../helpers/launchApp';

/** The test clock reads a Saturday, so the week's report ends tomorrow. */
async function exportCurrentWeek() {
  await launchApp({ seed: (ledger) => ledger.addSale(500_00) });
  await openTab('Reports');
  await pressControl('Export these records');
}

it('ends the dates of the current week today', async () => {
  await exportCurrentWeek();

  expect(screen.getByRole('button', { name: 'To: Today' })).toBeVisible();
});

it('selects the preset that has the same days', async () => {
  await exportCurrentWeek();

  expect(screen.getByRole('radio', { name: 'This week' })).toBeChecked();
});
