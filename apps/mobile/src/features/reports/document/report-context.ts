import { groupByKey, indexById } from '@site-inspection/domain/collections';
import { NO_PHASE_LABEL } from '@site-inspection/domain/labels';
import { groupLinksByIssue, type LinkedPhoto } from '@site-inspection/domain/project-content';
import type { Shape } from '@site-inspection/domain/records/markup';
import type { Measurement } from '@site-inspection/domain/records/measurement';
import type { Project } from '@site-inspection/domain/records/project';
import type { Membership, Workspace } from '@site-inspection/domain/records/workspace';
import type { UnitPreference } from '@site-inspection/domain/units';
import type { PaperSize } from './page-layout';
import type { ReportMaps } from './report-maps';
import type { ReportModel } from './report-model';

/** What a report prints besides its content, and in which format. */
export interface ReportDetails {
  title: string;
  summary: string;
  authorName: string;
  project: Pick<Project, 'name' | 'address' | 'client_name' | 'center_lat' | 'center_lng'>;
  workspace: Pick<Workspace, 'name' | 'company_details' | 'logo_data_uri'>;
  memberships: readonly Pick<Membership, 'user_id' | 'display_name'>[];
  units: UnitPreference;
  paperSize: PaperSize;
}

interface ReportSources {
  model: ReportModel;
  details: ReportDetails;
  maps: ReportMaps;
  /** Has no entry for a photo that is not on this phone. */
  photoUris: ReadonlyMap<string, string>;
}

/** What every section of the document reads. */
export interface ReportContext extends ReportSources {
  getMemberName: (userId: string) => string;
  getPhaseName: (phaseId: string | null) => string;
  listShapes: (photoId: string) => Shape[];
  listIssueLinks: (issueId: string) => LinkedPhoto[];
  listIssueMeasurements: (issueId: string) => Measurement[];
}

export function createReportContext(sources: ReportSources): ReportContext {
  const { content } = sources.model;
  const namesByUserId = new Map(sources.details.memberships.map((member) => [member.user_id, member.display_name]));
  const phasesById = indexById(content.phases);
  const shapesByPhotoId = new Map(content.markups.map((markup) => [markup.photo_id, markup.shapes]));
  const linksByIssueId = groupLinksByIssue(content);
  const measurementsByIssueId = groupByKey(content.measurements, (measurement) => measurement.issue_id);
  return {
    ...sources,
    getMemberName: (userId) => namesByUserId.get(userId) ?? 'Former member',
    getPhaseName: (phaseId) => phasesById.get(phaseId ?? '')?.name ?? NO_PHASE_LABEL,
    listShapes: (photoId) => shapesByPhotoId.get(photoId) ?? [],
    listIssueLinks: (issueId) => linksByIssueId.get(issueId) ?? [],
    listIssueMeasurements: (issueId) => measurementsByIssueId.get(issueId) ?? [],
  };
}
