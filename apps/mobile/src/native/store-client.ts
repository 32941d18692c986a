import { PRO_PRODUCT_IDS } from '@site-inspection/domain/api/plan';
import { AppError, type ErrorCode as AppErrorCode } from '@site-inspection/domain/errors';
import Constants from 'expo-constants';
import {
  deepLinkToSubscriptions,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  initConnection,
  type Purchase,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
} from 'expo-iap';
import { Platform } from 'react-native';
import { z } from 'zod';
import type { StoreClient, StoreTransaction } from '../services/purchases';

const ERROR_CODES: Partial<Record<string, AppErrorCode>> = {
  'user-cancelled': 'cancelled',
  'already-owned': 'purchase_in_use',
  'network-error': 'network_unavailable',
};
const AWAITING_APPROVAL_CODES = ['deferred-payment', 'pending'];

export const nativeStoreClient: StoreClient = {
  store: Platform.OS === 'ios' ? 'apple' : 'google',

  listOffers: () =>
    callStore(async () => {
      const products = await fetchProducts({ skus: [...PRO_PRODUCT_IDS], type: 'subs' });
      return (products ?? []).map(({ id, displayPrice }) => ({ productId: id, displayPrice }));
    }),

  requestPurchase: (productId, workspaceId) =>
    callStore(async () => {
      try {
        return convertPurchase(await runPurchaseFlow(productId, workspaceId));
      } catch (error) {
        if (AWAITING_APPROVAL_CODES.includes(getStoreErrorCode(error))) return null;
        throw error;
      }
    }),

  listActiveTransactions: () =>
    callStore(async () => {
      await restorePurchases();
      return (await getAvailablePurchases()).map(convertPurchase);
    }),

  listUnfinishedTransactions: () =>
    callStore(async () => {
      if (Platform.OS === 'ios') return (await getPendingTransactionsIOS()).map(convertPurchase);
      const purchases = await getAvailablePurchases();
      return purchases
        .filter((purchase) => 'isAcknowledgedAndroid' in purchase && !purchase.isAcknowledgedAndroid)
        .map(convertPurchase);
    }),

  openSubscriptionSettings: (productId) =>
    callStore(() =>
      deepLinkToSubscriptions({ skuAndroid: productId, packageNameAndroid: Constants.expoConfig?.android?.package }),
    ),
};

async function callStore<Result>(runCalls: () => Promise<Result>): Promise<Result> {
  try {
    await initConnection();
    return await runCalls();
  } catch (error) {
    const storeCode = getStoreErrorCode(error);
    throw new AppError(ERROR_CODES[storeCode] ?? 'purchases_unavailable', `store call failed with code ${storeCode}`, {
      cause: error,
    });
  }
}

/** The library delivers the result of `requestPurchase` as an event. */
async function runPurchaseFlow(sku: string, workspaceId: string): Promise<Purchase> {
  const [product] = (await fetchProducts({ skus: [sku], type: 'subs' })) ?? [];
  const offerToken = product?.subscriptionOffers?.[0]?.offerTokenAndroid;
  const request = {
    apple: { sku, appAccountToken: workspaceId },
    google: {
      skus: [sku],
      obfuscatedAccountId: workspaceId,
      subscriptionOffers: offerToken ? [{ sku, offerToken }] : null,
    },
  };
  const subscriptions: { remove: () => void }[] = [];
  try {
    return await new Promise((resolve, reject) => {
      // Buying again after a failed verification returns the same transaction, which iOS would otherwise suppress.
      subscriptions.push(
        purchaseUpdatedListener(resolve, { dedupeTransactionIOS: false }),
        purchaseErrorListener(reject),
      );
      requestPurchase({ type: 'subs', request }).catch(reject);
    });
  } finally {
    for (const subscription of subscriptions) subscription.remove();
  }
}

function convertPurchase(purchase: Purchase): StoreTransaction {
  return {
    purchaseToken: purchase.purchaseToken ?? '',
    finishTransaction: () => finishTransaction({ purchase, isConsumable: false }),
  };
}

function getStoreErrorCode(error: unknown): string {
  return z.object({ code: z.string() }).safeParse(error).data?.code ?? 'unknown';
}
