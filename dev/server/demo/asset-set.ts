import type { Coordinates } from '@site-inspection/domain/fields';
import type { TileSource } from '@site-inspection/server/src/ports/tile-source';
import type { CaptionedImage, DemoImage, Subject } from './demo-images';

export interface AssetSet {
  /** On the apron, about 70 m east of a quay that runs north to south. */
  siteCenter: Coordinates;
  tileSource: TileSource;
  images: Record<Subject, DemoImage>;
  /** Images of the site that belong to no issue. */
  generalImages: CaptionedImage[];
}
