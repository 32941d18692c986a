import type { Issue } from '@site-inspection/domain/records/issue';
import type { Measurement } from '@site-inspection/domain/records/measurement';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { RowGroup } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { showOnMap } from '../map/focus-request';
import { MeasurementRow } from '../measurements/measurement-row';
import { MeasurementSheet } from '../measurements/measurement-sheet';
import { useProject } from '../projects/project-context';
import { usePermission } from '../workspaces/workspace-context';

export function IssueMeasurements({
  issue,
  measurements,
}: {
  issue: Issue;
  measurements: readonly Measurement[];
}): ReactNode {
  const { projectPath } = useProject();
  const canEdit = usePermission('edit_content');
  const [openId, setOpenId] = useState<string | null>(null);

  function showMeasurement({ id }: Measurement): void {
    setOpenId(null);
    showOnMap(projectPath, id);
  }

  if (!canEdit && measurements.length === 0) return null;
  return (
    <Section title="Measurements">
      <RowGroup>
        {measurements.map((measurement) => (
          <MeasurementRow key={measurement.id} measurement={measurement} onPress={() => setOpenId(measurement.id)} />
        ))}
        {canEdit && (
          <ListRow
            icon={Plus}
            label="Add a measurement"
            onPress={() => router.navigate(`${projectPath}/measure?issueId=${issue.id}`)}
          />
        )}
      </RowGroup>
      {openId !== null && (
        <MeasurementSheet measurementId={openId} onShowOnMap={showMeasurement} onClose={() => setOpenId(null)} />
      )}
    </Section>
  );
}
