import { idSchema } from '@site-inspection/domain/fields';
import { z } from 'zod';

/** The part of a member route's declaration that makes `:id` the id of its workspace. */
export const WORKSPACE_SCOPE = {
  params: z.object({ id: idSchema }),
  getWorkspaceId: ({ params }: { params: { id: string } }): string => params.id,
};
