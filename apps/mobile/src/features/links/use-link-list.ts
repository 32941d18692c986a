import { linkListSchema, type ShareLink } from '@site-inspection/domain/api/links';
import { type ServerQuery, useServerQuery } from '../auth/server-cache';
import { useProject } from '../projects/project-context';

export function useLinkList(): ServerQuery<{ links: ShareLink[] }> {
  return useServerQuery(`/projects/${useProject().project.id}/links`, linkListSchema);
}
