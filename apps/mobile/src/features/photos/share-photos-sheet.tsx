import { sanitizeFileName } from '@site-inspection/domain/file-names';
import { formatCount } from '@site-inspection/domain/format-text';
import type { Photo } from '@site-inspection/domain/records/photo';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';
import { formatExifDateTime } from '../../exif/exif-time';
import { useServices } from '../../services/context';
import type { SharedFile } from '../../services/share';
import { definePreference } from '../../sync/preferences';
import { Button } from '../../ui/button';
import { RowGroup } from '../../ui/card';
import { SwitchRow } from '../../ui/list-row';
import { ProgressBar } from '../../ui/progress';
import { SegmentedControl } from '../../ui/segmented-control';
import { Sheet } from '../../ui/sheet';
import { runAfterSheetCloses } from '../../ui/sheet-host';
import { Text } from '../../ui/text';
import { ErrorText } from '../../ui/text-field';
import { useAction } from '../../ui/use-action';
import { usePreference } from '../auth/account-context';
import { useProject } from '../projects/project-context';
import { useKeepAwake } from '../shell/use-keep-awake';
import { useWorkspace } from '../workspaces/workspace-context';
import { buildStampShape, exportMarkedCopy } from './photo-export';
import { usePhotoIndex } from './use-photo-index';

const STAMP_PREFERENCE = definePreference('share-photo-stamp', z.boolean(), true);

const VERSIONS = [
  { value: 'copy', label: 'Copy with markup' },
  { value: 'original', label: 'Original' },
] as const;

export function SharePhotosSheet({ photos, onClose }: { photos: readonly Photo[]; onClose: () => void }): ReactNode {
  const { share } = useServices();
  const { client } = useWorkspace();
  const { project } = useProject();
  const photoIndex = usePhotoIndex();
  const [version, setVersion] = useState<'copy' | 'original'>('copy');
  const [hasStamp, setHasStamp] = usePreference(STAMP_PREFERENCE);
  const [preparedCount, setPreparedCount] = useState(0);
  const [controller] = useState(() => new AbortController());

  function prepareFile(photo: Photo): Promise<string> {
    if (version === 'original') return client.media.getPhotoUri(photo, 'original');
    const shapes = photoIndex?.shapesByPhotoId.get(photo.id) ?? [];
    return exportMarkedCopy(client, photo, hasStamp ? [...shapes, buildStampShape(photo)] : shapes);
  }

  const sharing = useAction((sharedFiles: SharedFile[]) => share.shareFiles(sharedFiles, 'image/jpeg'));
  const preparation = useAction(
    async () => {
      const sharedFiles: SharedFile[] = [];
      for (const [index, photo] of [...photos].sort((a, b) => a.taken_at - b.taken_at).entries()) {
        setPreparedCount(index);
        const uri = await prepareFile(photo);
        if (controller.signal.aborted) return;
        const suffix = photos.length > 1 ? ` (${index + 1})` : '';
        const time = formatExifDateTime(photo).replaceAll(':', '-');
        sharedFiles.push({
          uri,
          fileName: `${sanitizeFileName(project.name)} ${time}${suffix}${uri.slice(uri.lastIndexOf('.'))}`,
        });
      }
      onClose();
      runAfterSheetCloses(() => sharing.run(sharedFiles));
    },
    { errorDisplay: 'inline' },
  );
  useKeepAwake(preparation.isRunning);

  function cancelSharing(): void {
    controller.abort();
    onClose();
  }

  const footer = (
    <>
      <ErrorText message={preparation.errorMessage} />
      {preparation.isRunning && photos.length > 1 && (
        <ProgressBar label="Preparing photos" fraction={preparedCount / photos.length} />
      )}
      <Button label="Share" isBusy={preparation.isRunning} onPress={preparation.run} />
    </>
  );
  return (
    <Sheet
      title={photos.length === 1 ? 'Share photo' : `Share ${formatCount(photos.length, 'photo')}`}
      ignoresOutsideTap={preparation.isRunning}
      onClose={cancelSharing}
      footer={footer}
    >
      <SegmentedControl options={VERSIONS} value={version} onChange={setVersion} />
      {version === 'copy' ? (
        <RowGroup>
          <SwitchRow
            label="Stamp time and position"
            description="Printed in the bottom corner"
            isOn={hasStamp}
            onChange={setHasStamp}
          />
        </RowGroup>
      ) : (
        <Text color="textSecondary">
          The file exactly as it was saved: no markup, with its time and position inside.
        </Text>
      )}
    </Sheet>
  );
}
