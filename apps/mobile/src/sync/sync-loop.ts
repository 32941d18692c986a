import { findNextPage, type VersionMessage } from '@site-inspection/domain/api/sync';
import type { ErrorCode } from '@site-inspection/domain/errors';
import { exchangeChanges } from './exchange-changes';
import { handleLostMembership } from './lost-membership';
import { type RejectionListener, storePage } from './pull';
import { computeRetryDelayMs } from './retry-delay';
import type { SyncContext } from './workspace-state';

export interface SyncLoop {
  /** Resolves after a cycle that started after this call. Never rejects: the outcome is `syncErrorCode`. */
  runSync: () => Promise<void>;
  /** Stores the page of `message` after the current cycle, and runs another cycle if the phone is still behind. */
  syncToVersion: (message: VersionMessage) => Promise<void>;
  waitUntilIdle: () => Promise<void>;
}

/** Runs one push-then-pull cycle at a time, and retries a failed cycle with exponential backoff. */
export function createSyncLoop(context: SyncContext, onRejected: RejectionListener): SyncLoop {
  let lastTask = Promise.resolve();
  let isCycleQueued = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  context.signal.addEventListener('abort', () => clearTimeout(retryTimer));

  /** Only timed retries lengthen the backoff: many edits in a row without signal do not. */
  function runSync(): Promise<void> {
    failureCount = 0;
    return queueCycle();
  }

  async function syncToVersion(message: VersionMessage): Promise<void> {
    await queueTask(() => storeRelayedPage(message));
    if (message.sync_version > context.store.getState().cursor.last_pulled_at) await runSync();
  }

  async function storeRelayedPage(message: VersionMessage): Promise<void> {
    const { cursor, syncErrorCode } = context.store.getState();
    const page = findNextPage(message, cursor);
    // After a failure the message shows that the server is reachable again, so a whole cycle runs instead.
    if (page && !syncErrorCode && !context.signal.aborted) await storePage(context, page, onRejected);
  }

  function queueCycle(): Promise<void> {
    if (isCycleQueued) return lastTask;
    isCycleQueued = true;
    return queueTask(runCycle);
  }

  function queueTask(runTask: () => Promise<void>): Promise<void> {
    lastTask = lastTask.then(runTask).catch(context.services.monitoring.reportError);
    return lastTask;
  }

  async function runCycle(): Promise<void> {
    isCycleQueued = false;
    clearTimeout(retryTimer);
    if (context.signal.aborted) return;
    const rejectionCodes: ErrorCode[] = [];
    const syncErrorCode = await exchangeChanges(context, (codes) => rejectionCodes.push(...codes));
    if (syncErrorCode === 'not_a_member' && (await handleLostMembership(context)) > 0)
      rejectionCodes.push(syncErrorCode);
    if (context.signal.aborted) return;

    context.store.setState({ syncErrorCode });
    failureCount = syncErrorCode ? failureCount + 1 : 0;
    if (syncErrorCode) retryTimer = setTimeout(() => void queueCycle(), computeRetryDelayMs(failureCount));
    if (rejectionCodes.length > 0) onRejected(rejectionCodes);
  }

  return { runSync, syncToVersion, waitUntilIdle: () => lastTask };
}
