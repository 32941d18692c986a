import { ISSUE_STATUSES } from '@site-inspection/domain/records/issue';
import { expect, test } from 'vitest';
import { buildIssue } from '../../../../../test/support/content-builders';
import { describeAdvances, listStatusAdvances } from './status-advances';

test('advancing never reopens a closed issue, even for the owner', () => {
  const issues = ISSUE_STATUSES.map((status) => buildIssue({ status }));

  expect(describeAdvances(listStatusAdvances(issues, 'owner'), 4)).toBe(
    '1 to In progress, 1 to Resolved, 1 to Closed. 1 closed issue stays as it is.',
  );
});
