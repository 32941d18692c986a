import { FlashList } from '@shopify/flash-list';
import { indexById } from '@site-inspection/domain/collections';
import type { Measurement } from '@site-inspection/domain/records/measurement';
import Ruler from 'lucide-react-native/icons/ruler';
import { Fragment, type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { RowGroup } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { ListSkeleton } from '../../ui/progress';
import { Sheet } from '../../ui/sheet';
import { formatIssueName } from '../issues/issue-text';
import { getPhaseName } from '../projects/phase-sheet';
import { useProject } from '../projects/project-context';
import { useProjectContent } from '../projects/use-project-content';
import { MeasurementRow } from './measurement-row';
import { MeasurementSheet } from './measurement-sheet';

/** A longer list is virtualized, in a sheet of full height. */
const MAX_PLAIN_ROW_COUNT = 10;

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

  function renderRow(item: Measurement): ReactElement {
    const issue = issuesById.get(item.issue_id ?? '');
    return (
      <MeasurementRow
        measurement={item}
        description={issue ? formatIssueName(issue) : getPhaseName(phases, item.phase_id)}
        onPress={() => setOpenId(item.id)}
      />
    );
  }

  const isLongList = measurements !== undefined && measurements.length > MAX_PLAIN_ROW_COUNT;

  function renderList(): ReactNode {
    if (!measurements) return <ListSkeleton />;
    if (measurements.length === 0) {
      return (
        <EmptyState
          icon={Ruler}
          title="No measurements yet"
          message="Distances and areas that your team measures on the map are kept here."
        />
      );
    }
    if (!isLongList) {
      return (
        <RowGroup>
          {measurements.map((item) => (
            <Fragment key={item.id}>{renderRow(item)}</Fragment>
          ))}
        </RowGroup>
      );
    }
    return (
      <FlashList
        data={measurements}
        renderItem={({ item }) => renderRow(item)}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
      />
    );
  }

  return (
    <Sheet title="Saved measurements" hasList={isLongList || !measurements?.length} onClose={onClose}>
      {renderList()}
      {openId !== null && (
        <MeasurementSheet measurementId={openId} onShowOnMap={onShowOnMap} onClose={() => setOpenId(null)} />
      )}
    </Sheet>
  );
}
