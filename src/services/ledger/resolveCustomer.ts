import type { LedgerContext } from './context';
import { selectCustomersByName, upsertCustomer } from '../../database/customers';
import type { SqlConnection } from '../../device/sqlConnection';
import type { CustomerChoice } from '../../domain/drafts';
import { LedgerError } from '../../domain/errors';
import { customerNameSchema, validateInput } from '../../domain/validation';

/** Returns the id of the existing customer that `choice` means, or null for a new one. */
export async function findChosenCustomerId(
  connection: SqlConnection,
  choice: CustomerChoice,
): Promise<string | null> {
  if (choice.kind === 'existing') return choice.id;
  if (choice.kind === 'new') return null;

  const matches = await selectCustomersByName(connection, choice.name);
  if (matches.length > 1) {
    throw new LedgerError('customer_ambiguous', `name matches ${matches.length} customers`);
  }
  return matches[0]?.id ?? null;
}

/** Finds the customer that `choice` means, or inserts one with that name. */
export async function resolveCustomer(
  { generateId, getCurrentTime }: LedgerContext,
  connection: SqlConnection,
  choice: CustomerChoice,
): Promise<{ id: string; isNew: boolean }> {
  const existingId = await findChosenCustomerId(connection, choice);
  if (existingId !== null) return { id: existingId, isNew: false };

  const id = generateId();
  const name = validateInput(customerNameSchema, choice.name);
  await upsertCustomer(
    connection,
    { id, name, phone: null, dueDate: null, language: null },
    getCurrentTime(),
  );
  return { id, isNew: true };
}
