import { idSchema } from '@site-inspection/domain/fields';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { getRowWorkspaceId } from './authentication';

interface RowScope {
  params: z.ZodObject<{ id: typeof idSchema }>;
  getWorkspaceId: (request: { context: ServerContext; params: { id: string } }) => Promise<string>;
}

/** Returns the part of a member route's declaration that makes `:id` the id of a row of `table`. */
export function createRowScope(table: 'projects' | 'share_links' | 'memberships'): RowScope {
  return {
    params: z.object({ id: idSchema.describe(`The id of a row of \`${table}\`.`) }),
    getWorkspaceId: ({ context, params }) => getRowWorkspaceId(context.database, table, params.id),
  };
}
