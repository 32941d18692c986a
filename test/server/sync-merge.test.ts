import { DAY_MS, HOUR_MS, MINUTE_MS } from '@site-inspection/domain/clock';
import { deriveMarkupId } from '@site-inspection/domain/derived-ids';
import type { Issue } from '@site-inspection/domain/records/issue';
import type { Shape } from '@site-inspection/domain/records/markup';
import { expect, test } from 'vitest';
import { createIssue, createPhoto, createRecord } from '../support/record-factories';
import { startSuiteServer } from '../support/suite-server';
import { pullPage, pullRecord, pullRecords, pushDelete, pushMutations, pushUpdate } from '../support/sync-requests';
import { createProjectWithMembers, type ProjectWithMembers } from '../support/team-factories';
import type { TestMember } from '../support/test-users';

const server = await startSuiteServer();

async function createSharedIssue(): Promise<ProjectWithMembers & { issue: Issue }> {
  const team = await createProjectWithMembers(server);
  return { ...team, issue: await createIssue(team.owner, team.project) };
}

/** Pushes an edit that was made `ageMs` ago on a phone whose clock is `clockOffsetMs` ahead. */
async function pushOfflineEdit(
  member: TestMember,
  issue: Issue,
  fields: Partial<Issue>,
  ageMs: number,
  clockOffsetMs = 0,
): Promise<void> {
  const sentAt = Date.now() + clockOffsetMs;
  const mutation = { record_id: issue.id, fields, edited_at: sentAt - ageMs, base_version: issue.sync_version };
  await pushMutations(member, [{ table: 'issues', operation: 'update', ...mutation }], sentAt);
}

test('keeps concurrent edits of different fields', async () => {
  const { issue, manager, editor } = await createSharedIssue();

  await pushOfflineEdit(manager, issue, { title: 'Spalling' }, MINUTE_MS);
  await pushOfflineEdit(editor, issue, { risk: 'high' }, HOUR_MS);

  expect(await pullRecord(editor, 'issues', issue.id)).toMatchObject({ title: 'Spalling', risk: 'high' });
});

test.each([0, DAY_MS, -DAY_MS])(
  'the later edit wins over a later push from a clock that is off by %i ms',
  async (clockOffsetMs) => {
    const { issue, manager, editor } = await createSharedIssue();

    await pushOfflineEdit(manager, issue, { title: 'Later' }, MINUTE_MS);
    await pushOfflineEdit(editor, issue, { title: 'Earlier' }, HOUR_MS, clockOffsetMs);

    expect(await pullRecord(editor, 'issues', issue.id)).toMatchObject({ title: 'Later' });
  },
);

test('keeps a losing edit in the history', async () => {
  const { issue, manager, editor } = await createSharedIssue();

  await pushOfflineEdit(manager, issue, { title: 'Later' }, MINUTE_MS);
  await pushOfflineEdit(editor, issue, { title: 'Earlier' }, HOUR_MS);

  expect((await pullRecords(editor, 'issue_events')).at(-1)).toMatchObject({
    user_id: editor.id,
    new_value: 'Earlier',
    superseded: true,
  });
});

test('sends the winning value again to the client whose edit was superseded', async () => {
  const { issue, manager, editor } = await createSharedIssue();
  await pushOfflineEdit(manager, issue, { title: 'Later' }, MINUTE_MS);
  const { timestamp } = await pullPage(editor);

  await pushOfflineEdit(editor, issue, { title: 'Earlier' }, HOUR_MS);

  expect(await pullRecords(editor, 'issues', timestamp)).toMatchObject([{ title: 'Later' }]);
});

test('rejects lat without lng', async () => {
  const { issue, editor } = await createSharedIssue();

  expect(await pushUpdate(editor, 'issues', issue.id, { lat: 1 })).toMatchObject([{ code: 'invalid_input' }]);
});

test('rejects a status change from a status that the issue no longer has', async () => {
  const { issue, manager, editor } = await createSharedIssue();
  await pushUpdate(manager, 'issues', issue.id, { status: 'in_progress' }, { from_status: 'open' });
  await pushUpdate(manager, 'issues', issue.id, { status: 'resolved' }, { from_status: 'in_progress' });

  const rejections = await pushUpdate(editor, 'issues', issue.id, { status: 'in_progress' }, { from_status: 'open' });

  expect(rejections).toMatchObject([{ code: 'status_conflict' }]);
});

test('a status change that a teammate already made is a no-op', async () => {
  const { issue, manager, editor } = await createSharedIssue();
  await pushUpdate(manager, 'issues', issue.id, { status: 'in_progress' }, { from_status: 'open' });

  const rejections = await pushUpdate(editor, 'issues', issue.id, { status: 'in_progress' }, { from_status: 'open' });

  expect(rejections).toEqual([]);
  expect((await pullRecords(editor, 'issue_events')).map((event) => event.field)).toEqual(['created', 'status']);
});

test('a delete takes precedence over a later edit', async () => {
  const { issue, manager, editor } = await createSharedIssue();
  await pushDelete(manager, 'issues', issue.id);

  const rejections = await pushUpdate(editor, 'issues', issue.id, { title: 'Edited' });

  expect(rejections).toMatchObject([{ code: 'record_deleted' }]);
});

test("keeps two people's drawings on one photo", async () => {
  const { project, manager, editor } = await createProjectWithMembers(server);
  const photo = await createPhoto(editor, project);
  const arrow: Shape = {
    id: 'first',
    type: 'arrow',
    points: [
      [0, 0],
      [1, 1],
    ],
    color: '#FFD60A',
    stroke: 8,
  };
  await createRecord(manager, 'markups', { photo_id: photo.id, shapes: [arrow] }, deriveMarkupId(photo.id));

  const markup = await createRecord(
    editor,
    'markups',
    { photo_id: photo.id, shapes: [{ ...arrow, id: 'second' }] },
    deriveMarkupId(photo.id),
  );

  expect(markup.shapes.map((shape) => shape.id)).toEqual(['first', 'second']);
});
