import { isOverdue } from '@site-inspection/domain/issue-urgency';
import type { Issue } from '@site-inspection/domain/records/issue';
import type { Report } from '@site-inspection/domain/records/report';
import { isOpenStatus } from '@site-inspection/domain/status-transitions';

export const PROGRESS_GROUPS = ['new', 'fixed', 'reopened', 'overdue'] as const;

export type ProgressGroup = (typeof PROGRESS_GROUPS)[number];
export type BaselineReport = Pick<Report, 'id' | 'title' | 'created_at' | 'manifest'>;

export interface ReportProgress {
  baseline: BaselineReport;
  /** An issue can be in two groups, such as new and overdue. */
  groups: Record<ProgressGroup, Issue[]>;
}

export function compareWithBaseline(issues: readonly Issue[], baseline: BaselineReport, today: string): ReportProgress {
  const baselineStatuses = baseline.manifest.issue_statuses;

  function wasFixed(issue: Issue): boolean {
    const status = baselineStatuses[issue.id];
    return status !== undefined && !isOpenStatus(status);
  }

  return {
    baseline,
    groups: {
      new: issues.filter((issue) => baselineStatuses[issue.id] === undefined),
      fixed: issues.filter((issue) => !wasFixed(issue) && !isOpenStatus(issue.status)),
      reopened: issues.filter((issue) => wasFixed(issue) && isOpenStatus(issue.status)),
      overdue: issues.filter((issue) => isOverdue(issue, today)),
    },
  };
}
