import type { Mutation } from '@site-inspection/domain/api/sync';
import { formatDate } from '@site-inspection/domain/dates';
import { type IssueChange, listIssueChanges } from '@site-inspection/domain/issue-changes';
import { RISK_LABELS } from '@site-inspection/domain/labels';
import type { IssueComment } from '@site-inspection/domain/records/comment';
import {
  type IssueEvent,
  type IssueStatus,
  issueStatusSchema,
  riskSchema,
} from '@site-inspection/domain/records/issue';

/** No stored text contains NUL, so this differs from every value. */
const UNKNOWN_VALUE = '\0';
const VERDICT_ACTIONS = {
  fixed: 're-inspected it and found it fixed',
  not_fixed: 're-inspected it and found it not fixed',
};
const STATUS_ACTIONS: Record<IssueStatus, string> = {
  open: 'reopened it',
  in_progress: 'started work on it',
  resolved: 'marked it resolved',
  closed: 'closed it',
};

export interface HistoryEntry {
  id: string;
  /** Null if the server acted by itself. `action` is then a whole sentence. */
  userId: string | null;
  /** Completes a sentence that starts with the user's name. */
  action: string;
  comment: string;
  time: number;
  state: 'applied' | 'pending' | 'superseded';
}

interface HistorySources {
  issueId: string;
  /** The user of this phone, who wrote `unsentMutations`. */
  userId: string;
  events: readonly IssueEvent[];
  comments: readonly IssueComment[];
  /** The whole outbox, in order. */
  unsentMutations: readonly Mutation[];
  /** Returns the name of a phase or a user, or null if it no longer exists. */
  findName: (id: string) => string | null;
}

/** Returns the issue's events, comments and unsent edits, newest first. */
export function listHistoryEntries({
  issueId,
  userId,
  events,
  comments,
  unsentMutations,
  findName,
}: HistorySources): HistoryEntry[] {
  const unsentIds = new Set(unsentMutations.map((mutation) => mutation.record_id));
  const eventEntries = [...events]
    .sort((a, b) => a.sync_version - b.sync_version)
    .map((event): HistoryEntry => ({
      id: event.id,
      userId: event.field === 'number' ? null : event.user_id,
      action: describeChange(event, findName),
      // The text of a description that lost the merge exists nowhere else.
      comment: event.superseded && event.field === 'description' ? (event.new_value ?? '') : '',
      time: event.at,
      state: event.superseded ? 'superseded' : 'applied',
    }));
  const commentEntries = comments.map((comment): HistoryEntry => ({
    id: comment.id,
    userId: comment.author_id,
    action: comment.verdict ? VERDICT_ACTIONS[comment.verdict] : 'commented',
    comment: comment.body,
    time: comment.created_at,
    state: unsentIds.has(comment.id) ? 'pending' : 'applied',
  }));
  const pendingEntries = unsentMutations
    .filter((mutation) => mutation.record_id === issueId)
    .flatMap((mutation) =>
      listUnsentChanges(mutation).map((change): HistoryEntry => ({
        id: `${mutation.mutation_id}/${change.field}`,
        userId,
        action: describeChange(change, findName),
        comment: '',
        time: mutation.edited_at,
        state: 'pending',
      })),
    );
  return [...eventEntries, ...commentEntries, ...pendingEntries].sort((a, b) => a.time - b.time).reverse();
}

/** A mutation holds only new values, and no sentence about one needs the old value. */
function listUnsentChanges({ operation, fields = {} }: Mutation): IssueChange[] {
  if (operation === 'create') return [{ field: 'created', old_value: null, new_value: null }];
  return listIssueChanges(Object.fromEntries(Object.keys(fields).map((column) => [column, UNKNOWN_VALUE])), fields);
}

function describeChange(
  { field, old_value, new_value: value }: IssueChange,
  findName: HistorySources['findName'],
): string {
  switch (field) {
    case 'created':
      return 'created this issue';
    case 'number':
      return `Renumbered from #${old_value} to #${value}, because #${old_value} was already taken`;
    case 'status':
      return STATUS_ACTIONS[issueStatusSchema.parse(value)];
    case 'risk':
      return `set the risk to ${RISK_LABELS[riskSchema.parse(value)]}`;
    case 'title':
      return `changed the title to “${value}”`;
    case 'description':
      return value ? 'changed the description' : 'removed the description';
    case 'position':
      return 'moved the pin';
    case 'assignee_id':
      return value ? `assigned it to ${findName(value) ?? 'a former member'}` : 'removed the assignee';
    case 'phase_id':
      return value ? `moved it to ${findName(value) ?? 'a phase that was later deleted'}` : 'removed the phase';
    case 'due_date':
      return value ? `set the due date to ${formatDate(value, 'medium')}` : 'removed the due date';
    case 'location_label':
      return value ? `set the location to “${value}”` : 'removed the location';
    default:
      return 'edited it';
  }
}
