import { formatDate, getLocalDate } from '@site-inspection/domain/dates';
import { computePathLengthM } from '@site-inspection/domain/geodesy';
import { getMeasurementName, MEASUREMENT_KIND_LABELS } from '@site-inspection/domain/labels';
import { type Measurement, measurementSchema } from '@site-inspection/domain/records/measurement';
import type { UpdateFields } from '@site-inspection/domain/tables';
import { formatMeasurement } from '@site-inspection/domain/units';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Pencil from 'lucide-react-native/icons/pencil';
import Ruler from 'lucide-react-native/icons/ruler';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';
import { RowGroup } from '../../ui/card';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { ErrorText } from '../../ui/text-field';
import { TextSheet } from '../../ui/text-sheet';
import { useAction } from '../../ui/use-action';
import { useProjectContent } from '../projects/use-project-content';
import { usePermission, useWorkspace } from '../workspaces/workspace-context';
import { MeasurementLinkRows } from './measurement-link-rows';
import { formatLength } from './measurement-text';
import { useUnits } from './use-units';

interface MeasurementSheetProps {
  measurementId: string;
  onShowOnMap?: (measurement: Measurement) => void;
  onClose: () => void;
}

/** One saved measurement. An Editor can rename, attach, detach and delete it. */
export function MeasurementSheet({ measurementId, onShowOnMap, onClose }: MeasurementSheetProps): ReactNode {
  const { client, getMemberName } = useWorkspace();
  const canEdit = usePermission('edit_content');
  const content = useProjectContent();
  const [units] = useUnits();
  const [openSheet, setOpenSheet] = useState<'rename' | 'delete' | null>(null);

  function updateMeasurement(fields: UpdateFields<'measurements'>): Promise<void> {
    return client.writeChanges([{ table: 'measurements', operation: 'update', id: measurementId, fields }]);
  }
  const update = useAction(updateMeasurement, { errorDisplay: 'inline' });

  async function deleteMeasurement(): Promise<void> {
    await client.writeChanges([{ table: 'measurements', operation: 'delete', id: measurementId }]);
    onClose();
  }

  if (!content) return null;
  const measurement = content.measurements.find(({ id }) => id === measurementId);
  if (!measurement)
    return (
      <Sheet
        title="This measurement was deleted"
        message="It has been removed for everyone on the team."
        onClose={onClose}
      />
    );

  const name = getMeasurementName(measurement);
  const byline = `${getMemberName(measurement.created_by)} · ${formatDate(getLocalDate(measurement.created_at), 'medium')}`;
  return (
    <Sheet title={name} message={byline} onClose={onClose}>
      <RowGroup>
        <ListRow
          icon={Ruler}
          label={MEASUREMENT_KIND_LABELS[measurement.kind]}
          value={formatMeasurement(measurement, units)}
        />
        {measurement.kind === 'area' && (
          <ListRow
            icon={SquareDashed}
            label="Perimeter"
            value={formatLength(computePathLengthM(measurement.points, true), units)}
          />
        )}
      </RowGroup>
      <MeasurementLinkRows link={measurement} issues={content.issues} onChange={update.run} />
      <ErrorText message={update.errorMessage} />
      {(canEdit || onShowOnMap) && (
        <RowGroup>
          {onShowOnMap && <ListRow icon={MapPinned} label="Show on map" onPress={() => onShowOnMap(measurement)} />}
          {canEdit && <ListRow icon={Pencil} label="Rename" onPress={() => setOpenSheet('rename')} />}
          {canEdit && (
            <ListRow icon={Trash} label="Delete measurement" isDestructive onPress={() => setOpenSheet('delete')} />
          )}
        </RowGroup>
      )}
      {openSheet === 'rename' && (
        <TextSheet
          title="Rename measurement"
          label="Label"
          initialValue={measurement.label}
          schema={measurementSchema.shape.label}
          onSubmit={(label) => updateMeasurement({ label })}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'delete' && (
        <ConfirmSheet
          title={`Delete “${name}”?`}
          message="The measurement is removed for everyone on the team. Reports that were already made keep it."
          confirmLabel="Delete"
          onConfirm={deleteMeasurement}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Sheet>
  );
}
