import type { PullResponse } from '@site-inspection/domain/api/sync';
import { deriveRetryId } from '@site-inspection/domain/derived-ids';
import { errorCodeSchema } from '@site-inspection/domain/errors';
import type { FailedMutation, OutboxEntry } from '../database/tables';
import type { UnsentState } from './work-items';

interface Acknowledgements {
  /** Entries whose last attempt the server rejected, each with the id of that attempt. */
  rejectedEntries: FailedMutation[];
  /** Entries of "Not sent" that the page has the outcome of. `rejectedEntries` replaces those that failed. */
  settledIds: Set<string>;
}

/**
 * A page can also acknowledge an entry of "Not sent": one whose acknowledgement a removal from the workspace
 * cut off, or one that this phone tried again before it was restored from an older copy of itself.
 */
export function resolveAcknowledgements(state: UnsentState, page: PullResponse): Acknowledgements {
  const result: Acknowledgements = { rejectedEntries: [], settledIds: new Set() };
  const acknowledgedIds = new Set(page.acknowledged_mutation_ids);
  if (acknowledgedIds.size === 0) return result;
  const rejectionsById = new Map(page.changes.rejections?.updated.map((row) => [row.mutation_id, row]));

  for (const entry of [...state.outbox.values(), ...state.failedMutations.values()]) {
    const id = findLastAttemptId(entry.id, acknowledgedIds);
    if (!acknowledgedIds.has(id)) continue;
    const rejection = rejectionsById.get(id);
    const failedEntry = state.failedMutations.get(entry.id);
    if (failedEntry) result.settledIds.add(entry.id);
    if (rejection) {
      // A newer server may reject with a code that this version does not know.
      const errorCode = errorCodeSchema.catch('invalid_input').parse(rejection.code);
      result.rejectedEntries.push({ ...entry, id, error_code: errorCode });
    } else if (failedEntry && hasUnsentFile(state, entry)) {
      // The record may have been deleted since, and only this entry can create it again for its file.
      result.rejectedEntries.push({ ...failedEntry, id });
    }
  }
  return result;
}

function findLastAttemptId(id: string, acknowledgedIds: ReadonlySet<string>): string {
  const retryId = deriveRetryId(id);
  return acknowledgedIds.has(retryId) ? findLastAttemptId(retryId, acknowledgedIds) : id;
}

function hasUnsentFile({ uploads }: UnsentState, { mutation }: OutboxEntry): boolean {
  return mutation.operation === 'create' && uploads.has(mutation.record_id);
}
