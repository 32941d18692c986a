import type { MediaTable } from '@site-inspection/domain/api/media';
import type { PhotoSize } from '@site-inspection/domain/media';

export interface MediaOwner {
  id: string;
  workspace_id: string;
  project_id: string;
}

// Layout: workspaces/{workspace_id}/{project_id}/{table}/{record_id}/{sha256}.{size}

export function getWorkspacePrefix(workspaceId: string): string {
  return `workspaces/${workspaceId}`;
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
