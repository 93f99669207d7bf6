import { useLedgerQuery } from './useLedgerQuery';
import { selectBusinessProfile } from '../database/businessProfile';

export function useBusinessProfile() {
  return useLedgerQuery(['businessProfile'], selectBusinessProfile);
}
