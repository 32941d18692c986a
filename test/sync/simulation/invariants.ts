import assert from 'node:assert/strict';
import { buffer } from 'node:stream/consumers';
import { mediaTableSchema } from '@site-inspection/domain/api/media';
import type { PullResponse } from '@site-inspection/domain/api/sync';
import { indexById } from '@site-inspection/domain/collections';
import { deriveRetryId } from '@site-inspection/domain/derived-ids';
import { STORED_SYNCED_TABLES } from '@site-inspection/mobile/src/sync/pull';
import { listNotSentItems } from '@site-inspection/mobile/src/sync/work-items';
import { getRow } from '@site-inspection/server/src/database/queries';
import { getMediaKey } from '@site-inspection/server/src/features/media/media-keys';
import { computeSha256 } from '../../support/test-images';
import type { SimulatedPhone, Simulation, Work } from './simulation-state';

type ServerState = PullResponse['changes'];

/** The table and column in which the server keeps the marker of each kind of work. */
const MARKER_COLUMNS: Record<Work['table'], [table: string, column: string]> = {
  photos: ['photos', 'location_label'],
  reports: ['reports', 'summary'],
  issues: ['issue_events', 'new_value'],
  comments: ['comments', 'body'],
  measurements: ['measurements', 'label'],
};
const MAX_RETRY_COUNT = 5;

export async function assertInvariants(simulation: Simulation, serverState: ServerState): Promise<void> {
  assertNoDuplicates(serverState);
  for (const phone of simulation.phones) {
    assert.deepEqual(phone.services.reportedErrors, []);
    // The phone validates its work, so the server finds it invalid only if it applies a create twice.
    const rejection = { client_id: phone.client.store.getState().cursor.client_id, code: 'invalid_input' };
    const rejections: unknown[] = await simulation.deployment.server.context.database('rejections').where(rejection);
    assert.equal(rejections.length, 0, `server got a duplicate record: ${JSON.stringify(rejections)}`);
    for (const table of STORED_SYNCED_TABLES) {
      const records = indexById(await phone.client.database.fetchRecords(table));
      assert.deepEqual({ [table]: records }, { [table]: indexById(serverState[table]?.updated ?? []) });
    }
    for (const work of phone.work)
      assert.ok(await isAccountedFor(simulation, serverState, phone, work), `work is lost: ${JSON.stringify(work)}`);
  }
}

function assertNoDuplicates(serverState: ServerState): void {
  for (const [table, column] of Object.values(MARKER_COLUMNS)) {
    const markers = (serverState[table]?.updated ?? [])
      .filter(({ field }) => field === undefined || field === 'created' || field === 'title')
      .map((record) => record[column]);
    assert.equal(new Set(markers).size, markers.length, `${table} has a duplicate record`);
  }
}

/** Whether `work` is on the server, is in "Not sent", or was deleted by a user. */
async function isAccountedFor(
  simulation: Simulation,
  serverState: ServerState,
  { client, deletedIds }: SimulatedPhone,
  work: Work,
): Promise<boolean> {
  const ids = [work.id];
  while (ids.length <= MAX_RETRY_COUNT) ids.push(deriveRetryId(String(ids.at(-1))));
  if ([...ids, ...work.parentIds].some((id) => deletedIds.has(id))) return true;

  const [table, column] = MARKER_COLUMNS[work.table];
  const record = serverState[table]?.updated.find((candidate) => candidate[column] === work.marker);
  const notSentItems = listNotSentItems(client.store.getState());
  const tombstoneIds = ids.filter((id) => serverState[work.table]?.deleted.includes(id));
  const mediaTable = mediaTableSchema.safeParse(work.table).data;
  if (!mediaTable)
    return Boolean(record) || tombstoneIds.length > 0 || JSON.stringify(notSentItems).includes(work.marker);

  const { database, mediaStore } = simulation.deployment.server.context;
  if (typeof record?.sha256 === 'string') {
    const key = getMediaKey(mediaTable, await getRow(database, mediaTable, record.id), record.sha256, 'original');
    const object = await mediaStore.getObject(key);
    return object !== null && computeSha256(await buffer(object.stream)) === record.sha256;
  }
  // A teammate's deletion accounts only for a file that had reached the server.
  if (await database('published_files').whereIn('id', tombstoneIds).first()) return true;
  const item = notSentItems.find(({ id, upload }) => ids.includes(id) && upload !== null);
  const fileUri = item && (await client.media.findOwnFileUri(item.id));
  return Boolean(fileUri && (await client.services.files.getByteCount(fileUri)));
}
