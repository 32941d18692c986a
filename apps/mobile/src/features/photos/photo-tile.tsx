import { RADII } from '@site-inspection/design/tokens';
import { formatCaptureTime } from '@site-inspection/domain/dates';
import type { Issue } from '@site-inspection/domain/records/issue';
import type { Photo } from '@site-inspection/domain/records/photo';
import Import from 'lucide-react-native/icons/import';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import PenLine from 'lucide-react-native/icons/pen-line';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { OverlayTag, Tag } from '../../ui/tag';
import { createStyleHook } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { IssuePin } from '../issues/issue-pin';
import { PhotoImage } from './photo-image';
import { SelectionMark } from './selection-mark';
import { useUploadBadge } from './use-upload-badge';

interface PhotoTileProps {
  photo: Photo;
  issue?: Issue;
  hasMarkup: boolean;
  /** Makes the tile a checkbox. */
  isSelected?: boolean;
  onOpen?: (photo: Photo) => void;
  onToggle: (photos: readonly Photo[]) => void;
}

export const PhotoTile = memo(function PhotoTile({
  photo,
  issue,
  hasMarkup,
  isSelected,
  onOpen,
  onToggle,
}: PhotoTileProps): ReactNode {
  const styles = useStyles();
  const uploadBadge = useUploadBadge(photo.id);
  const isSelecting = isSelected !== undefined;
  const details = [
    'Photo',
    photo.caption,
    photo.location_label,
    formatCaptureTime(photo),
    issue && `Issue ${issue.number}`,
    hasMarkup && 'Marked up',
    photo.imported && 'Imported',
    photo.lat === null && 'No GPS',
    uploadBadge?.label,
  ];
  return (
    <Touchable
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      aria-label={details.filter(Boolean).join(', ')}
      onPress={() => (isSelecting ? onToggle([photo]) : onOpen?.(photo))}
      onLongPress={() => onToggle([photo])}
      style={styles.tile}
    >
      <PhotoImage photo={photo} style={[styles.image, isSelected && styles.selectedImage]} />
      <View style={styles.topBadges}>
        {issue && <IssuePin risk={issue.risk} number={issue.number} width={32} />}
        {isSelecting && (
          <View style={styles.mark}>
            <SelectionMark isSelected={isSelected} />
          </View>
        )}
      </View>
      <View style={styles.bottomBadges}>
        {photo.lat === null && <OverlayTag label="No GPS" icon={MapPinOff} />}
        {uploadBadge?.tone === 'danger' && <Tag {...uploadBadge} label="Failed" />}
        <View style={[styles.icons, photo.lat !== null && styles.trailing]}>
          {photo.imported && <OverlayTag label="Imported" icon={Import} isIconOnly />}
          {hasMarkup && <OverlayTag label="Marked up" icon={PenLine} isIconOnly />}
          {uploadBadge?.tone === 'accent' && <OverlayTag {...uploadBadge} isIconOnly />}
        </View>
      </View>
    </Touchable>
  );
});

const useStyles = createStyleHook((colors) => ({
  tile: { flex: 1, justifyContent: 'space-between', backgroundColor: colors.accentSurface },
  image: { ...StyleSheet.absoluteFill },
  selectedImage: { borderRadius: RADII.field, transform: [{ scale: 0.86 }] },
  topBadges: { flexDirection: 'row', padding: 4 },
  mark: { margin: 2, marginLeft: 'auto' },
  bottomBadges: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: 3, padding: 6 },
  icons: { flexDirection: 'row', gap: 3 },
  trailing: { marginLeft: 'auto' },
}));
