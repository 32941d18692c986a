/** @jsxImportSource preact */
import { formatDate, getLocalDate } from '@site-inspection/domain/dates';
import type { ReportBlock } from '../report-blocks';
import type { ReportContext } from '../report-context';
import { PROGRESS_GROUPS, type ProgressGroup } from '../report-progress';
import { layOutIssue } from './issues-section';
import { layOutCounts, layOutHeading } from './text-blocks';

const GROUP_LABELS: Record<ProgressGroup, string> = {
  new: 'New',
  fixed: 'Fixed',
  reopened: 'Reopened',
  overdue: 'Overdue',
};

export function layOutProgress(context: ReportContext): ReportBlock[] {
  if (!context.model.progress) return [];
  const { baseline, groups } = context.model.progress;
  const baselineDate = formatDate(getLocalDate(baseline.created_at), 'long');
  const counts = PROGRESS_GROUPS.map((group) => ({
    label: GROUP_LABELS[group],
    value: groups[group].length,
    hasDangerColor: group === 'overdue' && groups[group].length > 0,
  }));
  return [
    layOutHeading(`Progress since ${baselineDate}`, `Compared with the report “${baseline.title}”.`),
    layOutCounts(counts),
    ...PROGRESS_GROUPS.filter((group) => groups[group].length > 0).flatMap((group) => [
      layOutHeading(`${GROUP_LABELS[group]} issues`),
      ...groups[group].flatMap((issue) => layOutIssue(context, issue)),
    ]),
  ];
}
