import { rateLimitCleanupWorker } from '../http/rate-limits';
import type { Route } from '../http/route';
import type { Worker } from '../jobs/worker';
import { ACCOUNT_ROUTES, ACCOUNT_WORKERS } from './account-registry';
import { HEALTH_ROUTES } from './health/routes';
import { deleteMediaWorker } from './media/delete-media-job';
import { MEDIA_ROUTES } from './media/routes';
import { SYNC_ROUTES } from './sync/routes';
import { TILE_ROUTES } from './tiles/routes';

export const ROUTES: readonly Route[] = [
  ...HEALTH_ROUTES,
  ...ACCOUNT_ROUTES,
  ...SYNC_ROUTES,
  ...MEDIA_ROUTES,
  ...TILE_ROUTES,
];

export const WORKERS: readonly Worker[] = [...ACCOUNT_WORKERS, deleteMediaWorker, rateLimitCleanupWorker];
