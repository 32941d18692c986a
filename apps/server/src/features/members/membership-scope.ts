import { idSchema } from '@site-inspection/domain/fields';
import { z } from 'zod';
import type { ServerContext } from '../../context';
import { getRowWorkspaceId } from '../../http/authentication';

/** The part of a member route's declaration that makes `:id` the id of a membership or an invitation. */
export const MEMBERSHIP_SCOPE = {
  params: z.object({ id: idSchema.describe('The id of the `memberships` row, not of the user.') }),
  getWorkspaceId: ({ context, params }: { context: ServerContext; params: { id: string } }): Promise<string> =>
    getRowWorkspaceId(context.database, 'memberships', params.id),
};
