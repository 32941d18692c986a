import { userInfo } from 'node:os';
import pg from 'pg';
import { PrerequisiteError } from './prerequisite-error';

export function getDatabaseUrl(): string {
  const username = encodeURIComponent(process.env.PGUSER ?? userInfo().username);
  return process.env.DATABASE_URL || `postgres://${username}@localhost:5432/site_inspection_photo`;
}

/** Returns the URL of `databaseName` on the PostgreSQL server of `DATABASE_URL`. */
export function getSiblingDatabaseUrl(databaseName: string): string {
  const url = new URL(getDatabaseUrl());
  url.pathname = databaseName;
  return url.href;
}

/** Runs `sql` in the `postgres` maintenance database. */
export async function runMaintenanceQuery(sql: string, values: string[] = []): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: getSiblingDatabaseUrl('postgres'),
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
  } catch (error) {
    const problem = error instanceof pg.DatabaseError ? `refused the connection (${error.message})` : 'does not answer';
    throw new PrerequisiteError(
      `PostgreSQL at ${client.host}:${client.port} ${problem}. Start it, or set DATABASE_URL, ` +
        'for example to postgres://user:password@localhost:5432/site_inspection_photo',
      { cause: error },
    );
  }
  return client.query(sql, values).finally(() => client.end());
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const databaseName = getDatabaseName(databaseUrl);
  const { rowCount } = await runMaintenanceQuery('SELECT FROM pg_database WHERE datname = $1', [databaseName]);
  if (rowCount === 0)
    await runMaintenanceQuery(
      `CREATE DATABASE ${pg.escapeIdentifier(databaseName)} ENCODING 'UTF8' TEMPLATE template0`,
    );
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runMaintenanceQuery(
    `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(getDatabaseName(databaseUrl))} WITH (FORCE)`,
  );
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}
