export const RENDITIONS = ['thumbnail', 'preview'] as const;

export type Rendition = (typeof RENDITIONS)[number];
export type PhotoSize = Rendition | 'original';

/** The maximum long edge of each size, in pixels. */
export const PHOTO_LONG_EDGES: Record<PhotoSize, number> = { thumbnail: 400, preview: 1600, original: 3072 };

export interface PixelSize {
  width: number;
  height: number;
}
