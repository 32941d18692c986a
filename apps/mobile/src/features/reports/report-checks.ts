import { formatCaptureTime } from '@site-inspection/domain/dates';
import { formatCount } from '@site-inspection/domain/format-text';
import { groupLinksByIssue, type ProjectContent } from '@site-inspection/domain/project-content';
import type { Issue } from '@site-inspection/domain/records/issue';
import type { Photo } from '@site-inspection/domain/records/photo';
import { isOpenStatus } from '@site-inspection/domain/status-transitions';
import { formatIssueName } from '../issues/issue-text';

export interface ReportCheck {
  kind: 'no-photo' | 'no-assignee' | 'unconfirmed-number' | 'absent-photo';
  title: string;
  /** `path` is the item's route below the project. */
  items: { path: string; label: string }[];
}

/** Returns what the author may want to fix about the report's `issues` before generating it. */
export function listReportChecks(
  content: ProjectContent,
  issues: readonly Issue[],
  absentPhotos: readonly Photo[],
): ReportCheck[] {
  const linksByIssueId = groupLinksByIssue(content);
  function checkIssues(
    kind: ReportCheck['kind'],
    singular: string,
    plural: string,
    isFailing: (issue: Issue) => boolean,
  ): ReportCheck {
    const items = issues
      .filter(isFailing)
      .map((issue) => ({ path: `issue/${issue.id}`, label: formatIssueName(issue) }));
    return { kind, items, title: formatCount(items.length, singular, plural) };
  }
  const checks: ReportCheck[] = [
    checkIssues('no-photo', 'issue has no photo', 'issues have no photo', (issue) => !linksByIssueId.has(issue.id)),
    checkIssues(
      'no-assignee',
      'open issue has no assignee',
      'open issues have no assignee',
      (issue) => isOpenStatus(issue.status) && issue.assignee_id === null,
    ),
    checkIssues(
      'unconfirmed-number',
      'issue number may change after sync',
      'issue numbers may change after sync',
      (issue) => issue.sync_version === 0,
    ),
    {
      kind: 'absent-photo',
      title: formatCount(absentPhotos.length, 'photo isn’t on this phone', 'photos aren’t on this phone'),
      items: absentPhotos.map((photo) => ({
        path: `photo/${photo.id}`,
        label: photo.caption || formatCaptureTime(photo),
      })),
    },
  ];
  return checks.filter((check) => check.items.length > 0);
}
