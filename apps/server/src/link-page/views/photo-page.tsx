/** @jsxImportSource preact */
import clock from '@lucide/icons/icons/clock';
import flag from '@lucide/icons/icons/flag';
import { formatCaptureTime } from '@site-inspection/domain/dates';
import type { Photo } from '@site-inspection/domain/records/photo';
import type { JSX } from 'preact';
import { useVisit } from '../visit';
import { BackLink, DetailRow, LocationRows } from './details';
import { IssueLink } from './issue-title';
import { MapPanel } from './map-panel';
import { PageFrame } from './page-frame';
import { SequenceLinks } from './pagination';
import { PhotoImage } from './photo-image';

export function PhotoPage({ photo }: { photo: Photo }): JSX.Element {
  const { basePath, snapshot } = useVisit();
  return (
    <PageFrame title={`Photo · ${snapshot.project.name}`}>
      <main class="split">
        <div class="intro">
          <BackLink href={`${basePath}/photos`} />
          <h1 class="visually-hidden">Photo</h1>
          <PhotoImage photo={photo} layout="full" />
          {photo.caption && (
            <p class="prose" dir="auto">
              {photo.caption}
            </p>
          )}
        </div>
        <MapPanel query={{ list: 'photos', id: photo.id }} photos={[photo]} />
        <div class="content" id="content">
          <dl class="card">
            <DetailRow icon={clock} label="Taken">
              {formatCaptureTime(photo)}
            </DetailRow>
            <LocationRows record={photo} />
            {snapshot.linksByPhotoId.get(photo.id)?.map(({ issue }) => (
              <DetailRow icon={flag} label="Issue">
                <IssueLink issue={issue} basePath={basePath} />
              </DetailRow>
            ))}
          </dl>
          <SequenceLinks
            noun="Photo"
            index={snapshot.photos.indexOf(photo)}
            count={snapshot.photos.length}
            getUrl={(index) => `${basePath}/photos/${snapshot.photos[index]?.id}`}
          />
        </div>
      </main>
    </PageFrame>
  );
}
