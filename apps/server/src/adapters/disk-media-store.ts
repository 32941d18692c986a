import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import type { ListedObject, MediaStore } from '../ports/media-store';
import { hasSystemErrorCode } from '../system-errors';

export function createDiskMediaStore(rootDirectory: string): MediaStore {
  return {
    async putFile(key, sourcePath) {
      // Opening first makes a missing source a rejection. A stream's own open error would be uncaught.
      const stream = (await open(sourcePath)).createReadStream();
      await writeAtomically(path.join(rootDirectory, key), stream).finally(() => stream.destroy());
    },
    putBytes: (key, bytes) => writeAtomically(path.join(rootDirectory, key), bytes),
    async getObject(key) {
      const handle = await open(path.join(rootDirectory, key)).catch(convertMissingToNull);
      if (!handle) return null;
      const { size } = await handle.stat();
      return { stream: handle.createReadStream(), byteCount: size };
    },
    listObjects: (prefix) => listFiles(rootDirectory, prefix),
    deleteObject: (key) => rm(path.join(rootDirectory, key), { force: true }),
    deletePrefix: (prefix) => rm(path.join(rootDirectory, prefix), { recursive: true, force: true }),
  };
}

async function* listFiles(rootDirectory: string, prefix: string): AsyncIterable<ListedObject> {
  for (const name of (await readdir(path.join(rootDirectory, prefix)).catch(convertMissingToNull)) ?? []) {
    const key = `${prefix}/${name}`;
    const stats = await stat(path.join(rootDirectory, key)).catch(convertMissingToNull);
    if (stats?.isDirectory()) yield* listFiles(rootDirectory, key);
    else if (stats) yield { key, modifiedAt: stats.mtimeMs };
  }
}

function convertMissingToNull(error: unknown): null {
  if (hasSystemErrorCode(error, 'ENOENT')) return null;
  throw error;
}

/** Flushes the file and then its directory, so that an acknowledged write survives a power loss. */
async function writeAtomically(filePath: string, content: Buffer | Readable): Promise<void> {
  const directory = path.dirname(filePath);
  const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
  await mkdir(directory, { recursive: true });
  try {
    await writeFile(temporaryPath, content, { flush: true });
    await rename(temporaryPath, filePath);
  } finally {
    await rm(temporaryPath, { force: true });
  }
  const directoryHandle = await open(directory);
  await directoryHandle.sync().finally(() => directoryHandle.close());
}
