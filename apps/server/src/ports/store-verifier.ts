import type { PurchaseOutcome } from '@site-inspection/domain/api/plan';

/** Below the app's 10 s request timeout, so that the app receives the error. */
export const STORE_TIMEOUT_MS = 8000;

/** The current state of a subscription, as its store reports it. */
export interface StoreSubscription {
  /** Constant across renewals: Apple's original transaction id, or Google's purchase token. */
  subscriptionId: string;
  productId: string;
  /** Apple's `appAccountToken` or Google's `obfuscatedAccountId`. Null for a purchase made outside the app. */
  workspaceId: string | null;
  state: PurchaseOutcome;
  /** Includes a billing grace period. 0 if the subscription never started. */
  expiresAt: number;
  autoRenews: boolean;
}

/** Both methods throw `purchase_invalid` if the store rejects the argument, and `service_unavailable` if it fails. */
export interface StoreVerifier {
  verifyPurchase: (purchaseToken: string) => Promise<StoreSubscription>;
  getSubscription: (subscriptionId: string) => Promise<StoreSubscription>;
}
