/** @jsxImportSource preact */
import { Pin } from '@site-inspection/design/html/pin';
import { RiskTag, StatusTag } from '@site-inspection/design/html/tags';
import { formatDate } from '@site-inspection/domain/dates';
import { formatCoordinates } from '@site-inspection/domain/format-text';
import { isOverdue } from '@site-inspection/domain/issue-urgency';
import type { Issue } from '@site-inspection/domain/records/issue';
import type { JSX } from 'preact';
import { UNASSIGNED_LABEL } from '../../../issues/issue-text';
import type { ReportContext } from '../report-context';
import { type Fact, FactRow } from './text-blocks';

export function IssueHeader({ context, issue }: { context: ReportContext; issue: Issue }): JSX.Element {
  const facts = [
    { label: 'Phase', value: context.getPhaseName(issue.phase_id) },
    { label: 'Location', value: issue.location_label ?? formatCoordinates(issue) },
    {
      label: 'Assignee',
      value: issue.assignee_id === null ? UNASSIGNED_LABEL : context.getMemberName(issue.assignee_id),
    },
    describeDueDate(issue, context.model.today),
  ];
  return (
    <>
      <div className="row issue-header">
        <Pin risk={issue.risk} number={issue.number} />
        <h3 className="fill">{issue.title}</h3>
        <RiskTag risk={issue.risk} />
        <StatusTag status={issue.status} />
      </div>
      <FactRow facts={facts} />
    </>
  );
}

function describeDueDate(issue: Issue, today: string): Fact {
  if (issue.due_date === null) return { label: 'Due', value: 'No due date' };
  const date = formatDate(issue.due_date, 'medium');
  return isOverdue(issue, today)
    ? { label: 'Due', value: `${date} · Overdue`, isAlarming: true }
    : { label: 'Due', value: date };
}
