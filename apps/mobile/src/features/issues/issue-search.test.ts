import { expect, test } from 'vitest';
import { buildIssue } from '../../../../../test/support/content-builders';
import { searchIssues } from './issue-search';

const ISSUES = [
  buildIssue({ number: 120, title: 'Leak' }),
  buildIssue({ number: 3, title: 'Leak', location_label: 'Room 12' }),
  buildIssue({ number: 12 }),
];

test.each([
  ['#12', [12]],
  [' # 012 ', [12]],
  ['12', [12, 3]],
  ['leak room', [3]],
  ['', [120, 3, 12]],
])('query %j finds %j', (query, expectedNumbers) => {
  expect(searchIssues(ISSUES, query, []).map((issue) => issue.number)).toEqual(expectedNumbers);
});
