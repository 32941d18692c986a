import { parseArgs } from 'node:util';
import { createMediaStore } from './adapters/media-stores';
import { loadConfig } from './config';
import { connectDatabase } from './database/connection';
import { migrateDatabase } from './database/migrate';
import { finishRestore } from './features/restore/restore';
import { createLogger } from './logger';

async function main(): Promise<void> {
  const { values } = parseArgs({ options: { 'allow-missing-files': { type: 'boolean', default: false } } });
  const config = loadConfig();
  const database = connectDatabase(config.DATABASE_URL, createLogger(config.LOG_LEVEL));
  await migrateDatabase(database);
  const context = { database, mediaStore: createMediaStore(config) };
  const missingFileCount = await finishRestore(context, values['allow-missing-files']);
  await database.destroy();
  console.log(`Restore finished. All sessions and links are revoked. Records without their file: ${missingFileCount}.`);
}

main().catch((error: unknown) => {
  console.error(String(error));
  process.exit(1);
});
