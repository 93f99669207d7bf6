import { deriveCustomerId, type BotDebt } from './debts';
import type { Customer } from '../records';
import { foldText } from '../text';

/** What the merchant changed on one debt. */
export interface DebtChoice {
  isUnchecked?: boolean;
  /** Overrides matching. The debt's own `deriveCustomerId` asks for a new customer. */
  customerId?: string;
}

/** Keyed by `externalId`. */
export type DebtChoices = ReadonlyMap<string, DebtChoice>;

export interface TargetCustomer extends Pick<Customer, 'id' | 'name' | 'phone'> {
  searchKey: string;
  /** True for a customer that this import creates. */
  isNew: boolean;
}

export interface PlannedDebt {
  debt: BotDebt;
  /** Null while several customers match and the merchant has not picked one. */
  customer: TargetCustomer | null;
  /** The customers that have the debt's phone number or name. */
  candidateIds: string[];
  isChecked: boolean;
}

/**
 * Decides which customer each debt joins. A debt can also match the customer that an earlier
 * checked debt creates, so one import gives the same result as importing the debts one by one.
 */
export function planImport(
  debts: BotDebt[],
  customers: Customer[],
  choices: DebtChoices,
): PlannedDebt[] {
  const targetsById = new Map<string, TargetCustomer>();
  for (const { id, name, phone } of customers) {
    targetsById.set(id, { id, name, phone, searchKey: foldText(name), isNew: false });
  }

  return debts.map((debt) => {
    const choice = choices.get(debt.externalId);
    const { customer, candidateIds } = matchCustomer(debt, [...targetsById.values()], choice);
    const isChecked = customer !== null && !choice?.isUnchecked;
    if (isChecked) {
      targetsById.set(customer.id, { ...customer, phone: customer.phone ?? debt.phone });
    }
    return { debt, customer, candidateIds, isChecked };
  });
}

function matchCustomer(debt: BotDebt, targets: TargetCustomer[], choice: DebtChoice | undefined) {
  const { customerName: name, phone } = debt;
  const searchKey = foldText(name);
  const newCustomer = { id: deriveCustomerId(debt), name, phone, searchKey, isNew: true };
  const phoneMatches = targets.filter((target) => phone !== null && target.phone === phone);
  const nameMatches = targets.filter((target) => target.searchKey === searchKey);
  const candidates = [...new Set([...phoneMatches, ...nameMatches])];

  const matchesByPriority = [
    [...candidates, newCustomer].filter((target) => target.id === choice?.customerId),
    phoneMatches.filter((target) => nameMatches.includes(target)),
    phoneMatches,
    nameMatches,
  ];
  const matches = matchesByPriority.find((list) => list.length > 0) ?? [];
  return {
    customer: matches.length > 1 ? null : (matches[0] ?? newCustomer),
    candidateIds: candidates.map((candidate) => candidate.id),
  };
}
