import { RENDITIONS } from '@site-inspection/domain/media';
import type { Upload } from '../database/tables';
import { getFileUri } from './media-paths';
import type { WorkspaceClient } from './workspace-client';

/** Returns the size of this phone's originals that the server also has. */
export async function getRemovableByteCount(client: WorkspaceClient): Promise<number> {
  return (await listRemovableUploads(client)).reduce((sum, { byteCount }) => sum + byteCount, 0);
}

/** Deletes those originals. Each photo keeps its renditions, so galleries and reports still work offline. */
export async function freeUpSpace(client: WorkspaceClient): Promise<void> {
  for (const { upload } of await listRemovableUploads(client)) {
    const photo = await client.database.findRecord('photos', upload.id);
    if (photo) await Promise.all(RENDITIONS.map((size) => client.media.getPhotoUri(photo, size)));
    await client.runExclusive(async () => {
      if (client.store.getState().uploads.get(upload.id)?.upload_state !== 'done') return;
      await client.database.writeRecords([{ table: 'uploads', id: upload.id, record: null }]);
      await client.services.files.deleteFile(getFileUri(client, upload.local_path));
    });
  }
}

async function listRemovableUploads({
  database,
  store,
}: WorkspaceClient): Promise<{ upload: Upload; byteCount: number }[]> {
  const records = [...(await database.fetchRecords('photos')), ...(await database.fetchRecords('reports'))];
  return records.flatMap((record) => {
    const upload = store.getState().uploads.get(record.id);
    const isOnServer = upload?.upload_state === 'done' && upload.sha256 === record.sha256;
    return isOnServer ? [{ upload, byteCount: record.byte_count ?? 0 }] : [];
  });
}
