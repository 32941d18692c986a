import type { Issue } from '@site-inspection/domain/records/issue';
import Calendar from 'lucide-react-native/icons/calendar';
import Layers from 'lucide-react-native/icons/layers';
import MapPin from 'lucide-react-native/icons/map-pin';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';
import { RowGroup } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { LocationLabelSheet } from '../projects/location-label-sheet';
import { getPhaseName, PhaseSheet } from '../projects/phase-sheet';
import { useProject } from '../projects/project-context';
import { usePermission, useWorkspace } from '../workspaces/workspace-context';
import { AssigneeSheet, DueDateSheet } from './issue-field-sheets';
import { formatDueDate, UNASSIGNED_LABEL } from './issue-text';
import { useToday } from './use-today';

type PickedFields = Pick<Issue, 'assignee_id' | 'due_date' | 'phase_id' | 'location_label'>;

interface IssueFieldRowsProps {
  values: PickedFields;
  onChange: (changes: Partial<PickedFields>) => void;
  /** More rows of the same group. */
  children?: ReactNode;
}

/** The fields of a new or saved issue that are picked from a sheet. A Viewer sees them disabled. */
export function IssueFieldRows({ values, onChange, children }: IssueFieldRowsProps): ReactNode {
  const { getMemberName } = useWorkspace();
  const { phases } = useProject();
  const isReadOnly = !usePermission('edit_content');
  const today = useToday();
  const [editedField, setEditedField] = useState<keyof PickedFields | null>(null);
  const closeSheet = (): void => setEditedField(null);
  const rows = [
    {
      field: 'assignee_id',
      icon: UserRound,
      label: 'Assignee',
      value: values.assignee_id ? getMemberName(values.assignee_id) : UNASSIGNED_LABEL,
    },
    {
      field: 'due_date',
      icon: Calendar,
      label: 'Due',
      value: values.due_date ? formatDueDate(values.due_date, today) : 'No due date',
    },
    { field: 'phase_id', icon: Layers, label: 'Phase', value: getPhaseName(phases, values.phase_id) },
    { field: 'location_label', icon: MapPin, label: 'Location', value: values.location_label ?? 'None' },
  ] as const;

  function editField(field: keyof PickedFields): void {
    Keyboard.dismiss();
    setEditedField(field);
  }

  return (
    <>
      <RowGroup>
        {rows.map(({ field, ...row }) => (
          <ListRow key={field} {...row} disabled={isReadOnly} onPress={() => editField(field)} />
        ))}
        {children}
      </RowGroup>
      {editedField === 'assignee_id' && (
        <AssigneeSheet
          value={values.assignee_id}
          onSelect={(assignee_id) => onChange({ assignee_id })}
          onClose={closeSheet}
        />
      )}
      {editedField === 'due_date' && (
        <DueDateSheet value={values.due_date} onSelect={(due_date) => onChange({ due_date })} onClose={closeSheet} />
      )}
      {editedField === 'phase_id' && (
        <PhaseSheet value={values.phase_id} onSelect={(phase_id) => onChange({ phase_id })} onClose={closeSheet} />
      )}
      {editedField === 'location_label' && (
        <LocationLabelSheet
          value={values.location_label}
          onSubmit={(location_label) => onChange({ location_label })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
