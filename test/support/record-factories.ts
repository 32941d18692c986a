import { randomUUID } from 'node:crypto';
import type { MediaTable } from '@site-inspection/domain/api/media';
import { deriveIssuePhotoId } from '@site-inspection/domain/derived-ids';
import type { Issue } from '@site-inspection/domain/records/issue';
import type { IssuePhoto } from '@site-inspection/domain/records/issue-photo';
import type { Measurement } from '@site-inspection/domain/records/measurement';
import type { Photo } from '@site-inspection/domain/records/photo';
import type { Phase, Project } from '@site-inspection/domain/records/project';
import type { Report } from '@site-inspection/domain/records/report';
import type { CreateFields, SyncedRecord, WritableTable } from '@site-inspection/domain/tables';
import type supertest from 'supertest';
import { pullRecord, pushMutations } from './sync-requests';
import { computeSha256, createJpeg } from './test-images';
import { createOwner, type TestMember } from './test-users';

export const SITE_CENTER = { lat: 33.756, lng: -118.213 };
export const REPORT_PDF = Buffer.from('%PDF-1.7\n1 0 obj\n<< /Type /Catalog >>\nendobj\n%%EOF\n');

/** Creates a record through `POST /sync` and returns it as pulled. Throws if the server rejects it. */
export async function createRecord<Table extends WritableTable>(
  member: TestMember,
  table: Table,
  fields: CreateFields<Table>,
  id: string = randomUUID(),
): Promise<SyncedRecord<Table>> {
  const [rejection] = await pushMutations(member, [{ table, operation: 'create', record_id: id, fields }]);
  if (rejection) throw new Error(`create in ${table} was rejected with ${rejection.code}: ${rejection.message}`);
  return pullRecord(member, table, id);
}

export function createProject(member: TestMember, fields: Partial<CreateFields<'projects'>> = {}): Promise<Project> {
  return createRecord(member, 'projects', {
    name: 'Dock Repair',
    center_lat: SITE_CENTER.lat,
    center_lng: SITE_CENTER.lng,
    ...fields,
  });
}

export function createPhase(member: TestMember, project: Project, name = 'Demolition', order = 0): Promise<Phase> {
  return createRecord(member, 'phases', { project_id: project.id, name, order });
}

export function createIssue(
  member: TestMember,
  project: Project,
  fields: Partial<CreateFields<'issues'>> = {},
): Promise<Issue> {
  return createRecord(member, 'issues', { project_id: project.id, title: 'Cracked slab', ...SITE_CENTER, ...fields });
}

/** Creates the row only. */
export function createPhoto(
  member: TestMember,
  project: Project,
  fields: Partial<CreateFields<'photos'>> = {},
): Promise<Photo> {
  return createRecord(member, 'photos', {
    project_id: project.id,
    taken_at: Date.now(),
    width: 800,
    height: 600,
    ...fields,
  });
}

export async function createUploadedPhoto(
  member: TestMember,
  project: Project,
  fields: Partial<CreateFields<'photos'>> = {},
  jpeg?: Buffer,
): Promise<Photo> {
  const photo = await createPhoto(member, project, fields);
  await uploadFile(member, 'photos', photo.id, jpeg ?? (await createJpeg())).expect(200);
  return pullRecord(member, 'photos', photo.id);
}

export function linkPhoto(member: TestMember, issue: Issue, photo: Photo): Promise<IssuePhoto> {
  return createRecord(
    member,
    'issue_photos',
    { issue_id: issue.id, photo_id: photo.id },
    deriveIssuePhotoId(issue.id, photo.id),
  );
}

export function uploadFile(
  member: TestMember,
  table: MediaTable,
  recordId: string,
  bytes: Buffer,
  sha256 = computeSha256(bytes),
): supertest.Test {
  return member.http.post('/media').query({ table, record_id: recordId, sha256 }).attach('file', bytes, 'file');
}

export async function createUploadedReport(
  member: TestMember,
  project: Pick<Project, 'id'>,
  fields: Partial<CreateFields<'reports'>> = {},
): Promise<Report> {
  const report = await createRecord(member, 'reports', { project_id: project.id, title: 'Weekly walk', ...fields });
  await uploadFile(member, 'reports', report.id, REPORT_PDF).expect(200);
  return report;
}

/** Creates the distance "Quay length" of 111.20 m. */
export function createMeasurement(
  member: TestMember,
  project: Project,
  fields: Partial<CreateFields<'measurements'>> = {},
): Promise<Measurement> {
  return createRecord(member, 'measurements', {
    project_id: project.id,
    kind: 'distance',
    label: 'Quay length',
    points: [
      [SITE_CENTER.lat, SITE_CENTER.lng],
      [SITE_CENTER.lat + 0.001, SITE_CENTER.lng],
    ],
    ...fields,
  });
}

/** Creates a free workspace with only its owner and the project "Dock Repair". */
export async function createOwnedProject(server: { url: string }): Promise<{ owner: TestMember; project: Project }> {
  const owner = await createOwner(server);
  return { owner, project: await createProject(owner) };
}
