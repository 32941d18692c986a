import type { LocalDatabase } from '@site-inspection/mobile/src/database/local-database';
import { fetchProjectSummaries } from '@site-inspection/mobile/src/database/project-summaries';
import type { LocalRecord } from '@site-inspection/mobile/src/database/tables';
import { expect, test } from 'vitest';
import { buildIssue, buildPhoto } from '../support/content-builders';
import { createProject } from '../support/record-factories';
import { startSuiteServer } from '../support/suite-server';
import { startPhone } from '../support/test-phone';
import { createOwner } from '../support/test-users';

const server = await startSuiteServer();
const owner = await createOwner(server);
const dock = await createProject(owner, { name: 'Dock' });
const yard = await createProject(owner, { name: 'Yard' });

/** Returns the database of a new phone that has both projects and `records`. */
async function createDatabase<Table extends 'photos' | 'issues'>(
  table: Table,
  records: LocalRecord<Table>[],
): Promise<LocalDatabase> {
  const { database } = (await startPhone(server, owner)).client;
  await database.writeRecords(records.map((record) => ({ table, id: record.id, record })));
  return database;
}

test("a summary has its own project's three newest photos", async () => {
  const database = await createDatabase('photos', [
    ...[2, 4, 1, 3].map((taken_at) => buildPhoto({ project_id: dock.id, taken_at })),
    buildPhoto({ project_id: yard.id, taken_at: 5 }),
  ]);

  const summaries = await fetchProjectSummaries(database);

  expect(summaries.find(({ project }) => project.id === dock.id)?.coverPhotos).toMatchObject([
    { taken_at: 4 },
    { taken_at: 3 },
    { taken_at: 2 },
  ]);
});

test('a summary has the risk of each issue that is open or in progress', async () => {
  const database = await createDatabase(
    'issues',
    (['open', 'open', 'in_progress', 'resolved', 'closed'] as const).map((status) =>
      buildIssue({ project_id: dock.id, risk: 'high', status }),
    ),
  );

  const summaries = await fetchProjectSummaries(database);

  expect(summaries.flatMap(({ openRisks }) => openRisks)).toEqual(['high', 'high', 'high']);
});

test.each([
  ['photos', buildPhoto],
  ['issues', buildIssue],
] as const)('a change to %s moves their project to the top', async (table, buildRecord) => {
  const updatedAt = yard.updated_at + 60_000;
  const database = await createDatabase(table, [buildRecord({ project_id: dock.id, updated_at: updatedAt })]);

  const summaries = await fetchProjectSummaries(database);

  expect(summaries).toMatchObject([{ project: dock, updatedAt }, { project: yard }]);
});
