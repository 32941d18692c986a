import type { Role } from '@site-inspection/domain/permissions';
import type { LinkedPhoto } from '@site-inspection/domain/project-content';
import { type Issue, ISSUE_STATUSES, type IssueStatus } from '@site-inspection/domain/records/issue';
import type { Markup } from '@site-inspection/domain/records/markup';
import { isOpenStatus, listNextStatuses } from '@site-inspection/domain/status-transitions';
import type { RecordChange } from '../../sync/record-change';
import { buildLinkChange, buildUnlinkChange } from '../issues/photo-links';
import type { Step, Verdict } from './reinspection-state';

/**
 * Returns the photo to frame against: the "before" photo that the next "after" photo pairs with, else the first with
 * no stage, preferring markup.
 */
export function findEarlierPhoto(links: readonly LinkedPhoto[], markups: readonly Markup[]): LinkedPhoto | undefined {
  const beforeLinks = links.filter(({ link }) => link.comparison_stage === 'before');
  const unstagedLinks = links.filter(({ link }) => link.comparison_stage === null);
  const hasMarkup = ({ photo }: LinkedPhoto): boolean =>
    markups.some((markup) => markup.photo_id === photo.id && markup.shapes.length > 0);
  const afterCount = links.filter(({ link }) => link.comparison_stage === 'after').length;
  return beforeLinks[afterCount] ?? beforeLinks.at(-1) ?? unstagedLinks.find(hasMarkup) ?? unstagedLinks[0];
}

/** Makes the earlier and the new photo a pair. A photo that the new one retakes stays only in the gallery. */
export function listPhotoChanges(
  issue: Issue,
  step: Step,
  earlierPhoto: LinkedPhoto | undefined,
  photoId: string,
): RecordChange[] {
  const parents = { project_id: issue.project_id, issue_id: issue.id };
  const changes = [buildLinkChange({ ...parents, photo_id: photoId, comparison_stage: 'after' })];
  if (earlierPhoto?.link.comparison_stage === null)
    changes.push(buildLinkChange({ ...parents, photo_id: earlierPhoto.photo.id, comparison_stage: 'before' }));
  if (step.photoId) changes.push(buildUnlinkChange(issue.id, step.photoId));
  return changes;
}

/** Returns the statuses that `verdict` takes the issue through, as far as `role` allows. */
export function listVerdictStatuses(
  verdict: Verdict,
  initialStatus: IssueStatus,
  currentStatus: IssueStatus,
  role: Role,
): IssueStatus[] {
  if (verdict === 'not_fixed') {
    if (!listNextStatuses(currentStatus, role).includes('open')) return [];
    return initialStatus === 'in_progress' ? ['open', 'in_progress'] : ['open'];
  }
  const targetStatus = isOpenStatus(initialStatus) ? 'resolved' : 'closed';
  return ISSUE_STATUSES.slice(ISSUE_STATUSES.indexOf(currentStatus) + 1, ISSUE_STATUSES.indexOf(targetStatus) + 1);
}
