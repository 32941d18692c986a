import type { Mutation } from '@site-inspection/domain/api/sync';
import type { IssueComment } from '@site-inspection/domain/records/comment';
import type { IssueEvent } from '@site-inspection/domain/records/issue';
import { expect, test } from 'vitest';
import { type HistoryEntry, listHistoryEntries } from './history-entries';

function buildEvent(fields: Partial<IssueEvent>): IssueEvent {
  return {
    id: 'event',
    sync_version: 1,
    project_id: 'project',
    issue_id: 'issue',
    user_id: 'mia',
    field: 'created',
    old_value: null,
    new_value: null,
    superseded: false,
    at: 1,
    ...fields,
  };
}

function buildComment(fields: Partial<IssueComment>): IssueComment {
  return {
    id: 'comment',
    sync_version: 1,
    project_id: 'project',
    issue_id: 'issue',
    author_id: 'mia',
    body: '',
    verdict: null,
    created_at: 1,
    updated_at: 1,
    ...fields,
  };
}

function listEntries(sources: Partial<Parameters<typeof listHistoryEntries>[0]>): HistoryEntry[] {
  const findName = (id: string): string | null => (id === 'jo' ? 'Jo Okafor' : null);
  return listHistoryEntries({
    issueId: 'issue',
    userId: 'mia',
    events: [],
    comments: [],
    unsentMutations: [],
    findName,
    ...sources,
  });
}

test.each([
  ['status', 'resolved', 'marked it resolved'],
  ['assignee_id', 'jo', 'assigned it to Jo Okafor'],
  ['phase_id', 'deleted', 'moved it to a phase that was later deleted'],
  ['due_date', '2027-01-15', 'set the due date to 15 Jan 2027'],
  ['position', '1,2', 'moved the pin'],
])('describes %s set to %s', (field, new_value, action) => {
  expect(listEntries({ events: [buildEvent({ field, new_value })] })).toMatchObject([{ action }]);
});

test('a renumbering has no author', () => {
  expect(listEntries({ events: [buildEvent({ field: 'number', old_value: '4', new_value: '5' })] })).toMatchObject([
    { userId: null, action: 'Renumbered from #4 to #5, because #4 was already taken' },
  ]);
});

test('a superseded description keeps its text', () => {
  const events = [buildEvent({ field: 'description', new_value: '8 mm wide', superseded: true })];

  expect(listEntries({ events })).toMatchObject([{ state: 'superseded', comment: '8 mm wide' }]);
});

test.each([
  ['fixed', 're-inspected it and found it fixed'],
  ['not_fixed', 're-inspected it and found it not fixed'],
] as const)('describes the verdict %s', (verdict, action) => {
  expect(listEntries({ comments: [buildComment({ verdict })] })).toMatchObject([{ action }]);
});

test('comments are listed among the events, newest first', () => {
  const events = [buildEvent({ id: 'first', at: 1 }), buildEvent({ id: 'last', at: 3 })];

  expect(listEntries({ events, comments: [buildComment({ created_at: 2 })] }).map(({ id }) => id)).toEqual([
    'last',
    'comment',
    'first',
  ]);
});

test('an unsent removal of a value is pending', () => {
  const mutation: Mutation = {
    mutation_id: 'mutation',
    table: 'issues',
    record_id: 'issue',
    operation: 'update',
    fields: { due_date: null },
    edited_at: 1,
  };

  expect(listEntries({ unsentMutations: [mutation] })).toMatchObject([
    { action: 'removed the due date', state: 'pending' },
  ]);
});
