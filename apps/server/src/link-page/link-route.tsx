/** @jsxImportSource preact */
import { AppError } from '@site-inspection/domain/errors';
import type { JSX } from 'preact';
import { z } from 'zod';
import { type LinkAccess, resolveLinkToken } from '../features/links/link-access';
import { getLinkSnapshot } from '../features/links/link-snapshot';
import { getAttemptKey, getRemainingLockoutMs } from '../features/links/unlock-attempts';
import { definePublicRoute, type Route, type RouteCall, type RouteDeclaration } from '../http/route';
import { sendPage } from './send-page';
import { isLinkUnlocked } from './unlock-cookie';
import { NotFoundPage, UnavailablePage } from './views/message-pages';
import { PasswordPage } from './views/password-page';
import { ReportPage } from './views/report-page';
import { type Visit, VisitContext } from './visit';

export const LINK_ROOT_PATH = '/l/:token';
export const tokenParamsSchema = z.object({ token: z.string() });

type TokenParams = z.infer<typeof tokenParamsSchema>;

interface LinkInput<Params, Query> extends Pick<RouteCall, 'context' | 'request' | 'response'> {
  params: Params;
  query: Query;
}

/** A route under an active link, locked or not. Any other token gets the same "Link unavailable" response. */
export function defineLinkRoute<Params extends TokenParams, Query, Body>(
  route: RouteDeclaration<Params, Query, Body, void> & {
    handleAccess: (input: LinkInput<Params, Query> & { body: Body }, access: LinkAccess) => Promise<void>;
  },
): Route {
  return definePublicRoute({
    ...route,
    async handleRequest(input) {
      input.response.set('X-Robots-Tag', 'noindex, nofollow');
      const access = await resolveLinkToken(input.context, input.params.token);
      if (access) await route.handleAccess(input, access);
      else sendPage(input.response, 404, <UnavailablePage />);
    },
  });
}

/** A route under an active and unlocked link. While it is locked, a page shows the password form. */
export function defineVisitRoute<Params extends TokenParams, Query>(
  route: RouteDeclaration<Params, Query, unknown, void> & {
    response: string;
    handleVisit: (input: LinkInput<Params, Query>, visit: Visit) => Promise<void> | void;
  },
): Route {
  return defineLinkRoute({
    ...route,
    async handleAccess(input, access) {
      const { context, request, response } = input;
      if (await isLinkUnlocked(context, request, access)) {
        return route.handleVisit(input, {
          ...access,
          snapshot: await getLinkSnapshot(context, access.link),
          tileSource: context.tileSource.info,
          shouldReportOpen: route.path === LINK_ROOT_PATH && !access.isPreview,
        });
      }
      if (route.response !== 'text/html') throw new AppError('permission_denied', 'link requires its password');
      const lockoutMs = await getRemainingLockoutMs(context, getAttemptKey(context, request, access.link.id));
      const returnPath = request.path.slice(access.basePath.length);
      sendPage(
        response,
        200,
        <PasswordPage basePath={access.basePath} returnPath={returnPath} lockoutMs={lockoutMs} />,
      );
    },
  });
}

/** A page of a `project` link. `renderPage` returns null for a record that the link does not show. */
export function definePageRoute<Params extends TokenParams, Query>(
  route: Pick<RouteDeclaration<Params, Query>, 'path' | 'summary' | 'params' | 'query'> & {
    renderPage: (input: LinkInput<Params, Query>, visit: Visit) => JSX.Element | null;
  },
): Route {
  function renderLinkPage(input: LinkInput<Params, Query>, visit: Visit): JSX.Element | null {
    if (visit.link.kind === 'project') return route.renderPage(input, visit);
    const { report } = visit.snapshot;
    return report && route.path === LINK_ROOT_PATH ? <ReportPage report={report} /> : null;
  }

  return defineVisitRoute({
    ...route,
    method: 'get',
    response: 'text/html',
    handleVisit(input, visit) {
      const page = renderLinkPage(input, visit);
      sendPage(
        input.response,
        page ? 200 : 404,
        <VisitContext.Provider value={visit}>{page ?? <NotFoundPage />}</VisitContext.Provider>,
      );
    },
  });
}
