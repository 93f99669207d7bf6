import { BACKUP_SCHEMA } from './001_backup';
import { LEDGER_SCHEMA } from './001_ledger';

/** In order. A script's number is its index plus one, and is stored as `user_version`. */
export const MIGRATIONS = [LEDGER_SCHEMA + BACKUP_SCHEMA];
