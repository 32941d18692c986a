import type { ErrorCode } from '@site-inspection/domain/errors';
import type { Report } from '@site-inspection/domain/records/report';
import { useEffect, useEffectEvent, useState } from 'react';
import { classifyFailure } from '../../sync/workspace-state';
import { useIsOnline } from '../shell/runtime-context';
import { useWorkspace } from '../workspaces/workspace-context';

export interface ReportFile {
  uri: string | null;
  errorCode: ErrorCode | null;
  downloadedFraction: number;
  loadFile: () => Promise<void>;
}

/** Provides the PDF as a local file. A teammate's report is downloaded once. */
export function useReportFile(report: Report): ReportFile {
  const { client } = useWorkspace();
  const isOnline = useIsOnline();
  const [result, setResult] = useState<Pick<ReportFile, 'uri' | 'errorCode'>>({ uri: null, errorCode: null });
  const [downloadedFraction, onProgress] = useState(0);

  function loadFile(): Promise<void> {
    return client.media.getReportUri(report, { onProgress }).then(
      (uri) => setResult({ uri, errorCode: null }),
      (error: unknown) => setResult({ uri: null, errorCode: classifyFailure(client, error) }),
    );
  }

  const handleAvailabilityChange = useEffectEvent(loadFile);
  useEffect(() => void handleAvailabilityChange(), [report.id, report.file_url, isOnline]);
  return { ...result, downloadedFraction, loadFile };
}
