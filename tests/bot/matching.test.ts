import { createLinkedPhone } from './linkedPhone';
import { upsertCustomer } from '../../src/database/customers';
import { deriveCustomerId } from '../../src/domain/bot/debts';
import { buildBotDebt } from '../helpers/testBot';

const PHONE = '+2348012345678';

/** Imports one ₦3,000 debt per item of `debtFields`, and returns the customers who then owe. */
async function importAndListDebtors(customers, debtFields, choices = {}) {
  const debts = debtFields.map((fields, index) => buildBotDebt(`b-${index + 1}`, fields));
  const phone = await createLinkedPhone(debts);
  for (const customer of customers) {
    const defaults = { name: 'Ada', phone: null, dueDate: null, language: null };
    await upsertCustomer(phone.connection, { ...defaults, ...customer }, 0);
  }
  await phone.importDebts(undefined, choices);
  return (await phone.listCustomers()).filter((customer) => customer.balance > 0);
}

it('prefers the customer with the phone number to the one with the name', async () => {
  const customers = [{ id: 'byName' }, { id: 'byPhone', name: 'Mama Chidi', phone: PHONE }];

  const debtors = await importAndListDebtors(customers, [{ phone: '08012345678' }]);

  expect(debtors).toMatchObject([{ id: 'byPhone', name: 'Mama Chidi' }]);
});

it('distinguishes two customers with one phone number by name', async () => {
  const customers = [
    { id: 'chidi', name: 'Chidi', phone: PHONE },
    { id: 'ada', phone: PHONE },
  ];

  expect(await importAndListDebtors(customers, [{ phone: PHONE }])).toMatchObject([{ id: 'ada' }]);
});

it('matches a name without case or tone marks', async () => {
  const customers = [{ id: 'ola', name: 'Ọláyínká' }];

  const debtors = await importAndListDebtors(customers, [{ customerName: 'OLAYINKA' }]);

  expect(debtors).toMatchObject(customers);
});

it('gives the phone number to a matched customer who has none', async () => {
  const debtors = await importAndListDebtors([{ id: 'ada' }], [{ phone: '08012345678' }]);

  expect(debtors).toMatchObject([{ id: 'ada', phone: PHONE }]);
});

it('keeps the phone number that a matched customer has', async () => {
  const customers = [{ id: 'ada', phone: PHONE }];

  expect(await importAndListDebtors(customers, [{ phone: '08030001122' }])).toMatchObject(
    customers,
  );
});

it('imports a debt whose phone number is unreadable', async () => {
  expect(await importAndListDebtors([], [{ phone: '080' }])).toMatchObject([{ phone: null }]);
});

it('creates one customer for two equal debts with different ids', async () => {
  const debtors = await importAndListDebtors([], [{}, {}]);

  expect(debtors).toMatchObject([{ name: 'Ada', balance: 6_000_00 }]);
});

it('creates one customer for two new names with one phone number', async () => {
  const debts = [{}, { phone: PHONE }, { customerName: 'Mama Chidi', phone: PHONE }];

  const debtors = await importAndListDebtors([], debts);

  expect(debtors).toMatchObject([{ name: 'Ada', phone: PHONE, balance: 9_000_00 }]);
});

it('does not import a debt that matches two customers', async () => {
  expect(await importAndListDebtors([{ id: 'first' }, { id: 'second' }], [{}])).toEqual([]);
});

it('creates a namesake when the merchant chooses a new customer', async () => {
  const customerId = deriveCustomerId(buildBotDebt('b-1'));

  const debtors = await importAndListDebtors([{ id: 'ada' }], [{}], { 'b-1': { customerId } });

  expect(debtors).toMatchObject([{ id: customerId, name: 'Ada' }]);
});
