import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import type { ProjectContent } from '@site-inspection/domain/project-content';
import { type ReportFilters, reportFiltersSchema } from '@site-inspection/domain/records/report';
import { METRIC_UNITS } from '@site-inspection/domain/units';
import type { ReportFonts } from '@site-inspection/mobile/src/features/reports/document/html/stylesheet';
import type { ReportDetails } from '@site-inspection/mobile/src/features/reports/document/report-context';
import {
  buildReportModel,
  type ReportModel,
  type ReportModelInput,
} from '@site-inspection/mobile/src/features/reports/document/report-model';
import { AUTHOR_ID, buildContent, SITE_POSITION, TODAY } from './content-builders';

export const REPORT_DETAILS: ReportDetails = {
  title: 'Weekly walk',
  summary: '',
  authorName: 'Mia Kim',
  project: {
    name: 'Dock Repair',
    address: 'Pier E, Long Beach',
    client_name: 'Harbor Engineering',
    center_lat: SITE_POSITION.lat,
    center_lng: SITE_POSITION.lng,
  },
  workspace: { name: 'North Yard', company_details: '120 Harbor Plaza', logo_data_uri: null },
  memberships: [{ user_id: AUTHOR_ID, display_name: 'Mia Kim' }],
  units: METRIC_UNITS,
  paperSize: 'a4',
};

/** Without `filters`, the model includes all of `content`. */
export function buildModel(
  content: Partial<ProjectContent>,
  filters: Partial<ReportFilters> = {},
  input: Partial<ReportModelInput> = {},
): ReportModel {
  const allPhases = { phase_ids: content.phases?.map((phase) => phase.id), include_null_phase: true };
  return buildReportModel({
    content: buildContent(content),
    filters: reportFiltersSchema.parse({ ...allPhases, ...filters }),
    today: TODAY,
    ...input,
  });
}

export async function readReportFonts(): Promise<ReportFonts> {
  return { 400: await readFont('400Regular'), 600: await readFont('600SemiBold'), 700: await readFont('700Bold') };
}

function readFont(variant: string): Promise<string> {
  return readFile(
    createRequire(import.meta.url).resolve(`@expo-google-fonts/inter/${variant}/Inter_${variant}.ttf`),
    'base64',
  );
}
