import type { Database } from '../../database/database';
import type { AppDependencies } from '../../device/dependencies';

export interface LedgerContext extends Pick<AppDependencies, 'getCurrentTime' | 'generateId'> {
  database: Database;
}
