import { randomUUID } from 'node:crypto';
import { deriveIssuePhotoId } from '@site-inspection/domain/derived-ids';
import type { WritableTable } from '@site-inspection/domain/tables';
import { expect, test } from 'vitest';
import { createLink, createVisitor } from '../support/link-factories';
import { createOwnedProject, createPhase, SITE_CENTER } from '../support/record-factories';
import { startSuiteServer } from '../support/suite-server';
import { pullPage, pushDelete, pushMutations, type TestMutation } from '../support/sync-requests';
import { addMember, getMembershipId, setPlan } from '../support/team-factories';
import type { TestMember } from '../support/test-users';

interface Fixture {
  owner: TestMember;
  projectId: string;
  phaseId: string;
  assigneeMembershipId: string;
  linkUrl: string;
  creates: TestMutation[];
}

type SendRequest = (fixture: Fixture) => PromiseLike<unknown>;

const server = await startSuiteServer();

/** Creates `rowCount` links, and `rowCount` assigned issues with a photo and a comment each, in one phase. */
async function createFixture(rowCount: number): Promise<Fixture> {
  const { owner, project } = await createOwnedProject(server);
  await setPlan(server, owner, 'pro');
  const assignee = await addMember(server, owner, 'editor');
  const phase = await createPhase(owner, project);
  const parentIds = { project_id: project.id, phase_id: phase.id };
  const issueFields = { ...parentIds, ...SITE_CENTER, title: 'Cracked slab', assignee_id: assignee.id };
  const photoFields = { ...parentIds, taken_at: 0, width: 800, height: 600 };
  const creates: TestMutation[] = [];
  let linkUrl = '';
  for (let index = 0; index < rowCount; index += 1) {
    const [issue_id, photo_id] = [randomUUID(), randomUUID()];
    creates.push(
      buildCreate('issues', issue_id, issueFields),
      buildCreate('photos', photo_id, photoFields),
      buildCreate('issue_photos', deriveIssuePhotoId(issue_id, photo_id), { issue_id, photo_id }),
      buildCreate('comments', randomUUID(), { issue_id, body: 'Seen' }),
    );
    linkUrl = (await createLink(owner, project, { phase_ids: [phase.id] })).url;
  }
  expect(await pushMutations(owner, creates)).toEqual([]);
  const assigneeMembershipId = await getMembershipId(assignee);
  return { owner, projectId: project.id, phaseId: phase.id, assigneeMembershipId, linkUrl, creates };
}

function buildCreate(table: WritableTable, id: string, fields: TestMutation['fields']): TestMutation {
  return { table, operation: 'create', record_id: id, fields };
}

function pushForEachRow({ owner, creates }: Fixture, mutation: TestMutation): Promise<unknown> {
  const tableCreates = creates.filter(({ table }) => table === mutation.table);
  return pushMutations(
    owner,
    tableCreates.map(({ record_id }) => ({ ...mutation, record_id })),
  );
}

async function countQueries(sendRequest: SendRequest, rowCount: number): Promise<number> {
  const fixture = await createFixture(rowCount);
  let queryCount = 0;
  const countQuery = (): number => (queryCount += 1);
  server.context.database.on('query', countQuery);
  await sendRequest(fixture);
  server.context.database.off('query', countQuery);
  return queryCount;
}

test('every foreign key is the prefix of a full index', async () => {
  const { rows } = await server.context.database.raw<{ rows: unknown[] }>(`
    SELECT conname FROM pg_constraint
    WHERE contype = 'f' AND connamespace = 'public'::regnamespace AND NOT EXISTS (
      SELECT FROM pg_index
      WHERE indrelid = conrelid AND indpred IS NULL AND (indkey::smallint[])[0 : cardinality(conkey) - 1] @> conkey
    )`);

  expect(rows).toEqual([]);
});

test.each<[string, SendRequest]>([
  ['a pull', ({ owner }) => pullPage(owner)],
  [
    'editing every issue',
    (fixture) => pushForEachRow(fixture, { table: 'issues', operation: 'update', fields: { title: 'Edited' } }),
  ],
  ['deleting every issue', (fixture) => pushForEachRow(fixture, { table: 'issues', operation: 'delete' })],
  ['deleting every photo', (fixture) => pushForEachRow(fixture, { table: 'photos', operation: 'delete' })],
  ['deleting a phase', ({ owner, phaseId }) => pushDelete(owner, 'phases', phaseId)],
  ['deleting a project', ({ owner, projectId }) => pushDelete(owner, 'projects', projectId)],
  ['an export', ({ owner, projectId }) => owner.http.get(`/projects/${projectId}/export`).expect(200)],
  ['the link list', ({ owner, projectId }) => owner.http.get(`/projects/${projectId}/links`).expect(200)],
  ['the link page', ({ linkUrl }) => createVisitor({ url: linkUrl }).get('/issues').expect(200)],
  [
    'removing an assignee',
    ({ owner, assigneeMembershipId }) => owner.http.delete(`/members/${assigneeMembershipId}`).expect(204),
  ],
])('the query count of %s does not depend on the row count', async (_name, sendRequest) => {
  expect(await countQueries(sendRequest, 5)).toBe(await countQueries(sendRequest, 2));
});
