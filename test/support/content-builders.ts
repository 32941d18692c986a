import { randomUUID } from 'node:crypto';
import type { ProjectContent } from '@site-inspection/domain/project-content';
import { buildRecord, parseWriteFields } from '@site-inspection/domain/record-writes';
import { type Issue, issueSchema } from '@site-inspection/domain/records/issue';
import { type IssuePhoto, issuePhotoSchema } from '@site-inspection/domain/records/issue-photo';
import { type Markup, markupSchema, type Shape } from '@site-inspection/domain/records/markup';
import { type Measurement, measurementSchema } from '@site-inspection/domain/records/measurement';
import { type Photo, photoSchema } from '@site-inspection/domain/records/photo';
import { type Phase, phaseSchema } from '@site-inspection/domain/records/project';
import { type Report, reportSchema } from '@site-inspection/domain/records/report';
import type { WritableTable } from '@site-inspection/domain/tables';

// These builders return records in memory, with no server.

export const AUTHOR_ID = randomUUID();
export const SITE_POSITION = { lat: 33.756, lng: -118.213 };
/** The date on which every record was created, unless a test overrides it. */
export const TODAY = '2027-01-09';

const PROJECT_ID = randomUUID();
const CREATED_AT = new Date(`${TODAY}T12:00`).getTime();

export function buildContent(content: Partial<ProjectContent> = {}): ProjectContent {
  return { phases: [], photos: [], markups: [], issues: [], issuePhotos: [], measurements: [], ...content };
}

export function buildPhase(name: string, order = 0): Phase {
  return phaseSchema.parse(buildRow('phases', { name, order }));
}

export function buildIssue(fields: Partial<Issue> = {}): Issue {
  return issueSchema.parse({
    ...buildRow('issues', { number: 1, title: 'Cracked slab', ...SITE_POSITION }),
    ...fields,
  });
}

export function buildPhoto(fields: Partial<Photo> = {}): Photo {
  const defaults = { taken_at: Date.parse(`${TODAY}T09:14Z`), width: 800, height: 600, ...SITE_POSITION };
  return photoSchema.parse({ ...buildRow('photos', defaults), ...fields });
}

export function buildPhotos(count: number, fields: Partial<Photo> = {}): Photo[] {
  return Array.from({ length: count }, () => buildPhoto(fields));
}

export function buildIssuePhoto(issue: Issue, photo: Photo, stage: IssuePhoto['comparison_stage'] = null): IssuePhoto {
  return issuePhotoSchema.parse(
    buildRow('issue_photos', { issue_id: issue.id, photo_id: photo.id, comparison_stage: stage }),
  );
}

export function buildMarkup(photo: Photo, shapes: Shape[]): Markup {
  return markupSchema.parse(buildRow('markups', { photo_id: photo.id, shapes }));
}

/** A distance of 55.60 m. */
export function buildMeasurement(fields: Partial<Measurement> = {}): Measurement {
  const points = [
    [33.756, -118.213],
    [33.7565, -118.213],
  ];
  return measurementSchema.parse({ ...buildRow('measurements', { kind: 'distance', points }), ...fields });
}

/** A report that was generated when `issues` had their present statuses. */
export function buildBaselineReport(issues: readonly Issue[]): Report {
  const manifest = { issue_statuses: Object.fromEntries(issues.map((issue) => [issue.id, issue.status])) };
  return reportSchema.parse(buildRow('reports', { title: 'First walk', manifest }));
}

function buildRow(table: WritableTable, fields: object): object {
  const origin = { id: randomUUID(), workspaceId: randomUUID(), userId: AUTHOR_ID, time: CREATED_AT };
  return buildRecord(table, parseWriteFields(table, 'create', { project_id: PROJECT_ID, ...fields }), origin);
}
