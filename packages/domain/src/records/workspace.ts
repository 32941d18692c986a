import { z } from 'zod';
import { createRequiredTextSchema, createTextSchema, idSchema, instantSchema } from '../fields';
import { MAX_COMPANY_DETAILS_LENGTH, MAX_WORKSPACE_NAME_LENGTH } from '../limits';
import { roleSchema } from '../permissions';
import { planSchema } from '../plan-limits';
import { syncedRecordSchema } from './base';

export const workspaceSchema = syncedRecordSchema.extend({
  name: createRequiredTextSchema(MAX_WORKSPACE_NAME_LENGTH, 'Enter a name for the workspace.'),
  plan: planSchema,
  company_details: createTextSchema(MAX_COMPANY_DETAILS_LENGTH),
  /** A PNG data URI. It syncs with the row, so reports have the logo offline. */
  logo_data_uri: z.string().nullable(),
  created_at: instantSchema,
});

/**
 * What every member's phone knows about a membership: no e-mail address. A `removed` row keeps a former
 * member's name for their photos and history. `user_id` is null while `status` is `invited`.
 */
export const membershipSchema = syncedRecordSchema.extend({
  workspace_id: idSchema,
  user_id: idSchema.nullable(),
  display_name: z.string(),
  role: roleSchema,
  status: z.enum(['invited', 'active', 'removed']),
  created_at: instantSchema,
});

export type Workspace = z.infer<typeof workspaceSchema>;
export type Membership = z.infer<typeof membershipSchema>;
