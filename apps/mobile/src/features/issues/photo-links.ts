import { deriveIssuePhotoId } from '@site-inspection/domain/derived-ids';
import type { IssuePhoto } from '@site-inspection/domain/records/issue-photo';
import type { RecordChange } from '../../sync/record-change';

type LinkFields = Pick<IssuePhoto, 'project_id' | 'issue_id' | 'photo_id'> &
  Partial<Pick<IssuePhoto, 'comparison_stage'>>;

/** Linking a photo that is already linked only updates `comparison_stage`, if that is given. */
export function buildLinkChange(fields: LinkFields): RecordChange {
  return {
    table: 'issue_photos',
    operation: 'create',
    id: deriveIssuePhotoId(fields.issue_id, fields.photo_id),
    fields,
  };
}
