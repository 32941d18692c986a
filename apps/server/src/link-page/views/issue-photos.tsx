/** @jsxImportSource preact */
import { formatDate, getCaptureDate } from '@site-inspection/domain/dates';
import { pairComparisonPhotos } from '@site-inspection/domain/project-content';
import type { Issue } from '@site-inspection/domain/records/issue';
import type { Photo } from '@site-inspection/domain/records/photo';
import type { JSX } from 'preact';
import { buildUrl } from '../list-query';
import { selectPage } from '../paging';
import { useVisit } from '../visit';
import { SequenceLinks } from './pagination';
import { PhotoGrid, PhotoLink } from './photo-image';

/** One large photo, then full rows of tiles. */
const PHOTOS_PER_PAGE = 25;

/** The before and after pairs side by side, then the issue's other photos. */
export function IssuePhotos({ issue, pageNumber }: { issue: Issue; pageNumber?: number }): JSX.Element | null {
  const { basePath, snapshot } = useVisit();
  const linkedPhotos = snapshot.linksByIssueId.get(issue.id);
  if (!linkedPhotos) return null;
  const { pairs, unpairedPhotos } = pairComparisonPhotos(linkedPhotos);
  const page = selectPage(unpairedPhotos, PHOTOS_PER_PAGE, pageNumber);
  const largePhoto = pairs.length === 0 ? page.items[0] : undefined;
  return (
    <section class="section" aria-label="Photos">
      {pairs.map(({ before, after }) => (
        <div class="comparison">
          <ComparisonPhoto label="Before" photo={before} />
          <ComparisonPhoto label="After" photo={after} />
        </div>
      ))}
      {largePhoto && <PhotoLink photo={largePhoto} layout="full" />}
      <PhotoGrid photos={page.items.filter((photo) => photo !== largePhoto)} />
      <SequenceLinks
        noun="Page"
        index={page.pageNumber - 1}
        count={page.pageCount}
        getUrl={(index) => buildUrl(`${basePath}/issues/${issue.number}`, { page: index + 1 })}
      />
    </section>
  );
}

function ComparisonPhoto({ label, photo }: { label: string; photo: Photo }): JSX.Element {
  return (
    <figure>
      <PhotoLink photo={photo} layout="half" />
      <figcaption>
        <strong>{label}</strong> <span class="secondary no-wrap">{formatDate(getCaptureDate(photo), 'medium')}</span>
      </figcaption>
    </figure>
  );
}
