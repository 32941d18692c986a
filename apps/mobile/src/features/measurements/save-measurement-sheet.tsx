import type { GeoPoint } from '@site-inspection/domain/fields';
import { MEASUREMENT_KIND_LABELS } from '@site-inspection/domain/labels';
import { MAX_TITLE_LENGTH } from '@site-inspection/domain/limits';
import { computeMeasurementValue, removeRepeatedPoints } from '@site-inspection/domain/measurement-geometry';
import type { ProjectContent } from '@site-inspection/domain/project-content';
import type { MeasurementKind } from '@site-inspection/domain/records/measurement';
import { formatMeasurement } from '@site-inspection/domain/units';
import { type ReactNode, useState } from 'react';
import { useServices } from '../../services/context';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { TextField } from '../../ui/text-field';
import { useAction } from '../../ui/use-action';
import { useProject } from '../projects/project-context';
import { useFieldDefaults } from '../projects/use-field-defaults';
import { useWorkspace } from '../workspaces/workspace-context';
import { type MeasurementLink, MeasurementLinkRows } from './measurement-link-rows';
import { useUnits } from './use-units';

interface SaveMeasurementSheetProps {
  kind: MeasurementKind;
  points: readonly GeoPoint[];
  initialIssueId: string | null;
  content: ProjectContent;
  onSaved: () => void;
  onClose: () => void;
}

export function SaveMeasurementSheet({
  kind,
  points,
  initialIssueId,
  content,
  onSaved,
  onClose,
}: SaveMeasurementSheetProps): ReactNode {
  const { createUuid, playHaptic } = useServices();
  const { client } = useWorkspace();
  const { project } = useProject();
  const [units] = useUnits();
  const [defaults] = useFieldDefaults();
  const [label, setLabel] = useState('');
  // The measurement falls back to its own phase if a teammate deletes the issue before it syncs.
  const { phase_id } = content.issues.find(({ id }) => id === initialIssueId) ?? defaults;
  const [link, setLink] = useState<MeasurementLink>({ issue_id: initialIssueId, phase_id });
  const defaultLabel = `${MEASUREMENT_KIND_LABELS[kind]} ${content.measurements.filter((other) => other.kind === kind).length + 1}`;
  const saving = useAction(
    async () => {
      const fields = {
        ...link,
        project_id: project.id,
        kind,
        points: removeRepeatedPoints(kind, points),
        label: label.trim() || defaultLabel,
      };
      await client.writeChanges([{ table: 'measurements', operation: 'create', id: createUuid(), fields }]);
      playHaptic('success');
      onSaved();
    },
    { errorDisplay: 'inline' },
  );
  return (
    <Sheet
      title={`Save ${formatMeasurement({ kind, value_m: computeMeasurementValue(kind, points) }, units)}`}
      hasUnsavedInput={label.trim() !== ''}
      onClose={onClose}
      footer={<Button label="Save" onPress={saving.run} />}
    >
      <TextField
        label="Label"
        placeholder={defaultLabel}
        maxLength={MAX_TITLE_LENGTH}
        returnKeyType="done"
        value={label}
        onChangeText={setLabel}
        error={saving.errorMessage}
      />
      <MeasurementLinkRows link={link} issues={content.issues} onChange={setLink} />
    </Sheet>
  );
}
