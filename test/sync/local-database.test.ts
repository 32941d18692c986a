import { expect, test } from 'vitest';
import { getLiveQuery, type LiveQuery } from '@site-inspection/mobile/src/database/live-query';
import { SCHEMA, SCHEMA_VERSION } from '@site-inspection/mobile/src/database/schema';
import type { Issue } from '@site-inspection/domain/records/issue';
import { buildIssue } from '../support/content-builders';
import { startSuiteServer } from '../support/suite-server';
import { startPhone } from '../support/test-phone';
import { createOwner } from '../support/test-users';
import { waitUntil } from '../support/wait-until';

const server = await startSuiteServer();
const owner = await createOwner(server);
const firstIssue = buildIssue({ risk: 'high' });

/** Subscribes to the high-risk issues of a database that has `firstIssue`. The first read is still running. */
async function startQuery(): Promise<{ query: LiveQuery<Issue>; saveIssue: (issue: Issue) => Promise<void> }> {
  const { database } = (await startPhone(server, owner)).client;
  const saveIssue = (record: Issue): Promise<void> =>
    database.writeRecords([{ table: 'issues', id: record.id, record }]);
  await saveIssue(firstIssue);
  const query = getLiveQuery(database, 'issues', { risk: 'high' });
  query.subscribe(() => undefined);
  return { query, saveIssue };
}

test('the columns do not change without a new SCHEMA_VERSION', async () => {
  const columnLines = Object.values(SCHEMA.tables).flatMap((table) =>
    table.columnArray.map(({ name, type, isOptional }) => `${table.name}.${name}: ${type}${isOptional ? '?' : ''}\n`),
  );

  await expect(columnLines.join('')).toMatchFileSnapshot(`schema-version-${SCHEMA_VERSION}.txt`);
});

test('a live query includes a record that is written during its first read', async () => {
  const { query, saveIssue } = await startQuery();

  await saveIssue(buildIssue({ risk: 'high' }));

  expect(await waitUntil(query.getSnapshot)).toHaveLength(2);
});

test('a live query drops a record that no longer matches', async () => {
  const { query, saveIssue } = await startQuery();
  await waitUntil(query.getSnapshot);

  await saveIssue({ ...firstIssue, risk: 'low' });

  expect(query.getSnapshot()).toEqual([]);
});

test('a live query keeps its snapshot after a write that does not match', async () => {
  const { query, saveIssue } = await startQuery();
  const snapshot = await waitUntil(query.getSnapshot);

  await saveIssue(buildIssue({ risk: 'low' }));

  expect(query.getSnapshot()).toBe(snapshot);
});

test('a live query keeps the identity of an unchanged record', async () => {
  const { query, saveIssue } = await startQuery();
  const [record] = await waitUntil(query.getSnapshot);

  await saveIssue(buildIssue({ risk: 'high' }));

  expect(query.getSnapshot()).toContain(record);
});
