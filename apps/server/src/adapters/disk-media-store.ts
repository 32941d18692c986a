import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import type { MediaStore } from '../ports/media-store';
import { hasSystemErrorCode } from '../system-errors';

export function createDiskMediaStore(rootDirectory: string): MediaStore {
  return {
    putFile: (key, sourcePath) => writeAtomically(path.join(rootDirectory, key), () => createReadStream(sourcePath)),
    putBytes: (key, bytes) => writeAtomically(path.join(rootDirectory, key), () => bytes),
    async getObject(key) {
      try {
        const handle = await open(path.join(rootDirectory, key));
        const { size } = await handle.stat();
        return { stream: handle.createReadStream(), byteCount: size };
      } catch (error) {
        if (hasSystemErrorCode(error, 'ENOENT')) return null;
        throw error;
      }
    },
    deletePrefix: (prefix) => rm(path.join(rootDirectory, prefix), { recursive: true, force: true }),
  };
}

/** Flushes the file and then its directory, so that an acknowledged write survives a power loss. */
async function writeAtomically(filePath: string, openContent: () => Buffer | Readable): Promise<void> {
  const directory = path.dirname(filePath);
  const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
  await mkdir(directory, { recursive: true });
  try {
    await writeFile(temporaryPath, openContent(), { flush: true });
    await rename(temporaryPath, filePath);
  } finally {
    await rm(temporaryPath, { force: true });
  }
  const directoryHandle = await open(directory);
  await directoryHandle.sync().finally(() => directoryHandle.close());
}
