import { tileParamsSchema } from '@site-inspection/domain/api/tiles';
import { AppError } from '@site-inspection/domain/errors';
import { RENDITIONS } from '@site-inspection/domain/media';
import { getReportFileName } from '@site-inspection/domain/report-file-name';
import { z } from 'zod';
import { recordLinkAccess } from '../features/links/analytics';
import { sendMedia } from '../features/media/send-media';
import { defineVisitRoute, tokenParamsSchema } from './link-route';
import { buildMapData, mapQuerySchema } from './map-data';
import { sendTile } from './send-tile';

export const FILE_ROUTES = [
  defineVisitRoute({
    method: 'get',
    path: '/l/:token/photos/:id/:size',
    summary: "Download a photo's `thumbnail` or `preview`. The original has EXIF, so no link serves it",
    params: tokenParamsSchema.extend({ id: z.string(), size: z.string() }),
    response: 'image/jpeg',
    async handleVisit({ context, response, params }, { snapshot }) {
      const photo = snapshot.photosById.get(params.id);
      const size = RENDITIONS.find((rendition) => rendition === params.size);
      if (!photo || !size) throw new AppError('not_found', 'link has no photo with this id and size');
      const row = { ...photo, workspace_id: snapshot.project.workspace_id };
      await sendMedia(context, response, { table: 'photos', row, size });
    },
  }),
  defineVisitRoute({
    method: 'get',
    path: '/l/:token/report.pdf',
    summary: "Download the link's report, and record the download",
    params: tokenParamsSchema,
    response: 'application/pdf',
    async handleVisit({ context, request, response }, { link, isPreview, snapshot: { report, project } }) {
      if (!report) throw new AppError('not_found', 'link has no report');
      if (!isPreview && request.method === 'GET') await recordLinkAccess(context, request, link.id, 'download');
      response.attachment(getReportFileName(report, project));
      await sendMedia(context, response, { table: 'reports', row: report, size: 'original' });
    },
  }),
  defineVisitRoute({
    method: 'get',
    path: '/l/:token/logo.png',
    summary: "Download the workspace's logo",
    params: tokenParamsSchema,
    response: 'image/png',
    handleVisit({ response }, { snapshot }) {
      const base64 = snapshot.workspace.logo_data_uri?.split(',')[1];
      if (!base64) throw new AppError('not_found', 'workspace has no logo');
      response.type('png').send(Buffer.from(base64, 'base64'));
    },
  }),
  defineVisitRoute({
    method: 'get',
    path: '/l/:token/map.json',
    summary: "Get the pins, photo positions and measurements of a page's map",
    params: tokenParamsSchema,
    query: mapQuerySchema,
    response: 'application/json',
    handleVisit({ response, query }, visit) {
      if (visit.link.kind === 'report') throw new AppError('not_found', 'a report link has no map');
      response.json(buildMapData(visit, query));
    },
  }),
  defineVisitRoute({
    method: 'get',
    path: '/l/:token/tiles/:z/:x/:y',
    summary: "Download one tile of the project's area",
    params: tokenParamsSchema.extend(tileParamsSchema.shape),
    response: 'image/jpeg',
    async handleVisit({ context, response, params }, { link, snapshot }) {
      if (link.kind === 'report') throw new AppError('not_found', 'a report link has no tiles');
      await sendTile(context, response, snapshot.project, params);
    },
  }),
];
