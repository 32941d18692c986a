import { formatCount } from '@site-inspection/domain/format-text';
import type { Photo } from '@site-inspection/domain/records/photo';
import Images from 'lucide-react-native/icons/images';
import { type ReactNode, useReducer } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, TextButton } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { ErrorText } from '../../ui/text-field';
import { PhotoGrid } from './photo-grid';
import { replaceSelection, toggleSelection } from './photo-selection';
import { usePhotoIndex } from './use-photo-index';

interface PhotoPickerSheetProps {
  title: string;
  photos: readonly Photo[];
  initialIds: readonly string[];
  /** With 1, a tap replaces the selection. */
  maxCount?: number;
  /** Called after `onClose`, with the selected ids in the order of `photos`. */
  onDone: (ids: string[]) => void;
  onClose: () => void;
}

export function PhotoPickerSheet({
  title,
  photos,
  initialIds,
  maxCount = Infinity,
  onDone,
  onClose,
}: PhotoPickerSheetProps): ReactNode {
  const photoIndex = usePhotoIndex();
  const [selectedIds, togglePhotos] = useReducer(
    maxCount === 1 ? replaceSelection : toggleSelection,
    initialIds,
    (ids) => new Set(ids),
  );
  const selectedPhotos = photos.filter(({ id }) => selectedIds.has(id));
  const excessCount = selectedPhotos.length - maxCount;
  const hasChanged = selectedIds.size !== initialIds.length || initialIds.some((id) => !selectedIds.has(id));

  function confirmSelection(): void {
    onClose();
    onDone(selectedPhotos.map(({ id }) => id));
  }

  const footer = (
    <>
      <View style={styles.summary}>
        <Text accessibilityLiveRegion="polite" weight={600} isTabular>
          {formatCount(selectedPhotos.length, 'photo')} selected
        </Text>
        {selectedPhotos.length > 0 && <TextButton label="Clear" onPress={() => togglePhotos(selectedPhotos)} />}
      </View>
      {excessCount > 0 && (
        <ErrorText message={`The limit is ${maxCount}. Deselect ${formatCount(excessCount, 'photo')}.`} />
      )}
      <Button label="Done" isDisabled={excessCount > 0} onPress={confirmSelection} />
    </>
  );
  return (
    <Sheet title={title} hasList hasUnsavedInput={hasChanged} onClose={onClose} footer={footer}>
      {photos.length > 0 ? (
        <PhotoGrid photos={photos} photoIndex={photoIndex} selectedIds={selectedIds} onToggle={togglePhotos} />
      ) : (
        <EmptyState
          icon={Images}
          tone="neutral"
          title="No photos to choose"
          message="Photos appear here once they are in the gallery."
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', paddingBottom: 4 },
});
