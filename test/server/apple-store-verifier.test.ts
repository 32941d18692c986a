import { createAppleStoreVerifier } from '@site-inspection/server/src/adapters/apple-store-verifier';
import type { StoreVerifier } from '@site-inspection/server/src/ports/store-verifier';
import express from 'express';
import { expect, onTestFinished, test } from 'vitest';
import { createAppStoreSigner, createIdentity } from '../support/app-store-signer';
import { startLoopbackServer } from '../support/loopback-server';

const TRANSACTION = {
  originalTransactionId: '2000000123',
  bundleId: 'com.example.app',
  environment: 'Production',
  productId: 'pro_monthly',
  appAccountToken: '0b9f6c1e-5a53-4c0e-9a7d-0d6a1f3b8e21',
  expiresDate: 1_900_000_000_000,
};

interface ApiResponse {
  status: number;
  body: object;
}

const NOT_FOUND_RESPONSE = { status: 404, body: { errorCode: 4040010 } };

const { rootCertificate, signPayload } = createAppStoreSigner();
const purchaseToken = signPayload(TRANSACTION);

function buildStatusResponse(status: number, transactionFields = {}, renewalFields = {}): ApiResponse {
  const transaction = { ...TRANSACTION, ...transactionFields };
  const lastTransaction = {
    status,
    originalTransactionId: transaction.originalTransactionId,
    signedTransactionInfo: signPayload(transaction),
    signedRenewalInfo: signPayload({ environment: transaction.environment, autoRenewStatus: 1, ...renewalFields }),
  };
  return { status: 200, body: { data: [{ lastTransactions: [lastTransaction] }] } };
}

/** Returns a verifier whose API is on loopback. It accepts the sandbox only if `sandboxResponse` is given. */
async function createVerifier(productionResponse: ApiResponse, sandboxResponse?: ApiResponse): Promise<StoreVerifier> {
  const { url, stopListening } = await startLoopbackServer(
    express().get('/:environment/inApps/v1/subscriptions/2000000123', (request, response) => {
      const isSandbox = request.params.environment === 'Sandbox';
      const { status, body } = isSandbox && sandboxResponse ? sandboxResponse : productionResponse;
      response.status(request.headers.authorization?.startsWith('Bearer ey') ? status : 401).json(body);
    }),
  );
  onTestFinished(stopListening);
  const names = sandboxResponse ? (['Production', 'Sandbox'] as const) : (['Production'] as const);
  return createAppleStoreVerifier({
    bundleId: 'com.example.app',
    appAppleId: 1234,
    issuerId: 'test-issuer',
    keyId: 'test-key',
    privateKey: createIdentity('API key').privateKey,
    rootCertificates: [rootCertificate],
    enableOnlineChecks: false,
    environments: names.map((name) => ({ name, apiUrl: `${url}/${name}` })),
  });
}

test('returns the renewed subscription for the token of its first transaction', async () => {
  const verifier = await createVerifier(buildStatusResponse(1, { expiresDate: 1_950_000_000_000 }));

  expect(await verifier.verifyPurchase(purchaseToken)).toEqual({
    subscriptionId: '2000000123',
    productId: 'pro_monthly',
    workspaceId: '0b9f6c1e-5a53-4c0e-9a7d-0d6a1f3b8e21',
    state: 'active',
    expiresAt: 1_950_000_000_000,
    autoRenews: true,
  });
});

test.each([
  ['cancelled', buildStatusResponse(1, {}, { autoRenewStatus: 0 }), { state: 'active', autoRenews: false }],
  ['expired', buildStatusResponse(2), { state: 'expired' }],
  ['in billing retry', buildStatusResponse(3), { state: 'expired' }],
  [
    'in its grace period',
    buildStatusResponse(4, {}, { gracePeriodExpiresDate: 1_901_000_000_000 }),
    { state: 'active', expiresAt: 1_901_000_000_000 },
  ],
  [
    'revoked',
    buildStatusResponse(5, { revocationDate: 1_700_000_000_000 }),
    { state: 'refunded', expiresAt: 1_700_000_000_000 },
  ],
])('maps a subscription that is %s', async (_description, apiResponse, expectedFields) => {
  const verifier = await createVerifier(apiResponse);

  expect(await verifier.getSubscription('2000000123')).toMatchObject(expectedFields);
});

test.each([
  ['that is not a JWS', 'receipt'],
  ['from another certificate authority', createAppStoreSigner().signPayload(TRANSACTION)],
  ['of another app', signPayload({ ...TRANSACTION, bundleId: 'com.example.other' })],
  ['from the sandbox', signPayload({ ...TRANSACTION, environment: 'Sandbox' })],
  ['from local testing', signPayload({ ...TRANSACTION, environment: 'LocalTesting' })],
])('a production verifier rejects a token %s', async (_description, token) => {
  const verifier = await createVerifier(buildStatusResponse(1));

  await expect(verifier.verifyPurchase(token)).rejects.toMatchObject({ code: 'purchase_invalid' });
});

test('finds a sandbox subscription if the sandbox is configured', async () => {
  const verifier = await createVerifier(NOT_FOUND_RESPONSE, buildStatusResponse(1, { environment: 'Sandbox' }));

  expect((await verifier.getSubscription('2000000123')).state).toBe('active');
});

test.each([
  [NOT_FOUND_RESPONSE, 'purchase_invalid'],
  [{ status: 404, body: { errorCode: 4040006 } }, 'service_unavailable'],
  [{ status: 401, body: {} }, 'service_unavailable'],
  [{ status: 500, body: {} }, 'service_unavailable'],
])('maps the API response %j to %s', async (apiResponse, expectedCode) => {
  const verifier = await createVerifier(apiResponse);

  await expect(verifier.verifyPurchase(purchaseToken)).rejects.toMatchObject({ code: expectedCode });
});
