import { selectCustomer, setCustomerDueDate, upsertCustomer } from '../../database/customers';
import type { CustomerFields } from '../../domain/records';
import { customerNameSchema, optionalPhoneSchema, validateInput } from '../../domain/validation';
import type { LedgerContext } from '../ledger/context';

/** Adds a customer and returns the new id. Two customers may share a name. */
export function addCustomer(
  { database, getCurrentTime, generateId }: LedgerContext,
  details: Pick<CustomerFields, 'name' | 'phone'>,
): Promise<string> {
  return database.write(async (connection) => {
    const customer = { ...details, id: generateId(), dueDate: null, language: null };
    await upsertCustomer(connection, validateCustomer(customer), getCurrentTime());
    return customer.id;
  });
}

export function editCustomer(
  { database, getCurrentTime }: LedgerContext,
  customerId: string,
  changes: Partial<Pick<CustomerFields, 'name' | 'phone' | 'language'>>,
): Promise<void> {
  return database.write(async (connection) => {
    const customer = { ...(await selectCustomer(connection, customerId)), ...changes };
    await upsertCustomer(connection, validateCustomer(customer), getCurrentTime());
  });
}

export function saveDueDate(
  { database, getCurrentTime }: LedgerContext,
  customerId: string,
  dueDate: string | null,
): Promise<void> {
  return database.write((connection) =>
    setCustomerDueDate(connection, customerId, dueDate, getCurrentTime()),
  );
}

function validateCustomer(customer: CustomerFields): CustomerFields {
  return {
    ...customer,
    name: validateInput(customerNameSchema, customer.name),
    phone: validateInput(optionalPhoneSchema, customer.phone ?? ''),
  };
}
