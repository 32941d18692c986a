import { sanitizeFileName } from '@site-inspection/domain/file-names';
import { formatByteCount, formatCount } from '@site-inspection/domain/format-text';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useServices } from '../../services/context';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { ErrorText } from '../../ui/text-field';
import { useAction } from '../../ui/use-action';
import { useKeepAwake } from '../shell/use-keep-awake';
import { useRecords, useWorkspace } from '../workspaces/workspace-context';
import { useProject } from './project-context';

/** Downloads the project's ZIP from the server and shares it. Closing the sheet cancels the download. */
export function ExportSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { files, share } = useServices();
  const { client } = useWorkspace();
  const { project } = useProject();
  const filter = { project_id: project.id };
  const records = [...(useRecords('photos', filter) ?? []), ...(useRecords('reports', filter) ?? [])];
  const byteCount = records.reduce((sum, record) => sum + (record.byte_count ?? 0), 0);
  const missingCount = records.filter((record) => record.sha256 === null).length;
  const [storageMessage, setStorageMessage] = useState<string | null>(null);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const download = useAction(
    async () => {
      // Sharing makes a second copy of the file.
      const hasSpace = (await files.getFreeByteCount()) > 2 * byteCount;
      setStorageMessage(
        hasSpace ? null : `This phone needs ${formatByteCount(2 * byteCount)} of free space for the export.`,
      );
      if (!hasSpace) return;
      controllerRef.current = new AbortController();
      const uri = `${files.cacheDirectory}export.zip`;
      try {
        await client.syncNow();
        await client.api.downloadFile(`/projects/${project.id}/export`, uri, { signal: controllerRef.current.signal });
        await share.shareFiles([{ uri, fileName: `${sanitizeFileName(project.name)}.zip` }], 'application/zip');
      } finally {
        await files.deleteFile(uri);
      }
      onClose();
    },
    { errorDisplay: 'inline' },
  );
  useKeepAwake(download.isRunning);

  return (
    <Sheet
      title="Export project"
      message="One ZIP file with the original photos, markup, reports, issues, history and measurements, and checksums that show if anything is changed later."
      ignoresOutsideTap={download.isRunning}
      onClose={onClose}
      footer={
        <Button
          label={download.isRunning ? 'Downloading…' : `Export · about ${formatByteCount(Math.max(1, byteCount))}`}
          isBusy={download.isRunning}
          onPress={download.run}
        />
      }
    >
      {missingCount > 0 && (
        <Banner
          icon={CloudUpload}
          tone="warning"
          title={`${formatCount(missingCount, 'file')} not uploaded yet`}
          detail="the export will have only the details"
        />
      )}
      <ErrorText message={storageMessage ?? download.errorMessage} />
    </Sheet>
  );
}
