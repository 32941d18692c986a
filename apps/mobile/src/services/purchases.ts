import type { PlanStatus, PurchaseOutcome, Store } from '@site-inspection/domain/api/plan';
import type { ApiClient } from '../api/api-client';

export interface Offer {
  productId: string;
  /** The store's own text, in the user's currency. */
  displayPrice: string;
}

export interface PurchaseTarget {
  api: ApiClient;
  workspaceId: string;
}

export interface PurchaseService {
  /** Rejects with `cancelled` if the user closes the store's sheet. */
  buy: (target: PurchaseTarget, productId: string) => Promise<PurchaseOutcome>;
  /** Resolves to null if the store account has no subscription. */
  restore: (target: PurchaseTarget) => Promise<PurchaseOutcome | null>;
  current: (target: PurchaseTarget) => Promise<PlanStatus>;
  /** Submits purchases that were paid but never verified, because the app ended or the payment was pending. */
  finishInterruptedPurchases: (target: PurchaseTarget) => Promise<void>;
  listOffers: () => Promise<Offer[]>;
  openSubscriptionSettings: (productId: string) => Promise<void>;
}

export interface StoreTransaction {
  purchaseToken: string;
  finishTransaction: () => Promise<void>;
}

/** The platform's store. `createPurchaseService` adds verification by the server. */
export interface StoreClient extends Pick<PurchaseService, 'listOffers' | 'openSubscriptionSettings'> {
  store: Store;
  /** Resolves to null if the payment awaits approval and there is no transaction yet. */
  requestPurchase: (productId: string, workspaceId: string) => Promise<StoreTransaction | null>;
  listActiveTransactions: () => Promise<StoreTransaction[]>;
  listUnfinishedTransactions: () => Promise<StoreTransaction[]>;
}
