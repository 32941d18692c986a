import {
  type CodePurpose,
  codeRequestSchema,
  redeemCodeRequestSchema,
  redeemLinkRequestSchema,
  redemptionSchema,
} from '@site-inspection/domain/api/auth';
import type { Request } from 'express';
import type { ServerContext } from '../../context';
import { getClientAddress } from '../../http/client-address';
import { consumeRateLimit } from '../../http/rate-limits';
import { definePublicRoute, defineUserRoute } from '../../http/route';
import { AUTH_BY_IP_LIMIT, CODE_ATTEMPT_LIMITS, MAIL_BY_IP_LIMIT, MAIL_BY_EMAIL_LIMIT } from './auth-limits';
import { CODE_MAIL_JOB } from './code-mail-job';
import { redeemProof } from './redeem-proof';
import { getUserRow } from './users';

export const CODE_ROUTES = [
  definePublicRoute({
    method: 'post',
    path: '/auth/magic',
    summary: 'Mail a sign-in link and code, also to an address that has no account yet',
    body: codeRequestSchema,
    handleRequest: ({ context, request, body }) => requestCode(context, request, body.email, 'sign_in'),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/password-reset',
    summary: 'Mail a reset link and code. Redeem either, then call PUT /account/password',
    body: codeRequestSchema,
    handleRequest: ({ context, request, body }) => requestCode(context, request, body.email, 'reset_password'),
  }),
  defineUserRoute({
    method: 'post',
    path: '/account/verification',
    summary: "Mail a link and a code that verify the user's address",
    async handleRequest({ context, request, actor }) {
      const { email } = await getUserRow(context.database, actor.userId);
      await requestCode(context, request, email, 'verify_email');
    },
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/redeem-code',
    summary: 'Create a session from a mailed code of any purpose',
    body: redeemCodeRequestSchema,
    response: redemptionSchema,
    async handleRequest({ context, request, body: { email, code, refresh_token } }) {
      await consumeRateLimit(context, AUTH_BY_IP_LIMIT, getClientAddress(request));
      for (const limit of CODE_ATTEMPT_LIMITS) await consumeRateLimit(context, limit, email);
      return redeemProof(context, { email, code }, refresh_token);
    },
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/redeem-link',
    summary: 'Create a session from the token of a mailed link of any purpose',
    body: redeemLinkRequestSchema,
    response: redemptionSchema,
    async handleRequest({ context, request, body: { token, refresh_token } }) {
      await consumeRateLimit(context, AUTH_BY_IP_LIMIT, getClientAddress(request));
      return redeemProof(context, { token }, refresh_token);
    },
  }),
];

async function requestCode(
  context: ServerContext,
  request: Request,
  email: string,
  purpose: CodePurpose,
): Promise<void> {
  await consumeRateLimit(context, MAIL_BY_IP_LIMIT, getClientAddress(request));
  await consumeRateLimit(context, MAIL_BY_EMAIL_LIMIT, email);
  await context.jobs.enqueueJob(CODE_MAIL_JOB, { email, purpose });
}
