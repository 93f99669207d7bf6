import { findMainClause } from './clauses';
import { extractCustomer } from './extractCustomer';
import { extractCategory, extractDescription, extractPaymentMethod } from './extractDetails';
import { extractFigures } from './extractFigures';
import { extractType } from './extractType';
import { parseBankAlert } from './parseBankAlert';
import type { ParsedNote } from './parsedNote';
import { readTerms } from './readTerms';
import { joinTerms, type Term } from './terms';
import { normalizeText } from '../text';

/** Reads a trader's note, in any mix of the five languages, or a pasted bank alert. */
export function parseNote(text: string, customerNames: readonly string[]): ParsedNote {
  const line = normalizeText(text);
  return parseBankAlert(line) ?? parseTerms(readTerms(line, customerNames));
}

function parseTerms(terms: Term[]): ParsedNote {
  const clause = findMainClause(terms);
  const customer = extractCustomer(terms, clause);
  const statedType = extractType(terms, clause, customer);
  const type = statedType ?? 'sale';
  const name = customer && (type === 'credit_sale' || type === 'payment') ? customer.name : [];

  return {
    type,
    isTypeStated: statedType !== null,
    ...extractFigures(terms, type),
    customerName: joinTerms(
      name.map((term) => ({ ...term, text: term.customerName ?? term.text })),
    ),
    description: extractDescription(terms, [...name, ...(clause?.subject.name ?? [])]),
    category: type === 'expense' ? extractCategory(terms) : null,
    paymentMethod: type === 'credit_sale' ? null : extractPaymentMethod(terms),
  };
}
