import type { Issue } from '@site-inspection/domain/records/issue';
import type { Measurement } from '@site-inspection/domain/records/measurement';
import Flag from 'lucide-react-native/icons/flag';
import Layers from 'lucide-react-native/icons/layers';
import Unlink from 'lucide-react-native/icons/unlink';
import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';
import { RowGroup } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { IssuePickerSheet } from '../issues/issue-picker-sheet';
import { formatIssueName } from '../issues/issue-text';
import { getPhaseName, PhaseSheet } from '../projects/phase-sheet';
import { useProject } from '../projects/project-context';
import { usePermission } from '../workspaces/workspace-context';

export type MeasurementLink = Pick<Measurement, 'issue_id' | 'phase_id'>;

interface MeasurementLinkRowsProps {
  link: MeasurementLink;
  issues: readonly Issue[];
  onChange: (link: MeasurementLink) => void;
}

/** The issue that a measurement is attached to or, with none, its own phase. */
export function MeasurementLinkRows({ link, issues, onChange }: MeasurementLinkRowsProps): ReactNode {
  const { phases } = useProject();
  const canEdit = usePermission('edit_content');
  const [openSheet, setOpenSheet] = useState<'issue' | 'phase' | null>(null);
  const issue = issues.find(({ id }) => id === link.issue_id);

  function showSheet(name: 'issue' | 'phase'): void {
    Keyboard.dismiss();
    setOpenSheet(name);
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon={Flag}
          label="Issue"
          value={issue ? formatIssueName(issue) : 'None'}
          disabled={!canEdit}
          onPress={() => showSheet('issue')}
        />
        {!issue && (
          <ListRow
            icon={Layers}
            label="Phase"
            value={getPhaseName(phases, link.phase_id)}
            disabled={!canEdit}
            onPress={() => showSheet('phase')}
          />
        )}
        {issue && canEdit && (
          <ListRow
            icon={Unlink}
            label="Detach from issue"
            trailing={null}
            onPress={() => onChange({ issue_id: null, phase_id: issue.phase_id })}
          />
        )}
      </RowGroup>
      {openSheet === 'issue' && (
        <IssuePickerSheet
          title="Attach to an issue"
          onSelect={({ id, phase_id }) => onChange({ issue_id: id, phase_id })}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'phase' && (
        <PhaseSheet
          value={link.phase_id}
          onSelect={(phase_id) => onChange({ issue_id: null, phase_id })}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
