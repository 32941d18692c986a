import { randomBytes } from 'node:crypto';
import type { TestServer } from './test-server';
import { waitUntil } from './wait-until';

/** Makes each write of an issue with `title` fail with `sqlState`. Returns the function that ends the fault. */
export async function failIssueWrites(
  { context }: TestServer,
  title: string,
  sqlState: string,
): Promise<() => Promise<void>> {
  const name = `fail_${randomBytes(4).toString('hex')}`;
  await context.database.raw(`
    CREATE FUNCTION ${name}() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN RAISE SQLSTATE '${sqlState}'; END $$;
    CREATE TRIGGER ${name} BEFORE INSERT ON issues FOR EACH ROW WHEN (NEW.title = '${title}') EXECUTE FUNCTION ${name}()`);
  return async () => {
    await context.database.raw(`DROP FUNCTION ${name} CASCADE`);
  };
}

/** Calls `injectFault` while the push of `startPush` has written its rows but has not committed them. */
export async function interruptPush(
  { context: { database } }: TestServer,
  startPush: () => unknown,
  injectFault: () => unknown,
): Promise<void> {
  await database.transaction(async (transaction) => {
    await transaction.raw('LOCK processed_mutations IN SHARE MODE');
    await startPush();
    await waitUntil<object>(() =>
      database('pg_stat_activity')
        .whereRaw("datname = current_database() AND wait_event = 'relation'")
        .first<object>('pid'),
    );
    await injectFault();
  });
}
