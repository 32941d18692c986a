import { promisify } from 'node:util';
import { AppError } from '@site-inspection/domain/errors';
import { MAX_BODY_BYTES } from '@site-inspection/domain/limits';
import compression from 'compression';
import cookieParser from 'cookie-parser';
import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import type { ServerContext } from '../context';
import { handleError } from './error-handler';
import { createRequestLogger } from './request-logger';
import type { Route } from './route';

const CONTENT_SECURITY_POLICY = {
  defaultSrc: ["'none'"],
  scriptSrc: ["'self'"],
  styleSrc: ["'self'"],
  imgSrc: ["'self'", 'data:'],
  fontSrc: ["'self'"],
  connectSrc: ["'self'"],
  formAction: ["'self'"],
  baseUri: ["'none'"],
  frameAncestors: ["'none'"],
};

export function createHttpApp(context: ServerContext, routes: readonly Route[]): Express {
  const app = express();
  app.set('trust proxy', context.settings.trustedProxyCount);
  app.set('etag', false);
  app.use(createRequestLogger(context.logger));
  app.use(helmet({ contentSecurityPolicy: { useDefaults: false, directives: CONTENT_SECURITY_POLICY } }));
  app.use(compression());
  app.use(cookieParser());
  app.use('/assets', express.static(context.settings.assetDirectory, { index: false }));
  for (const route of routes) app[route.method](route.path, createRouteHandler(context, route));
  app.use((request) => {
    throw new AppError('not_found', `no ${request.method} route matches the path`);
  });
  app.use(handleError);
  return app;
}

function createRouteHandler(context: ServerContext, route: Route): RequestHandler {
  const limit = route.maxBodyBytes ?? MAX_BODY_BYTES;
  const parseBody = promisify(route.bodyType === 'form' ? express.urlencoded({ limit }) : express.json({ limit }));

  return async (request, response) => {
    async function readBody(): Promise<unknown> {
      if (route.body) await parseBody(request, response);
      return request.body;
    }

    response.locals.routePath = route.path;
    response.set('Cache-Control', 'no-store');
    const result = await route.runHandler({
      context,
      request,
      response,
      receivedAt: context.clock.getTime(),
      readBody,
    });
    if (typeof route.response === 'string') return;
    if (route.response) response.json(route.response.parse(result));
    else response.status(204).end();
  };
}
