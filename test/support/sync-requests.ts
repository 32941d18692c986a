import { randomUUID } from 'node:crypto';
import { type Mutation, type PullResponse, pullResponseSchema } from '@site-inspection/domain/api/sync';
import type { Rejection } from '@site-inspection/domain/records/rejection';
import type { SyncedRecord, SyncedTable, WritableTable } from '@site-inspection/domain/tables';
import type { TestMember } from './test-users';

export type TestMutation = Pick<Mutation, 'table' | 'operation'> & Partial<Mutation>;

/** Pushes `mutations` in one request and returns their rejections. */
export async function pushMutations(
  member: TestMember,
  mutations: TestMutation[],
  sentAt = Date.now(),
): Promise<Rejection[]> {
  const completeMutations = mutations.map((mutation) => ({
    mutation_id: randomUUID(),
    record_id: randomUUID(),
    edited_at: sentAt,
    ...mutation,
  }));
  await member.http
    .post('/sync')
    .send({
      workspace_id: member.workspaceId,
      client_id: member.clientId,
      sent_at: sentAt,
      mutations: completeMutations,
    })
    .expect(200);
  const mutationIds = new Set(completeMutations.map((mutation) => mutation.mutation_id));
  return (await pullRecords(member, 'rejections')).filter((rejection) => mutationIds.has(rejection.mutation_id));
}

export function pushUpdate(
  member: TestMember,
  table: WritableTable,
  id: string,
  fields: Mutation['fields'],
  overrides: Partial<Mutation> = {},
): Promise<Rejection[]> {
  return pushMutations(member, [{ table, operation: 'update', record_id: id, fields, ...overrides }]);
}

export function pushDelete(member: TestMember, table: WritableTable, id: string): Promise<Rejection[]> {
  return pushMutations(member, [{ table, operation: 'delete', record_id: id }]);
}

export async function pullPage(member: TestMember, since = 0, limit?: number): Promise<PullResponse> {
  const response = await member.http
    .get('/sync')
    .query({ workspace_id: member.workspaceId, client_id: member.clientId, since, limit })
    .expect(200);
  return pullResponseSchema.parse(response.body);
}

/** Returns every live record of `table` that `member` can pull, in version order. */
export async function pullRecords<Table extends SyncedTable>(
  member: TestMember,
  table: Table,
  since = 0,
): Promise<SyncedRecord<Table>[]> {
  const page = await pullPage(member, since);
  const records = (page.changes[table]?.updated ?? []) as SyncedRecord<Table>[];
  return page.has_more ? [...records, ...(await pullRecords(member, table, page.timestamp))] : records;
}

export async function pullRecord<Table extends SyncedTable>(
  member: TestMember,
  table: Table,
  id: string,
): Promise<SyncedRecord<Table>> {
  const record = (await pullRecords(member, table)).find((candidate) => candidate.id === id);
  if (!record) throw new Error(`pull returned no ${table} record ${id}`);
  return record;
}
