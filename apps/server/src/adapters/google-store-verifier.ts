import { androidpublisher, type androidpublisher_v3 } from '@googleapis/androidpublisher';
import type { PurchaseOutcome } from '@site-inspection/domain/api/plan';
import type { Clock } from '@site-inspection/domain/clock';
import { AppError } from '@site-inspection/domain/errors';
import { z } from 'zod';
import { STORE_TIMEOUT_MS, type StoreSubscription, type StoreVerifier } from '../ports/store-verifier';

const PAID_STATES = ['SUBSCRIPTION_STATE_ACTIVE', 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD'];
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];

const apiErrorSchema = z.object({ response: z.object({ data: z.object({ error: z.object({ code: z.int() }) }) }) });

interface GoogleStoreOptions extends Required<Pick<androidpublisher_v3.Options, 'auth' | 'rootUrl'>> {
  packageName: string;
  clock: Clock;
}

export function createGoogleStoreVerifier({ auth, rootUrl, packageName, clock }: GoogleStoreOptions): StoreVerifier {
  const { purchases } = androidpublisher({ version: 'v3', auth, rootUrl, timeout: STORE_TIMEOUT_MS, retry: false });

  async function getSubscription(token: string): Promise<StoreSubscription> {
    const { data } = await purchases.subscriptionsv2
      .get({ packageName, token })
      .catch((error: unknown) => throwApiError(error, token));
    // A deferred change of product lists both products. The one that ends last decides.
    const [lineItem] = (data.lineItems ?? []).toSorted((first, second) => getExpiryTime(second) - getExpiryTime(first));
    if (!lineItem?.productId) throw new AppError('purchase_invalid', 'the Google Play purchase has no line item');
    const expiresAt = getExpiryTime(lineItem);
    return {
      subscriptionId: token,
      productId: lineItem.productId,
      workspaceId: data.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? null,
      state: convertState(data.subscriptionState ?? '', expiresAt > clock.getTime()),
      expiresAt,
      autoRenews: lineItem.autoRenewingPlan?.autoRenewEnabled ?? false,
    };
  }

  return { verifyPurchase: getSubscription, getSubscription };
}

function getExpiryTime({ expiryTime }: androidpublisher_v3.Schema$SubscriptionPurchaseLineItem): number {
  return expiryTime ? Date.parse(expiryTime) : 0;
}

/** A cancelled subscription stays paid until its expiry time. Google reports a revoked one as expired. */
function convertState(subscriptionState: string, isBeforeExpiry: boolean): PurchaseOutcome {
  if (subscriptionState === 'SUBSCRIPTION_STATE_PENDING') return 'pending';
  if (subscriptionState === 'SUBSCRIPTION_STATE_CANCELED' && isBeforeExpiry) return 'active';
  return PAID_STATES.includes(subscriptionState) ? 'active' : 'expired';
}

/** `error` is not attached as the cause: it contains the request URL, and thus the token, which would be logged. */
function throwApiError(error: unknown, token: string): never {
  // A rejected service account is also a 400, but from the OAuth endpoint, whose body has no `error.code`.
  const status = apiErrorSchema.safeParse(error).data?.response.data.error.code;
  if (status && UNKNOWN_TOKEN_STATUSES.includes(status)) {
    throw new AppError('purchase_invalid', `Google Play rejected the purchase token with status ${status}`);
  }
  const cause = new Error(String(error).replaceAll(token, '[token]'));
  throw new AppError('service_unavailable', 'Google Play Developer API request failed', { cause });
}
