import { loadDatabaseConfig } from './config.js';
import { applyMigrations } from './database/migrations.js';
import { runEntryPoint } from './startup.js';

await runEntryPoint(async () => {
  await applyMigrations(loadDatabaseConfig(process.env).url);
  console.log('The database is up to date.');
});
