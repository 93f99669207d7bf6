export const LINK_CODE = 'JARA2345';

export function buildBotDebt(externalId, fields = {}) {
  return {
    externalId,
    customerName: 'Ada',
    phone: null,
    amount: 3_000_00,
    note: 'rice',
    createdAt: '2027-01-05T10:00:00.000Z',
    ...fields,
  };
}
