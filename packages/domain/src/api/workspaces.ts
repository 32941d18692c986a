import { z } from 'zod';
import { roleSchema } from '../permissions';
import { workspaceSchema } from '../records/workspace';

export const createWorkspaceRequestSchema = workspaceSchema.pick({ name: true });

/** A workspace with the requesting user's role in it. */
export const workspaceSummarySchema = workspaceSchema
  .pick({ id: true, name: true, plan: true, created_at: true })
  .extend({ role: roleSchema });

export const workspaceListSchema = z.object({ workspaces: z.array(workspaceSummarySchema) });

export type WorkspaceSummary = z.infer<typeof workspaceSummarySchema>;
