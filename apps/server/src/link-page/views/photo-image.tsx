/** @jsxImportSource preact */
import { MarkupOverlay } from '@site-inspection/design/html/markup-overlay';
import { formatCaptureTime } from '@site-inspection/domain/dates';
import { PHOTO_LONG_EDGES, type PixelSize, type Rendition, RENDITIONS } from '@site-inspection/domain/media';
import type { Photo } from '@site-inspection/domain/records/photo';
import type { JSX } from 'preact';
import { useVisit } from '../visit';
import { IssueLink } from './issue-title';

/** With no `sizes`, the image always loads the thumbnail. `fit` matches the stylesheet's `object-fit`. */
const LAYOUTS = {
  tile: { sizes: undefined, fit: 'cover' },
  card: { sizes: '360px', fit: 'cover' },
  half: { sizes: '(min-width: 960px) 25vw, 50vw', fit: 'contain' },
  full: { sizes: '(min-width: 960px) 50vw, 100vw', fit: 'contain' },
} as const;

interface PhotoProps {
  photo: Photo;
  layout: keyof typeof LAYOUTS;
}

/** The photo with its markup drawn over it. */
export function PhotoImage({ photo, layout }: PhotoProps): JSX.Element {
  const { basePath, snapshot } = useVisit();
  const photoPath = `${basePath}/photos/${photo.id}`;
  // A card's narrow crop would cut through text labels.
  const shapes = snapshot.shapesByPhotoId.get(photo.id)?.filter(({ type }) => layout !== 'card' || type !== 'text');
  const { sizes, fit } = LAYOUTS[layout];
  const sources = RENDITIONS.map(
    (rendition) => `${photoPath}/${rendition} ${getRenditionSize(photo, rendition).width}w`,
  );
  return (
    <span class={`photo photo-${layout}`}>
      <img
        loading="lazy"
        decoding="async"
        src={`${photoPath}/thumbnail`}
        srcset={sizes && sources.join(', ')}
        sizes={sizes}
        width={photo.width}
        height={photo.height}
        alt={photo.caption || `Photo taken ${formatCaptureTime(photo)}`}
      />
      {shapes && <MarkupOverlay shapes={shapes} image={photo} fit={fit} />}
    </span>
  );
}

/** Opens the lightbox, which shows the template as its caption. Without JavaScript it opens the photo's page. */
export function PhotoLink({ photo, layout }: PhotoProps): JSX.Element {
  const { basePath, snapshot } = useVisit();
  const { width, height } = getRenditionSize(photo, 'preview');
  return (
    <div class="photo-item">
      <a
        href={`${basePath}/photos/${photo.id}`}
        data-pswp-src={`${basePath}/photos/${photo.id}/preview`}
        data-pswp-width={width}
        data-pswp-height={height}
        data-cropped="true"
      >
        <PhotoImage photo={photo} layout={layout} />
      </a>
      <template>
        {photo.caption && (
          <p class="caption-text" dir="auto">
            {photo.caption}
          </p>
        )}
        <p class="secondary">
          {formatCaptureTime(photo)}
          {photo.location_label && ' · '}
          <bdi>{photo.location_label}</bdi>
        </p>
        {snapshot.linksByPhotoId.get(photo.id)?.map(({ issue }) => (
          <IssueLink issue={issue} basePath={basePath} />
        ))}
      </template>
    </div>
  );
}

export function PhotoGrid({ photos }: { photos: readonly Photo[] }): JSX.Element {
  return (
    <div class="photo-grid">
      {photos.map((photo) => (
        <PhotoLink photo={photo} layout="tile" />
      ))}
    </div>
  );
}

function getRenditionSize({ width, height }: PixelSize, rendition: Rendition): PixelSize {
  const scale = Math.min(1, PHOTO_LONG_EDGES[rendition] / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
