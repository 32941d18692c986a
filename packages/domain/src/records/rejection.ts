import { z } from 'zod';
import { errorCodeSchema } from '../errors';
import { idSchema, instantSchema } from '../fields';
import { syncedRecordSchema } from './base';

/** A mutation that the server refused. Only the client that pushed the mutation pulls its rejection. */
export const rejectionSchema = syncedRecordSchema.extend({
  mutation_id: idSchema,
  table_name: z.string(),
  record_id: z.string(),
  code: errorCodeSchema,
  message: z.string(),
  created_at: instantSchema,
});

export type Rejection = z.infer<typeof rejectionSchema>;
