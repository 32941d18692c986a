import knex, { type Knex } from 'knex';
import pg from 'pg';
import type { Logger } from 'pino';

// Instants and versions are bigint columns below 2^53. A calendar date stays `YYYY-MM-DD` text.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.DATE, String);

export function connectDatabase(databaseUrl: string, logger: Logger): Knex {
  return knex({
    client: 'pg',
    connection: { connectionString: databaseUrl, keepAlive: true, keepAliveInitialDelayMillis: 10_000 },
    pool: { min: 0, max: 10 },
    acquireConnectionTimeout: 10_000,
    // Keeps bound values, such as captions and tokens, out of error messages and thus out of the log.
    compileSqlOnError: false,
    log: {
      warn: (message: unknown) => logger.warn(String(message)),
      error: (message: unknown) => logger.error(String(message)),
    },
  });
}
