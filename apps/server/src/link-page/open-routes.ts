import { recordLinkAccess } from '../features/links/analytics';
import { defineVisitRoute, tokenParamsSchema } from './link-route';

/** The displayed page reports an open. A client that only fetches the HTML, such as a mail scanner, reports none. */
export const OPEN_ROUTES = [
  defineVisitRoute({
    method: 'post',
    path: '/l/:token/opens',
    summary: "Record an open. The page's script sends this",
    params: tokenParamsSchema,
    response: 'text/plain',
    async handleVisit({ context, request, response }, visit) {
      if (!visit.isPreview) await recordLinkAccess(context, request, visit.link.id, 'open');
      response.type('text').end();
    },
  }),
  // A stylesheet instead of an image, because chat previews fetch a page's images.
  defineVisitRoute({
    method: 'get',
    path: '/l/:token/open.css',
    summary: 'Record an open. A browser without JavaScript loads this empty stylesheet',
    params: tokenParamsSchema,
    response: 'text/css',
    async handleVisit({ context, request, response }, visit) {
      const isStylesheetRequest = request.get('Accept')?.startsWith('text/css');
      if (isStylesheetRequest && !visit.isPreview) await recordLinkAccess(context, request, visit.link.id, 'open');
      response.type('css').end();
    },
  }),
];
