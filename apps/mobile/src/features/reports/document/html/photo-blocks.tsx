/** @jsxImportSource preact */
import { formatCaptureTime } from '@site-inspection/domain/dates';
import { formatCoordinates } from '@site-inspection/domain/format-text';
import type { Photo } from '@site-inspection/domain/records/photo';
import { UNIT_SIZES } from '@site-inspection/domain/units';
import { CONTENT_WIDTH_PX } from '../page-layout';
import { fitRow, getPreferredHeightPx, splitIntoRows } from '../photo-rows';
import type { ReportBlock } from '../report-blocks';
import type { ReportContext } from '../report-context';
import { estimateTextHeightPx, TEXT_STYLES } from '../text-layout';
import { PhotoFrame } from './photo-frame';

/** Above and below the captions. */
const CAPTION_PADDING_PX = 19;
const FULL_WIDTH_ROW = { widthPx: CONTENT_WIDTH_PX, heightPx: 135, maxHeightPx: 300 };

interface PhotoRowOptions {
  widthPx: number;
  /** Narrow photos are higher, and a row that would exceed `widthPx` is lower. */
  heightPx: number;
  /** The limit of `heightPx` when the row grows to fill its page. */
  maxHeightPx: number;
  /** Drawn over the photos of the same index. */
  badges?: readonly string[];
}

export function layOutPhotos(context: ReportContext, photos: readonly Photo[]): ReportBlock[] {
  return splitIntoRows(photos, CONTENT_WIDTH_PX).map((rowPhotos) => layOutPhotoRow(context, rowPhotos, FULL_WIDTH_ROW));
}

export function layOutPhotoRow(
  context: ReportContext,
  photos: readonly Photo[],
  options: PhotoRowOptions,
): ReportBlock {
  const { widthPx, heightPx, maxHeightPx, badges = [] } = options;
  const maxHeight = Math.min(Math.max(heightPx, getPreferredHeightPx(photos)), maxHeightPx);
  const { height, cells } = fitRow(photos, { width: widthPx, maxHeight });
  const captionHeightsPx = cells.map(
    ({ photo, width }) =>
      estimateTextHeightPx(photo.caption, TEXT_STYLES.caption, width) +
      estimateTextHeightPx(listPhotoDetails(context, photo).join('\n'), TEXT_STYLES.photoDetails, width),
  );
  const element = (
    <div className="row-top photos">
      {cells.map(({ photo, width }, index) => (
        <figure key={photo.id} style={{ width }}>
          <PhotoFrame context={context} photo={photo} width={width} height={height} badge={badges[index]} />
          <figcaption>
            <p className="strong">{photo.caption}</p>
            {listPhotoDetails(context, photo).map((line) => (
              <p key={line}>{line}</p>
            ))}
          </figcaption>
        </figure>
      ))}
    </div>
  );
  return {
    element,
    estimatedHeightPx: height + Math.max(...captionHeightsPx) + CAPTION_PADDING_PX,
    photos,
    enlargeImages: (extraHeightPx) => layOutPhotoRow(context, photos, { ...options, heightPx: height + extraHeightPx }),
  };
}

function listPhotoDetails(context: ReportContext, photo: Photo): string[] {
  const capture = `${formatCaptureTime(photo)} · ${context.getMemberName(photo.author_id)}`;
  const position = formatPosition(context, photo) + (photo.imported ? ' · Imported' : '');
  return photo.location_label === null ? [capture, position] : [photo.location_label, capture, position];
}

function formatPosition({ details }: ReportContext, { lat, lng, accuracy_m }: Photo): string {
  if (lat === null || lng === null) return 'No GPS';
  const unit = details.units.distance;
  const accuracy = accuracy_m === null ? '' : ` (±${Math.ceil(accuracy_m / UNIT_SIZES[unit])}\u00A0${unit})`;
  return formatCoordinates({ lat, lng }) + accuracy;
}
