import { screen } from '@testing-library/react-native';

import { seedCustomers } from '../helpers/customers';
import {
  getInlineError,
  listTexts,
  openTab,
  pressControl,
  runAndFlush,
  typeText,
} from '../helpers/interactions';
import { launchApp } from '../helpers/launchApp';

async function openCustomers(seed = seedCustomers) {
  const app = await launchApp({ seed });
  await openTab('Customers');
  return app;
}

const listNames = () => listTexts(/^(Ada|Bola|Chidi)$/);

it('says so when there are none', async () => {
  await openCustomers(async () => {});

  expect(screen.getByText('No customers yet')).toBeVisible();
});

it('sorts by balance, largest first', async () => {
  await openCustomers();

  expect(listNames()).toEqual(['Bola', 'Ada', 'Chidi']);
});

it.each([
  ['Owing 2', ['Bola', 'Ada']],
  ['Late 1', ['Bola']],
  ['Settled 1', ['Chidi']],
])('filters with the chip %s', async (chip, expectedNames) => {
  await openCustomers();
  await pressControl(chip, 'radio');

  expect(listNames()).toEqual(expectedNames);
});

it('counts late customers on Home', async () => {
  await launchApp({ seed: seedCustomers });

  expect(screen.getByText('1 late')).toBeVisible();
});

it('searches by phone number', async () => {
  await openCustomers();
  await typeText('Search name or phone', '0803 000');

  expect(listNames()).toEqual(['Chidi']);
});

it('clears an earlier search when Home opens the tab', async () => {
  await openCustomers();
  await typeText('Search name or phone', 'Chidi');
  await openTab('Home');
  await pressControl(/2 customers owe you/);

  expect(listNames()).toHaveLength(3);
});

it('clears an earlier search each time that a debt alert opens the tab', async () => {
  const { notifications } = (await openCustomers()).device;
  const tapAlert = () => notifications.emitTap(notifications.listPending('debtAlerts')[0]);
  await runAndFlush(tapAlert);
  await typeText('Search name or phone', 'Chidi');
  await runAndFlush(tapAlert);

  expect(listNames()).toEqual(['Bola']);
});

it('keeps the search when a filter chip is pressed', async () => {
  await openCustomers();
  await typeText('Search name or phone', 'Ada');
  await pressControl('Owing 1', 'radio');

  expect(listNames()).toEqual(['Ada']);
});

it('adds a customer', async () => {
  await openCustomers();
  await pressControl('New customer');
  await typeText('Name', 'Mama Nkechi');
  await typeText('Phone number (optional)', '+234 706 000 3344');
  await pressControl('Save');

  expect(screen.getByRole('heading', { name: 'Mama Nkechi' })).toBeVisible();
  expect(screen.getByText('0706 000 3344')).toBeVisible();
});

it('refuses an incomplete phone number', async () => {
  await openCustomers();
  await pressControl('New customer');
  await typeText('Name', 'Mama Nkechi');
  await typeText('Phone number (optional)', '0706 000');
  await pressControl('Save');

  expect(getInlineError()).toHaveTextContent(/Check the phone number/);
});

it('offers the existing customer who has a typed name', async () => {
  await openCustomers();
  await pressControl('New customer');
  await typeText('Name', 'ADA ');

  expect(listNames()).toEqual(['Ada']);
});
