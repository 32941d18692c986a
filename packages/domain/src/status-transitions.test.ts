import { expect, test } from 'vitest';
import { ISSUE_STATUSES } from './records/issue';
import { assertStatusTransition, isOpenStatus, listNextStatuses } from './status-transitions';

test.each([
  ['open', 'editor', ['in_progress']],
  ['in_progress', 'editor', ['resolved']],
  ['resolved', 'editor', ['closed', 'open']],
  ['closed', 'editor', []],
  ['closed', 'manager', ['open']],
  ['open', 'viewer', []],
] as const)('from %s, role %s can set %j', (from, role, expectedStatuses) => {
  expect(listNextStatuses(from, role)).toEqual(expectedStatuses);
});

test.each([
  ['open', 'closed', 'owner', 'invalid_transition'],
  ['closed', 'open', 'editor', 'permission_denied'],
] as const)('%s to %s by role %s throws %s', (from, to, role, expectedCode) => {
  expect(() => assertStatusTransition(from, to, role)).toThrow(expect.objectContaining({ code: expectedCode }));
});

test('open and in-progress issues count as open', () => {
  expect(ISSUE_STATUSES.filter(isOpenStatus)).toEqual(['open', 'in_progress']);
});
