import type { Issue } from '@site-inspection/domain/records/issue';
import { screen } from '@testing-library/react-native';
import { createIssue, createUploadedPhoto, linkPhoto, SITE_CENTER } from '../support/record-factories';
import { pullRecords, pushUpdate } from '../support/sync-requests';
import { launchApp, restartApp, setOnline, waitUntilSynced } from './support/app';
import { countTaps, findControl, findText, pressControl } from './support/interactions';
import { createSite, type TestSite } from './support/server';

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

async function judgeIssue(verdict: 'Fixed' | 'Not fixed'): Promise<void> {
  await pressControl('Take photo');
  await pressControl(verdict);
}

test('10 issues are re-inspected offline in at most 22 taps, and the history is right after sync', async () => {
  const { owner, issues, url } = await createSiteWithIssues(10);
  for (const { id } of issues.slice(0, 2)) {
    await pushUpdate(owner, 'issues', id, { status: 'in_progress' }, { from_status: 'open' });
    await pushUpdate(owner, 'issues', id, { status: 'resolved' }, { from_status: 'in_progress' });
  }
  const app = await launchApp({ user: owner, url });
  setOnline(app, false);

  const tapCount = await countTaps(async () => {
    await pressControl('Re-inspect');
    for (let index = 0; index < 10; index += 1) await judgeIssue(index % 2 === 0 ? 'Fixed' : 'Not fixed');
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

test('the walk starts at the issue nearest to the phone, with its distance and direction', async () => {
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

test('the earlier photo lies over the viewfinder with the chosen opacity', async () => {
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
  await judgeIssue('Fixed');
  await waitUntilSynced(app);

  expect(await pullRecords(owner, 'issue_photos')).toMatchObject([
    { comparison_stage: 'after' },
    { id: link.id, comparison_stage: 'before' },
  ]);
});

test('a walk resumes at its verdict after a restart', async () => {
  const { owner, url } = await createSiteWithIssues(3);
  const app = await launchApp({ user: owner, url });
  await pressControl('Re-inspect');
  await pressControl('Skip');
  await pressControl('Take photo');
  await findControl('Fixed');

  await restartApp(app, url);
  await pressControl('Re-inspect');

  await findText('2 of 3');
  expect(await findControl('Fixed')).toBeVisible();
});

test('Back corrects a verdict', async () => {
  const { owner, url } = await createSiteWithIssues(2);
  const app = await launchApp({ user: owner, url });
  await pressControl('Re-inspect');
  await judgeIssue('Fixed');
  await findText('2 of 2');

  await pressControl('Back');
  await pressControl('Not fixed');
  await waitUntilSynced(app);

  expect(await pullRecords(owner, 'issues')).toMatchObject([{ status: 'open' }, { status: 'open' }]);
});
