import type { Issue, IssueStatus } from '@site-inspection/domain/records/issue';
import { expect, test } from 'vitest';
import {
  buildBaselineReport,
  buildIssue,
  buildIssuePhoto,
  buildPhoto,
  TODAY,
} from '../../../../../../test/support/content-builders';
import { buildModel } from '../../../../../../test/support/report-builders';
import { compareWithBaseline, PROGRESS_GROUPS, type ProgressGroup } from './report-progress';

test.each<[IssueStatus | null, Partial<Issue>, ProgressGroup[]]>([
  [null, { status: 'open' }, ['new']],
  [null, { status: 'resolved' }, ['new', 'fixed']],
  ['in_progress', { status: 'resolved', due_date: '2027-01-01' }, ['fixed']],
  ['closed', { status: 'in_progress' }, ['reopened']],
  ['open', { due_date: '2027-01-08' }, ['overdue']],
  ['open', { due_date: '2027-01-09' }, []],
  ['resolved', { status: 'closed' }, []],
])('groups an issue that was %s and is now %o under %o', (baselineStatus, fields, expectedGroups) => {
  const issue = buildIssue(fields);
  const baseline = buildBaselineReport(baselineStatus ? [{ ...issue, status: baselineStatus }] : []);

  const { groups } = compareWithBaseline([issue], baseline, TODAY);

  expect(PROGRESS_GROUPS.filter((group) => groups[group].includes(issue))).toEqual(expectedGroups);
});

test('includes a fixed issue and its photo whatever the status filter and the date range', () => {
  const issue = buildIssue({ status: 'resolved' });
  const photo = buildPhoto();
  const baseline = buildBaselineReport([{ ...issue, status: 'open' }]);

  const { manifest } = buildModel(
    { issues: [issue], photos: [photo], issuePhotos: [buildIssuePhoto(issue, photo)] },
    { statuses: ['open'], start_date: '2027-02-01', baseline_report_id: baseline.id },
    { reports: [baseline] },
  );

  expect(manifest).toMatchObject({ issue_ids: [issue.id], photo_ids: [photo.id] });
});

test('applies the phase filter to the groups', () => {
  const baseline = buildBaselineReport([]);

  const model = buildModel(
    { issues: [buildIssue()] },
    { include_null_phase: false, baseline_report_id: baseline.id },
    { reports: [baseline] },
  );

  expect(model.progress?.groups.new).toEqual([]);
});
