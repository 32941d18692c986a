import { randomUUID } from 'node:crypto';
import * as limits from '@site-inspection/domain/limits';
import { parseWriteFields } from '@site-inspection/domain/record-writes';
import type { WritableTable } from '@site-inspection/domain/tables';
import { USER_REQUEST_LIMIT } from '@site-inspection/server/src/http/rate-limits';
import { describe, expect, test } from 'vitest';
import { getOutcome } from '../support/outcomes';
import { buildMutation, createRecordSet } from '../support/record-set';
import { startSuiteServer } from '../support/suite-server';
import { pushMutations } from '../support/sync-requests';
import { createOwner } from '../support/test-users';

const server = await startSuiteServer();
const owner = await createOwner(server);
const recordIds = await createRecordSet(owner);
const SHAPE = { id: 'shape', type: 'freehand', points: [[0, 0]], color: '#FFD60A', stroke: 8 };

function exceedLength(maxLength: number): string {
  return 'x'.repeat(maxLength + 1);
}

function exceedCount<Item>(maxCount: number, item: Item): Item[] {
  return Array.from({ length: maxCount + 1 }, () => item);
}

function postPush(mutations: object[]): Promise<string> {
  const client = { workspace_id: owner.workspaceId, client_id: owner.clientId };
  return getOutcome(owner.http.post('/sync').send({ ...client, sent_at: Date.now(), mutations }));
}

describe.each<[string, WritableTable, object]>([
  ['MAX_TITLE_LENGTH', 'issues', { title: exceedLength(limits.MAX_TITLE_LENGTH) }],
  ['MAX_DESCRIPTION_LENGTH', 'comments', { body: exceedLength(limits.MAX_DESCRIPTION_LENGTH) }],
  ['MAX_ADDRESS_LENGTH', 'projects', { address: exceedLength(limits.MAX_ADDRESS_LENGTH) }],
  ['MAX_CAPTION_LENGTH', 'photos', { caption: exceedLength(limits.MAX_CAPTION_LENGTH) }],
  ['MAX_SHAPE_COUNT', 'markups', { shapes: exceedCount(limits.MAX_SHAPE_COUNT, SHAPE) }],
  [
    'MAX_SHAPE_POINT_COUNT',
    'markups',
    { shapes: [{ ...SHAPE, points: exceedCount(limits.MAX_SHAPE_POINT_COUNT, [0, 0]) }] },
  ],
  ['MAX_SHAPE_TEXT_LENGTH', 'markups', { shapes: [{ ...SHAPE, text: exceedLength(limits.MAX_SHAPE_TEXT_LENGTH) }] }],
  ['MAX_MEASUREMENT_POINT_COUNT', 'measurements', { points: exceedCount(limits.MAX_MEASUREMENT_POINT_COUNT, [0, 0]) }],
  ['MAX_ID_LIST_LENGTH', 'reports', { manifest: { photo_ids: exceedCount(limits.MAX_ID_LIST_LENGTH, randomUUID()) } }],
])('a record above %s', (_limitName, table, oversizedFields) => {
  const mutation = buildMutation(table, 'create', recordIds);
  const fields = { ...mutation.fields, ...oversizedFields };

  test('is rejected by the server', async () => {
    expect(await pushMutations(owner, [{ ...mutation, fields }])).toMatchObject([{ code: 'invalid_input' }]);
  });

  test("fails the validation before the phone's outbox", () => {
    expect(() => parseWriteFields(table, 'create', fields)).toThrow(/at most|Too big/);
  });
});

test('rejects a push above MAX_MUTATIONS_PER_PUSH', async () => {
  expect(await postPush(exceedCount(limits.MAX_MUTATIONS_PER_PUSH, { mutation_id: randomUUID() }))).toBe(
    'invalid_input',
  );
});

test('rejects a push above MAX_PUSH_BYTES', async () => {
  expect(await postPush([{ padding: exceedLength(limits.MAX_PUSH_BYTES) }])).toBe('body_too_large');
});

test('rejects an oversized list without validating its items', async () => {
  const fields = { shapes: exceedCount(1_000_000, {}) };

  const rejections = await pushMutations(owner, [{ ...buildMutation('markups', 'update', recordIds), fields }]);

  expect(rejections).toMatchObject([{ message: 'shapes: Too big: expected array to have <=500 items' }]);
});

test("rejects a user's requests above USER_REQUEST_LIMIT", async () => {
  await server.context.database('rate_limits').delete();
  const { http } = await createOwner(server);
  await server.context
    .database('rate_limits')
    .whereLike('key', `${USER_REQUEST_LIMIT.name}%`)
    .update({ points: 19_999 });

  const outcomes = [await getOutcome(http.get('/account')), await getOutcome(http.get('/account'))];

  expect(outcomes).toEqual(['success', 'rate_limited']);
});
