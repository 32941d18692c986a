/** @jsxImportSource preact */
import { MarkupOverlay } from '@site-inspection/design/html/markup-overlay';
import { formatCaptureTime } from '@site-inspection/domain/dates';
import { formatCoordinates } from '@site-inspection/domain/format-text';
import type { PixelSize } from '@site-inspection/domain/media';
import type { Photo } from '@site-inspection/domain/records/photo';
import { UNIT_SIZES } from '@site-inspection/domain/units';
import { createContext, type JSX } from 'preact';
import { CONTENT_WIDTH_PX, estimateLineCount } from '../page-layout';
import { fitRows, type PhotoRow } from '../photo-rows';
import type { ReportBlock } from '../report-blocks';
import type { ReportContext } from '../report-context';

const FULL_ROW = { width: CONTENT_WIDTH_PX, maxHeight: 210 };
const CAPTION_LINE_HEIGHT_PX = 14;

/** Base64 JPEGs by photo id. Only the photos of the chunk that is being rendered are in memory. */
export const PhotoJpegContext = createContext<ReadonlyMap<string, string>>(new Map());

interface PhotoFrameProps extends PixelSize {
  context: ReportContext;
  photo: Photo;
  badge?: string;
}

export function layOutPhotos(context: ReportContext, photos: readonly Photo[]): ReportBlock[] {
  return fitRows(photos, FULL_ROW).map((row) => layOutPhotoRow(context, row));
}

/** `badges` are drawn over the photos of the same index. */
export function layOutPhotoRow(
  context: ReportContext,
  { height, cells }: PhotoRow,
  badges: readonly string[] = [],
): ReportBlock {
  const lineCounts = cells.map(
    ({ photo, width }) =>
      estimateLineCount(photo.caption, 10.5, width) +
      estimateLineCount(listPhotoDetails(context, photo).join('\n'), 10, width),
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
    estimatedHeightPx: height + Math.max(...lineCounts) * CAPTION_LINE_HEIGHT_PX + 19,
    photos: cells.map(({ photo }) => photo),
  };
}

export function PhotoFrame({ context, photo, width, height, badge }: PhotoFrameProps): JSX.Element {
  const shapes = context.listShapes(photo.id);

  function renderImage(base64: string | undefined): JSX.Element {
    if (base64 === undefined) {
      const notice = context.photoUris.has(photo.id) ? 'This photo could not be read' : 'Photo not on this phone';
      return <p className="layer row note placeholder">{notice}</p>;
    }
    return (
      <>
        <img src={`data:image/jpeg;base64,${base64}`} alt="" />
        {shapes.length > 0 && <MarkupOverlay shapes={shapes} image={photo} />}
      </>
    );
  }

  return (
    <div className="frame" style={{ width, height }}>
      <PhotoJpegContext.Consumer>
        {(jpegsByPhotoId) => renderImage(jpegsByPhotoId.get(photo.id))}
      </PhotoJpegContext.Consumer>
      {badge !== undefined && <p className="badge stage">{badge}</p>}
    </div>
  );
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
