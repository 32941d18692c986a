import { addCalendarDays } from '@site-inspection/domain/dates';
import { RISK_LABELS, STATUS_LABELS } from '@site-inspection/domain/labels';
import { ISSUE_STATUSES } from '@site-inspection/domain/records/issue';
import { RISKS } from '@site-inspection/domain/risks';
import type { ReactNode } from 'react';
import { Avatar } from '../../ui/avatar';
import { DateSheet } from '../../ui/date-sheet';
import { type Option, OptionSheet } from '../../ui/option-sheet';
import { useWorkspace } from '../workspaces/workspace-context';
import { IssuePin } from './issue-pin';
import { STATUS_ICONS } from './issue-tags';
import { UNASSIGNED_LABEL } from './issue-text';
import { useToday } from './use-today';

interface FieldSheetProps {
  value?: string | null;
  onSelect: (value: string | null) => void;
  onClose: () => void;
}

const DUE_DATE_SHORTCUTS = [
  { label: 'Today', dayCount: 0 },
  { label: 'Tomorrow', dayCount: 1 },
  { label: 'In a week', dayCount: 7 },
  { label: 'In two weeks', dayCount: 14 },
];

export const STATUS_OPTIONS = ISSUE_STATUSES.map((value) => ({
  value,
  label: STATUS_LABELS[value],
  icon: STATUS_ICONS[value],
}));

export const RISK_OPTIONS = [...RISKS]
  .reverse()
  .map((value) => ({ value, label: RISK_LABELS[value], leading: <IssuePin risk={value} width={24} /> }));

export function useAssigneeOptions(): Option<string | null>[] {
  const { members } = useWorkspace();
  return [
    ...members.map(({ user_id, display_name }) => ({
      value: user_id,
      label: display_name,
      leading: <Avatar name={display_name} />,
    })),
    { value: null, label: UNASSIGNED_LABEL },
  ];
}

export function AssigneeSheet(props: FieldSheetProps): ReactNode {
  return <OptionSheet {...props} title="Assignee" options={useAssigneeOptions()} />;
}

export function DueDateSheet({ value = null, ...props }: FieldSheetProps): ReactNode {
  const today = useToday();
  const shortcuts = DUE_DATE_SHORTCUTS.map(({ label, dayCount }) => ({
    label,
    date: addCalendarDays(today, dayCount),
  }));
  return <DateSheet {...props} title="Due date" value={value} shortcuts={shortcuts} />;
}
