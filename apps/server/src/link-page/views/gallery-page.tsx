/** @jsxImportSource preact */
import images from '@lucide/icons/icons/images';
import x from '@lucide/icons/icons/x';
import { Icon } from '@site-inspection/design/html/icon';
import { groupByKey } from '@site-inspection/domain/collections';
import { formatDate, getCaptureDate } from '@site-inspection/domain/dates';
import { formatCount } from '@site-inspection/domain/format-text';
import type { Photo } from '@site-inspection/domain/records/photo';
import type { JSX } from 'preact';
import { buildListUrl, filterPhotos, type PhotoQuery } from '../list-query';
import { selectPage } from '../paging';
import { useVisit } from '../visit';
import { PhaseName } from './details';
import { FilterResult, PhaseMenu } from './filters';
import { MapPanel } from './map-panel';
import { EmptyState } from './message';
import { Pagination } from './pagination';
import { PhotoGrid } from './photo-image';
import { ProjectLayout } from './project-layout';

const PHOTOS_PER_PAGE = 60;

export function GalleryPage({ query: { page: pageNumber, ...filters } }: { query: PhotoQuery }): JSX.Element {
  const { basePath, snapshot } = useVisit();
  const location = { path: `${basePath}/photos`, filters };
  const photos = filterPhotos(snapshot.photos, filters);
  const page = selectPage(photos, PHOTOS_PER_PAGE, pageNumber);
  const map = <MapPanel query={{ list: 'photos', ...filters }} photos={page.items} />;
  if (snapshot.photos.length === 0) {
    return (
      <ProjectLayout activeTab="photos" map={map}>
        <EmptyState icon={images} title="No photos to show">
          <p class="secondary">Photos that are shared with you will appear here.</p>
        </EmptyState>
      </ProjectLayout>
    );
  }

  const menus = (
    <>
      <PhaseMenu {...location} records={snapshot.photos} />
      {filters.area && (
        <a class="chip chip-selected" href={buildListUrl(location.path, { phase: filters.phase })}>
          <span class="visually-hidden">Remove filter: </span>
          Map area
          <Icon icon={x} />
        </a>
      )}
    </>
  );
  return (
    <ProjectLayout activeTab="photos" map={map} filters={menus}>
      <FilterResult {...location} matchCount={photos.length} noun="photo" />
      {[...groupByKey(page.items, (photo) => photo.phase_id)].map(([phaseId, pagePhotos]) => (
        <PhaseSection
          phaseId={phaseId}
          pagePhotos={pagePhotos}
          totalCount={photos.filter((photo) => photo.phase_id === phaseId).length}
        />
      ))}
      <Pagination {...location} page={page} />
    </ProjectLayout>
  );
}

interface PhaseSectionProps {
  phaseId: string | null;
  pagePhotos: Photo[];
  /** The phase's photos on all pages. */
  totalCount: number;
}

function PhaseSection({ phaseId, pagePhotos, totalCount }: PhaseSectionProps): JSX.Element {
  return (
    <section class="section">
      <div class="section-heading">
        <h2>
          <PhaseName phaseId={phaseId} />
        </h2>
        <span class="secondary no-wrap">{formatCount(totalCount, 'photo')}</span>
      </div>
      {[...groupByKey(pagePhotos, getCaptureDate)].map(([date, dayPhotos]) => (
        <>
          <h3 class="secondary">{formatDate(date, 'full')}</h3>
          <PhotoGrid photos={dayPhotos} />
        </>
      ))}
    </section>
  );
}
