import { inspect } from 'node:util';
import { auth } from '@googleapis/androidpublisher';
import { createGoogleStoreVerifier } from '@site-inspection/server/src/adapters/google-store-verifier';
import type { StoreSubscription } from '@site-inspection/server/src/ports/store-verifier';
import express from 'express';
import { expect, onTestFinished, test } from 'vitest';
import { startLoopbackServer } from '../support/loopback-server';

const PURCHASE_TOKEN = 'opaque.AO-J1Ox_9';
const API_PATH = `/androidpublisher/v3/applications/com.example.app/purchases/subscriptionsv2/tokens/${PURCHASE_TOKEN}`;
const NOW = Date.parse('2027-01-15T00:00:00Z');
const PAST_TIME = '2027-01-01T00:00:00Z';
const FUTURE_TIME = '2027-02-01T00:00:00Z';

function buildSubscription(state: string, expiryTime: string | undefined): object {
  return {
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    externalAccountIdentifiers: { obfuscatedExternalAccountId: '0b9f6c1e-5a53-4c0e-9a7d-0d6a1f3b8e21' },
    lineItems: [{ productId: 'pro_yearly', expiryTime, autoRenewingPlan: { autoRenewEnabled: state === 'ACTIVE' } }],
  };
}

/** Verifies against a loopback API, with a fixed access token so that the client looks up no credentials. */
async function verifyPurchase(status: number, body: object): Promise<StoreSubscription> {
  const { url, stopListening } = await startLoopbackServer(
    express().get(API_PATH, (request, response) => {
      response.status(request.headers.authorization === 'Bearer test-access-token' ? status : 401).json(body);
    }),
  );
  onTestFinished(stopListening);
  const authClient = new auth.OAuth2();
  authClient.setCredentials({ access_token: 'test-access-token' });
  const verifier = createGoogleStoreVerifier({
    auth: authClient,
    rootUrl: url,
    packageName: 'com.example.app',
    clock: { getTime: () => NOW },
  });
  return verifier.verifyPurchase(PURCHASE_TOKEN);
}

test('returns an active subscription with its workspace', async () => {
  expect(await verifyPurchase(200, buildSubscription('ACTIVE', FUTURE_TIME))).toEqual({
    subscriptionId: PURCHASE_TOKEN,
    productId: 'pro_yearly',
    workspaceId: '0b9f6c1e-5a53-4c0e-9a7d-0d6a1f3b8e21',
    state: 'active',
    expiresAt: 1_801_440_000_000,
    autoRenews: true,
  });
});

test.each([
  ['PENDING', undefined, 'pending'],
  ['PENDING_PURCHASE_CANCELED', undefined, 'expired'],
  ['IN_GRACE_PERIOD', FUTURE_TIME, 'active'],
  ['CANCELED', FUTURE_TIME, 'active'],
  ['CANCELED', PAST_TIME, 'expired'],
  ['ON_HOLD', PAST_TIME, 'expired'],
  ['PAUSED', PAST_TIME, 'expired'],
  ['EXPIRED', PAST_TIME, 'expired'],
])('maps state %s with expiryTime %s to %s', async (state, expiryTime, expectedState) => {
  expect((await verifyPurchase(200, buildSubscription(state, expiryTime))).state).toBe(expectedState);
});

test.each([
  [400, { code: 400 }, 'purchase_invalid'],
  [410, { code: 410 }, 'purchase_invalid'],
  [400, 'invalid_grant', 'service_unavailable'],
  [403, { code: 403 }, 'service_unavailable'],
  [503, { code: 503 }, 'service_unavailable'],
])('maps status %i with error %j to %s', async (status, error, expectedCode) => {
  await expect(verifyPurchase(status, { error })).rejects.toMatchObject({ code: expectedCode });
});

test('an error does not contain the purchase token', async () => {
  const body = { error: { code: 503, message: `backend error for ${PURCHASE_TOKEN}` } };

  const errorText = await verifyPurchase(503, body).catch((error: unknown) => inspect(error, { depth: null }));

  expect(errorText).toContain('backend error for [token]');
  expect(errorText).not.toContain(PURCHASE_TOKEN);
});
