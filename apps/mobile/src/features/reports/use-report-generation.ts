import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../services/context';
import { FONT_ASSETS } from '../../ui/fonts';
import { useUnits } from '../measurements/use-units';
import { useProject } from '../projects/project-context';
import { useKeepAwake } from '../shell/use-keep-awake';
import { useRecords, useWorkspace } from '../workspaces/workspace-context';
import { generateReportPdf } from './document/generate-report-pdf';
import { getPaperSize } from './document/page-layout';
import type { ReportModel } from './document/report-model';
import { createPhotoSource } from './photo-source';
import { useReportImagery } from './use-report-imagery';

interface SavedReport {
  reportId: string;
  /** Photos that the PDF shows as a notice, because their file was not available. */
  missingPhotoCount: number;
}

interface ReportGeneration {
  /** From 0 to 100, or null while nothing is generated. */
  percent: number | null;
  /** Prints the PDF and saves it as a report. */
  generateReport: (model: ReportModel, text: { title: string; summary: string }) => Promise<SavedReport>;
  cancelGeneration: () => void;
}

export function useReportGeneration(): ReportGeneration {
  const { files, images, print, documents, locale, createUuid } = useServices();
  const { client, workspace, getMemberName } = useWorkspace();
  const { project } = useProject();
  const memberships = useRecords('memberships') ?? [];
  const loadImagery = useReportImagery();
  const [units] = useUnits();
  const [percent, setPercent] = useState<number | null>(null);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);
  useKeepAwake(percent !== null);

  const saveReport: ReportGeneration['generateReport'] = async (model, text) => {
    const { signal } = (controllerRef.current = new AbortController());
    const reportId = createUuid();
    const outputUri = `${files.cacheDirectory}${reportId}.pdf`;
    const { getPhotoUri, missingPhotoIds } = createPhotoSource(client);
    const { pageCount, photoFailures } = await generateReportPdf({
      model,
      details: {
        ...text,
        project,
        workspace,
        memberships,
        units,
        authorName: getMemberName(client.api.userId),
        paperSize: getPaperSize(locale.regionCode),
      },
      fonts: {
        400: await documents.readFont(FONT_ASSETS.Inter_400Regular),
        600: await documents.readFont(FONT_ASSETS.Inter_600SemiBold),
        700: await documents.readFont(FONT_ASSETS.Inter_700Bold),
      },
      imagery: await loadImagery(signal),
      onProgress: (fraction) => setPercent(Math.floor(fraction * 100)),
      outputUri,
      files,
      images,
      print,
      getPhotoUri,
      signal,
    });
    const fields = {
      ...text,
      project_id: project.id,
      filters: model.filters,
      manifest: model.manifest,
      page_count: pageCount,
    };
    await client.saveMedia({ table: 'reports', operation: 'create', id: reportId, fields, sourceUri: outputUri });
    return {
      reportId,
      missingPhotoCount: new Set([...missingPhotoIds, ...photoFailures.map(({ photoId }) => photoId)]).size,
    };
  };

  return {
    percent,
    cancelGeneration: () => controllerRef.current?.abort(),
    generateReport(model, text) {
      setPercent(0);
      return saveReport(model, text).finally(() => setPercent(null));
    },
  };
}
