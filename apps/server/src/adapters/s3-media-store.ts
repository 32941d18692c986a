import { open } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { NoSuchKey, paginateListObjectsV2, S3 } from '@aws-sdk/client-s3';
import type { S3Config } from '../config';
import type { ListedObject, MediaStore } from '../ports/media-store';

export function createS3Client(config: S3Config): S3 {
  return new S3({
    region: config.S3_REGION,
    endpoint: config.S3_ENDPOINT,
    forcePathStyle: config.S3_ENDPOINT !== undefined,
    credentials: { accessKeyId: config.S3_ACCESS_KEY_ID, secretAccessKey: config.S3_SECRET_ACCESS_KEY },
    // By default the SDK sends checksum trailers, which not every S3-compatible store accepts.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    // A download holds its socket for as long as the phone takes, so the default of 50 sockets is too few.
    requestHandler: {
      connectionTimeout: 10_000,
      socketTimeout: 120_000,
      httpAgent: { maxSockets: Infinity },
      httpsAgent: { maxSockets: Infinity },
    },
  });
}

export function createS3MediaStore(client: S3, bucket: string): MediaStore {
  /** A page has at most 1,000 objects, which is also the limit of one delete request. */
  async function* listPages(prefix: string): AsyncIterable<ListedObject[]> {
    for await (const { Contents = [] } of paginateListObjectsV2({ client }, { Bucket: bucket, Prefix: `${prefix}/` })) {
      if (Contents.length > 0)
        yield Contents.map((object) => ({ key: String(object.Key), modifiedAt: Number(object.LastModified) }));
    }
  }

  return {
    async putFile(key, sourcePath) {
      const handle = await open(sourcePath);
      const stream = handle.createReadStream();
      try {
        await client.putObject({ Bucket: bucket, Key: key, Body: stream, ContentLength: (await handle.stat()).size });
      } finally {
        stream.destroy();
      }
    },
    async putBytes(key, bytes) {
      await client.putObject({ Bucket: bucket, Key: key, Body: bytes });
    },
    async getObject(key) {
      try {
        const { Body: stream, ContentLength: byteCount } = await client.getObject({ Bucket: bucket, Key: key });
        if (stream instanceof Readable && byteCount !== undefined) return { stream, byteCount };
        throw new Error(`response for key ${key} has no body or no Content-Length`);
      } catch (error) {
        if (error instanceof NoSuchKey) return null;
        throw error;
      }
    },
    async *listObjects(prefix) {
      for await (const objects of listPages(prefix)) yield* objects;
    },
    async deleteObject(key) {
      await client.deleteObject({ Bucket: bucket, Key: key });
    },
    async deletePrefix(prefix) {
      for await (const objects of listPages(prefix)) {
        const { Errors: [failure] = [] } = await client.deleteObjects({
          Bucket: bucket,
          Delete: { Objects: objects.map(({ key }) => ({ Key: key })) },
        });
        if (failure) throw new Error(`deletion of key ${failure.Key} failed with ${failure.Code}`);
      }
    },
  };
}
