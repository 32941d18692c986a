/** What the photos of the demo's issues show. Both sets of assets have an image of each. */
export type Subject =
  | 'wallCrack'
  | 'spalling'
  | 'collapse'
  | 'pothole'
  | 'patch'
  | 'crackedAsphalt'
  | 'drain'
  | 'chain'
  | 'steelwork'
  | 'ceiling'
  | 'gauge'
  | 'containers';

/** Fractions of the image's width and height. */
export type ImageRegion = [left: number, top: number, right: number, bottom: number];

export interface DemoImage {
  path: string;
  /** Where the subject is in the file. */
  subjectRegion: ImageRegion;
  /** The part of the file that the photo shows. All of it by default. */
  cropRegion?: ImageRegion;
}

export interface CaptionedImage extends DemoImage {
  caption: string;
  locationLabel: string;
}

export const FULL_REGION: ImageRegion = [0, 0, 1, 1];

/** Returns `image` cropped around its subject, with the same aspect ratio. */
export function cropToSubject<Image extends DemoImage>(image: Image): Image {
  const [left, top, right, bottom] = image.subjectRegion;
  const size = 0.62;
  const cropLeft = Math.max(0, Math.min(1 - size, (left + right - size) / 2));
  const cropTop = Math.max(0, Math.min(1 - size, (top + bottom - size) / 2));
  return { ...image, cropRegion: [cropLeft, cropTop, cropLeft + size, cropTop + size] };
}
