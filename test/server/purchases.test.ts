import { randomUUID } from 'node:crypto';
import type { PlanStatus } from '@site-inspection/domain/api/plan';
import { DAY_MS } from '@site-inspection/domain/clock';
import { AppError } from '@site-inspection/domain/errors';
import { getPlanStatus } from '@site-inspection/server/src/features/plan/plan-status';
import { purchaseRefreshWorker } from '@site-inspection/server/src/features/plan/purchase-refresh-job';
import type supertest from 'supertest';
import { describe, expect, test } from 'vitest';
import { createFakeStoreVerifiers } from '../../dev/server/fake-store-verifier';
import { encodeFakePurchaseToken, type FakePurchase } from '../../dev/stand-ins/fake-purchase-token';
import { countOutcomes, getOutcome } from '../support/outcomes';
import { startSuiteServer } from '../support/suite-server';
import { pullPage, pullRecords } from '../support/sync-requests';
import { createOwner, type TestMember } from '../support/test-users';

const server = await startSuiteServer();

function buildPurchase({ workspaceId }: TestMember, fields: Partial<FakePurchase> = {}): FakePurchase {
  return {
    subscriptionId: randomUUID(),
    productId: 'pro_monthly',
    workspaceId,
    state: 'active',
    expiresAt: server.clock.getTime() + 30 * DAY_MS,
    autoRenews: true,
    ...fields,
  };
}

function submitPurchase(owner: TestMember, purchase: FakePurchase): supertest.Test {
  return owner.http
    .post(`/workspaces/${owner.workspaceId}/purchases`)
    .send({ store: 'apple', purchase_token: encodeFakePurchaseToken(purchase) });
}

async function createSubscriber(): Promise<{ owner: TestMember; purchase: FakePurchase }> {
  const owner = await createOwner(server);
  const purchase = buildPurchase(owner);
  await submitPurchase(owner, purchase).expect(200);
  return { owner, purchase };
}

/** Reads without HTTP, because advancing the clock expires access tokens. */
function readPlanStatus({ workspaceId }: TestMember): Promise<PlanStatus> {
  return getPlanStatus(server.context, workspaceId);
}

function runNightlyJob(storeVerifiers = server.context.storeVerifiers): Promise<void> {
  return purchaseRefreshWorker.runJob({ ...server.context, storeVerifiers }, null);
}

describe('submitting a purchase', () => {
  test.each([
    ['active', { plan: 'pro', limits: { workspaces: null, projects: null }, purchase: { status: 'active' } }],
    ['pending', { plan: 'free', purchase: null }],
    ['expired', { plan: 'free', purchase: { status: 'expired' } }],
    ['refunded', { plan: 'free', purchase: { status: 'expired' } }],
  ] as const)('that is %s gives %j', async (state, expectedStatus) => {
    const owner = await createOwner(server);

    const response = await submitPurchase(owner, buildPurchase(owner, { state }));

    expect(response.body).toMatchObject({ outcome: state, plan_status: expectedStatus });
  });

  test('lets members pull the new plan', async () => {
    const owner = await createOwner(server);
    const { timestamp } = await pullPage(owner);

    await submitPurchase(owner, buildPurchase(owner)).expect(200);

    expect(await pullRecords(owner, 'workspaces', timestamp)).toMatchObject([{ plan: 'pro' }]);
  });

  test('again succeeds, also in parallel', async () => {
    const { owner, purchase } = await createSubscriber();

    expect(await countOutcomes(4, () => submitPurchase(owner, purchase))).toEqual({ success: 4 });
  });

  test('of another product is rejected', async () => {
    const owner = await createOwner(server);

    expect(await getOutcome(submitPurchase(owner, buildPurchase(owner, { productId: 'tip' })))).toBe(
      'purchase_invalid',
    );
  });

  test('that the store binds to another workspace is rejected', async () => {
    const purchase = buildPurchase(await createOwner(server));

    expect(await getOutcome(submitPurchase(await createOwner(server), purchase))).toBe('purchase_in_use');
  });

  test('that is bound to no workspace succeeds for one of several', async () => {
    const purchase = buildPurchase(await createOwner(server), { workspaceId: null });

    const counts = await countOutcomes(4, async () => submitPurchase(await createOwner(server), purchase));

    expect(counts).toEqual({ success: 1, purchase_in_use: 3 });
  });

  test('of a deleted workspace restores it in another', async () => {
    const { owner, purchase } = await createSubscriber();
    await owner.http.post(`/workspaces/${owner.workspaceId}/delete`).send({ name: 'North Yard' }).expect(204);

    expect((await submitPurchase(await createOwner(server), purchase)).body.plan_status.plan).toBe('pro');
  });

  test('that the store moved to this workspace ends Pro in the previous one', async () => {
    const { owner, purchase } = await createSubscriber();
    const nextOwner = await createOwner(server);

    await submitPurchase(nextOwner, { ...purchase, workspaceId: nextOwner.workspaceId }).expect(200);

    expect((await readPlanStatus(owner)).plan).toBe('free');
  });

  test('that has expired leaves another, active purchase in effect', async () => {
    const { owner } = await createSubscriber();

    const response = await submitPurchase(owner, buildPurchase(owner, { state: 'expired' }));

    expect(response.body.plan_status).toMatchObject({ plan: 'pro', purchase: { status: 'active' } });
  });
});

