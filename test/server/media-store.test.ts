import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { createDiskMediaStore } from '@site-inspection/server/src/adapters/disk-media-store';
import { createS3Client, createS3MediaStore } from '@site-inspection/server/src/adapters/s3-media-store';
import type { ListedObject, MediaStore } from '@site-inspection/server/src/ports/media-store';
import { afterAll, describe, expect, test } from 'vitest';
import { computeSha256 } from '../support/test-images';

const directory = await mkdtemp(path.join(tmpdir(), 'site-inspection-test-'));
afterAll(() => rm(directory, { recursive: true }));

const stores: Record<string, MediaStore> = { disk: createDiskMediaStore(path.join(directory, 'media')) };

// .ci/run starts an S3-compatible server and sets these variables.
if (process.env.TEST_S3_ENDPOINT) {
  const bucket = `test-${randomUUID()}`;
  const client = createS3Client({
    S3_BUCKET: bucket,
    S3_REGION: 'us-east-1',
    S3_ENDPOINT: process.env.TEST_S3_ENDPOINT,
    S3_ACCESS_KEY_ID: String(process.env.TEST_S3_ACCESS_KEY_ID),
    S3_SECRET_ACCESS_KEY: String(process.env.TEST_S3_SECRET_ACCESS_KEY),
  });
  await client.createBucket({ Bucket: bucket });
  stores.S3 = createS3MediaStore(client, bucket);
}

describe.each(Object.entries(stores))('the %s media store', (_name, store) => {
  async function readBytes(key: string): Promise<Buffer | null> {
    const object = await store.getObject(key);
    return object && buffer(object.stream);
  }

  async function listObjects(prefix: string): Promise<ListedObject[]> {
    const objects: ListedObject[] = [];
    for await (const object of store.listObjects(prefix)) objects.push(object);
    return objects.sort((a, b) => a.key.localeCompare(b.key));
  }

  async function putKeys(keys: string[]): Promise<void> {
    await Promise.all(keys.map((key) => store.putBytes(key, Buffer.from('content'))));
  }

  test('returns a file byte for byte', async () => {
    const bytes = randomBytes(6_000_000);
    await writeFile(path.join(directory, 'source'), bytes);

    await store.putFile('files/a/original', path.join(directory, 'source'));

    expect(computeSha256((await readBytes('files/a/original')) ?? Buffer.alloc(0))).toBe(computeSha256(bytes));
  });

  test('returns the byte count', async () => {
    await putKeys(['sizes/a']);

    const object = await store.getObject('sizes/a');
    object?.stream.destroy();

    expect(object?.byteCount).toBe(7);
  });

  test('a second write replaces the first', async () => {
    await putKeys(['replaced/a']);

    await store.putBytes('replaced/a', Buffer.from('new'));

    expect(await readBytes('replaced/a')).toEqual(Buffer.from('new'));
  });

  test('a failed write leaves no object', async () => {
    await expect(store.putFile('failed/a', path.join(directory, 'missing'))).rejects.toThrow('ENOENT');

    expect(await listObjects('failed')).toEqual([]);
  });

  test('returns null for a missing key', async () => {
    expect(await store.getObject('missing/a')).toBeNull();
  });

  test('lists nested keys, and none of a longer prefix', async () => {
    await putKeys(['listed/a', 'listed/b/c', 'listed-other/d']);

    expect(await listObjects('listed')).toMatchObject([{ key: 'listed/a' }, { key: 'listed/b/c' }]);
  });

  test('lists the time of the write in epoch milliseconds', async () => {
    await putKeys(['dated/a']);

    expect(await listObjects('dated')).toMatchObject([{ modifiedAt: expect.closeTo(Date.now(), -5) }]);
  });

  test('deletes one key', async () => {
    await putKeys(['single/a', 'single/b']);

    await store.deleteObject('single/a');

    expect(await listObjects('single')).toMatchObject([{ key: 'single/b' }]);
  });

  test('deletes a prefix of more than 1,000 keys, and none of a longer prefix', async () => {
    await putKeys(['many/ab/kept']);
    for (let batchIndex = 0; batchIndex < 21; batchIndex += 1)
      await putKeys(Array.from({ length: 50 }, (_item, index) => `many/a/${batchIndex}/${index}`));

    await store.deletePrefix('many/a');

    expect(await listObjects('many')).toMatchObject([{ key: 'many/ab/kept' }]);
  });

  test.each(['deleteObject', 'deletePrefix'] as const)('%s succeeds if nothing matches', async (method) => {
    await expect(store[method]('missing/a')).resolves.toBeUndefined();
  });
});
