import { type MediaTable, mediaTableSchema } from '@site-inspection/domain/api/media';
import { idSchema } from '@site-inspection/domain/fields';
import type { PhotoSize } from '@site-inspection/domain/media';

export interface MediaOwner {
  id: string;
  workspace_id: string;
  project_id: string;
}

// Layout: workspaces/{workspace_id}/{project_id}/{table}/{record_id}/{sha256}.{size}

export const MEDIA_ROOT_PREFIX = 'workspaces';

export function getWorkspacePrefix(workspaceId: string): string {
  return `${MEDIA_ROOT_PREFIX}/${workspaceId}`;
}

export function getProjectPrefix(workspaceId: string, projectId: string): string {
  return `${getWorkspacePrefix(workspaceId)}/${projectId}`;
}

export function getRecordPrefix(table: MediaTable, owner: MediaOwner): string {
  return `${getProjectPrefix(owner.workspace_id, owner.project_id)}/${table}/${owner.id}`;
}

/** The hash is part of the key, so a conflicting upload can never overwrite a stored original. */
export function getMediaKey(table: MediaTable, owner: MediaOwner, sha256: string, size: PhotoSize): string {
  return `${getRecordPrefix(table, owner)}/${sha256}.${size}`;
}

/** Returns the record that `key` belongs to, or null if `key` does not follow the layout. */
export function parseMediaKey(key: string): { table: MediaTable; id: string } | null {
  const [tableSegment, idSegment] = key.split('/').slice(3);
  const table = mediaTableSchema.safeParse(tableSegment).data;
  const id = idSchema.safeParse(idSegment).data;
  return table && id ? { table, id } : null;
}
