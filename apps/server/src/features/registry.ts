import { rateLimitCleanupWorker } from '../http/rate-limits';
import type { Route } from '../http/route';
import type { Worker } from '../jobs/worker';
import { LINK_PAGE_ROUTES } from '../link-page/routes';
import { CURRENT_USER_ROUTES } from './auth/account-routes';
import { authCodeCleanupWorker } from './auth/auth-codes';
import { codeMailWorker } from './auth/code-mail-job';
import { CODE_ROUTES } from './auth/code-routes';
import { AUTH_ROUTES } from './auth/routes';
import { sessionCleanupWorker } from './auth/sessions';
import { EXPORT_ROUTES } from './export/routes';
import { HEALTH_ROUTES } from './health/routes';
import { linkExpiryWorker } from './links/expiry-job';
import { LINK_ROUTES } from './links/routes';
import { OPEN_APP_ROUTES } from './mail/routes';
import { deleteMediaWorker } from './media/delete-media-job';
import { orphanedFilesWorker } from './media/orphaned-files-job';
import { MEDIA_ROUTES } from './media/routes';
import { invitationMailWorker } from './members/invitation-mail-job';
import { INVITATION_ROUTES } from './members/invitation-routes';
import { MEMBER_ROUTES } from './members/routes';
import { purchaseRefreshWorker } from './plan/purchase-refresh-job';
import { PLAN_ROUTES } from './plan/routes';
import { SYNC_ROUTES } from './sync/routes';
import { TILE_ROUTES } from './tiles/routes';
import { WORKSPACE_ROUTES } from './workspaces/routes';

export const ROUTES: readonly Route[] = [
  ...HEALTH_ROUTES,
  ...AUTH_ROUTES,
  ...CODE_ROUTES,
  ...CURRENT_USER_ROUTES,
  ...OPEN_APP_ROUTES,
  ...WORKSPACE_ROUTES,
  ...MEMBER_ROUTES,
  ...INVITATION_ROUTES,
  ...PLAN_ROUTES,
  ...SYNC_ROUTES,
  ...MEDIA_ROUTES,
  ...EXPORT_ROUTES,
  ...TILE_ROUTES,
  ...LINK_ROUTES,
  ...LINK_PAGE_ROUTES,
];

export const WORKERS: readonly Worker[] = [
  codeMailWorker,
  invitationMailWorker,
  sessionCleanupWorker,
  authCodeCleanupWorker,
  purchaseRefreshWorker,
  deleteMediaWorker,
  orphanedFilesWorker,
  linkExpiryWorker,
  rateLimitCleanupWorker,
];
