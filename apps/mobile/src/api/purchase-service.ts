import {
  type PlanStatus,
  planStatusSchema,
  type PurchaseOutcome,
  purchaseResultSchema,
} from '@site-inspection/domain/api/plan';
import { AppError } from '@site-inspection/domain/errors';
import type { PurchaseService, PurchaseTarget, StoreClient, StoreTransaction } from '../services/purchases';

export function createPurchaseService(storeClient: StoreClient): PurchaseService {
  /** The transaction is finished only after the server has recorded it, so the store delivers it again until then. */
  async function submitTransaction(
    { api, workspaceId }: PurchaseTarget,
    transaction: StoreTransaction,
  ): Promise<PurchaseOutcome> {
    const { outcome } = await api.sendRequest({
      method: 'post',
      path: `/workspaces/${workspaceId}/purchases`,
      body: { store: storeClient.store, purchase_token: transaction.purchaseToken },
      responseSchema: purchaseResultSchema,
    });
    if (outcome !== 'pending') await transaction.finishTransaction();
    return outcome;
  }

  /** One active subscription is a success, even if another belongs to a different workspace. */
  async function submitTransactions(
    target: PurchaseTarget,
    transactions: StoreTransaction[],
  ): Promise<PurchaseOutcome | null> {
    const submissions = transactions.map((transaction) => submitTransaction(target, transaction));
    const results = await Promise.allSettled(submissions);
    if (results.some((result) => result.status === 'fulfilled' && result.value === 'active')) return 'active';
    return submissions[0] ?? null;
  }

  return {
    current: fetchPlanStatus,
    listOffers: storeClient.listOffers,
    openSubscriptionSettings: storeClient.openSubscriptionSettings,
    async buy(target, productId) {
      // Nobody may pay for a purchase that the server cannot verify.
      if (!(await fetchPlanStatus(target)).available_stores.includes(storeClient.store)) {
        throw new AppError('purchases_unavailable', `server has no credentials for store ${storeClient.store}`);
      }
      const transaction = await storeClient.requestPurchase(productId, target.workspaceId);
      return transaction ? submitTransaction(target, transaction) : 'pending';
    },
    restore: async (target) => submitTransactions(target, await storeClient.listActiveTransactions()),
    async finishInterruptedPurchases(target) {
      await submitTransactions(target, await storeClient.listUnfinishedTransactions());
    },
  };
}

function fetchPlanStatus({ api, workspaceId }: PurchaseTarget): Promise<PlanStatus> {
  return api.sendRequest({ method: 'get', path: `/workspaces/${workspaceId}/plan`, responseSchema: planStatusSchema });
}
