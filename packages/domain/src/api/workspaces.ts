import { z } from 'zod';
import { roleSchema } from '../permissions';
import { workspaceSchema } from '../records/workspace';

export const createWorkspaceRequestSchema = workspaceSchema.pick({ name: true });

const MAX_LOGO_DATA_URI_LENGTH = 1_000_000;

export const updateWorkspaceRequestSchema = workspaceSchema
  .pick({ name: true, company_details: true })
  .extend({
    logo_data_uri: z
      .string()
      .min(1)
      .max(MAX_LOGO_DATA_URI_LENGTH, 'Choose a smaller image.')
      .nullable()
      .describe('A base64 PNG or JPEG data URI, stored as a PNG of at most 480 x 240 px. Null removes the logo.'),
  })
  .partial();

export const deleteWorkspaceRequestSchema = z.object({
  name: workspaceSchema.shape.name.describe('The name as the user typed it to confirm.'),
});

/** A workspace with the requesting user's role in it. */
export const workspaceSummarySchema = workspaceSchema
  .pick({ id: true, name: true, plan: true, created_at: true })
  .extend({ role: roleSchema });

export const workspaceListSchema = z.object({ workspaces: z.array(workspaceSummarySchema) });

export type UpdateWorkspaceRequest = z.infer<typeof updateWorkspaceRequestSchema>;
export type WorkspaceSummary = z.infer<typeof workspaceSummarySchema>;
