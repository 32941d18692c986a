import type { Report } from '@site-inspection/domain/records/report';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Banner } from '../../ui/banner';
import { openSyncStatus } from '../sync-status/sync-banner';
import { useWorkspace } from '../workspaces/workspace-context';

/** Renders nothing once the server has the PDF. */
export function ReportUploadBanner({ report }: { report: Report }): ReactNode {
  const { uploadQueue } = useWorkspace().client;
  const fraction = useStore(uploadQueue.activity, (activity) => activity.progressById[report.id]);
  if (report.file_url !== null) return null;
  const title = fraction === undefined ? 'Not uploaded yet' : `Uploading ${Math.round(fraction * 100)}%`;
  return (
    <Banner icon={CloudUpload} title={title} detail="a link waits for the PDF to upload" onPress={openSyncStatus} />
  );
}
