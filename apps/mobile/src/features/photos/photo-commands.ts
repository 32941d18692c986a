import type { Photo } from '@site-inspection/domain/records/photo';
import type { UpdateFields } from '@site-inspection/domain/tables';
import type { WorkspaceClient } from '../../sync/workspace-client';
import { buildLinkChange } from '../issues/photo-links';

export function updatePhotos(
  client: WorkspaceClient,
  photos: readonly Photo[],
  fields: UpdateFields<'photos'>,
): Promise<void> {
  return client.writeChanges(photos.map(({ id }) => ({ table: 'photos', operation: 'update', id, fields })));
}

export function linkPhotos(client: WorkspaceClient, photos: readonly Photo[], issueId: string): Promise<void> {
  return client.writeChanges(
    photos.map(({ id, project_id }) => buildLinkChange({ project_id, issue_id: issueId, photo_id: id })),
  );
}
