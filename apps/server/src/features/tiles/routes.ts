import { tileParamsSchema, tileSourceInfoSchema } from '@site-inspection/domain/api/tiles';
import { idSchema } from '@site-inspection/domain/fields';
import { getRow } from '../../database/queries';
import { getRowWorkspaceId } from '../../http/authentication';
import { defineMemberRoute, defineUserRoute } from '../../http/route';
import { getProjectTile } from './tile-cache';

export const TILE_ROUTES = [
  defineUserRoute({
    method: 'get',
    path: '/tile-source',
    summary: 'Describe the configured imagery',
    response: tileSourceInfoSchema,
    handleRequest: ({ context }) => context.tileSource.info,
  }),
  defineMemberRoute({
    method: 'get',
    path: '/projects/:id/tiles/:z/:x/:y',
    summary: "Download one tile of the project's tile pack",
    permission: 'read',
    params: tileParamsSchema.extend({ id: idSchema }),
    response: 'image/jpeg',
    getWorkspaceId: ({ context, params }) => getRowWorkspaceId(context.database, 'projects', params.id),
    async handleRequest({ context, response, params }) {
      const project = await getRow(context.database, 'projects', params.id);
      const jpeg = await getProjectTile(context, project, params);
      response.type('image/jpeg').send(jpeg);
    },
  }),
];
