/** @jsxImportSource preact */
import { formatDate } from '@site-inspection/domain/dates';
import { groupPhotos } from '@site-inspection/domain/photo-groups';
import type { Photo } from '@site-inspection/domain/records/photo';
import { type ReportBlock, setContinuationHeader } from '../report-blocks';
import type { ReportContext } from '../report-context';
import { estimateTextHeightPx, TEXT_STYLES } from '../text-layout';
import { layOutPhotos } from './photo-blocks';
import { layOutContinuation, layOutHeading } from './text-blocks';

const DAY_HEADING_HEIGHT_PX = 31;

/** The photos that no issue of the report shows, by phase and day. */
export function layOutGallery(context: ReportContext): ReportBlock[] {
  const { content } = context.model;
  const linkedIds = new Set(content.issuePhotos.map((link) => link.photo_id));
  const remainingPhotos = content.photos.filter((photo) => !linkedIds.has(photo.id));
  if (remainingPhotos.length === 0) return [];
  return [
    layOutHeading(linkedIds.size > 0 ? 'More photos' : 'Photos'),
    ...groupPhotos(remainingPhotos, content.phases).flatMap(({ phase, days }) =>
      layOutPhase(context, context.getPhaseName(phase?.id ?? null), days),
    ),
  ];
}

function layOutPhase(
  context: ReportContext,
  name: string,
  days: readonly { date: string; photos: readonly Photo[] }[],
): ReportBlock[] {
  const dayBlocks = days.flatMap(({ date, photos }) => [
    { element: <h4>{formatDate(date, 'full')}</h4>, estimatedHeightPx: DAY_HEADING_HEIGHT_PX, keepsWithNext: true },
    ...layOutPhotos(context, photos),
  ]);
  return [
    {
      element: <h3>{name}</h3>,
      estimatedHeightPx: estimateTextHeightPx(name, TEXT_STYLES.subheading),
      keepsWithNext: true,
    },
    ...setContinuationHeader(dayBlocks, layOutContinuation(name)),
  ];
}
