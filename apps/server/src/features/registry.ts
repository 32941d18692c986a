import { rateLimitCleanupWorker } from '../http/rate-limits';
import type { Route } from '../http/route';
import type { Worker } from '../jobs/worker';
import { LINK_PAGE_ROUTES } from '../link-page/routes';
import { ACCOUNT_ROUTES, ACCOUNT_WORKERS } from './account-registry';
import { EXPORT_ROUTES } from './export/routes';
import { HEALTH_ROUTES } from './health/routes';
import { linkExpiryWorker } from './links/expiry-job';
import { LINK_ROUTES } from './links/routes';
import { deleteMediaWorker } from './media/delete-media-job';
import { orphanedFilesWorker } from './media/orphaned-files-job';
import { MEDIA_ROUTES } from './media/routes';
import { SYNC_ROUTES } from './sync/routes';
import { TILE_ROUTES } from './tiles/routes';

export const ROUTES: readonly Route[] = [
  ...HEALTH_ROUTES,
  ...ACCOUNT_ROUTES,
  ...SYNC_ROUTES,
  ...MEDIA_ROUTES,
  ...EXPORT_ROUTES,
  ...TILE_ROUTES,
  ...LINK_ROUTES,
  ...LINK_PAGE_ROUTES,
];

export const WORKERS: readonly Worker[] = [
  ...ACCOUNT_WORKERS,
  deleteMediaWorker,
  orphanedFilesWorker,
  linkExpiryWorker,
  rateLimitCleanupWorker,
];
