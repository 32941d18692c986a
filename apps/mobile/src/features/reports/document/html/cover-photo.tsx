/** @jsxImportSource preact */
import type { Photo } from '@site-inspection/domain/records/photo';
import { CONTENT_WIDTH_PX } from '../page-layout';
import { fitRow } from '../photo-rows';
import type { ReportBlock } from '../report-blocks';
import type { ReportContext } from '../report-context';
import { PhotoFrame } from './photo-frame';
import { type Field, layOutFields, stackBlocks } from './text-blocks';

/** Below the photo, and between it and the fields beside it. */
const SPACING_PX = 20;
const MIN_PHOTO_HEIGHT_PX = 140;
const FIELD_COLUMN_WIDTH_PX = 220;

/** Lays out the cover photo, if there is one, with `fields`: below a landscape photo, and beside a portrait one. */
export function layOutCoverPhoto(context: ReportContext, fields: readonly Field[]): ReportBlock[] {
  const photo = context.model.coverPhoto;
  if (!photo || !context.photoUris.has(photo.id)) return [layOutFields(fields)];
  if (photo.width > photo.height) return [layOutPhoto(context, photo, null, MIN_PHOTO_HEIGHT_PX), layOutFields(fields)];
  const fieldColumn = stackBlocks(fields.map((field) => layOutFields([field], FIELD_COLUMN_WIDTH_PX)));
  return [layOutPhoto(context, photo, fieldColumn, MIN_PHOTO_HEIGHT_PX)];
}

/** The photo grows to the height that the cover's text leaves. */
function layOutPhoto(
  context: ReportContext,
  photo: Photo,
  fieldColumn: ReportBlock | null,
  maxHeight: number,
): ReportBlock {
  const width = fieldColumn ? CONTENT_WIDTH_PX - SPACING_PX - FIELD_COLUMN_WIDTH_PX : CONTENT_WIDTH_PX;
  const { height, cells } = fitRow([photo], { width, maxHeight });
  const element = (
    <div className="cover-photo">
      {cells.map((cell) => (
        <PhotoFrame key={photo.id} context={context} photo={photo} width={cell.width} height={height} />
      ))}
      {fieldColumn && <div className="fill">{fieldColumn.element}</div>}
    </div>
  );
  const heightPx = Math.max(height, fieldColumn?.estimatedHeightPx ?? 0);
  return {
    element,
    estimatedHeightPx: heightPx + SPACING_PX,
    photos: [photo],
    enlargeImages: (extraHeightPx) => layOutPhoto(context, photo, fieldColumn, heightPx + extraHeightPx),
  };
}
