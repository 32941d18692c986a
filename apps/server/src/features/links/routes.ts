import {
  createLinkRequestSchema,
  linkDetailQuerySchema,
  linkDetailSchema,
  linkListSchema,
  linkPreviewSchema,
  shareLinkSchema,
} from '@site-inspection/domain/api/links';
import type { ServerContext } from '../../context';
import { defineMemberRoute } from '../../http/route';
import { createRowScope } from '../../http/row-scope';
import { runMemberTransaction } from '../sync/workspace-transaction';
import { getLinkAnalytics } from './analytics';
import { createLink } from './create-link';
import { createLinkPreview, findActiveLink } from './link-access';
import { getLink, type LinkRow, listLinks } from './link-rows';
import { getLinkSnapshot } from './link-snapshot';

export const LINK_ROUTES = [
  defineMemberRoute({
    ...createRowScope('projects'),
    method: 'post',
    path: '/projects/:id/links',
    summary: 'Create a link to live project content or to one report',
    permission: 'manage_projects',
    body: createLinkRequestSchema,
    response: shareLinkSchema,
    handleRequest: ({ context, member, params, body }) => createLink(context, member, params.id, body),
  }),
  defineMemberRoute({
    ...createRowScope('projects'),
    method: 'get',
    path: '/projects/:id/links',
    summary: "List the project's links, newest first",
    permission: 'manage_projects',
    response: linkListSchema,
    handleRequest: async ({ context, params }) => ({ links: await listLinks(context, { project_id: params.id }) }),
  }),
  defineMemberRoute({
    ...createRowScope('share_links'),
    method: 'get',
    path: '/links/:id',
    summary: 'Get a link with its analytics',
    permission: 'manage_projects',
    query: linkDetailQuerySchema,
    response: linkDetailSchema,
    handleRequest: async ({ context, params, query }) => ({
      ...(await getLink(context, params.id)),
      report_withheld: await isReportWithheld(context, params.id),
      analytics: await getLinkAnalytics(context, params.id, query.time_zone),
    }),
  }),
  defineMemberRoute({
    ...createRowScope('share_links'),
    method: 'post',
    path: '/links/:id/revoke',
    summary: 'Revoke a link permanently. Repeating the request succeeds',
    permission: 'manage_projects',
    response: shareLinkSchema,
    async handleRequest({ context, member, params }) {
      await runMemberTransaction(context, member, 'manage_projects', ({ sql }) =>
        sql<LinkRow>('share_links').where({ id: params.id }).update({ revoked: true }),
      );
      return getLink(context, params.id);
    },
  }),
  defineMemberRoute({
    ...createRowScope('share_links'),
    method: 'post',
    path: '/links/:id/preview',
    summary: 'Create a temporary URL that shows the page without its password and records no access',
    permission: 'manage_projects',
    response: linkPreviewSchema,
    handleRequest: ({ context, params }) => createLinkPreview(context, params.id),
  }),
];

async function isReportWithheld(context: ServerContext, linkId: string): Promise<boolean> {
  const link = await findActiveLink(context, 'id', linkId);
  if (link?.kind !== 'project' || link.report_id === null) return false;
  const snapshot = await getLinkSnapshot(context, link);
  return snapshot.report === null;
}
