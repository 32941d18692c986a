import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Avatar } from '../../ui/avatar';
import { Touchable } from '../../ui/touchable';
import { useAccount } from './account-context';

export function AccountButton(): ReactNode {
  const { user } = useAccount();
  return (
    <Touchable aria-label="Account" hitSlop={6} onPress={() => router.navigate('/account')}>
      <Avatar name={user.display_name} size={38} />
    </Touchable>
  );
}
