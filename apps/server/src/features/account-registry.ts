import type { Route } from '../http/route';
import type { Worker } from '../jobs/worker';
import { CURRENT_USER_ROUTES } from './auth/account-routes';
import { authCodeCleanupWorker } from './auth/auth-codes';
import { codeMailWorker } from './auth/code-mail-job';
import { CODE_ROUTES } from './auth/code-routes';
import { AUTH_ROUTES } from './auth/routes';
import { sessionCleanupWorker } from './auth/sessions';
import { OPEN_APP_ROUTES } from './mail/routes';
import { invitationMailWorker } from './members/invitation-mail-job';
import { INVITATION_ROUTES } from './members/invitation-routes';
import { MEMBER_ROUTES } from './members/routes';
import { purchaseRefreshWorker } from './plan/purchase-refresh-job';
import { PLAN_ROUTES } from './plan/routes';
import { WORKSPACE_ROUTES } from './workspaces/routes';

/** Accounts, workspaces, members and plans. */
export const ACCOUNT_ROUTES: readonly Route[] = [
  ...AUTH_ROUTES,
  ...CODE_ROUTES,
  ...CURRENT_USER_ROUTES,
  ...OPEN_APP_ROUTES,
  ...WORKSPACE_ROUTES,
  ...MEMBER_ROUTES,
  ...INVITATION_ROUTES,
  ...PLAN_ROUTES,
];

export const ACCOUNT_WORKERS: readonly Worker[] = [
  codeMailWorker,
  invitationMailWorker,
  sessionCleanupWorker,
  authCodeCleanupWorker,
  purchaseRefreshWorker,
];
