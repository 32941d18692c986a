import { RADII, SCREEN_MARGIN } from '@site-inspection/design/tokens';
import type { Photo } from '@site-inspection/domain/records/photo';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Touchable } from '../../ui/touchable';
import { PhotoImage } from '../photos/photo-image';
import { SelectionMark } from '../photos/selection-mark';

interface NewIssuePhotosProps {
  photos: readonly Photo[];
  selectedIds: ReadonlySet<string>;
  onToggle: (photos: readonly Photo[]) => void;
}

/** One line of thumbnails. The selected ones are linked to the new issue. */
export function NewIssuePhotos({ photos, selectedIds, onToggle }: NewIssuePhotosProps): ReactNode {
  function renderThumbnail({ item: photo, index }: { item: Photo; index: number }): ReactElement {
    const isSelected = selectedIds.has(photo.id);
    return (
      <Touchable
        role="checkbox"
        aria-label={`Link photo ${index + 1}`}
        aria-checked={isSelected}
        onPress={() => onToggle([photo])}
      >
        <PhotoImage photo={photo} style={[styles.thumbnail, !isSelected && styles.unselected]} />
        <View style={styles.mark}>
          <SelectionMark isSelected={isSelected} />
        </View>
      </Touchable>
    );
  }

  return (
    <FlatList
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      data={photos}
      renderItem={renderThumbnail}
      keyExtractor={(photo) => photo.id}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -SCREEN_MARGIN },
  content: { gap: 8, paddingHorizontal: SCREEN_MARGIN },
  thumbnail: { width: 64, height: 64, borderRadius: RADII.field },
  unselected: { opacity: 0.55 },
  mark: { position: 'absolute', top: 3, right: 3 },
});
