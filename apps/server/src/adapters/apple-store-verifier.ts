import {
  APIError,
  APIException,
  AppStoreServerAPIClient,
  AutoRenewStatus,
  Environment,
  type LastTransactionsItem,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import type { PurchaseOutcome } from '@site-inspection/domain/api/plan';
import { AppError, getErrorCode } from '@site-inspection/domain/errors';
import fetch, { type Response } from 'node-fetch';
import { STORE_TIMEOUT_MS, type StoreSubscription, type StoreVerifier } from '../ports/store-verifier';

const ENVIRONMENTS = { Production: Environment.PRODUCTION, Sandbox: Environment.SANDBOX };

/** Every other status is `expired`. That includes a billing retry with no grace period. */
const STATES_BY_STATUS: Partial<Record<number, PurchaseOutcome>> = {
  [Status.ACTIVE]: 'active',
  [Status.BILLING_GRACE_PERIOD]: 'active',
  [Status.REVOKED]: 'refunded',
};

const UNKNOWN_TRANSACTION_ERRORS: readonly (number | null)[] = [
  APIError.INVALID_TRANSACTION_ID,
  APIError.INVALID_ORIGINAL_TRANSACTION_ID,
  APIError.TRANSACTION_ID_NOT_FOUND,
  APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND,
];

interface AppleEnvironment {
  name: keyof typeof ENVIRONMENTS;
  apiUrl: string;
}

interface AppleStoreOptions {
  bundleId: string;
  appAppleId: number;
  issuerId: string;
  keyId: string;
  privateKey: string;
  rootCertificates: Buffer[];
  /** Checks the revocation of Apple's certificates by OCSP. */
  enableOnlineChecks: boolean;
  /** Asked in order, until one knows the purchase. */
  environments: AppleEnvironment[];
}

/** Apple's client has no timeout and a fixed URL. */
class AppStoreClient extends AppStoreServerAPIClient {
  private readonly apiUrl: string;

  constructor({ privateKey, keyId, issuerId, bundleId }: AppleStoreOptions, { name, apiUrl }: AppleEnvironment) {
    super(privateKey, keyId, issuerId, bundleId, ENVIRONMENTS[name]);
    this.apiUrl = apiUrl;
  }

  protected override makeFetchRequest(
    path: string,
    query: URLSearchParams,
    method: string,
    body: string | Buffer | undefined,
    headers: Record<string, string>,
  ): Promise<Response> {
    return fetch(`${this.apiUrl}${path}?${query.toString()}`, { method, body, headers, timeout: STORE_TIMEOUT_MS });
  }
}

export function createAppleStoreVerifier(options: AppleStoreOptions): StoreVerifier {
  const verifiers = options.environments.map((environment) => createEnvironmentVerifier(options, environment));

  async function queryEnvironments(method: keyof StoreVerifier, argument: string): Promise<StoreSubscription> {
    let lastError: unknown;
    for (const verifier of verifiers) {
      try {
        return await verifier[method](argument);
      } catch (error) {
        if (getErrorCode(error) !== 'purchase_invalid') throw error;
        lastError = error;
      }
    }
    throw lastError;
  }

  return {
    verifyPurchase: (purchaseToken) => queryEnvironments('verifyPurchase', purchaseToken),
    getSubscription: (subscriptionId) => queryEnvironments('getSubscription', subscriptionId),
  };
}

function createEnvironmentVerifier(options: AppleStoreOptions, environment: AppleEnvironment): StoreVerifier {
  const { rootCertificates, enableOnlineChecks, bundleId, appAppleId } = options;
  const client = new AppStoreClient(options, environment);
  const dataVerifier = new SignedDataVerifier(
    rootCertificates,
    enableOnlineChecks,
    ENVIRONMENTS[environment.name],
    bundleId,
    appAppleId,
  );

  async function getSubscription(subscriptionId: string): Promise<StoreSubscription> {
    const { data: groups = [] } = await client.getAllSubscriptionStatuses(subscriptionId).catch(throwApiError);
    const item = groups
      .flatMap((group) => group.lastTransactions ?? [])
      .find(({ originalTransactionId }) => originalTransactionId === subscriptionId);
    if (!item) throw new AppError('purchase_invalid', 'the transaction is not an App Store subscription');
    return decodeSubscription(dataVerifier, subscriptionId, item).catch(throwApiError);
  }

  return {
    getSubscription,
    async verifyPurchase(purchaseToken) {
      const { originalTransactionId } = await dataVerifier
        .verifyAndDecodeTransaction(purchaseToken)
        .catch(throwTokenError);
      if (!originalTransactionId) throw new AppError('purchase_invalid', 'purchase_token has no originalTransactionId');
      // A signed transaction stays valid after a refund or a renewal, so only the API has the current state.
      return getSubscription(originalTransactionId);
    },
  };
}

async function decodeSubscription(
  dataVerifier: SignedDataVerifier,
  subscriptionId: string,
  { status = Status.EXPIRED, signedTransactionInfo = '', signedRenewalInfo = '' }: LastTransactionsItem,
): Promise<StoreSubscription> {
  const transaction = await dataVerifier.verifyAndDecodeTransaction(signedTransactionInfo);
  const renewal = await dataVerifier.verifyAndDecodeRenewalInfo(signedRenewalInfo);
  return {
    subscriptionId,
    productId: transaction.productId ?? '',
    workspaceId: transaction.appAccountToken ?? null,
    state: STATES_BY_STATUS[status] ?? 'expired',
    expiresAt:
      transaction.revocationDate ?? Math.max(transaction.expiresDate ?? 0, renewal.gracePeriodExpiresDate ?? 0),
    autoRenews: renewal.autoRenewStatus === AutoRenewStatus.ON,
  };
}

function throwTokenError(error: unknown): never {
  if (error instanceof VerificationException && error.status !== VerificationStatus.RETRYABLE_VERIFICATION_FAILURE) {
    throw new AppError('purchase_invalid', `purchase_token failed verification: ${VerificationStatus[error.status]}`);
  }
  throw new AppError('service_unavailable', 'App Store certificate check failed', { cause: error });
}

function throwApiError(error: unknown): never {
  if (!(error instanceof APIException)) {
    throw new AppError('service_unavailable', 'App Store Server API gave no valid response', { cause: error });
  }
  throw new AppError(
    UNKNOWN_TRANSACTION_ERRORS.includes(error.apiError) ? 'purchase_invalid' : 'service_unavailable',
    `App Store Server API answered status ${error.httpStatusCode}, errorCode ${error.apiError}`,
  );
}
