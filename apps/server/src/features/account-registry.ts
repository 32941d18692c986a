import type { Route } from '../http/route';
import type { Worker } from '../jobs/worker';
import { AUTH_ROUTES } from './auth/routes';
import { sessionCleanupWorker } from './auth/sessions';
import { WORKSPACE_ROUTES } from './workspaces/routes';

/** Accounts, workspaces, members and plans. */
export const ACCOUNT_ROUTES: readonly Route[] = [...AUTH_ROUTES, ...WORKSPACE_ROUTES];

export const ACCOUNT_WORKERS: readonly Worker[] = [sessionCleanupWorker];
