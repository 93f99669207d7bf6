import { screen } from '@testing-library/react-native';

import { openTab, pressControl, pressKeys, typeText } from '../helpers/interactions';
import { launchApp } from '../helpers/launchApp';
import { parseLocalTime } from '../helpers/time';

const MONDAY_NOON = parseLocalTime('2027-01-04 12:00');

async function openTransaction(rowName, seed) {
  const app = await launchApp({ seed });
  await openTab('History');
  await pressControl(rowName);
  return app;
}

function openBreadSale() {
  return openTransaction('Bread', (ledger) =>
    ledger.addSale(800_00, { description: 'Bread', occurredAt: MONDAY_NOON }),
  );
}

async function openRepaidCreditSale() {
  await openTransaction('On credit', async (ledger) => {
    const { customerId } = await ledger.addCreditSale('Ada', 3_000_00);
    await ledger.addPayment(customerId, 3_000_00);
  });
}

it('shows an edit in History after going back', async () => {
  await openBreadSale();
  await pressControl('Edit');
  await pressKeys('950');
  await pressControl('Save ₦950');
  await pressControl('Back');

  expect(screen.getByRole('button', { name: 'Bread' })).toHaveTextContent(/\+₦950/);
});

it('keeps the time of an earlier sale when its description is edited', async () => {
  const { ledger } = await openBreadSale();
  await pressControl('Edit');
  await typeText('What did you sell?', 'Agege bread');
  await pressControl('Save ₦800');

  expect(await ledger.listTransactions()).toMatchObject([
    { description: 'Agege bread', amount: 800_00, occurredAt: MONDAY_NOON },
  ]);
});

it('deletes after a confirmation that names the amount', async () => {
  await openBreadSale();
  await pressControl('Delete');
  expect(screen.getByText('Delete this ₦800 record?')).toBeVisible();

  await pressControl('Delete');

  expect(screen.getByText('No records yet')).toBeVisible();
});

it('keeps the record when the deletion is cancelled', async () => {
  const { ledger } = await openBreadSale();
  await pressControl('Delete');
  await pressControl('Cancel');

  expect(await ledger.listTransactions()).toHaveLength(1);
});

it('warns before a deletion makes a balance negative', async () => {
  await openRepaidCreditSale();
  await pressControl('Delete');

  expect(screen.getByText('After this, you will owe Ada ₦3,000.')).toBeVisible();
});

it('warns before an edit makes a balance negative', async () => {
  await openRepaidCreditSale();
  await pressControl('Edit');
  await pressKeys('2000');
  await pressControl('Save ₦2,000');

  expect(screen.getByText('After this, you will owe Ada ₦1,000.')).toBeVisible();
});
