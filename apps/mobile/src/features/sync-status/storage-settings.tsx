import { formatByteCount } from '@site-inspection/domain/format-text';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Wifi from 'lucide-react-native/icons/wifi';
import { type ReactNode, useEffect, useState } from 'react';
import { useServices } from '../../services/context';
import { WIFI_ONLY_PREFERENCE } from '../../sync/account-client';
import { freeUpSpace, getRemovableByteCount } from '../../sync/free-up-space';
import { RowGroup } from '../../ui/card';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { ListRow, SwitchRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { useAccount, usePreference } from '../auth/account-context';
import { useUnsentCounts, useWorkspaceSum } from './use-unsent-work';

export function StorageSettings(): ReactNode {
  const { monitoring } = useServices();
  const { account } = useAccount();
  const [isWifiOnly, setIsWifiOnly] = usePreference(WIFI_ONLY_PREFERENCE);
  const [isConfirming, setIsConfirming] = useState(false);
  const [byteCount, setByteCount] = useState(0);
  // An original becomes removable when its upload has finished and a pull has delivered its hash, in either order.
  const { pendingCount } = useUnsentCounts();
  const cursorSum = useWorkspaceSum((state) => state.cursor.last_pulled_at);

  useEffect(() => {
    Promise.all(account.listWorkspaces().map(({ client }) => getRemovableByteCount(client)))
      .then((byteCounts) => setByteCount(byteCounts.reduce((sum, count) => sum + count, 0)))
      .catch(monitoring.reportError);
  }, [account, monitoring, pendingCount, cursorSum, isConfirming]);

  function changeWifiOnly(isOn: boolean): void {
    setIsWifiOnly(isOn);
    void account.syncAll();
  }

  return (
    <Section title="Data and storage">
      <RowGroup>
        <SwitchRow
          icon={Wifi}
          label="Upload on Wi-Fi only"
          description="Photos and reports wait for Wi-Fi. Issues and comments still sync."
          isOn={isWifiOnly}
          onChange={changeWifiOnly}
        />
        <ListRow
          icon={HardDrive}
          label="Free up space"
          description={
            byteCount > 0
              ? `${formatByteCount(byteCount)} of originals are safe on the server`
              : 'No uploaded originals are on this phone'
          }
          disabled={byteCount === 0}
          onPress={() => setIsConfirming(true)}
        />
      </RowGroup>
      {isConfirming && (
        <ConfirmSheet
          title={`Free up ${formatByteCount(byteCount)}?`}
          message="Originals that the server has confirmed are removed from this phone. Smaller copies of your photos stay, so the gallery and new reports still work offline."
          confirmLabel="Remove from this phone"
          isDestructive={false}
          onConfirm={() => Promise.all(account.listWorkspaces().map(({ client }) => freeUpSpace(client)))}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Section>
  );
}
