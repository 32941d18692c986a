import { type ReceivedInvitationList, receivedInvitationListSchema } from '@site-inspection/domain/api/members';
import { type ServerQuery, useServerQuery } from '../auth/server-cache';

export function useReceivedInvitations(): ServerQuery<ReceivedInvitationList> {
  return useServerQuery('/invitations', receivedInvitationListSchema);
}
