import { DAY_MS } from '@site-inspection/domain/clock';
import { getErrorCode } from '@site-inspection/domain/errors';
import type { ServerContext } from '../../context';
import { defineNightlyWorker } from '../../jobs/worker';
import type { StoreSubscription } from '../../ports/store-verifier';
import { getStoreVerifier, type PurchaseRow, recordSubscription } from './purchases';

/** Both stores retry a failed renewal for up to 60 days, so an expired subscription can become active again. */
const BILLING_RETRY_PERIOD_MS = 60 * DAY_MS;

/** Applies renewals, expiries and refunds. A purchase whose store fails stays unchanged, and the job is retried. */
export const purchaseRefreshWorker = defineNightlyWorker('refresh-purchases', async (context) => {
  const purchases = await context
    .database<PurchaseRow>('purchases')
    .where({ status: 'active' })
    .orWhere('expires_at', '>', context.clock.getTime() - BILLING_RETRY_PERIOD_MS);
  const errors: unknown[] = [];
  for (const purchase of purchases) {
    try {
      await recordSubscription(
        context,
        purchase.store,
        await fetchSubscription(context, purchase),
        purchase.workspace_id,
      );
    } catch (error) {
      errors.push(error);
    }
  }
  if (errors.length > 0)
    throw new AggregateError(errors, `${errors.length} of ${purchases.length} purchases failed to refresh`);
});

/** A subscription that its store no longer knows lasts until the end of the recorded period. */
async function fetchSubscription(context: ServerContext, purchase: PurchaseRow): Promise<StoreSubscription> {
  try {
    return await getStoreVerifier(context, purchase.store).getSubscription(purchase.subscription_id);
  } catch (error) {
    if (getErrorCode(error) !== 'purchase_invalid') throw error;
    return {
      subscriptionId: purchase.subscription_id,
      productId: purchase.product_id,
      workspaceId: purchase.workspace_id,
      state: purchase.expires_at > context.clock.getTime() ? purchase.status : 'expired',
      expiresAt: purchase.expires_at,
      autoRenews: false,
    };
  }
}
