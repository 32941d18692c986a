import { z } from 'zod';
import { idSchema, instantSchema } from '../fields';
import { roleSchema } from '../permissions';
import { emailSchema } from './auth';

/** Only a transfer makes an Owner. */
export const changeRoleRequestSchema = z.object({ role: roleSchema.exclude(['owner']) });
export const inviteRequestSchema = changeRoleRequestSchema.extend({ email: emailSchema });

/** `id` is that of the synced `memberships` row. */
const membershipFieldsSchema = z.object({ id: idSchema, role: roleSchema, created_at: instantSchema });

export const invitationSchema = membershipFieldsSchema.extend({ email: z.string() });

export const memberListSchema = z.object({
  members: z.array(invitationSchema.extend({ user_id: idSchema, display_name: z.string() })),
  invitations: z.array(invitationSchema),
});

export const receivedInvitationListSchema = z.object({
  invitations: z.array(
    membershipFieldsSchema.extend({ workspace_id: idSchema, workspace_name: z.string(), owner_name: z.string() }),
  ),
  hidden_count: z.int().describe('Invitations that are listed only after the user verifies their address.'),
});

export type InviteRequest = z.infer<typeof inviteRequestSchema>;
export type Invitation = z.infer<typeof invitationSchema>;
export type MemberList = z.infer<typeof memberListSchema>;
export type ReceivedInvitationList = z.infer<typeof receivedInvitationListSchema>;
