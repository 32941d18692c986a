import { expect, test } from 'vitest';
import { describeDeadline } from './issue-text';

test.each([
  ['open', '2027-01-08', 'Overdue 1 day'],
  ['open', '2027-01-09', 'Due today'],
  ['in_progress', '2027-01-15', 'Due 15 Jan'],
  ['open', null, 'No due date'],
  ['resolved', '2027-01-08', 'Ready to check'],
  ['closed', '2027-01-08', null],
] as const)('status %s with due_date %s reads %j', (status, due_date, expectedText) => {
  expect(describeDeadline({ status, due_date }, '2027-01-09')).toBe(expectedText);
});
