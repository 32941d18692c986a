import type { Coordinates } from '@site-inspection/domain/fields';
import type { TileSource } from '@site-inspection/server/src/ports/tile-source';
import type { CaptionedPicture, DemoPicture, Subject } from './demo-pictures';

export interface AssetSet {
  /** On the apron, about 70 m east of a quay that runs north to south. */
  siteCenter: Coordinates;
  tileSource: TileSource;
  pictures: Record<Subject, DemoPicture>;
  /** Pictures of the site that belong to no issue. */
  generalPictures: CaptionedPicture[];
}
