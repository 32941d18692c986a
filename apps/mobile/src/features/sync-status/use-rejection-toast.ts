import { useEffect } from 'react';
import { ERROR_MESSAGES } from '../../ui/error-messages';
import { showToast } from '../../ui/toast';
import { useAccount } from '../auth/account-context';
import { openSyncStatus } from './sync-banner';

/** Shows one toast for each sync cycle that rolled back work. The first rejection is the cause of the others. */
export function useRejectionToast(): void {
  const { account } = useAccount();
  useEffect(
    () =>
      account.store.subscribe(({ lastRejection }, previous) => {
        if (!lastRejection || lastRejection === previous.lastRejection) return;
        const code = lastRejection.codes.find((candidate) => candidate !== 'status_conflict');
        if (code) showToast(`Not sent. ${ERROR_MESSAGES[code]}`, { label: 'View', onPress: openSyncStatus });
        else showToast(ERROR_MESSAGES.status_conflict);
      }),
    [account],
  );
}