describe('the nightly job', () => {
  test('expires a subscription that was not renewed', async () => {
    const { owner } = await createSubscriber();
    server.clock.advanceTime(31 * DAY_MS);

    await runNightlyJob();

    expect(await readPlanStatus(owner)).toMatchObject({ plan: 'free', purchase: { status: 'expired' } });
  });

  test('extends a subscription that the store renewed', async () => {
    const { owner, purchase } = await createSubscriber();
    const expiresAt = purchase.expiresAt + 30 * DAY_MS;
    server.fakeStores.apple.setSubscription({ ...purchase, expiresAt });
    server.clock.advanceTime(31 * DAY_MS);

    await runNightlyJob();

    expect(await readPlanStatus(owner)).toMatchObject({ plan: 'pro', purchase: { expires_at: expiresAt } });
  });

  test('keeps a cancelled subscription until its expiry', async () => {
    const { owner, purchase } = await createSubscriber();
    server.fakeStores.apple.setSubscription({ ...purchase, autoRenews: false });

    await runNightlyJob();

    expect(await readPlanStatus(owner)).toMatchObject({ plan: 'pro', purchase: { auto_renews: false } });
  });

  test('ends a refunded subscription before its expiry', async () => {
    const { owner, purchase } = await createSubscriber();
    server.fakeStores.apple.setSubscription({ ...purchase, state: 'refunded' });

    await runNightlyJob();

    expect((await readPlanStatus(owner)).plan).toBe('free');
  });

  test('restores Pro when a billing retry succeeds', async () => {
    const { owner, purchase } = await createSubscriber();
    server.clock.advanceTime(31 * DAY_MS);
    await runNightlyJob();
    server.fakeStores.apple.setSubscription({ ...purchase, expiresAt: purchase.expiresAt + 30 * DAY_MS });

    await runNightlyJob();

    expect((await readPlanStatus(owner)).plan).toBe('pro');
  });

  test('fails and keeps Pro while the store is unavailable', async () => {
    const { owner } = await createSubscriber();
    server.clock.advanceTime(31 * DAY_MS);
    const getSubscription = (): Promise<never> => Promise.reject(new AppError('service_unavailable', 'timeout'));

    await expect(runNightlyJob({ apple: { ...server.fakeStores.apple, getSubscription } })).rejects.toThrow(
      'failed to refresh',
    );

    expect((await readPlanStatus(owner)).plan).toBe('pro');
  });

  test.each([
    [29, 'pro'],
    [31, 'free'],
  ])(
    'gives a 30-day subscription that the store no longer knows, on day %i, plan %s',
    async (dayCount, expectedPlan) => {
      const { owner } = await createSubscriber();
      server.clock.advanceTime(dayCount * DAY_MS);

      await runNightlyJob(createFakeStoreVerifiers(server.clock));

      expect((await readPlanStatus(owner)).plan).toBe(expectedPlan);
    },
  );
});
