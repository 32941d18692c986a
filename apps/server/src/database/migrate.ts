import type { Knex } from 'knex';
import { ACCOUNTS_SQL } from './migrations/001-accounts';
import { WORKSPACES_SQL } from './migrations/002-workspaces';
import { PROJECT_CONTENT_SQL } from './migrations/003-project-content';
import { SYNC_SQL } from './migrations/004-sync';
import { LINKS_SQL } from './migrations/005-links';
import { RESTORE_SQL } from './migrations/006-restore';

interface Migration {
  name: string;
  sql: string;
}

/** Append only: a released migration never changes. */
const MIGRATIONS: Migration[] = [
  { name: '001-accounts', sql: ACCOUNTS_SQL },
  { name: '002-workspaces', sql: WORKSPACES_SQL },
  { name: '003-project-content', sql: PROJECT_CONTENT_SQL },
  { name: '004-sync', sql: SYNC_SQL },
  { name: '005-links', sql: LINKS_SQL },
  { name: '006-restore', sql: RESTORE_SQL },
];

const migrationSource: Knex.MigrationSource<Migration> = {
  getMigrations: () => Promise.resolve(MIGRATIONS),
  getMigrationName: (migration) => migration.name,
  getMigration: (migration) =>
    Promise.resolve({
      up: (database: Knex) => database.raw(migration.sql),
      down: () => Promise.reject(new Error(`migration ${migration.name} is irreversible: restore a backup`)),
    }),
};

export async function migrateDatabase(database: Knex): Promise<void> {
  // knex's own lock fails instead of waiting, and does not cover the creation of its tables.
  await database.transaction(async (lockTransaction) => {
    await lockTransaction.raw("SELECT pg_advisory_xact_lock(hashtext('migrations'))");
    await database.migrate.latest({ migrationSource });
  });
}
