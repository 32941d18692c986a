import { AppError } from '@site-inspection/domain/errors';
import { z } from 'zod';
import { definePublicRoute } from '../../http/route';

export const HEALTH_ROUTES = [
  definePublicRoute({
    method: 'get',
    path: '/health',
    summary: 'Check that the database answers',
    response: z.object({ status: z.string() }),
    async handleRequest({ context }) {
      try {
        await context.database.raw('SELECT 1');
      } catch (error) {
        throw new AppError('service_unavailable', 'database query failed', { cause: error });
      }
      return { status: 'ok' };
    },
  }),
];
