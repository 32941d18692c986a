import {
  refreshRequestSchema,
  sessionSchema,
  signInRequestSchema,
  signUpRequestSchema,
} from '@site-inspection/domain/api/auth';
import { consumeRateLimit, getClientAddress, type RateLimit, resetRateLimit } from '../../http/rate-limits';
import { definePublicRoute } from '../../http/route';
import { createSession, refreshSession } from './sessions';
import { createUser, verifyCredentials } from './users';

const ADDRESS_LIMIT: RateLimit = { name: 'auth-by-address', maxCount: 600, windowSeconds: 15 * 60 };
const SIGN_IN_LIMIT: RateLimit = { name: 'sign-in-by-email', maxCount: 10, windowSeconds: 15 * 60 };

export const AUTH_ROUTES = [
  definePublicRoute({
    method: 'post',
    path: '/auth/sign-up',
    summary: 'Create an account and a session',
    body: signUpRequestSchema,
    response: sessionSchema,
    async handleRequest({ context, request, body }) {
      await consumeRateLimit(context, ADDRESS_LIMIT, getClientAddress(request));
      return createSession(context, await createUser(context, body));
    },
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/sign-in',
    summary: 'Create a session from an e-mail address and a password',
    body: signInRequestSchema,
    response: sessionSchema,
    async handleRequest({ context, request, body }) {
      await consumeRateLimit(context, ADDRESS_LIMIT, getClientAddress(request));
      await consumeRateLimit(context, SIGN_IN_LIMIT, body.email);
      const user = await verifyCredentials(context, body);
      await resetRateLimit(context, SIGN_IN_LIMIT, body.email);
      return createSession(context, user);
    },
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/refresh',
    summary: 'Get a new access token and extend the session',
    body: refreshRequestSchema,
    response: sessionSchema,
    handleRequest: ({ context, body }) => refreshSession(context, body.refresh_token),
  }),
];
