import { MINUTE_MS, SECOND_MS } from '@site-inspection/domain/clock';
import type { ErrorCode } from '@site-inspection/domain/errors';
import type { WorkItem } from '../../sync/work-items';
import { ERROR_MESSAGES } from '../../ui/error-messages';

const NOUNS: Record<WorkItem['table'], string> = {
  projects: 'project',
  photos: 'photo',
  issues: 'issue',
  measurements: 'measurement',
  reports: 'report',
};
const VERBS: Record<WorkItem['operation'], string> = { create: 'New', update: 'Changed', delete: 'Deleted' };

export interface SyncConditions {
  isOnline: boolean;
  isTransferAllowed: boolean;
  syncErrorCode: ErrorCode | null;
  /** Defined while the item's file is uploading. */
  uploadFraction: number | undefined;
  /** Defined while the item's upload waits after a failure. */
  retryDelayMs: number | undefined;
}

/** "New issue: Cracked slab" */
export function describeItem({ table, operation, label }: WorkItem): string {
  const kind = `${VERBS[operation]} ${NOUNS[table]}`;
  return label ? `${kind}: ${label}` : kind;
}

/** Returns a pending item's progress, or the reason that it waits. */
export function describeProgress(
  { entries, upload, errorCode }: Pick<WorkItem, 'entries' | 'upload' | 'errorCode'>,
  conditions: SyncConditions,
): string {
  if (!conditions.isOnline) return 'Waiting for a connection';
  if (conditions.syncErrorCode === 'session_expired') return 'Waiting for you to sign in again';
  if (conditions.uploadFraction !== undefined) return `Uploading · ${Math.round(conditions.uploadFraction * 100)}%`;
  if (entries.length > 0) return conditions.syncErrorCode ? 'Waiting for the server to answer' : 'Sending';
  if (errorCode && conditions.retryDelayMs !== undefined) {
    const cause = errorCode === 'storage_full' ? ERROR_MESSAGES.storage_full : 'The upload didn’t finish.';
    return `${cause} Trying again in ${formatDelay(conditions.retryDelayMs)}`;
  }
  if (upload?.sha256 === null) return 'Preparing';
  return conditions.isTransferAllowed ? 'Waiting to upload' : 'Waiting for Wi-Fi';
}

function formatDelay(delayMs: number): string {
  return delayMs < MINUTE_MS
    ? `${Math.max(1, Math.ceil(delayMs / SECOND_MS))} s`
    : `${Math.round(delayMs / MINUTE_MS)} min`;
}
