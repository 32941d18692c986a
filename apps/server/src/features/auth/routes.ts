import {
  refreshRequestSchema,
  sessionSchema,
  signInRequestSchema,
  signUpRequestSchema,
} from '@site-inspection/domain/api/auth';
import { getClientAddress } from '../../http/client-address';
import { consumeRateLimit, resetRateLimit } from '../../http/rate-limits';
import { definePublicRoute } from '../../http/route';
import { AUTH_BY_IP_LIMIT, SIGN_IN_LIMIT } from './auth-limits';
import { createPasswordSession, deleteSession, refreshSession } from './sessions';
import { createUser, verifyCredentials } from './users';

export const AUTH_ROUTES = [
  definePublicRoute({
    method: 'post',
    path: '/auth/sign-up',
    summary: 'Create an account and a session',
    body: signUpRequestSchema,
    response: sessionSchema,
    async handleRequest({ context, request, body }) {
      await consumeRateLimit(context, AUTH_BY_IP_LIMIT, getClientAddress(request));
      return createPasswordSession(context, await createUser(context, body));
    },
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/sign-in',
    summary: 'Create a session from an e-mail address and a password',
    body: signInRequestSchema,
    response: sessionSchema,
    async handleRequest({ context, request, body }) {
      await consumeRateLimit(context, AUTH_BY_IP_LIMIT, getClientAddress(request));
      await consumeRateLimit(context, SIGN_IN_LIMIT, body.email);
      const user = await verifyCredentials(context, body);
      await resetRateLimit(context, SIGN_IN_LIMIT, body.email);
      return createPasswordSession(context, user);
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
  definePublicRoute({
    method: 'post',
    path: '/auth/sign-out',
    summary: 'End a session. Repeating it succeeds',
    body: refreshRequestSchema,
    handleRequest: ({ context, body }) => deleteSession(context, body.refresh_token),
  }),
];
