import type { MediaTable } from '@site-inspection/domain/api/media';
import { AppError } from '@site-inspection/domain/errors';
import { PHOTO_LONG_EDGES, type PhotoSize, type Rendition } from '@site-inspection/domain/media';
import type { Photo } from '@site-inspection/domain/records/photo';
import type { Report } from '@site-inspection/domain/records/report';
import pLimit from 'p-limit';
import type { TransferOptions } from '../api/api-client';
import { getCacheDirectoryUri, getCachedFileUri, getFileUri } from './media-paths';
import type { UploadQueue } from './upload-queue';
import type { SyncContext } from './workspace-state';

const RENDITION_QUALITY = 0.8;

/** Provides every photo and report as a local file: from this phone's original, or downloaded once. */
export class MediaCache {
  private readonly storedUris = new Set<string>();
  private readonly pendingFiles = new Map<string, Promise<string>>();
  /** Decoding a photo takes about 50 MB. */
  private readonly limitDecodes = pLimit(2);
  private readonly limitDownloads = pLimit(6);

  constructor(
    private readonly context: SyncContext,
    private readonly uploadQueue: UploadQueue,
  ) {
    context.database.subscribeToTable('photos', (events) => {
      if (events.some((event) => event.record === null)) this.storedUris.clear();
    });
  }

  /** Returns the URI without any I/O if an earlier `getPhotoUri` stored or found the file, else null. */
  peekPhotoUri(photo: Photo, size: PhotoSize): string | null {
    const uri = getCachedFileUri(this.context, 'photos', photo, size);
    return this.storedUris.has(uri) ? uri : null;
  }

  /** Whether `getPhotoUri` works with no connection. */
  async isPhotoOnPhone(photo: Photo, size: PhotoSize): Promise<boolean> {
    if (this.context.store.getState().uploads.has(photo.id) || this.peekPhotoUri(photo, size)) return true;
    return (
      (await this.context.services.files.getByteCount(getCachedFileUri(this.context, 'photos', photo, size))) !== null
    );
  }

  /** Throws `file_missing` if the author has not uploaded the file, and a network error if it cannot be fetched. */
  getPhotoUri(photo: Photo, size: PhotoSize): Promise<string> {
    if (size === 'original') return this.getOriginalUri('photos', photo, photo.media_url, {});
    return this.getCachedFile('photos', photo, size, () => this.createRendition(photo, size));
  }

  getReportUri(report: Report, options: TransferOptions = {}): Promise<string> {
    return this.getOriginalUri('reports', report, report.file_url, options);
  }

  /** Returns this phone's own file for record `id`, which may be in "Not sent", or null. */
  async findOwnFileUri(id: string): Promise<string | null> {
    await this.uploadQueue.waitForPreparation(id);
    const upload = this.context.store.getState().uploads.get(id);
    return upload ? getFileUri(this.context, upload.local_path) : null;
  }

  private async getOriginalUri(
    table: MediaTable,
    record: Photo | Report,
    path: string | null,
    options: TransferOptions,
  ): Promise<string> {
    const { files, createUuid } = this.context.services;
    const ownUri = await this.findOwnFileUri(record.id);
    if (ownUri && (await files.getByteCount(ownUri)) !== null) return ownUri;
    return this.getCachedFile(table, record, 'original', async () => {
      const temporaryUri = files.cacheDirectory + createUuid();
      await this.context.api.downloadFile(requireServerPath(path, record.id), temporaryUri, options);
      if ((await files.computeSha256(temporaryUri)) === record.sha256) return temporaryUri;
      await files.deleteFile(temporaryUri);
      throw new AppError('hash_mismatch', `download of ${table} record ${record.id} does not match its sha256`);
    });
  }

  private async createRendition(photo: Photo, size: Rendition): Promise<string> {
    const { services, api, signal } = this.context;
    const resizedUri = await this.limitDecodes(() => this.resizeOwnFile(photo.id, size));
    if (resizedUri) return resizedUri;
    const path = `${requireServerPath(photo.media_url, photo.id)}?size=${size}`;
    const temporaryUri = services.files.cacheDirectory + services.createUuid();
    await services.files.writeBytes(temporaryUri, await this.limitDownloads(() => api.fetchJpeg(path, signal)));
    return temporaryUri;
  }

  private async resizeOwnFile(id: string, size: Rendition): Promise<string | null> {
    const { images, files } = this.context.services;
    const sourceUri = await this.findOwnFileUri(id);
    if (!sourceUri) return null;
    try {
      return (await images.resizeImage(sourceUri, { maxLongEdge: PHOTO_LONG_EDGES[size], quality: RENDITION_QUALITY }))
        .uri;
    } catch (error) {
      // The upload queue may have replaced the captured file with the original while it was being read.
      if ((await this.findOwnFileUri(id)) !== sourceUri) return this.resizeOwnFile(id, size);
      if ((await files.getByteCount(sourceUri)) === null) return null;
      throw error;
    }
  }

  /** Concurrent callers share one `createFile` call. Its result is moved into the cache, so no file is partial. */
  private getCachedFile(
    table: MediaTable,
    record: Photo | Report,
    size: PhotoSize,
    createFile: () => Promise<string>,
  ): Promise<string> {
    const uri = getCachedFileUri(this.context, table, record, size);
    const pendingFile =
      this.pendingFiles.get(uri) ??
      this.storeFile(table, record, uri, createFile).finally(() => this.pendingFiles.delete(uri));
    this.pendingFiles.set(uri, pendingFile);
    return pendingFile;
  }

  private async storeFile(
    table: MediaTable,
    record: Photo | Report,
    uri: string,
    createFile: () => Promise<string>,
  ): Promise<string> {
    const { files } = this.context.services;
    if ((await files.getByteCount(uri)) === null) {
      await files.moveFile(await createFile(), uri);
      // A deletion during `createFile` has already removed the record's directory, which the move creates again.
      if (!(await this.context.database.findRecord(table, record.id))) {
        await files.deleteDirectory(getCacheDirectoryUri(this.context, record));
        throw new AppError('file_missing', `${table} record ${record.id} was deleted`);
      }
    }
    this.storedUris.add(uri);
    return uri;
  }
}

function requireServerPath(path: string | null, recordId: string): string {
  if (path === null) throw new AppError('file_missing', `record ${recordId} has no file on the server yet`);
  return path;
}
