import { randomUUID } from 'node:crypto';
import { deriveRecordId } from '@site-inspection/domain/derived-ids';
import type { Fields } from '@site-inspection/domain/field-merge';
import { listNextStatuses } from '@site-inspection/domain/status-transitions';
import { type WritableTable, writableTableSchema } from '@site-inspection/domain/tables';
import type { StoredChange } from '@site-inspection/mobile/src/sync/record-change';
import type { WorkspaceClient } from '@site-inspection/mobile/src/sync/workspace-client';
import { writeChanges } from '@site-inspection/mobile/src/sync/write-changes';
import { buildMutation, type RecordIds } from '../../support/record-set';
import { createJpeg } from '../../support/test-images';
import { expandWeights, type Random } from './random';
import type { SimulatedPhone } from './simulation-state';

interface Actor {
  random: Random;
  phone: SimulatedPhone;
  client: WorkspaceClient;
}

const CREATED_TABLES = expandWeights<WritableTable>([
  [1, 'projects'],
  [1, 'phases'],
  [5, 'photos'],
  [2, 'markups'],
  [3, 'issues'],
  [2, 'issue_photos'],
  [2, 'comments'],
  [1, 'measurements'],
  [1, 'reports'],
]);

export const USER_ACTIONS = expandWeights<(actor: Actor) => Promise<void>>([
  [10, createRecord],
  [2, (actor) => updateRecord(actor, actor.random.drawItem(writableTableSchema.options) ?? 'issues')],
  [4, (actor) => updateRecord(actor, 'issues')],
  [2, changeStatus],
  [2, deleteRecord],
  [2, retryNotSent],
]);

async function createRecord(actor: Actor): Promise<void> {
  const { random, phone, client } = actor;
  const table = random.drawItem(CREATED_TABLES) ?? 'issues';
  const marker = randomUUID();
  const ids = await drawParentIds(actor);
  const fields = {
    ...buildMutation(table, 'create', ids).fields,
    ...buildMarkedFields(table, marker),
    project_id: ids.projects,
  };
  const id = deriveRecordId(table, fields) ?? randomUUID();
  const sourceUri = client.services.files.cacheDirectory + id;

  if (table === 'photos') {
    await client.services.files.writeBytes(
      sourceUri,
      await createJpeg({ width: 16, height: 16, color: `#${marker.slice(0, 6)}` }),
    );
    await client.saveMedia({
      table,
      operation: 'create',
      id,
      sourceUri,
      fields: { ...fields, taken_at: 0, width: 16, height: 16 },
    });
  } else if (table === 'reports') {
    await client.services.files.writeBytes(sourceUri, Buffer.from(`%PDF-1.7\n% ${marker}\n%%EOF`));
    await client.saveMedia({ table, operation: 'create', id, sourceUri, fields: { ...fields, title: marker } });
  } else {
    await writeChange(client, { table, operation: 'create', id, fields });
  }
  if (table === 'projects' || table === 'phases' || table === 'markups' || table === 'issue_photos') return;
  phone.work.push({ table, id, marker, parentIds: table === 'comments' ? [ids.projects, ids.issues] : [ids.projects] });
}

async function updateRecord({ random, phone, client }: Actor, table: WritableTable): Promise<void> {
  const record = random.drawItem(await client.database.fetchRecords(table));
  if (!record || table === 'comments') return;
  const marker = randomUUID();
  // The marker of a photo, a report or a measurement stays, because no history would keep it.
  const {
    location_label: _label,
    summary: _summary,
    label: _measurementLabel,
    ...fields
  } = buildMarkedFields(table, marker);
  await writeChange(client, { table, operation: 'update', id: record.id, fields: { ...fields, issue_id: null } });
  if (table === 'issues') phone.work.push({ table, id: record.id, marker, parentIds: [] });
}

async function changeStatus({ random, client }: Actor): Promise<void> {
  const issue = random.drawItem(await client.database.fetchRecords('issues'));
  if (!issue) return;
  const status = random.drawItem(listNextStatuses(issue.status, 'owner'));
  await writeChange(client, { table: 'issues', operation: 'update', id: issue.id, fields: { status } });
}

async function deleteRecord({ random, phone, client }: Actor): Promise<void> {
  const table = random.drawItem(CREATED_TABLES) ?? 'issues';
  const record = random.drawItem(await client.database.fetchRecords(table));
  if (!record) return;
  phone.deletedIds.add(record.id);
  await writeChange(client, { table, operation: 'delete', id: record.id });
}

/** Moves the work of every project that no longer exists to one that does. */
export async function retryNotSent({ random, phone, client }: Actor): Promise<void> {
  const projectIds = (await client.database.fetchRecords('projects')).map((project) => project.id);
  const targetId = random.drawItem(projectIds);
  const replacements = new Map<string, string>();
  for (const { project_id: projectId, item_id: itemId } of client.store.getState().failedMutations.values()) {
    if (targetId && !projectIds.includes(projectId) && itemId !== projectId) replacements.set(projectId, targetId);
  }
  for (const { parentIds } of phone.work) parentIds.push(...parentIds.flatMap((id) => replacements.get(id) ?? []));
  await client.retryNotSent(replacements);
}

/** Draws a project and records in it. A missing parent gets an unknown id, which the server must reject. */
async function drawParentIds({ random, client }: Actor): Promise<RecordIds> {
  const projectId = random.drawItem(await client.database.fetchRecords('projects'))?.id ?? randomUUID();
  async function drawId(table: WritableTable): Promise<string> {
    return random.drawItem(await client.database.fetchRecords(table, { project_id: projectId }))?.id ?? randomUUID();
  }
  const parentIds = {
    projects: projectId,
    phases: await drawId('phases'),
    photos: await drawId('photos'),
    issues: await drawId('issues'),
  };
  return { ...parentIds, markups: '', issue_photos: '', comments: '', measurements: '', reports: '' };
}

function buildMarkedFields(table: WritableTable, marker: string): Fields {
  const fieldsByTable: Record<WritableTable, Fields> = {
    projects: { name: marker },
    phases: { name: marker },
    photos: { caption: marker, location_label: marker },
    markups: {
      shapes: [{ id: marker, type: 'text', points: [[0.5, 0.5]], color: '#FFD60A', stroke: 8, text: 'crack' }],
    },
    issues: { title: marker, number: 1 },
    issue_photos: { comparison_stage: 'before' },
    comments: { body: marker },
    measurements: { label: marker },
    reports: { title: marker, summary: marker },
  };
  return fieldsByTable[table];
}

/** `client.writeChanges` for a change whose table is known only at run time. */
async function writeChange(client: WorkspaceClient, change: StoredChange): Promise<void> {
  await writeChanges(client, [change]);
  void client.syncNow();
}
