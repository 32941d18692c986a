import type { Photo } from '@site-inspection/domain/records/photo';
import { router } from 'expo-router';
import { type ReactNode, useCallback, useReducer } from 'react';
import { Screen } from '../../ui/screen';
import { useProject } from '../projects/project-context';
import { ProjectHeader } from '../projects/project-header';
import { PhotoGrid, PhotoGridSkeleton } from './photo-grid';
import { toggleSelection } from './photo-selection';
import { usePhotoIndex } from './use-photo-index';

export function GalleryScreen(): ReactNode {
  const { projectPath } = useProject();
  const photoIndex = usePhotoIndex();
  const [selectedIds, togglePhotos] = useReducer(toggleSelection, new Set<string>());
  const openPhoto = useCallback((photo: Photo) => router.push(`${projectPath}/photo/${photo.id}`), [projectPath]);
  return (
    <Screen>
      <ProjectHeader />
      {photoIndex ? (
        <PhotoGrid
          photos={photoIndex.photos}
          photoIndex={photoIndex}
          selectedIds={selectedIds.size > 0 ? selectedIds : null}
          onOpen={openPhoto}
          onToggle={togglePhotos}
        />
      ) : (
        <PhotoGridSkeleton />
      )}
    </Screen>
  );
}
