import type { FileService } from '@site-inspection/mobile/src/services/files';
import { device } from './device';

const ROOT_URI = `${location.origin}/phone-files/`;

const cachePromise = caches.open('phone-files');

/** Resolves when phone-files-worker.js answers this page's requests for file URIs. */
export async function startFileWorker(): Promise<void> {
  const { serviceWorker } = navigator;
  await serviceWorker.register('/phone-files-worker.js');
  const { active } = await serviceWorker.ready;
  if (serviceWorker.controller) return;
  active?.postMessage('claim');
  await new Promise((resolve) => serviceWorker.addEventListener('controllerchange', resolve));
}

export async function readBlob(uri: string): Promise<Blob> {
  const response = await (await cachePromise).match(uri);
  if (!response) throw new Error(`file ${uri} does not exist`);
  return response.blob();
}

/** Stores `blob` in the cache directory and returns its URI. */
export async function writeCacheFile(blob: Blob, extension: string): Promise<string> {
  const uri = `${previewFileService.cacheDirectory}${crypto.randomUUID()}.${extension}`;
  await writeBlob(uri, blob);
  return uri;
}

async function writeBlob(uri: string, blob: Blob): Promise<void> {
  await (await cachePromise).put(uri, new Response(blob));
}

async function deleteFile(uri: string): Promise<void> {
  await (await cachePromise).delete(uri);
}

async function listUris(directoryUri: string): Promise<string[]> {
  return (await (await cachePromise).keys())
    .map((request) => request.url)
    .filter((uri) => uri.startsWith(directoryUri));
}

async function readBytes(uri: string): Promise<Uint8Array<ArrayBuffer>> {
  return new Uint8Array(await (await readBlob(uri)).arrayBuffer());
}

/** Files in the browser's Cache Storage. They survive a reload. */
export const previewFileService: FileService = {
  documentDirectory: `${ROOT_URI}documents/`,
  cacheDirectory: `${ROOT_URI}cache/`,
  getByteCount: async (uri) => (await (await (await cachePromise).match(uri))?.blob())?.size ?? null,
  readBytes,
  readBase64: async (uri) => btoa(Array.from(await readBytes(uri), (byte) => String.fromCharCode(byte)).join('')),
  async computeSha256(uri) {
    const hash = await crypto.subtle.digest('SHA-256', await readBytes(uri));
    return Array.from(new Uint8Array(hash), (byte) => byte.toString(16).padStart(2, '0')).join('');
  },
  writeBytes: (uri, bytes) => writeBlob(uri, new Blob([new Uint8Array(bytes)])),
  async moveFile(sourceUri, destinationUri) {
    await writeBlob(destinationUri, await readBlob(sourceUri));
    await deleteFile(sourceUri);
  },
  copyFile: async (sourceUri, destinationUri) => writeBlob(destinationUri, await readBlob(sourceUri)),
  deleteFile,
  async deleteDirectory(directoryUri) {
    await Promise.all((await listUris(directoryUri)).map(deleteFile));
  },
  listFiles: async (directoryUri) => (await listUris(directoryUri)).map((uri) => uri.slice(directoryUri.length)),
  getFreeByteCount: () => Promise.resolve(device.getState().freeByteCount),
};
