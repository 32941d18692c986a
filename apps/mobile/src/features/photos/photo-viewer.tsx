import type { Photo } from '@site-inspection/domain/records/photo';
import { router } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Maximize from 'lucide-react-native/icons/maximize-2';
import Minimize from 'lucide-react-native/icons/minimize-2';
import PenLine from 'lucide-react-native/icons/pen-line';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { Header } from '../../ui/header';
import { IconButton } from '../../ui/icon-button';
import { Screen } from '../../ui/screen';
import { useBackButton } from '../../ui/use-back-button';
import { useLayoutSize } from '../../ui/use-layout-size';
import { getPhaseName } from '../projects/phase-sheet';
import { useProject } from '../projects/project-context';
import { PhotoActions } from './photo-actions';
import { PhotoPager } from './photo-pager';
import { PhotoProperties } from './photo-properties';
import type { PhotoIndex } from './use-photo-index';

/** Leaves the caption, the time and the position visible below the picture. */
const PICTURE_HEIGHT_FRACTION = 0.66;

interface PhotoViewerProps {
  photo: Photo;
  /** `photo` and its neighbors, in order. */
  photos: readonly Photo[];
  photoIndex: PhotoIndex;
  onIndexChange: (index: number) => void;
  onDeleted: () => void;
}

export function PhotoViewer({ photo, photos, photoIndex, onIndexChange, onDeleted }: PhotoViewerProps): ReactNode {
  const windowSize = useWindowDimensions();
  const { phases, projectPath } = useProject();
  const [measuredSize, handleLayout] = useLayoutSize();
  const { width, height } = measuredSize ?? windowSize;
  const [isExpanded, setIsExpanded] = useState(false);
  const [isMarkupShown, setIsMarkupShown] = useState(true);
  const [zoomedPhotoId, setZoomedPhotoId] = useState<string | null>(null);
  const isZoomed = zoomedPhotoId === photo.id;
  const index = photos.indexOf(photo);

  function toggleExpansion(): void {
    setZoomedPhotoId(null);
    setIsExpanded(!isExpanded);
  }
  useBackButton(isExpanded, toggleExpansion);

  function openMarkup(): void {
    setIsMarkupShown(true);
    router.navigate(`${projectPath}/markup/${photo.id}`);
  }

  return (
    <Screen>
      <Header title={getPhaseName(phases, photo.phase_id)} subtitle={`${index + 1} of ${photos.length}`}>
        {photoIndex.shapesByPhotoId.has(photo.id) && (
          <IconButton
            icon={isMarkupShown ? Eye : EyeOff}
            label={isMarkupShown ? 'Hide markup' : 'Show markup'}
            onPress={() => setIsMarkupShown(!isMarkupShown)}
          />
        )}
        <IconButton
          icon={isExpanded ? Minimize : Maximize}
          label={isExpanded ? 'Show details' : 'Enlarge photo'}
          onPress={toggleExpansion}
        />
      </Header>
      <ScrollView
        // By default it would take the first tap in a descendant's sheet, and only close the keyboard.
        keyboardShouldPersistTaps="handled"
        scrollEnabled={!isZoomed}
        alwaysBounceVertical={false}
        onLayout={handleLayout}
      >
        <PhotoPager
          photos={photos}
          shapesByPhotoId={isMarkupShown ? photoIndex.shapesByPhotoId : undefined}
          frame={{ width, height: isExpanded ? height : height * PICTURE_HEIGHT_FRACTION }}
          index={index}
          isZoomed={isZoomed}
          onIndexChange={onIndexChange}
          onZoomChange={(isNowZoomed) => setZoomedPhotoId(isNowZoomed ? photo.id : null)}
          onTap={toggleExpansion}
        />
        {!isExpanded && <PhotoProperties photo={photo} issues={photoIndex.issuesByPhotoId.get(photo.id)} />}
      </ScrollView>
      <PhotoActions
        photos={[photo]}
        editActions={[{ label: 'Draw', icon: PenLine, onPress: openMarkup }]}
        onDeleted={onDeleted}
      />
    </Screen>
  );
}
