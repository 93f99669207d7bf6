import { openTab, pressControl } from './interactions';
import { launchApp } from './launchApp';
import { parseLocalTime } from './time';
import { addCustomer } from '../../src/services/customers/saveCustomer';

/** Ada owes ₦2,000, Bola is overdue with ₦9,000, and Chidi owes nothing. */
export async function seedCustomers(ledger) {
  await ledger.addCreditSale('Ada', 2_000_00);
  await ledger.addCreditSale('Bola', 9_000_00, { occurredAt: parseLocalTime('2026-12-31 10:00') });
  await addCustomer(ledger, { name: 'Chidi', phone: '08030001122' });
}

/** Starts the app with the options of `launchApp`, and opens the customer who has `name`. */
export async function openCustomer(name, options) {
  const app = await launchApp(options);
  await openTab('Customers');
  await pressControl(name);
  return app;
}

export async function chooseFromCustomerMenu(name, itemLabel, seed = seedCustomers) {
  const app = await openCustomer(name, { seed });
  await pressControl('More');
  await pressControl(itemLabel);
  return app;
}
