import { formatCount } from '@site-inspection/domain/format-text';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash-2';
import User from 'lucide-react-native/icons/user';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../ui/avatar';
import { RowGroup } from '../../ui/card';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { Header } from '../../ui/header';
import { ListRow } from '../../ui/list-row';
import { Screen, ScrollContent } from '../../ui/screen';
import { Text } from '../../ui/text';
import { LegalLinks } from '../shell/legal-links';
import { openSyncStatus } from '../sync-status/sync-banner';
import { useUnsentCounts } from '../sync-status/use-unsent-work';
import { useAccountCommands } from './account-commands';
import { useAccount } from './account-context';
import { ChangePasswordSheet } from './change-password-sheet';
import { DeleteAccountSheet } from './delete-account-sheet';
import { NameSheet } from './name-sheet';
import { useAccountRefresh } from './use-account-refresh';
import { VerifyEmailBanner } from './verify-email-banner';

export function AccountScreen(): ReactNode {
  const { user } = useAccount();
  const { signOut } = useAccountCommands();
  const { pendingCount, notSentCount } = useUnsentCounts();
  const [openSheet, setOpenSheet] = useState<'name' | 'password' | 'sign-out' | 'delete' | null>(null);
  useAccountRefresh();

  const closeSheet = (): void => setOpenSheet(null);
  const unsentCount = pendingCount + notSentCount;
  return (
    <Screen>
      <Header title="Account" />
      <ScrollContent>
        <View style={{ alignItems: 'center', gap: 4 }}>
          <Avatar name={user.display_name} size={72} />
          <Text variant="section" align="center" style={{ marginTop: 8 }}>
            {user.display_name}
          </Text>
          <Text color="textSecondary" align="center">
            {user.email}
          </Text>
        </View>
        <VerifyEmailBanner />
        <RowGroup>
          <ListRow icon={User} label="Change name" onPress={() => setOpenSheet('name')} />
          <ListRow
            icon={KeyRound}
            label={user.has_password ? 'Change password' : 'Set a password'}
            onPress={() => setOpenSheet('password')}
          />
          <ListRow icon={RefreshCw} label="Sync status and storage" onPress={openSyncStatus} />
        </RowGroup>
        <RowGroup>
          <ListRow icon={LogOut} label="Sign out" trailing={null} onPress={() => setOpenSheet('sign-out')} />
          <ListRow icon={Trash} label="Delete account" isDestructive onPress={() => setOpenSheet('delete')} />
        </RowGroup>
        <LegalLinks />
      </ScrollContent>
      {openSheet === 'name' && <NameSheet initialValue={user.display_name} onClose={closeSheet} />}
      {openSheet === 'password' && <ChangePasswordSheet onClose={closeSheet} />}
      {openSheet === 'delete' && <DeleteAccountSheet unsentCount={unsentCount} onClose={closeSheet} />}
      {openSheet === 'sign-out' && (
        <ConfirmSheet
          title={unsentCount > 0 ? `Sign out with ${formatCount(unsentCount, 'unsent item')}?` : 'Sign out?'}
          message={
            unsentCount > 0
              ? `Your work stays on this phone, but your team won’t get it until you sign in here again as ${user.email}.`
              : 'You’ll need a connection to sign in again.'
          }
          confirmLabel={unsentCount > 0 ? 'Sign out anyway' : 'Sign out'}
          isDestructive={unsentCount > 0}
          onConfirm={signOut}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
