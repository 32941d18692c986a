import { type Clock, DAY_MS } from '@site-inspection/domain/clock';
import { AppError } from '@site-inspection/domain/errors';
import { createPurchaseService } from '@site-inspection/mobile/src/api/purchase-service';
import type { PurchaseService, StoreTransaction } from '@site-inspection/mobile/src/services/purchases';
import type { FakeDevice } from './fake-device';
import { encodeFakePurchaseToken, type FakePurchase } from './fake-purchase-token';

const OFFERS = [
  { productId: 'pro_monthly', displayPrice: '$19.99' },
  { productId: 'pro_yearly', displayPrice: '$199.99' },
];

/**
 * A store that charges nothing; the dev server accepts its tokens. `purchaseOutcome` of `device` decides how a
 * purchase ends. "Manage subscription" expires the subscription at once.
 */
export function createFakePurchaseService(device: FakeDevice, clock: Clock): PurchaseService {
  let purchase: FakePurchase | null = null;
  let isFinished = false;

  function listTransactions(): StoreTransaction[] {
    if (!purchase) return [];
    return [
      {
        purchaseToken: encodeFakePurchaseToken(purchase),
        finishTransaction: () => Promise.resolve(void (isFinished = true)),
      },
    ];
  }

  function recordPurchase(nextPurchase: FakePurchase): void {
    purchase = nextPurchase;
    isFinished = false;
  }

  return createPurchaseService({
    store: 'apple',
    listOffers: () => Promise.resolve(OFFERS),
    requestPurchase(productId, workspaceId) {
      const { purchaseOutcome } = device.getState();
      if (purchaseOutcome !== 'active' && purchaseOutcome !== 'pending') {
        return Promise.reject(new AppError(purchaseOutcome, `purchaseOutcome is ${purchaseOutcome}`));
      }
      recordPurchase({
        subscriptionId: workspaceId,
        productId,
        workspaceId,
        state: purchaseOutcome,
        expiresAt: clock.getTime() + 30 * DAY_MS,
        autoRenews: true,
      });
      return Promise.resolve(listTransactions()[0] ?? null);
    },
    listActiveTransactions: () => Promise.resolve(listTransactions()),
    listUnfinishedTransactions: () => Promise.resolve(isFinished ? [] : listTransactions()),
    openSubscriptionSettings() {
      if (purchase) recordPurchase({ ...purchase, state: 'expired', expiresAt: clock.getTime(), autoRenews: false });
      return Promise.resolve();
    },
  });
}
