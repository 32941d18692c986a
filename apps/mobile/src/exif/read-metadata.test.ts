import piexif from 'piexifjs';
import { expect, test } from 'vitest';
import { createJpeg } from '../../../../test/support/test-images';
import { readMetadata } from './read-metadata';

async function createJpegAt(lat: [number, number], lng: [number, number]): Promise<Uint8Array> {
  const { GPSLatitudeRef, GPSLatitude, GPSLongitudeRef, GPSLongitude } = piexif.GPSIFD;
  const zero = [0, 1];
  const GPS = {
    [GPSLatitudeRef]: 'N',
    [GPSLatitude]: [lat, zero, zero],
    [GPSLongitudeRef]: 'E',
    [GPSLongitude]: [lng, zero, zero],
  };
  const binaryText = piexif.insert(piexif.dump({ GPS }), (await createJpeg()).toString('latin1'));
  return Uint8Array.from(binaryText, (character) => character.charCodeAt(0));
}

test('a longitude of 0 alone is a real position', async () => {
  const { position } = await readMetadata(await createJpegAt([51, 1], [0, 1]));

  expect(position).toMatchObject({ lat: 51, lng: 0 });
});

test.each([
  { name: '0', numerator: 0, denominator: 1 },
  { name: 'redacted by Android', numerator: 0, denominator: 0 },
  { name: 'out of range', numerator: 200, denominator: 1 },
])('two coordinates that are $name mean no position', async ({ numerator, denominator }) => {
  const { position } = await readMetadata(await createJpegAt([numerator, denominator], [numerator, denominator]));

  expect(position).toMatchObject({ lat: null, lng: null });
});

test.each([5, 6, 7, 8])('orientation %i swaps width and height', async (orientation) => {
  const { size } = await readMetadata(await createJpeg({ width: 800, height: 600, orientation }));

  expect(size).toEqual({ width: 600, height: 800 });
});

test('rejects an empty file', async () => {
  await expect(readMetadata(new Uint8Array())).rejects.toMatchObject({ code: 'file_type_unsupported' });
});
