import { randomUUID } from 'node:crypto';

/** A transaction as the API carries it. */
export function buildWireTransaction(fields = {}) {
  const instant = '2027-01-08T10:00:00.000Z';
  return {
    id: randomUUID(),
    type: 'sale',
    amount: 500_00,
    description: '',
    source: 'manual',
    occurredAt: instant,
    createdAt: instant,
    updatedAt: instant,
    ...fields,
  };
}
