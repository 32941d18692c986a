import { SCREEN_MARGIN } from '@site-inspection/design/tokens';
import { formatByteCount } from '@site-inspection/domain/format-text';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Download from 'lucide-react-native/icons/download';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../ui/button';
import { RowGroup } from '../../ui/card';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { ERROR_MESSAGES } from '../../ui/error-messages';
import type { IconComponent } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { ProgressBar } from '../../ui/progress';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { ErrorText } from '../../ui/text-field';
import { useAction } from '../../ui/use-action';
import { useIsOnline } from '../shell/runtime-context';
import { TileRadiusField } from './tile-radius-field';
import { type TilePackStatus, useTilePack, useTilePackStore } from './use-tile-pack';

const STATUS_ROWS: Record<TilePackStatus, { icon: IconComponent; label: string; description: string }> = {
  loading: { icon: Download, label: 'Checking this phone', description: 'Looking for saved imagery.' },
  absent: {
    icon: CloudOff,
    label: 'Not on this phone',
    description: 'With no signal, pins and measurements show on a grey grid.',
  },
  downloading: { icon: Download, label: 'Downloading', description: 'You can keep working meanwhile.' },
  partial: { icon: CirclePause, label: 'Partly downloaded', description: 'The download continues where it stopped.' },
  ready: { icon: CircleCheck, label: 'On this phone', description: 'The map and its reports work with no signal.' },
  unavailable: {
    icon: ImageOff,
    label: 'No imagery for this site',
    description: 'Check the site center in the project’s settings.',
  },
};
const DOWNLOAD_LABELS = {
  absent: 'Download',
  partial: 'Resume download',
  ready: 'Check for updates',
  unavailable: 'Try again',
};

export function TilePackSheet({ onClose }: { onClose: () => void }): ReactNode {
  const pack = useTilePackStore();
  const { status, imagery } = useTilePack();
  const { progress, byteCount, errorCode } = useStore(pack.store);
  const isOnline = useIsOnline();
  const [isRemoving, setIsRemoving] = useState(false);
  const command = useAction((runCommand: () => Promise<void>) => runCommand(), { errorDisplay: 'inline' });
  const storedByteCount = progress?.byteCount ?? byteCount;
  const downloadErrorCode = isOnline ? errorCode : 'network_unavailable';
  const isErrorRelevant = downloadErrorCode !== null && (isOnline || status !== 'ready');

  const buttons = (
    <>
      <ErrorText message={command.errorMessage ?? (isErrorRelevant ? ERROR_MESSAGES[downloadErrorCode] : null)} />
      {status === 'downloading' && (
        <Button label="Pause" variant="secondary" onPress={() => command.run(() => pack.pauseDownload())} />
      )}
      {status !== 'downloading' && status !== 'loading' && (
        <Button
          label={DOWNLOAD_LABELS[status]}
          variant={status === 'ready' ? 'secondary' : 'primary'}
          isDisabled={!isOnline}
          onPress={() => command.run(() => pack.requestDownload())}
        />
      )}
      {(status === 'ready' || status === 'partial') && (
        <Button label="Remove from this phone" variant="danger" onPress={() => setIsRemoving(true)} />
      )}
    </>
  );
  return (
    <Sheet title="Offline map" onClose={onClose} footer={buttons}>
      <RowGroup>
        <ListRow
          {...STATUS_ROWS[status]}
          trailing={
            progress && (
              <Text weight={600} isTabular>
                {Math.round(progress.fraction * 100)}%
              </Text>
            )
          }
        />
        {progress && (
          <View style={{ padding: SCREEN_MARGIN }}>
            <ProgressBar label="Map download" fraction={progress.fraction} />
          </View>
        )}
        {storedByteCount > 0 && <ListRow icon={HardDrive} label="Size" value={formatByteCount(storedByteCount)} />}
      </RowGroup>
      <TileRadiusField />
      {imagery && (
        <Text variant="caption" color="textSecondary">
          {imagery.attribution}
        </Text>
      )}
      {isRemoving && (
        <ConfirmSheet
          title="Remove this project’s offline map?"
          message="Issues, photos and measurements stay. The map won’t download again until you ask for it."
          confirmLabel="Remove map"
          onConfirm={() => pack.removePack()}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </Sheet>
  );
}
