import { mediaTableSchema } from '@site-inspection/domain/api/media';
import { mutationSchema } from '@site-inspection/domain/api/sync';
import { errorCodeSchema } from '@site-inspection/domain/errors';
import { RECORD_SCHEMAS } from '@site-inspection/domain/tables';
import { z } from 'zod';

/** A mutation that the server has not acknowledged. `id` is its `mutation_id`. */
const outboxEntrySchema = z.object({
  id: z.string(),
  sequence: z.number(),
  project_id: z.string(),
  /** What the user sees as changed: for a markup its photo, for a comment its issue. */
  item_id: z.string(),
  /** The record's name, title or caption, to show after the record itself is rolled back. */
  label: z.string(),
  mutation: mutationSchema,
});

/** A mutation in "Not sent". */
const failedMutationSchema = outboxEntrySchema.extend({ error_code: errorCodeSchema });

/** The file of a photo or report that this phone created. `id` is the record's id. It outlives the record. */
const uploadSchema = z.object({
  id: z.string(),
  table_name: mediaTableSchema,
  project_id: z.string(),
  /** Relative to the document directory, because iOS changes the container path on every install. */
  local_path: z.string(),
  /** Null until the file is compressed and hashed. */
  sha256: z.string().nullable(),
  upload_state: z.enum(['pending', 'uploading', 'done', 'failed']),
  error_code: errorCodeSchema.nullable(),
  created_at: z.number(),
});

/** One row. It is written in the same batch as each pulled page. */
const syncCursorSchema = z.object({
  id: z.string(),
  client_id: z.string(),
  last_pulled_at: z.number(),
  sync_epoch: z.string().nullable(),
  schema_version: z.number(),
  has_completed_pull: z.boolean(),
});

const { rejections: _rejections, ...storedRecordSchemas } = RECORD_SCHEMAS;

export const LOCAL_RECORD_SCHEMAS = {
  ...storedRecordSchemas,
  outbox: outboxEntrySchema,
  failed_mutations: failedMutationSchema,
  uploads: uploadSchema,
  sync_cursors: syncCursorSchema,
};

export type LocalTable = keyof typeof LOCAL_RECORD_SCHEMAS;
export type LocalRecord<Table extends LocalTable> = z.infer<(typeof LOCAL_RECORD_SCHEMAS)[Table]> & { id: string };
export type OutboxEntry = z.infer<typeof outboxEntrySchema>;
export type FailedMutation = z.infer<typeof failedMutationSchema>;
export type Upload = z.infer<typeof uploadSchema>;
export type SyncCursor = z.infer<typeof syncCursorSchema>;

export const LOCAL_TABLES = z.object(LOCAL_RECORD_SCHEMAS).keyof().options;
