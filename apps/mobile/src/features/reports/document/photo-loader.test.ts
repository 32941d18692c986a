import { expect, test } from 'vitest';
import { createElement } from 'preact';
import { buildPhotos } from '../../../../../../test/support/content-builders';
import { createPhotoLoader } from './photo-loader';

/** Loads `photoCount` photos whose JPEG has `bytesByLongEdge` bytes, and returns the total. */
async function sumLoadedBytes(photoCount: number, bytesByLongEdge: Record<string, number>): Promise<number> {
  const photos = buildPhotos(photoCount);
  const loadPhoto = createPhotoLoader({
    images: {
      resizeImage: (_uri, { maxLongEdge }) => Promise.resolve({ uri: String(maxLongEdge), width: 1, height: 1 }),
    },
    files: {
      readBase64: (uri) => Promise.resolve('AAAA'.repeat((bytesByLongEdge[uri] ?? 0) / 3)),
      deleteFile: () => Promise.resolve(),
    },
    chunks: [[{ element: createElement('div', null), estimatedHeightPx: 0, photos }]],
    coverPhoto: null,
  });
  let byteCount = 0;
  for (const photo of photos) byteCount += (await loadPhoto(photo, 'original')).length * 0.75;
  return byteCount;
}

const DETAILED_PHOTO_BYTES = { 1024: 210_000, 800: 120_000, 640: 54_000 };

test('uses the largest size for a few photos', async () => {
  expect(await sumLoadedBytes(10, DETAILED_PHOTO_BYTES)).toBe(2_100_000);
});

test.each([150, 300])('keeps %i photos that compress badly within 18 MB', async (photoCount) => {
  expect(await sumLoadedBytes(photoCount, DETAILED_PHOTO_BYTES)).toBeLessThanOrEqual(18_000_000);
});
