/** What the photos of the demo's issues show. Both sets of assets have a picture of each. */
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

export interface DemoPicture {
  path: string;
  /** Where the subject is in the file. */
  subjectRegion: ImageRegion;
  /** The part of the file that the photo shows. All of it by default. */
  cropRegion?: ImageRegion;
}

export interface CaptionedPicture extends DemoPicture {
  caption: string;
  locationLabel: string;
}

export const FULL_REGION: ImageRegion = [0, 0, 1, 1];

/** Returns `picture` cropped around its subject, with the same aspect ratio. */
export function cropToSubject<Picture extends DemoPicture>(picture: Picture): Picture {
  const [left, top, right, bottom] = picture.subjectRegion;
  const size = 0.62;
  const cropLeft = Math.max(0, Math.min(1 - size, (left + right - size) / 2));
  const cropTop = Math.max(0, Math.min(1 - size, (top + bottom - size) / 2));
  return { ...picture, cropRegion: [cropLeft, cropTop, cropLeft + size, cropTop + size] };
}
