import { AppError } from '@site-inspection/domain/errors';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { ServerContext } from '../context';
import { defineNightlyWorker } from '../jobs/worker';
import { computeHmac } from './hmac';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowSeconds: number;
}

/** Above a tile pack and a large gallery downloading at the same time. */
export const USER_REQUEST_LIMIT: RateLimit = { name: 'user-requests', maxCount: 20_000, windowSeconds: 60 };

export const rateLimitCleanupWorker = defineNightlyWorker('delete-expired-rate-limits', async ({ database, clock }) => {
  await database('rate_limits').where('expire', '<', clock.getTime()).delete();
});

/** Counts one use of `limit` by `subject`, across all server instances. Throws `rate_limited` past it. */
export async function consumeRateLimit(context: ServerContext, limit: RateLimit, subject: string): Promise<void> {
  try {
    await createLimiter(context, limit).consume(computeHmac(context, 'rate-limit', subject));
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    throw new AppError('rate_limited', `${limit.name} allows ${limit.maxCount} requests in ${limit.windowSeconds} s`);
  }
}

export async function resetRateLimit(context: ServerContext, limit: RateLimit, subject: string): Promise<void> {
  await createLimiter(context, limit).delete(computeHmac(context, 'rate-limit', subject));
}

function createLimiter({ database }: ServerContext, limit: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: database,
    storeType: 'knex',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxCount,
    duration: limit.windowSeconds,
  });
}
