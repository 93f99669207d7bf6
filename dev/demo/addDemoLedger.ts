import { prefixStorageKeys } from '../prefixStorageKeys';
import { seedDemoLedger } from './seedDemoLedger';
import { openDatabase } from '../../src/database/database';
import type { AppDependencies } from '../../src/device/dependencies';
import { openExpoSqlConnection } from '../../src/device/expoSqlConnection';

/** Points the app at a database file of its own, which is filled the first time it opens. */
export function addDemoLedger(dependencies: AppDependencies): AppDependencies {
  async function openSqlConnection() {
    const connection = await openExpoSqlConnection('jarabook-demo.db');
    const database = await openDatabase(() => Promise.resolve(connection));
    await seedDemoLedger({ ...dependencies, database });
    return connection;
  }
  // Tokens of its own keep the demo records out of the account of the developer's other ledger.
  const secureStorage = prefixStorageKeys(dependencies.secureStorage, 'demo.');
  return { ...dependencies, openSqlConnection, secureStorage };
}
