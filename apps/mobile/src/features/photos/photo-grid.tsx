import { FlashList } from '@shopify/flash-list';
import { SCREEN_MARGIN } from '@site-inspection/design/tokens';
import { formatDayHeading } from '@site-inspection/domain/dates';
import { formatCount } from '@site-inspection/domain/format-text';
import { groupPhotos } from '@site-inspection/domain/photo-groups';
import type { Photo } from '@site-inspection/domain/records/photo';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { type RefreshControlProps, StyleSheet, View } from 'react-native';
import { TextButton } from '../../ui/button';
import { ChipRowSkeleton } from '../../ui/chip';
import { FLOATING_BUTTON_CLEARANCE } from '../../ui/icon-button';
import { Skeleton } from '../../ui/progress';
import { Text } from '../../ui/text';
import { useToday } from '../issues/use-today';
import { useProject } from '../projects/project-context';
import { buildGridRows, COLUMN_COUNT, type GridRow, TILE_GAP } from './grid-rows';
import { areAllSelected } from './photo-selection';
import { PhotoTile } from './photo-tile';
import type { PhotoIndex } from './use-photo-index';

interface PhotoGridProps {
  photos: readonly Photo[];
  /** Supplies the badges. */
  photoIndex?: PhotoIndex;
  /** Null unless the user is selecting. */
  selectedIds: ReadonlySet<string> | null;
  /** Both callbacks must keep their identity, or every tile renders again. */
  onOpen?: (photo: Photo) => void;
  onToggle: (photos: readonly Photo[]) => void;
  refreshControl?: ReactElement<RefreshControlProps>;
}

/** A virtualized grid, grouped by phase and then by day. */
export function PhotoGrid({
  photos,
  photoIndex,
  selectedIds,
  onOpen,
  onToggle,
  refreshControl,
}: PhotoGridProps): ReactNode {
  const { phases } = useProject();
  const today = useToday();
  const rows = useMemo(() => buildGridRows(groupPhotos(photos, phases)), [photos, phases]);

  function renderTile(photo?: Photo): ReactNode {
    if (!photo) return null;
    return (
      <PhotoTile
        photo={photo}
        issue={photoIndex?.issuesByPhotoId.get(photo.id)?.[0]}
        hasMarkup={photoIndex?.shapesByPhotoId.has(photo.id) ?? false}
        isSelected={selectedIds?.has(photo.id)}
        onOpen={onOpen}
        onToggle={onToggle}
      />
    );
  }

  function renderRow({ item: row }: { item: GridRow }): ReactElement {
    switch (row.type) {
      case 'phase':
        return (
          <View style={[styles.heading, styles.phaseHeading]}>
            <Text role="heading" variant="section" numberOfLines={2} style={styles.flexible}>
              {row.name}
            </Text>
            <Text variant="caption" color="textSecondary">
              {formatCount(row.photoCount, 'photo')}
            </Text>
          </View>
        );
      case 'day':
        return (
          <View style={[styles.heading, styles.dayHeading]}>
            <Text role="heading" weight={600} color="textSecondary" style={styles.flexible}>
              {formatDayHeading(row.date, today)}
            </Text>
            {selectedIds && (
              <TextButton
                label={areAllSelected(selectedIds, row.photos) ? 'Deselect day' : 'Select day'}
                onPress={() => onToggle(row.photos)}
              />
            )}
          </View>
        );
      case 'photos':
        return <TileRow renderCell={(column) => renderTile(row.photos[column])} />;
    }
  }

  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    />
  );
}

export function PhotoGridSkeleton(): ReactNode {
  return (
    <View accessible aria-label="Loading" aria-busy style={styles.skeleton}>
      <ChipRowSkeleton />
      <View style={styles.skeletonHeadings}>
        <Skeleton width="40%" height={24} />
        <Skeleton width="25%" height={16} />
      </View>
      {[0, 1, 2].map((rowIndex) => (
        <TileRow key={rowIndex} renderCell={() => <Skeleton height="100%" radius={0} />} />
      ))}
    </View>
  );
}

/** Cells are keyed by column, so that the list recycles a row without mounting new tiles. */
function TileRow({ renderCell }: { renderCell: (column: number) => ReactNode }): ReactNode {
  return (
    <View style={styles.row}>
      {Array.from({ length: COLUMN_COUNT }, (_value, column) => (
        <View key={column} style={styles.cell}>
          {renderCell(column)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: SCREEN_MARGIN },
  phaseHeading: { paddingTop: 14 },
  dayHeading: { minHeight: 44 },
  flexible: { flex: 1 },
  row: { flexDirection: 'row', gap: TILE_GAP, paddingBottom: TILE_GAP },
  cell: { flex: 1, aspectRatio: 1 },
  skeleton: { flex: 1, overflow: 'hidden' },
  skeletonHeadings: { gap: 14, padding: SCREEN_MARGIN },
});
