import { z } from 'zod';
import type { Fields } from '../field-merge';
import { idSchema, instantSchema } from '../fields';
import { MAX_MUTATIONS_PER_PUSH, MAX_ROWS_PER_PULL } from '../limits';
import { issueStatusSchema } from '../records/issue';
import { writableTableSchema } from '../tables';

export const mutationSchema = z.object({
  mutation_id: idSchema,
  table: writableTableSchema,
  record_id: idSchema,
  operation: z.enum(['create', 'update', 'delete']),
  fields: z.record(z.string(), z.unknown()).default({}),
  edited_at: instantSchema,
  /** The record's `sync_version` on the phone when the edit was made. */
  base_version: z.int().min(0).nullish(),
  /** Required when `fields` has an issue's `status`. */
  from_status: issueStatusSchema.nullish(),
});

export const pushRequestSchema = z.object({
  workspace_id: idSchema,
  client_id: idSchema,
  sent_at: instantSchema,
  sync_epoch: z.string().max(64).nullish(),
  mutations: z
    .array(z.looseObject({ mutation_id: idSchema }))
    .max(MAX_MUTATIONS_PER_PUSH)
    .describe('Each item is a Mutation. An invalid item is rejected alone and never fails the request.'),
});

export const pushResponseSchema = z.object({ sync_version: z.int() });

export const pullQuerySchema = z.object({
  workspace_id: idSchema,
  client_id: idSchema,
  since: z.coerce.number().int().min(0).default(0),
  limit: z.coerce.number().int().min(1).max(MAX_ROWS_PER_PULL).default(MAX_ROWS_PER_PULL),
  sync_epoch: z.string().max(64).optional(),
});

// Not `z.looseObject`, which would copy every field of every pulled record.
const pulledRecordsSchema = z
  .custom<Fields & { id: string }>(
    (value) => typeof value === 'object' && value !== null && 'id' in value && typeof value.id === 'string',
  )
  .meta({ type: 'object', properties: { id: { type: 'string' } }, required: ['id'], additionalProperties: {} })
  .array();

const tableChangesSchema = z.object({
  created: pulledRecordsSchema,
  updated: pulledRecordsSchema,
  deleted: z.array(z.string()),
});

export const pullResponseSchema = z.object({
  changes: z.record(z.string(), tableChangesSchema),
  /** The `since` of the next pull. */
  timestamp: z.int().min(1),
  has_more: z.boolean(),
  /** The `timestamp` of the last page, for a progress display. */
  latest_version: z.int(),
  acknowledged_mutation_ids: z.array(z.string()),
  sync_epoch: z.string(),
  /** The last version in the backup that the workspace was last restored from. */
  restored_version: z.int().nullable(),
});

export const SOCKET_PATH = '/socket';
export const SOCKET_HEARTBEAT_INTERVAL_MS = 25_000;
export const SOCKET_CLOSE_CODES = { invalid_input: 4400, unauthenticated: 4401, not_a_member: 4403 };

/** The first message from a client. Any later message is a heartbeat. */
export const socketSubscriptionSchema = z.object({ access_token: z.string(), workspace_id: idSchema });

/** What a pull from `since` returns. */
const relayedPageSchema = pullResponseSchema.extend({ since: z.int() });

/** The only message from the server: after the subscription, each commit and each heartbeat. */
export const versionMessageSchema = z.object({
  workspace_id: idSchema,
  sync_version: z.int(),
  /** Only after a small commit by another user. */
  page: relayedPageSchema.optional(),
});

export type Mutation = z.infer<typeof mutationSchema>;
export type PushRequest = z.infer<typeof pushRequestSchema>;
export type PullQuery = z.infer<typeof pullQuerySchema>;
export type PullResponse = z.infer<typeof pullResponseSchema>;
export type TableChanges = z.infer<typeof tableChangesSchema>;
export type RelayedPage = z.infer<typeof relayedPageSchema>;
export type VersionMessage = z.infer<typeof versionMessageSchema>;

/** Returns the page of `message` if it can replace the next pull of a client at `cursor`, else null. */
export function findNextPage(
  { page }: VersionMessage,
  cursor: { last_pulled_at: number; sync_epoch: string | null },
): PullResponse | null {
  if (page?.sync_epoch !== cursor.sync_epoch) return null;
  return page.since <= cursor.last_pulled_at && cursor.last_pulled_at < page.timestamp ? page : null;
}
