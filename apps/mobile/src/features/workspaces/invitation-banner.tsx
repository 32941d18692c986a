import { SCREEN_MARGIN } from '@site-inspection/design/tokens';
import { formatCount } from '@site-inspection/domain/format-text';
import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Banner } from '../../ui/banner';
import { useReceivedInvitations } from './use-received-invitations';

/** Leads to Workspaces while an invitation is pending, because a user who has a workspace starts on Projects. */
export function InvitationBanner(): ReactNode {
  const { data } = useReceivedInvitations();
  const invitationCount = data ? data.invitations.length + data.hidden_count : 0;
  if (invitationCount === 0) return null;
  return (
    <View style={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom: 12 }}>
      <Banner
        icon={Mail}
        title={`${formatCount(invitationCount, 'invitation')} waiting`}
        onPress={() => router.navigate('/workspaces')}
      />
    </View>
  );
}
