import { z } from 'zod';
import { idSchema, instantSchema } from '../fields';

/** Columns of every synced record. `sync_version` is 0 on a phone until the server has the record. */
export const syncedRecordSchema = z.object({ id: idSchema, sync_version: z.int().min(0) });

/** Columns of every record that a phone can write. Both instants are corrected edit times. */
export const writableRecordSchema = syncedRecordSchema.extend({
  created_at: instantSchema,
  updated_at: instantSchema,
});
