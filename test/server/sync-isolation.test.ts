import { randomUUID } from 'node:crypto';
import { SYNCED_TABLES, TABLE_REFERENCES, writableTableSchema } from '@site-inspection/domain/tables';
import { describe, expect, test } from 'vitest';
import { getOutcome } from '../support/outcomes';
import { createIssue, createProject } from '../support/record-factories';
import { buildMutation, createRecordSet } from '../support/record-set';
import { startSuiteServer } from '../support/suite-server';
import { pullPage, pullRecords, pushMutations, pushUpdate } from '../support/sync-requests';
import { createOwner } from '../support/test-users';

const READ_ONLY_TABLES = SYNCED_TABLES.filter((table) => !writableTableSchema.safeParse(table).success);
const WRITABLE_REFERENCES = TABLE_REFERENCES.flatMap(({ table, ...reference }) =>
  table === 'issue_events' ? [] : [{ table, ...reference }],
);

const server = await startSuiteServer();
const owner = await createOwner(server);
const recordIds = await createRecordSet(owner);
// The invalid title gives the workspace a row in `rejections` too.
await pushUpdate(owner, 'issues', recordIds.issues, { title: '' });
const originalPage = await pullPage(owner);
const outsider = await createOwner(server);
const outsiderIds = await createRecordSet(outsider);

describe('the owner of another workspace', () => {
  test.each(SYNCED_TABLES)('pulls no row of %s', async (table) => {
    const [record] = await pullRecords(owner, table);

    const outsiderPage = await pullPage(await createOwner(server));

    expect(record).toBeDefined();
    expect(JSON.stringify(outsiderPage)).not.toContain(record?.id);
  });

  describe.each(['create', 'update', 'delete'] as const)("who pushes a %s with a record's id", (operation) => {
    test.each(writableTableSchema.options)('neither changes nor receives the row of %s', async (table) => {
      const mutation = buildMutation(table, operation, outsiderIds);

      await pushMutations(outsider, [{ ...mutation, record_id: recordIds[table] }]);

      expect(await pullPage(owner)).toEqual(originalPage);
      expect((await pullRecords(outsider, table)).map(({ id }) => id)).not.toContain(recordIds[table]);
    });
  });

  test.each(WRITABLE_REFERENCES)(
    'cannot create $table with a foreign $column',
    async ({ table, column, parentTable }) => {
      const mutation = buildMutation(table, 'create', { ...outsiderIds, [parentTable]: recordIds[parentTable] });

      const rejections = await pushMutations(outsider, [
        { ...mutation, fields: { ...mutation.fields, [column]: recordIds[parentTable] } },
      ]);

      expect(rejections).toMatchObject([{ code: 'invalid_reference' }]);
    },
  );

  test.each(WRITABLE_REFERENCES)(
    'cannot update $table to a foreign $column',
    async ({ table, column, parentTable }) => {
      await pushUpdate(outsider, table, outsiderIds[table], { [column]: recordIds[parentTable] });

      expect(JSON.stringify(await pullRecords(outsider, table))).not.toContain(recordIds[parentTable]);
    },
  );

  test('cannot assign an issue to a member', async () => {
    const issue = await createIssue(outsider, await createProject(outsider), { assignee_id: owner.id });

    expect(issue.assignee_id).toBeNull();
  });

  test("cannot use a member's client_id", async () => {
    const request = outsider.http.get('/sync').query({ workspace_id: outsider.workspaceId, client_id: owner.clientId });

    expect(await getOutcome(request)).toBe('client_id_taken');
  });
});

test.each(READ_ONLY_TABLES)('not even an owner can push to %s', async (table) => {
  const member = await createOwner(server);
  const mutation = {
    mutation_id: randomUUID(),
    table,
    record_id: member.workspaceId,
    operation: 'update',
    fields: { plan: 'pro' },
    edited_at: 0,
  };

  await member.http
    .post('/sync')
    .send({ workspace_id: member.workspaceId, client_id: member.clientId, sent_at: 0, mutations: [mutation] })
    .expect(200);

  expect(await pullRecords(member, 'rejections')).toMatchObject([{ code: 'invalid_input' }]);
});
