import { idSchema } from '@site-inspection/domain/fields';
import { sanitizeFileName } from '@site-inspection/domain/file-names';
import { getUtcDate } from '@site-inspection/domain/time-zones';
import { z } from 'zod';
import { getRowWorkspaceId } from '../../http/authentication';
import { defineMemberRoute } from '../../http/route';
import { listArchiveEntries } from './archive-entries';
import { loadExportContent } from './export-content';
import { writeArchive } from './write-archive';

export const EXPORT_ROUTES = [
  defineMemberRoute({
    method: 'get',
    path: '/projects/:id/export',
    summary: "Download the project's files and records as a ZIP archive",
    permission: 'manage_projects',
    params: z.object({ id: idSchema }),
    response: 'application/zip',
    getWorkspaceId: ({ context, params }) => getRowWorkspaceId(context.database, 'projects', params.id),
    async handleRequest({ context, response, params, receivedAt }) {
      const content = await loadExportContent(context.database, params.id);
      response.attachment(`${sanitizeFileName(content.project.name)} ${getUtcDate(receivedAt)}.zip`);
      await writeArchive(listArchiveEntries(context.mediaStore, content), response);
    },
  }),
];
