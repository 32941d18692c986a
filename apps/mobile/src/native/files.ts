/* eslint-disable @typescript-eslint/require-await -- `async` turns the library's synchronous exceptions into rejections. */
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import type { FileService } from '../services/files';

export function createNativeFileService(): FileService {
  return {
    documentDirectory: Paths.document.uri,
    cacheDirectory: Paths.cache.uri,
    async getByteCount(uri) {
      const file = new File(uri);
      return file.exists ? file.size : null;
    },
    readBytes: async (uri) => new File(uri).bytes(),
    readBase64: async (uri) => new File(uri).base64(),
    async computeSha256(uri) {
      const hash = await digest(CryptoDigestAlgorithm.SHA256, await new File(uri).bytes());
      return Array.from(new Uint8Array(hash), (byte) => byte.toString(16).padStart(2, '0')).join('');
    },
    writeBytes: async (uri, bytes) => prepareDestination(uri).write(bytes),
    moveFile: async (sourceUri, destinationUri) =>
      new File(sourceUri).move(prepareDestination(destinationUri), { overwrite: true }),
    copyFile: async (sourceUri, destinationUri) =>
      new File(sourceUri).copy(prepareDestination(destinationUri), { overwrite: true }),
    deleteFile: async (uri) => deleteEntry(new File(uri)),
    deleteDirectory: async (uri) => deleteEntry(new Directory(uri)),
    listFiles: async (uri) => listRelativePaths(new Directory(uri)),
    getFreeByteCount: async () => Paths.availableDiskSpace,
  };
}

function prepareDestination(uri: string): File {
  const file = new File(uri);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function deleteEntry(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

function listRelativePaths(directory: Directory): string[] {
  if (!directory.exists) return [];
  return directory
    .list()
    .flatMap((entry) =>
      entry instanceof File ? [entry.name] : listRelativePaths(entry).map((path) => `${entry.name}/${path}`),
    );
}
