const TOKEN_PREFIX = 'fake-purchase:';

/** What a fake store says about a subscription. A later token with the same `subscriptionId` replaces it. */
export interface FakePurchase {
  subscriptionId: string;
  productId: string;
  workspaceId: string | null;
  /** An `active` purchase counts as expired from `expiresAt` on. */
  state: 'active' | 'pending' | 'expired' | 'refunded';
  expiresAt: number;
  autoRenews: boolean;
}

export function encodeFakePurchaseToken(purchase: FakePurchase): string {
  return TOKEN_PREFIX + JSON.stringify(purchase);
}

/** Returns null if `token` does not come from `encodeFakePurchaseToken`. */
export function decodeFakePurchaseToken(token: string): FakePurchase | null {
  return token.startsWith(TOKEN_PREFIX) ? (JSON.parse(token.slice(TOKEN_PREFIX.length)) as FakePurchase) : null;
}
