import { deriveIssuePhotoId } from '@site-inspection/domain/derived-ids';
import type { Role } from '@site-inspection/domain/permissions';
import type { LinkedPhoto } from '@site-inspection/domain/project-content';
import { type Issue, ISSUE_STATUSES, type IssueStatus } from '@site-inspection/domain/records/issue';
import { isOpenStatus, listNextStatuses } from '@site-inspection/domain/status-transitions';
import type { RecordChange } from '../../sync/record-change';
import { buildLinkChange } from '../issues/photo-links';
import type { Verdict, WalkStep } from './walk';

/** Returns the photo to frame against: the issue's latest "before" photo, else its first that has no stage. */
export function findEarlierPhoto(links: readonly LinkedPhoto[]): LinkedPhoto | undefined {
  const beforeLinks = links.filter(({ link }) => link.comparison_stage === 'before');
  return beforeLinks.at(-1) ?? links.find(({ link }) => link.comparison_stage === null);
}

/** Makes the earlier and the new photo a pair. A photo that the new one retakes stays only in the gallery. */
export function listPhotoChanges(
  issue: Issue,
  step: WalkStep,
  earlierPhoto: LinkedPhoto | undefined,
  photoId: string,
): RecordChange[] {
  const parents = { project_id: issue.project_id, issue_id: issue.id };
  const changes = [buildLinkChange({ ...parents, photo_id: photoId, comparison_stage: 'after' })];
  if (earlierPhoto?.link.comparison_stage === null)
    changes.push(buildLinkChange({ ...parents, photo_id: earlierPhoto.photo.id, comparison_stage: 'before' }));
  if (step.photoId)
    changes.push({ table: 'issue_photos', operation: 'delete', id: deriveIssuePhotoId(issue.id, step.photoId) });
  return changes;
}

/** Returns the statuses that `verdict` takes the issue through, as far as `role` allows. */
export function listVerdictStatuses(
  verdict: Verdict,
  initialStatus: IssueStatus,
  currentStatus: IssueStatus,
  role: Role,
): IssueStatus[] {
  if (verdict === 'not_fixed') return listNextStatuses(currentStatus, role).filter((status) => status === 'open');
  const targetStatus = isOpenStatus(initialStatus) ? 'resolved' : 'closed';
  return ISSUE_STATUSES.slice(ISSUE_STATUSES.indexOf(currentStatus) + 1, ISSUE_STATUSES.indexOf(targetStatus) + 1);
}
