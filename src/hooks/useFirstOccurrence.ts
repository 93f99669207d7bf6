import { useLedgerQuery } from './useLedgerQuery';
import { selectFirstOccurrence } from '../database/firstOccurrence';

export function useFirstOccurrence(customerId?: string) {
  return useLedgerQuery(['firstOccurrence', customerId], (connection) =>
    selectFirstOccurrence(connection, customerId),
  );
}
