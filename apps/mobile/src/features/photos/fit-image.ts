import type { PixelSize } from '@site-inspection/domain/media';

export interface Point {
  x: number;
  y: number;
}

export type Rectangle = Point & PixelSize;
export type ImageFit = 'cover' | 'contain';

/** Returns where `image` is drawn when it is centered in `frame`. */
export function fitImage(image: PixelSize, frame: PixelSize, fit: ImageFit): Rectangle {
  const scales = [frame.width / image.width, frame.height / image.height];
  const scale = fit === 'cover' ? Math.max(...scales) : Math.min(...scales);
  const width = image.width * scale;
  const height = image.height * scale;
  return { x: (frame.width - width) / 2, y: (frame.height - height) / 2, width, height };
}
