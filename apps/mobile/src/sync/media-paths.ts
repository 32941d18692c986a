import type { MediaTable } from '@site-inspection/domain/api/media';
import type { PhotoSize } from '@site-inspection/domain/media';
import type { SyncContext } from './workspace-state';

// Layout below the workspace's directory:
//   intents/{id}.json           a save in progress
//   captures/{id}.{ext}         a photo as the camera or the library produced it
//   originals/{id}.{jpg|pdf}    the file that is hashed and uploaded
//   projects/{project_id}/      downloadable again: media/{id}/{size}.{jpg|pdf}, and the tile pack

const EXTENSIONS: Record<MediaTable, string> = { photos: 'jpg', reports: 'pdf' };

type PathContext = Pick<SyncContext, 'services' | 'directoryPath'>;

export function getFileUri({ services }: PathContext, localPath: string): string {
  return services.files.documentDirectory + localPath;
}

export function getIntentDirectoryUri(context: PathContext): string {
  return getFileUri(context, `${context.directoryPath}intents/`);
}

export function getCaptureDirectoryPath({ directoryPath }: PathContext): string {
  return `${directoryPath}captures/`;
}

/** A photo keeps the extension of `sourceUri`, from which some native decoders take the format. */
export function getSavedFilePath(
  context: PathContext,
  { table, id, sourceUri }: { table: MediaTable; id: string; sourceUri: string },
): string {
  if (table === 'reports') return getOriginalPath(context, table, id);
  return `${getCaptureDirectoryPath(context)}${id}${/\.\w{1,5}$/.exec(sourceUri)?.[0].toLowerCase() ?? ''}`;
}

export function getOriginalPath({ directoryPath }: PathContext, table: MediaTable, id: string): string {
  return `${directoryPath}originals/${id}.${EXTENSIONS[table]}`;
}

/** Holds only files that can be downloaded or computed again. It is deleted with the project. */
export function getProjectDirectoryUri(context: PathContext, projectId: string): string {
  return getFileUri(context, `${context.directoryPath}projects/${projectId}/`);
}

export function getCacheDirectoryUri(context: PathContext, record: { id: string; project_id: string }): string {
  return `${getProjectDirectoryUri(context, record.project_id)}media/${record.id}/`;
}

export function getCachedFileUri(
  context: PathContext,
  table: MediaTable,
  record: { id: string; project_id: string },
  size: PhotoSize,
): string {
  return `${getCacheDirectoryUri(context, record)}${size}.${EXTENSIONS[table]}`;
}
