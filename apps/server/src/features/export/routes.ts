import { sanitizeFileName } from '@site-inspection/domain/file-names';
import { getUtcDate } from '@site-inspection/domain/time-zones';
import { defineMemberRoute } from '../../http/route';
import { createRowScope } from '../../http/row-scope';
import { listArchiveEntries } from './archive-entries';
import { loadExportContent } from './export-content';
import { writeArchive } from './write-archive';

export const EXPORT_ROUTES = [
  defineMemberRoute({
    ...createRowScope('projects'),
    method: 'get',
    path: '/projects/:id/export',
    summary: "Download the project's files and records as a ZIP archive",
    permission: 'manage_projects',
    response: 'application/zip',
    async handleRequest({ context, response, params, receivedAt }) {
      const content = await loadExportContent(context.database, params.id);
      response.attachment(`${sanitizeFileName(content.project.name)} ${getUtcDate(receivedAt)}.zip`);
      await writeArchive(listArchiveEntries(context.mediaStore, content), response);
    },
  }),
];
