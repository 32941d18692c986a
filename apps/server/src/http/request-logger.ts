import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';

/** Logs the route's path pattern, never the URL, headers or address: those contain tokens and IP addresses. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    wrapSerializers: false,
    serializers: {
      req: (request: Request) => ({ id: request.id, method: request.method }),
      res: (response: Response<unknown, { routePath?: string }>) => ({
        route: response.locals.routePath,
        status: response.statusCode,
      }),
    },
  });
}
