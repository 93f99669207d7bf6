import type { BotContext } from './link';
import { downloadBotDebts, startAcknowledgement } from './pendingDebts';
import { selectPendingBotDebts, setBotDebtStatus } from '../../database/botDebts';
import { recomputeBalances } from '../../database/customerBalances';
import { selectCustomer, selectCustomers, upsertCustomer } from '../../database/customers';
import { insertTransaction } from '../../database/transactions';
import type { SqlConnection } from '../../device/sqlConnection';
import { deriveCustomerId, deriveTransactionId, type BotDebt } from '../../domain/bot/debts';
import { planImport, type DebtChoices, type TargetCustomer } from '../../domain/bot/importPlan';
import type { TransactionFields } from '../../domain/records';

/**
 * Saves debts as credit sales in one transaction, and returns how many. It downloads the list
 * first, which leaves out a debt that was undone in the chat after the merchant saw it.
 */
export async function importBotDebts(
  context: BotContext,
  externalIds: string[],
  choices: DebtChoices,
): Promise<number> {
  await downloadBotDebts(context);
  const importedCount = await context.database.write(async (connection) => {
    const now = context.getCurrentTime();
    const pendingDebts = await selectPendingBotDebts(connection);
    const debts = pendingDebts.filter((debt) => externalIds.includes(debt.externalId));
    const plan = planImport(debts, await selectCustomers(connection), choices);

    const customerIds: string[] = [];
    for (const { debt, customer } of plan) {
      if (customer === null) continue;
      await saveTargetCustomer(connection, debt, customer, now);
      await insertTransaction(connection, buildCreditSale(debt, customer.id), debt.createdAt);
      await setBotDebtStatus(connection, debt.externalId, 'imported');
      customerIds.push(customer.id);
    }
    await recomputeBalances(connection, customerIds, now);
    return customerIds.length;
  });
  startAcknowledgement(context);
  return importedCount;
}

/**
 * A new customer, like the credit sale, takes the debt's `createdAt` as its `updatedAt`, so that
 * the same import on a second phone never overwrites an edit.
 */
async function saveTargetCustomer(
  connection: SqlConnection,
  debt: BotDebt,
  target: TargetCustomer,
  now: number,
) {
  if (target.isNew && target.id === deriveCustomerId(debt)) {
    await upsertCustomer(connection, { ...target, dueDate: null, language: null }, debt.createdAt);
  } else if (target.phone === null && debt.phone !== null) {
    const customer = await selectCustomer(connection, target.id);
    const changedAt = target.isNew ? debt.createdAt : now;
    await upsertCustomer(connection, { ...customer, phone: debt.phone }, changedAt);
  }
}

function buildCreditSale(debt: BotDebt, customerId: string): TransactionFields {
  return {
    id: deriveTransactionId(debt),
    type: 'credit_sale',
    amount: debt.amount,
    description: debt.note,
    quantity: null,
    category: null,
    paymentMethod: null,
    customerId,
    occurredAt: debt.createdAt,
    voiceNoteId: null,
    source: 'bot',
  };
}
