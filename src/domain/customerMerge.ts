import type { Customer } from './records';
import { foldText } from './text';

/** `target` keeps its details and takes those that it lacks. The earlier due date stands. */
export function mergeCustomerDetails(target: Customer, source: Customer) {
  const dueDates = [target.dueDate, source.dueDate].filter((dueDate) => dueDate !== null);
  return {
    id: target.id,
    name: target.name,
    phone: target.phone ?? source.phone,
    language: target.language ?? source.language,
    dueDate: dueDates.sort()[0] ?? null,
  };
}

/** Returns the other customers, those who share a phone or words of a name with `target` first. */
export function rankMergeCandidates(target: Customer, customers: Customer[]): Customer[] {
  const targetWords = foldText(target.name).split(' ');

  function scoreSimilarity({ name, phone }: Customer) {
    const words = foldText(name).split(' ');
    const sharedWordCount = words.filter((word) => targetWords.includes(word)).length;
    const phoneScore = phone !== null && phone === target.phone ? 1 : 0;
    return phoneScore + sharedWordCount / Math.max(words.length, targetWords.length);
  }

  return customers
    .filter(({ id }) => id !== target.id)
    .map((customer) => ({ customer, score: scoreSimilarity(customer) }))
    .sort((first, second) => second.score - first.score)
    .map(({ customer }) => customer);
}
