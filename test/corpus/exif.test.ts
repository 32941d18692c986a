import { readFile } from 'node:fs/promises';
import type { Photo } from '@site-inspection/domain/records/photo';
import { formatExifDateTime, formatUtcOffset } from '@site-inspection/mobile/src/exif/exif-time';
import { readMetadata } from '@site-inspection/mobile/src/exif/read-metadata';
import { importPhoto } from '@site-inspection/mobile/src/features/photos/import-photo';
import sharp, { type Sharp } from 'sharp';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { createUploadedPhoto } from '../support/record-factories';
import { startSuiteServer } from '../support/suite-server';
import { createProjectWithMembers } from '../support/team-factories';
import { goOffline, startPhone } from '../support/test-phone';
import { getCorpusPath } from './corpus-directory';

/** In grey levels, of 255. */
const MAX_MEAN_DIFFERENCE = 6;

const entrySchema = z.object({
  file: z.string(),
  mime_type: z.string(),
  width: z.number(),
  height: z.number(),
  date_time_original: z.string().nullable(),
  offset_time_original: z.string().nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  heading: z.number().nullable(),
});

const entries = entrySchema.array().parse(JSON.parse(String(await readCorpusFile('expected.json'))));
const server = await startSuiteServer();
const { project, editor } = await createProjectWithMembers(server);

function readCorpusFile(fileName: string): Promise<Buffer> {
  return readFile(getCorpusPath(`exif/${fileName}`));
}

async function importCorpusFile(fileName: string): Promise<Photo | null> {
  const phone = await startPhone(server, editor);
  goOffline(phone);
  const uri = phone.services.files.cacheDirectory + fileName;
  await phone.services.files.writeBytes(uri, await readCorpusFile(fileName));
  return phone.client.database.findRecord(
    'photos',
    await importPhoto(phone.client, uri, { project_id: project.id, phase_id: null }),
  );
}

function matchNumber(value: number | null): unknown {
  return value === null ? null : expect.closeTo(value, 6);
}

async function computeMeanDifference(first: Sharp, second: Sharp): Promise<number> {
  const samplePixels = (image: Sharp): Promise<Buffer> =>
    image.resize(16, 16, { fit: 'fill' }).greyscale().raw().toBuffer();
  const [firstPixels, secondPixels] = await Promise.all([samplePixels(first), samplePixels(second)]);
  return (
    firstPixels.reduce((sum, value, index) => sum + Math.abs(value - secondPixels.readUInt8(index)), 0) /
    firstPixels.length
  );
}

test.each(entries)(
  'imports $file with its upright size and its position',
  async ({ file, width, height, lat, lng, heading }) => {
    const hasPosition = lat !== 0 || lng !== 0;

    expect(await importCorpusFile(file)).toMatchObject({
      width,
      height,
      lat: matchNumber(hasPosition ? lat : null),
      lng: matchNumber(hasPosition ? lng : null),
      heading: matchNumber(heading),
    });
  },
);

test.each(entries)('reads the local time of $file', async ({ file, date_time_original }) => {
  const { time } = await readMetadata(await readCorpusFile(file));

  expect(time && formatExifDateTime(time)).toBe(date_time_original?.startsWith('0000') ? null : date_time_original);
});

test.each(entries.filter((entry) => entry.offset_time_original))(
  'reads the UTC offset of $file',
  async ({ file, offset_time_original }) => {
    const { time } = await readMetadata(await readCorpusFile(file));

    expect(time && formatUtcOffset(time.utc_offset_minutes)).toBe(offset_time_original);
  },
);

test.each(entries.filter((entry) => entry.mime_type === 'image/jpeg'))(
  'an upload of $file gets upright renditions',
  async ({ file, width, height }) => {
    const jpeg = await readCorpusFile(file);

    const photo = await createUploadedPhoto(editor, project, {}, jpeg);

    expect(photo).toMatchObject({ width, height });
    for (const size of ['preview', 'thumbnail']) {
      const rendition = sharp((await editor.http.get(`${photo.media_url}?size=${size}`).expect(200)).body as Buffer);
      const metadata = await rendition.metadata();
      expect(metadata.orientation).toBeUndefined();
      expect(metadata.height / metadata.width).toBeCloseTo(height / width, 2);
      expect(await computeMeanDifference(rendition, sharp(jpeg, { failOn: 'error' }).autoOrient())).toBeLessThan(
        MAX_MEAN_DIFFERENCE,
      );
    }
  },
);
