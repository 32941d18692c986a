import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, statSync } from 'node:fs';
import { copyFile, mkdir, readdir, readFile, rename, rm, statfs, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import type { FileService } from '@site-inspection/mobile/src/services/files';

/** A phone's file storage in `rootDirectory`. */
export function createNodeFileService(rootDirectory: string): FileService {
  return {
    documentDirectory: createDirectoryUri(path.join(rootDirectory, 'documents')),
    cacheDirectory: createDirectoryUri(path.join(rootDirectory, 'cache')),
    getByteCount: (uri) => Promise.resolve(statSync(fileURLToPath(uri), { throwIfNoEntry: false })?.size ?? null),
    readBytes: async (uri) => new Uint8Array(await readFile(fileURLToPath(uri))),
    readBase64: (uri) => readFile(fileURLToPath(uri), 'base64'),
    computeSha256: async (uri) =>
      createHash('sha256')
        .update(await readFile(fileURLToPath(uri)))
        .digest('hex'),
    writeBytes: async (uri, bytes) => writeFile(await prepareDestination(uri), bytes),
    moveFile: async (sourceUri, destinationUri) =>
      rename(fileURLToPath(sourceUri), await prepareDestination(destinationUri)),
    copyFile: async (sourceUri, destinationUri) =>
      copyFile(fileURLToPath(sourceUri), await prepareDestination(destinationUri)),
    deleteFile: (uri) => rm(fileURLToPath(uri), { force: true }),
    deleteDirectory: (uri) => rm(fileURLToPath(uri), { recursive: true, force: true }),
    async listFiles(directoryUri) {
      const directory = fileURLToPath(directoryUri);
      const entries = existsSync(directory) ? await readdir(directory, { recursive: true, withFileTypes: true }) : [];
      return entries
        .filter((entry) => entry.isFile())
        .map((entry) => path.relative(directory, path.join(entry.parentPath, entry.name)));
    },
    async getFreeByteCount() {
      const { bavail, bsize } = await statfs(rootDirectory);
      return bavail * bsize;
    },
  };
}

function createDirectoryUri(directory: string): string {
  mkdirSync(directory, { recursive: true });
  return `${pathToFileURL(directory).href}/`;
}

async function prepareDestination(uri: string): Promise<string> {
  const filePath = fileURLToPath(uri);
  await mkdir(path.dirname(filePath), { recursive: true });
  return filePath;
}
