import { expect, test } from 'vitest';
import { AUTHOR_ID, buildIssue, buildPhase } from '../../../test/support/content-builders';
import { formatIssueCsv } from './issue-csv';

test('writes labels and names in place of codes and ids', () => {
  const phase = buildPhase('Démolition');
  const issue = buildIssue({ risk: 'high', status: 'in_progress', phase_id: phase.id, assignee_id: AUTHOR_ID });

  const csv = formatIssueCsv([issue], { phases: [phase], memberships: [{ user_id: AUTHOR_ID, display_name: 'Mia' }] });

  expect(csv).toContain(',High,In progress,Démolition,,Mia,');
});

test('an unassigned issue does not get the name of a pending invitation', () => {
  const memberships = [{ user_id: null, display_name: 'Invited' }];

  expect(formatIssueCsv([buildIssue({ assignee_id: null })], { phases: [], memberships })).not.toContain('Invited');
});
