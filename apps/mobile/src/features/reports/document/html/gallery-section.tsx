/** @jsxImportSource preact */
import { formatDate } from '@site-inspection/domain/dates';
import { groupPhotos } from '@site-inspection/domain/photo-groups';
import type { ReportBlock } from '../report-blocks';
import type { ReportContext } from '../report-context';
import { layOutPhotos } from './photos';
import { layOutHeading } from './text-blocks';

/** The photos that no issue of the report shows, by phase and day. */
export function layOutGallery(context: ReportContext): ReportBlock[] {
  const { content } = context.model;
  const linkedIds = new Set(content.issuePhotos.map((link) => link.photo_id));
  const remainingPhotos = content.photos.filter((photo) => !linkedIds.has(photo.id));
  if (remainingPhotos.length === 0) return [];
  return [
    layOutHeading(linkedIds.size > 0 ? 'More photos' : 'Photos'),
    ...groupPhotos(remainingPhotos, content.phases).flatMap(({ phase, days }) => [
      { element: <h3>{context.getPhaseName(phase?.id ?? null)}</h3>, estimatedHeightPx: 25, keepsWithNext: true },
      ...days.flatMap(({ date, photos }) => [
        { element: <h4>{formatDate(date, 'full')}</h4>, estimatedHeightPx: 31, keepsWithNext: true },
        ...layOutPhotos(context, photos),
      ]),
    ]),
  ];
}
