/** @jsxImportSource preact */
import { Pin } from '@site-inspection/design/html/pin';
import { RiskTag, StatusTag } from '@site-inspection/design/html/tags';
import { formatDate } from '@site-inspection/domain/dates';
import { formatCoordinates } from '@site-inspection/domain/format-text';
import { isOverdue } from '@site-inspection/domain/issue-urgency';
import type { Issue } from '@site-inspection/domain/records/issue';
import { UNASSIGNED_LABEL } from '../../../issues/issue-text';
import type { ReportBlock } from '../report-blocks';
import type { ReportContext } from '../report-context';
import { estimateTextHeightPx, TEXT_STYLES } from '../text-layout';
import type { Field } from './text-blocks';

/** The width that the pin and the two widest tags leave. */
const TITLE_WIDTH_PX = 430;
const PIN_SIZE_PX = 40;
/** The rule above the title, and the padding around both. */
const TITLE_INSET_PX = 30;

export function layOutIssueTitle(issue: Issue): ReportBlock {
  const element = (
    <div className="issue">
      <div className="row issue-header">
        <Pin risk={issue.risk} number={issue.number} />
        <h3 className="fill">{issue.title}</h3>
        <RiskTag risk={issue.risk} />
        <StatusTag status={issue.status} />
      </div>
    </div>
  );
  const titleHeightPx = estimateTextHeightPx(issue.title, TEXT_STYLES.subheading, TITLE_WIDTH_PX);
  return { element, estimatedHeightPx: TITLE_INSET_PX + Math.max(PIN_SIZE_PX, titleHeightPx) };
}

export function listIssueFields(context: ReportContext, issue: Issue): Field[] {
  return [
    { label: 'Phase', value: context.getPhaseName(issue.phase_id) },
    { label: 'Location', value: issue.location_label ?? formatCoordinates(issue) },
    {
      label: 'Assignee',
      value: issue.assignee_id === null ? UNASSIGNED_LABEL : context.getMemberName(issue.assignee_id),
    },
    describeDueDate(issue, context.model.today),
  ];
}

function describeDueDate(issue: Issue, today: string): Field {
  if (issue.due_date === null) return { label: 'Due', value: 'No due date' };
  const date = formatDate(issue.due_date, 'medium');
  return isOverdue(issue, today)
    ? { label: 'Due', value: `${date} · Overdue`, hasDangerColor: true }
    : { label: 'Due', value: date };
}
