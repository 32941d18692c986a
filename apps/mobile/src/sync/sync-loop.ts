import type { ErrorCode } from '@site-inspection/domain/errors';
import { exchangeChanges } from './exchange-changes';
import { handleLostMembership } from './lost-membership';
import { computeRetryDelayMs } from './retry-delay';
import type { SyncContext } from './workspace-state';

export interface SyncLoop {
  /** Resolves after a cycle that started after this call. Never rejects: the outcome is `syncErrorCode`. */
  runSync: () => Promise<void>;
  /** Runs a cycle unless the current one pulls `syncVersion`, as it does after this phone's own push. */
  syncToVersion: (syncVersion: number) => Promise<void>;
  waitUntilIdle: () => Promise<void>;
}

/** Runs one push-then-pull cycle at a time, and retries a failed cycle with exponential backoff. */
export function createSyncLoop(context: SyncContext, onRejected: (codes: ErrorCode[]) => void): SyncLoop {
  let lastCycle = Promise.resolve();
  let isCycleQueued = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  context.signal.addEventListener('abort', () => clearTimeout(retryTimer));

  /** Only timed retries lengthen the backoff: many edits in a row without signal do not. */
  function runSync(): Promise<void> {
    failureCount = 0;
    return queueCycle();
  }

  async function syncToVersion(syncVersion: number): Promise<void> {
    await lastCycle;
    if (syncVersion > context.store.getState().cursor.last_pulled_at) await runSync();
  }

  function queueCycle(): Promise<void> {
    if (!isCycleQueued) {
      isCycleQueued = true;
      lastCycle = lastCycle.then(runCycle).catch(context.services.monitoring.reportError);
    }
    return lastCycle;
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

  return { runSync, syncToVersion, waitUntilIdle: () => lastCycle };
}
