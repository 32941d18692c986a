import { deriveIssuePhotoId } from '@site-inspection/domain/derived-ids';
import type { Issue } from '@site-inspection/domain/records/issue';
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

export function buildUnlinkChange(issueId: string, photoId: string): RecordChange {
  return { table: 'issue_photos', operation: 'delete', id: deriveIssuePhotoId(issueId, photoId) };
}

/** Returns the changes that turn the links of `issue` to `previousIds` into links to `photoIds`. */
export function listLinkChanges(
  issue: Issue,
  previousIds: readonly string[],
  photoIds: readonly string[],
): RecordChange[] {
  const addedIds = photoIds.filter((id) => !previousIds.includes(id));
  const removedIds = previousIds.filter((id) => !photoIds.includes(id));
  return [
    ...addedIds.map((photo_id) => buildLinkChange({ project_id: issue.project_id, issue_id: issue.id, photo_id })),
    ...removedIds.map((photoId) => buildUnlinkChange(issue.id, photoId)),
  ];
}
