import type { Clause } from './clauses';
import type { CustomerMention } from './extractCustomer';
import type { NoteType } from './parsedNote';
import { containsRole, hasRole, isContentWord, type Term } from './terms';
import type { ExpenseCategory } from '../records';

/** Merchants also sell these, so "airtime for Bola" is a credit sale and "wages for Bola" is not. */
const SELLABLE_CATEGORIES: ExpenseCategory[] = ['stock', 'power_fuel', 'airtime_data', 'food'];

type Evidence = ReturnType<typeof collectEvidence>;

/** Returns null when nothing in the note shows its type, as in "bread 800". */
export function extractType(
  terms: Term[],
  clause: Clause | null,
  customer: CustomerMention | null,
): NoteType | null {
  const evidence = collectEvidence(terms, clause, customer);
  switch (clause?.verb) {
    case undefined:
      return classifyWithoutVerb(evidence);
    case 'repay':
      return classifyRepaying(evidence);
    case 'spend':
      return 'expense';
    case 'owe':
      if (evidence.subject === 'merchant') return 'expense';
      return evidence.hasLaterPayment ? 'payment' : 'credit_sale';
    case 'sell':
      return classifySelling(evidence);
    case 'give':
      return classifyGiving(evidence);
    case 'buy':
      return classifyBuying(evidence);
    case 'take':
      return classifyTaking(evidence);
    case 'pay':
    case 'bring':
      return classifyPaying(evidence);
  }
}

function collectEvidence(terms: Term[], clause: Clause | null, customer: CustomerMention | null) {
  const verbIndex = clause?.term.index ?? 0;
  const subject = clause?.subject.kind;
  const hasLaterPayment = containsRole(terms.slice(verbIndex + 1), 'pay', 'repay');
  const termsOutsideName = terms.filter((term) => !customer?.name.includes(term));
  return {
    subject,
    namePosition: customer?.position,
    category: termsOutsideName.find((term) => term.category)?.category,
    isByCustomer: subject === 'named' || subject === 'pronoun' || subject === 'anonymous',
    isUnpaid: containsRole(terms, 'unpaid', 'onCredit'),
    isPaid: hasLaterPayment || terms.some((term) => term.paymentMethod),
    hasLaterPayment,
    hasRepayment: containsRole(terms, 'repay', 'bring'),
    hasPurchase: containsRole(terms, 'buy'),
    beginsWithMerchant: hasRole(terms[0], 'firstPerson') && !terms[1]?.number,
    hasDebt: containsRole(terms, 'unpaid', 'onCredit', 'debt', 'owe'),
    hasItem: termsOutsideName.some(isContentWord),
    hasMoneyWord: containsRole(terms, 'money'),
    hasNumberBeforeVerb: terms.slice(0, verbIndex).some((term) => term.number),
  };
}

function classifyRepaying({
  subject,
  namePosition,
  category,
  hasItem,
  hasDebt,
}: Evidence): NoteType {
  if (subject === 'merchant') return 'expense';
  if (subject === 'omitted' && (category || namePosition === 'to')) return 'expense';
  return subject === 'anonymous' && hasItem && !hasDebt ? 'sale' : 'payment';
}

function classifySelling({ hasDebt, namePosition, isPaid }: Evidence): NoteType {
  return hasDebt || (namePosition === 'for' && !isPaid) ? 'credit_sale' : 'sale';
}

/** Goods given to a customer are a debt. Money given to anyone is an expense. */
function classifyGiving({ hasDebt, namePosition, hasItem, category }: Evidence): NoteType {
  if (namePosition === 'subject') return 'payment';
  return hasDebt || (namePosition === 'to' && hasItem && !category) ? 'credit_sale' : 'expense';
}

function classifyBuying({ isByCustomer, hasDebt }: Evidence): NoteType {
  if (!isByCustomer) return 'expense';
  return hasDebt ? 'credit_sale' : 'sale';
}

function classifyTaking(evidence: Evidence): NoteType {
  const { subject, hasDebt, hasItem } = evidence;
  if (evidence.isUnpaid && subject !== 'merchant') return 'credit_sale';
  if (evidence.hasRepayment && !hasItem) return 'payment';
  if (evidence.isByCustomer) {
    if (hasDebt || (subject === 'named' && !evidence.isPaid)) return 'credit_sale';
    return evidence.category ? 'expense' : 'sale';
  }
  if (evidence.category || evidence.isUnpaid || evidence.hasPurchase) return 'expense';
  return hasDebt || evidence.namePosition === 'from' ? 'payment' : 'sale';
}

function classifyPaying(evidence: Evidence): NoteType {
  const { subject, hasDebt, namePosition, category } = evidence;
  if (subject === 'named') return 'payment';
  if (subject === 'merchant') return 'expense';
  if (hasDebt && (evidence.isByCustomer || subject === 'payee')) return 'payment';
  if (subject === 'anonymous') return 'sale';
  if (category) return 'expense';
  if (namePosition === 'from') return 'payment';
  // "Rice 3000 paid cash" says how a sale was paid.
  if (evidence.hasNumberBeforeVerb) return hasDebt ? 'payment' : 'sale';
  return subject === 'pronoun' ? 'payment' : 'expense';
}

function classifyWithoutVerb(evidence: Evidence): NoteType | null {
  const { namePosition, category } = evidence;
  if (evidence.isUnpaid) return 'credit_sale';
  if (category && !SELLABLE_CATEGORIES.includes(category)) return 'expense';
  if (namePosition === 'from' && !category && (evidence.hasDebt || !evidence.hasItem)) {
    return 'payment';
  }
  if (evidence.hasDebt) return 'credit_sale';
  if (namePosition === 'for' || namePosition === 'to' || namePosition === 'heading') {
    return evidence.isPaid ? 'sale' : 'credit_sale';
  }
  // There are few verbs for selling, so an unknown one after "I" is most often spending.
  return category || evidence.hasMoneyWord || evidence.beginsWithMerchant ? 'expense' : null;
}
