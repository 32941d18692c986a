import { FlashList } from '@shopify/flash-list';
import { indexById } from '@site-inspection/domain/collections';
import type { Measurement } from '@site-inspection/domain/records/measurement';
import Ruler from 'lucide-react-native/icons/ruler';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { EmptyState } from '../../ui/empty-state';
import { ListSkeleton } from '../../ui/progress';
import { Sheet } from '../../ui/sheet';
import { formatIssueName } from '../issues/issue-text';
import { getPhaseName } from '../projects/phase-sheet';
import { useProject } from '../projects/project-context';
import { useProjectContent } from '../projects/use-project-content';
import { MeasurementRow } from './measurement-row';
import { MeasurementSheet } from './measurement-sheet';

interface MeasurementListSheetProps {
  onShowOnMap?: (measurement: Measurement) => void;
  onClose: () => void;
}

/** The project's measurements, newest first. */
export function MeasurementListSheet({ onShowOnMap, onClose }: MeasurementListSheetProps): ReactNode {
  const { phases } = useProject();
  const content = useProjectContent();
  const [openId, setOpenId] = useState<string | null>(null);
  const issuesById = useMemo(() => indexById(content?.issues ?? []), [content]);
  const measurements = useMemo(
    () => content && [...content.measurements].sort((a, b) => b.created_at - a.created_at),
    [content],
  );

  function renderRow({ item }: { item: Measurement }): ReactElement {
    const issue = issuesById.get(item.issue_id ?? '');
    return (
      <MeasurementRow
        measurement={item}
        description={issue ? formatIssueName(issue) : getPhaseName(phases, item.phase_id)}
        onPress={() => setOpenId(item.id)}
      />
    );
  }

  return (
    <Sheet title="Saved measurements" hasList onClose={onClose}>
      {!measurements && <ListSkeleton />}
      {measurements?.length === 0 ? (
        <EmptyState
          icon={Ruler}
          title="No measurements yet"
          message="Distances and areas that your team measures on the map are kept here."
        />
      ) : (
        <FlashList
          data={measurements}
          renderItem={renderRow}
          keyExtractor={({ id }) => id}
          maintainVisibleContentPosition={{ disabled: true }}
        />
      )}
      {openId !== null && (
        <MeasurementSheet measurementId={openId} onShowOnMap={onShowOnMap} onClose={() => setOpenId(null)} />
      )}
    </Sheet>
  );
}
