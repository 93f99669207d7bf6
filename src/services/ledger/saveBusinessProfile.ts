import type { LedgerContext } from './context';
import { upsertBusinessProfile } from '../../database/businessProfile';
import {
  businessProfileFormSchema,
  createBusinessProfileValues,
} from '../../domain/businessProfileForm';
import type { BusinessProfile } from '../../domain/records';
import { validateInput } from '../../domain/validation';

export function saveBusinessProfile(
  { database, getCurrentTime }: LedgerContext,
  profile: BusinessProfile,
): Promise<void> {
  return database.write((connection) => {
    const values = createBusinessProfileValues(profile);
    const validProfile = validateInput(businessProfileFormSchema, values);
    return upsertBusinessProfile(connection, validProfile, getCurrentTime());
  });
}
