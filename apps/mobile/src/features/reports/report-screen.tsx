import { MEDIA_TYPES } from '@site-inspection/domain/api/media';
import { formatByteCount, formatCount } from '@site-inspection/domain/format-text';
import type { Report } from '@site-inspection/domain/records/report';
import { getReportFileName } from '@site-inspection/domain/report-file-name';
import { router, useLocalSearchParams } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import FileClock from 'lucide-react-native/icons/file-clock';
import FileText from 'lucide-react-native/icons/file-text';
import Link from 'lucide-react-native/icons/link';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useServices } from '../../services/context';
import { Button } from '../../ui/button';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { EmptyState } from '../../ui/empty-state';
import { DeletedScreen, ErrorState } from '../../ui/error-state';
import { goBack } from '../../ui/go-back';
import { Header } from '../../ui/header';
import { IconButton } from '../../ui/icon-button';
import { ProgressBar } from '../../ui/progress';
import { Footer, Screen } from '../../ui/screen';
import { showToast } from '../../ui/toast';
import { useAction } from '../../ui/use-action';
import { useProject } from '../projects/project-context';
import { usePermission, useRecord, useWorkspace } from '../workspaces/workspace-context';
import { type ReportFile, useReportFile } from './use-report-file';

export function ReportScreen(): ReactNode {
  const report = useRecord('reports', useLocalSearchParams<{ reportId: string }>().reportId);
  if (report === null) return <DeletedScreen noun="report" />;
  return report && <ReportPreview report={report} />;
}

function ReportPreview({ report }: { report: Report }): ReactNode {
  const { share } = useServices();
  const { client } = useWorkspace();
  const { project, projectPath } = useProject();
  const canManage = usePermission('manage_projects');
  const file = useReportFile(report);
  const [isDeleting, setIsDeleting] = useState(false);

  const fileName = getReportFileName(report, project);
  const sharing = useAction(async () =>
    share.shareFiles([{ uri: await client.media.getReportUri(report), fileName }], MEDIA_TYPES.reports),
  );
  const saving = useAction(async () => {
    await share.saveFile({ uri: await client.media.getReportUri(report), fileName }, MEDIA_TYPES.reports);
    showToast('PDF saved.');
  });

  async function deleteReport(): Promise<void> {
    await client.writeChanges([{ table: 'reports', operation: 'delete', id: report.id }]);
    goBack();
  }

  const subtitleParts = [
    report.page_count && formatCount(report.page_count, 'page'),
    report.byte_count === null ? 'not uploaded' : formatByteCount(report.byte_count),
  ];
  return (
    <Screen>
      <Header title={report.title} subtitle={subtitleParts.filter(Boolean).join(' · ')}>
        <IconButton icon={Download} label="Save to files" isDisabled={!file.uri} onPress={saving.run} />
        {canManage && <IconButton icon={Trash} label="Delete report" onPress={() => setIsDeleting(true)} />}
      </Header>
      <View style={{ flex: 1 }}>
        <ReportPages file={file} />
      </View>
      <Footer>
        {canManage && (
          <Button
            icon={Link}
            label="Create secure link"
            variant="secondary"
            onPress={() => router.navigate(`${projectPath}/new-link?kind=report&reportId=${report.id}`)}
          />
        )}
        <Button icon={Share} label="Share PDF" isDisabled={!file.uri} onPress={sharing.run} />
      </Footer>
      {isDeleting && (
        <ConfirmSheet
          title={`Delete “${report.title}”?`}
          message="The PDF is removed for everyone, and links stop offering it. Photos and issues are kept."
          confirmLabel="Delete"
          onConfirm={deleteReport}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </Screen>
  );
}

function ReportPages({ file }: { file: ReportFile }): ReactNode {
  const { PdfView } = useServices().documents;
  const [hasViewFailed, setHasViewFailed] = useState(false);
  if (file.errorCode === 'file_missing') {
    return (
      <EmptyState
        icon={FileClock}
        tone="neutral"
        title="Still on its author’s phone"
        message="The PDF opens here as soon as they have signal and it uploads."
      />
    );
  }
  if (file.errorCode) return <ErrorState code={file.errorCode} onRetry={file.loadFile} />;
  if (!file.uri) {
    return (
      <EmptyState icon={FileText} title="Opening the report" message="After this, it also opens with no signal.">
        <ProgressBar label="Download" fraction={file.downloadedFraction} />
      </EmptyState>
    );
  }
  if (!PdfView || hasViewFailed)
    return (
      <EmptyState
        icon={FileText}
        title="The PDF is ready"
        message="This phone can’t show it here. Share it to open it in another app."
      />
    );
  return <PdfView uri={file.uri} onError={() => setHasViewFailed(true)} />;
}
