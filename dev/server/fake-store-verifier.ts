import type { Store } from '@site-inspection/domain/api/plan';
import type { Clock } from '@site-inspection/domain/clock';
import { AppError } from '@site-inspection/domain/errors';
import type { StoreSubscription, StoreVerifier } from '@site-inspection/server/src/ports/store-verifier';
import { decodeFakePurchaseToken, type FakePurchase } from '../stand-ins/fake-purchase-token';

interface FakeStoreVerifier extends StoreVerifier {
  /** Changes a subscription in the store without telling the server, as a renewal or a refund does. */
  setSubscription: (purchase: FakePurchase) => void;
}

/** Stores that accept every token from `encodeFakePurchaseToken`, and keep their subscriptions in memory. */
export function createFakeStoreVerifiers(clock: Clock): Record<Store, FakeStoreVerifier> {
  return { apple: createFakeStoreVerifier(clock), google: createFakeStoreVerifier(clock) };
}

function createFakeStoreVerifier(clock: Clock): FakeStoreVerifier {
  const purchasesById = new Map<string, FakePurchase>();

  function setSubscription(purchase: FakePurchase): void {
    purchasesById.set(purchase.subscriptionId, purchase);
  }

  function resolveSubscription(purchase: FakePurchase | null | undefined): Promise<StoreSubscription> {
    if (!purchase) return Promise.reject(new AppError('purchase_invalid', 'the fake store has no such purchase'));
    const hasExpired = purchase.state === 'active' && purchase.expiresAt <= clock.getTime();
    return Promise.resolve(hasExpired ? { ...purchase, state: 'expired' } : purchase);
  }

  return {
    setSubscription,
    getSubscription: (subscriptionId) => resolveSubscription(purchasesById.get(subscriptionId)),
    verifyPurchase(purchaseToken) {
      const purchase = decodeFakePurchaseToken(purchaseToken);
      if (purchase) setSubscription(purchase);
      return resolveSubscription(purchase);
    },
  };
}
