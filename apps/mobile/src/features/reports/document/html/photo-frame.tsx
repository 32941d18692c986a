/** @jsxImportSource preact */
import { MarkupOverlay } from '@site-inspection/design/html/markup-overlay';
import type { PixelSize } from '@site-inspection/domain/media';
import type { Photo } from '@site-inspection/domain/records/photo';
import { createContext, type JSX } from 'preact';
import type { ReportContext } from '../report-context';

/** Base64 JPEGs by photo id. Only the photos of the chunk that is being rendered are in memory. */
export const PhotoJpegContext = createContext<ReadonlyMap<string, string>>(new Map());

interface PhotoFrameProps extends PixelSize {
  context: ReportContext;
  photo: Photo;
  badge?: string;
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
