import { formatCount } from '@site-inspection/domain/format-text';
import type { Issue } from '@site-inspection/domain/records/issue';
import type { UpdateFields } from '@site-inspection/domain/tables';
import Calendar from 'lucide-react-native/icons/calendar';
import CircleArrowRight from 'lucide-react-native/icons/circle-arrow-right';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactNode, useState } from 'react';
import type { RecordChange } from '../../sync/record-change';
import { ActionToolbar } from '../../ui/action-toolbar';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { showToast } from '../../ui/toast';
import { useAction } from '../../ui/use-action';
import { useWorkspace } from '../workspaces/workspace-context';
import { buildIssueUpdate } from './issue-commands';
import { AssigneeSheet, DueDateSheet } from './issue-field-sheets';
import { describeAdvances, listStatusAdvances } from './status-advances';

/** Assigns, dates or advances all of `issues` in one write. */
export function IssueBulkActions({ issues, onDone }: { issues: readonly Issue[]; onDone: () => void }): ReactNode {
  const { client, role } = useWorkspace();
  const [openSheet, setOpenSheet] = useState<'assignee' | 'due_date' | 'status' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const advances = listStatusAdvances(issues, role);

  async function applyChanges(changes: RecordChange[]): Promise<void> {
    await client.writeChanges(changes);
    onDone();
    showToast(`${formatCount(changes.length, 'issue')} updated`);
  }
  const update = useAction((fields: UpdateFields<'issues'>) =>
    applyChanges(issues.map((issue) => buildIssueUpdate(issue, fields))),
  );

  const actions = [
    { label: 'Assign', icon: UserRound, isDisabled: issues.length === 0, onPress: () => setOpenSheet('assignee') },
    { label: 'Due date', icon: Calendar, isDisabled: issues.length === 0, onPress: () => setOpenSheet('due_date') },
    {
      label: 'Next status',
      icon: CircleArrowRight,
      isDisabled: advances.length === 0,
      onPress: () => setOpenSheet('status'),
    },
  ];
  return (
    <>
      <ActionToolbar isFloating actions={actions} />
      {openSheet === 'assignee' && (
        <AssigneeSheet onSelect={(assignee_id) => update.run({ assignee_id })} onClose={closeSheet} />
      )}
      {openSheet === 'due_date' && (
        <DueDateSheet
          value={issues.find((issue) => issue.due_date)?.due_date}
          onSelect={(due_date) => update.run({ due_date })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'status' && (
        <ConfirmSheet
          title={`Move ${formatCount(advances.length, 'issue')} to the next status?`}
          message={describeAdvances(advances, issues.length)}
          confirmLabel="Change status"
          isDestructive={false}
          onConfirm={() => applyChanges(advances.map(({ issue, status }) => buildIssueUpdate(issue, { status })))}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
