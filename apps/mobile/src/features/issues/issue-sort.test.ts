import { expect, test } from 'vitest';
import { buildIssue } from '../../../../../test/support/content-builders';
import { sortIssues } from './issue-sort';

const ISSUES = [
  buildIssue({ number: 1, risk: 'critical', status: 'closed', due_date: '2026-01-01', updated_at: 3 }),
  buildIssue({ number: 2, risk: 'high', updated_at: 1 }),
  buildIssue({ number: 3, risk: 'low', due_date: '2027-02-01', updated_at: 2 }),
];

test.each([
  ['urgency', [2, 3, 1]],
  ['due_date', [3, 2, 1]],
  ['newest', [3, 2, 1]],
  ['number', [1, 2, 3]],
  ['updated', [1, 3, 2]],
] as const)('sorts by %s', (sort, expectedNumbers) => {
  expect(sortIssues(ISSUES, sort).map((issue) => issue.number)).toEqual(expectedNumbers);
});
