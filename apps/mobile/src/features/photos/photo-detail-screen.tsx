import { indexById } from '@site-inspection/domain/collections';
import { groupPhotos } from '@site-inspection/domain/photo-groups';
import type { Photo } from '@site-inspection/domain/records/photo';
import type { Phase } from '@site-inspection/domain/records/project';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';
import { DeletedScreen } from '../../ui/error-state';
import { goBack } from '../../ui/go-back';
import { Header } from '../../ui/header';
import { ListSkeleton, Skeleton } from '../../ui/progress';
import { Screen } from '../../ui/screen';
import { DarkScheme } from '../../ui/theme';
import { useProject } from '../projects/project-context';
import { filterPhotos, type GalleryFilter } from './gallery-filter';
import { PhotoViewer } from './photo-viewer';
import { type PhotoIndex, usePhotoIndex } from './use-photo-index';

/** The neighbors are the photos of `issueId` if it is given, and otherwise those that match the filter. */
type DetailParams = GalleryFilter & { photoId: string; issueId?: string };

export function PhotoDetailScreen(): ReactNode {
  const photoIndex = usePhotoIndex();
  const params = useLocalSearchParams<DetailParams>();
  return (
    <DarkScheme>
      {photoIndex ? (
        <PhotoDetail key={params.photoId} photoIndex={photoIndex} params={params} />
      ) : (
        <Screen>
          <Header />
          <Skeleton height="50%" radius={0} />
          <ListSkeleton rowCount={2} />
        </Screen>
      )}
    </DarkScheme>
  );
}

function PhotoDetail({ photoIndex, params }: { photoIndex: PhotoIndex; params: DetailParams }): ReactNode {
  const { phases } = useProject();
  const [photoId, setPhotoId] = useState(params.photoId);
  // The order is fixed when the screen opens, so that editing a phase or a caption does not change the neighbors.
  const [orderedIds] = useState(() => {
    const ids = listNeighbors(photoIndex, phases, params).map(({ id }) => id);
    return ids.includes(params.photoId) ? ids : [params.photoId];
  });
  const photos = useMemo(() => {
    const photosById = indexById(photoIndex.photos);
    return orderedIds.flatMap((id) => photosById.get(id) ?? []);
  }, [photoIndex.photos, orderedIds]);
  const index = photos.findIndex(({ id }) => id === photoId);
  const photo = photos[index];

  function showPhoto(nextPhoto?: Photo): void {
    if (nextPhoto) setPhotoId(nextPhoto.id);
    else goBack();
  }

  if (!photo) return <DeletedScreen noun="photo" />;
  return (
    <PhotoViewer
      photo={photo}
      photos={photos}
      photoIndex={photoIndex}
      onIndexChange={(nextIndex) => showPhoto(photos[nextIndex])}
      onDeleted={() => showPhoto(photos[index + 1] ?? photos[index - 1])}
    />
  );
}

function listNeighbors(
  { photos, issuesByPhotoId }: PhotoIndex,
  phases: readonly Phase[],
  params: DetailParams,
): Photo[] {
  if (params.issueId) {
    return photos
      .filter((photo) => issuesByPhotoId.get(photo.id)?.some(({ id }) => id === params.issueId))
      .sort((a, b) => a.taken_at - b.taken_at);
  }
  return groupPhotos(filterPhotos(photos, params), phases).flatMap(({ days }) => days.flatMap((day) => day.photos));
}
