import { randomUUID } from 'node:crypto';
import { deriveIssuePhotoId, deriveMarkupId, deriveRecordId } from '@site-inspection/domain/derived-ids';
import {
  type CreateFields,
  type Operation,
  type WritableTable,
  writableTableSchema,
} from '@site-inspection/domain/tables';
import { SITE_CENTER, uploadFile } from './record-factories';
import { pushMutations, type TestMutation } from './sync-requests';
import { createJpeg } from './test-images';
import type { TestMember } from './test-users';

/** The id of one record in each writable table. All belong to one project. */
export type RecordIds = Record<WritableTable, string>;

const UPDATE_FIELDS = {
  projects: { name: 'Edited' },
  phases: { name: 'Edited' },
  photos: { caption: 'Edited' },
  markups: { removed_shape_ids: ['arrow'] },
  issues: { title: 'Edited' },
  issue_photos: { comparison_stage: 'before' },
  comments: {},
  measurements: { label: 'Edited' },
  reports: { title: 'Edited' },
};

/** Creates a project with one record in each writable table, and uploads the photo's file. */
export async function createRecordSet(member: TestMember): Promise<RecordIds> {
  const photoId = randomUUID();
  const issueId = randomUUID();
  const ids: RecordIds = {
    projects: randomUUID(),
    phases: randomUUID(),
    photos: photoId,
    markups: deriveMarkupId(photoId),
    issues: issueId,
    issue_photos: deriveIssuePhotoId(issueId, photoId),
    comments: randomUUID(),
    measurements: randomUUID(),
    reports: randomUUID(),
  };
  const mutations = writableTableSchema.options.map((table) => ({
    ...buildMutation(table, 'create', ids),
    record_id: ids[table],
  }));
  const [rejection] = await pushMutations(member, mutations);
  if (rejection) throw new Error(`create in ${rejection.table_name} was rejected: ${rejection.message}`);
  await uploadFile(member, 'photos', photoId, await createJpeg()).expect(200);
  return ids;
}

/** Returns a valid mutation: an update or a delete of the record in `ids`, or a create below the parents in `ids`. */
export function buildMutation(table: WritableTable, operation: Operation, ids: RecordIds): TestMutation {
  if (operation === 'delete') return { table, operation, record_id: ids[table] };
  if (operation === 'update') return { table, operation, record_id: ids[table], fields: UPDATE_FIELDS[table] };
  const fields = buildCreateFields(ids)[table];
  return { table, operation, record_id: deriveRecordId(table, fields) ?? randomUUID(), fields };
}

function buildCreateFields(ids: RecordIds): { [Table in WritableTable]: CreateFields<Table> } {
  const { projects: project_id, phases: phase_id, photos: photo_id, issues: issue_id } = ids;
  const { lat, lng } = SITE_CENTER;
  return {
    projects: { name: 'Dock Repair', center_lat: lat, center_lng: lng },
    phases: { project_id, name: 'Demolition', order: 0 },
    photos: { project_id, phase_id, taken_at: Date.now(), width: 800, height: 600 },
    markups: { photo_id },
    issues: { project_id, phase_id, title: 'Cracked slab', lat, lng },
    issue_photos: { issue_id, photo_id },
    comments: { issue_id, body: 'Still leaking' },
    measurements: {
      project_id,
      issue_id,
      kind: 'distance',
      points: [
        [lat, lng],
        [lat + 0.001, lng],
      ],
    },
    reports: { project_id, title: 'Weekly report' },
  };
}
