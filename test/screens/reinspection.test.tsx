import type { Issue, IssueStatus } from '@site-inspection/domain/records/issue';
import { screen } from '@testing-library/react-native';
import { createIssue, createRecord, createUploadedPhoto, linkPhoto, SITE_CENTER } from '../support/record-factories';
import { pullRecords, pushUpdate } from '../support/sync-requests';
import type { TestMember } from '../support/test-users';
import { launchApp, restartApp, setOnline, waitUntilSynced } from './support/app';
import { countTaps, findControl, findText, pressControl } from './support/interactions';
import { addMember, createSite, type TestSite } from './support/server';

/** Creates "Issue 1", "Issue 2" and so on, each 11 m further north of the phone. The farthest is created first. */
async function createSiteWithIssues(issueCount: number): Promise<TestSite & { issues: Issue[]; url: string }> {
  const site = await createSite();
  const issues: Issue[] = [];
  for (let rank = issueCount; rank >= 1; rank -= 1) {
    issues.unshift(
      await createIssue(site.owner, site.project, { title: `Issue ${rank}`, lat: SITE_CENTER.lat + rank * 0.0001 }),
    );
  }
  return { ...site, issues, url: `${site.projectPath}/issues` };
}

async function pushStatuses(member: TestMember, issues: readonly Issue[], statuses: IssueStatus[]): Promise<void> {
  for (const { id } of issues) {
    for (const [index, status] of statuses.entries())
      await pushUpdate(member, 'issues', id, { status }, { from_status: statuses[index - 1] ?? 'open' });
  }
}

async function submitVerdict(verdict: 'Fixed' | 'Not fixed'): Promise<void> {
  await pressControl('Take photo');
  await pressControl(verdict);
}

test('10 issues are re-inspected offline in at most 22 taps, and the history is right after sync', async () => {
  const { owner, issues, url } = await createSiteWithIssues(10);
  await pushStatuses(owner, issues.slice(0, 2), ['in_progress', 'resolved']);
  const app = await launchApp({ user: owner, url });
  setOnline(app, false);

  const tapCount = await countTaps(async () => {
    await pressControl('Re-inspect');
    for (let index = 0; index < 10; index += 1) await submitVerdict(index % 2 === 0 ? 'Fixed' : 'Not fixed');
    await pressControl('Done');
  });
  setOnline(app, true);
  await waitUntilSynced(app);

  const [comments, events] = [await pullRecords(owner, 'comments'), await pullRecords(owner, 'issue_events')];
  const histories = issues.map(({ id }) =>
    [
      ...comments.filter((comment) => comment.issue_id === id).map((comment) => comment.verdict),
      ...events.filter((event) => event.issue_id === id && event.field === 'status').map((event) => event.new_value),
    ].join(' '),
  );
  expect(tapCount).toBeLessThanOrEqual(22);
  expect(histories).toEqual([
    'fixed in_progress resolved closed',
    'not_fixed in_progress resolved open',
    ...[1, 2, 3, 4].flatMap(() => ['fixed in_progress resolved', 'not_fixed']),
  ]);
});

test('a re-inspection starts at the issue nearest to the phone, with its distance and direction', async () => {
  const { owner, url } = await createSiteWithIssues(3);
  await launchApp({
    user: owner,
    url,
    device: { position: { ...SITE_CENTER, lat: SITE_CENTER.lat + 0.0005, accuracyM: 4 } },
  });

  await pressControl('Re-inspect');

  await findText('22 m S');
  expect(screen.getByRole('heading', { name: 'Issue 3' })).toBeVisible();
});

test('the earlier photo overlays the viewfinder with the chosen opacity', async () => {
  const { owner, project, projectPath } = await createSite();
  await linkPhoto(owner, await createIssue(owner, project), await createUploadedPhoto(owner, project));
  await launchApp({ user: owner, url: `${projectPath}/issues` });

  await pressControl('Re-inspect');
  await pressControl('25%');

  expect(screen.getByLabelText('Earlier photo')).toHaveStyle({ opacity: 0.25 });
});

test('the earlier and the new photo become a before and after pair', async () => {
  const { owner, project, projectPath } = await createSite();
  const link = await linkPhoto(owner, await createIssue(owner, project), await createUploadedPhoto(owner, project));
  const app = await launchApp({ user: owner, url: `${projectPath}/issues` });

  await pressControl('Re-inspect');
  await submitVerdict('Fixed');
  await waitUntilSynced(app);

  expect(await pullRecords(owner, 'issue_photos')).toMatchObject([
    { comparison_stage: 'after' },
    { id: link.id, comparison_stage: 'before' },
  ]);
});

test('a re-inspection resumes at its verdict after a restart', async () => {
  const { owner, url } = await createSiteWithIssues(3);
  const app = await launchApp({ user: owner, url });
  await pressControl('Re-inspect');
  await pressControl('Skip');
  await pressControl('Take photo');
  await findControl('Fixed');

  await restartApp(app, url);
  await pressControl('Re-inspect');

  await findText(/^2 of 3/);
  expect(await findControl('Fixed')).toBeVisible();
});

test('Back corrects a verdict', async () => {
  const { owner, url } = await createSiteWithIssues(2);
  const app = await launchApp({ user: owner, url });
  await pressControl('Re-inspect');
  await submitVerdict('Fixed');
  await findText(/^2 of 2/);

  await pressControl('Back');
  await pressControl('Not fixed');
  await waitUntilSynced(app);

  expect(await pullRecords(owner, 'issues')).toMatchObject([{ status: 'open' }, { status: 'open' }]);
});

test('leaves out closed issues', async () => {
  const { owner, issues, url } = await createSiteWithIssues(2);
  await pushStatuses(owner, issues.slice(0, 1), ['in_progress', 'resolved', 'closed']);
  await launchApp({ user: owner, url });

  await pressControl('Re-inspect');

  expect(await findText('1 of 1 · Open')).toBeVisible();
});

test('tells an editor that "Not fixed" cannot reopen a closed issue', async () => {
  const { owner, issues, url } = await createSiteWithIssues(1);
  await pushStatuses(owner, issues, ['in_progress', 'resolved', 'closed']);
  await launchApp({ user: await addMember(owner, 'editor'), url });
  await pressControl('Re-inspect');

  await submitVerdict('Not fixed');

  expect(await findText('#1 stays closed. Ask a Manager or the Owner to reopen it.')).toBeVisible();
});

test('"Finish now" counts the remaining issues as skipped', async () => {
  const { owner, url } = await createSiteWithIssues(3);
  await launchApp({ user: owner, url });

  for (const name of ['Re-inspect', 'Skip', 'Close', 'Finish now']) await pressControl(name);

  expect(await screen.findByLabelText('Skipped: 3')).toBeVisible();
});

test('"Make a report" starts as a comparison with the latest report', async () => {
  const { owner, project, url } = await createSiteWithIssues(1);
  await createRecord(owner, 'reports', { project_id: project.id, title: 'First visit' });
  await launchApp({ user: owner, url });
  await pressControl('Re-inspect');
  await submitVerdict('Fixed');

  await pressControl('Make a report');

  expect(await findText('First visit')).toBeVisible();
});
