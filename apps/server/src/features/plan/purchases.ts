import {
  PRO_PRODUCT_IDS,
  type Purchase,
  type PurchaseOutcome,
  type PurchaseRequest,
  type Store,
} from '@site-inspection/domain/api/plan';
import { AppError } from '@site-inspection/domain/errors';
import { idSchema } from '@site-inspection/domain/fields';
import type { Knex } from 'knex';
import type { ServerContext } from '../../context';
import type { WorkspaceRow } from '../../database/rows';
import type { StoreSubscription, StoreVerifier } from '../../ports/store-verifier';
import { runWorkspaceTransaction, type WorkspaceTransaction } from '../sync/workspace-transaction';

export type PurchaseRow = Purchase & { subscription_id: string };

export function getStoreVerifier({ storeVerifiers }: ServerContext, store: Store): StoreVerifier {
  const verifier = storeVerifiers[store];
  if (!verifier) throw new AppError('purchases_unavailable', `this server has no credentials for store ${store}`);
  return verifier;
}

/** Verifies a new or restored purchase with its store, and records it. Repeating the call is safe. */
export async function submitPurchase(
  context: ServerContext,
  workspaceId: string,
  { store, purchase_token }: PurchaseRequest,
): Promise<PurchaseOutcome> {
  const subscription = await getStoreVerifier(context, store).verifyPurchase(purchase_token);
  if (!PRO_PRODUCT_IDS.includes(subscription.productId)) {
    throw new AppError('purchase_invalid', `productId ${subscription.productId} is not in PRO_PRODUCT_IDS`);
  }
  if (subscription.state === 'pending') return 'pending';
  const holderId = await recordSubscription(context, store, subscription, workspaceId);
  if (holderId !== workspaceId) throw new AppError('purchase_in_use', 'the subscription belongs to another workspace');
  return subscription.state;
}

/**
 * Saves the subscription, updates the plans that it affects, and returns the id of the workspace that holds it:
 * the one that the store names if it still exists, or else the previous holder, or else `claimantId`.
 */
export function recordSubscription(
  context: ServerContext,
  store: Store,
  subscription: StoreSubscription,
  claimantId: string,
): Promise<string> {
  const key = { store, subscription_id: subscription.subscriptionId };
  return context.database.transaction(async (database) => {
    // Serializes parallel claims of a subscription that has no row to lock yet.
    await database.raw('SELECT pg_advisory_xact_lock(hashtext(?), hashtext(?))', [store, key.subscription_id]);
    const previousPurchase = await database<PurchaseRow>('purchases').where(key).first();
    const previousHolderId = previousPurchase?.workspace_id ?? claimantId;
    const holderId = (await findWorkspaceId(database, subscription.workspaceId)) ?? previousHolderId;
    const isActive = subscription.state === 'active';
    await database<PurchaseRow>('purchases')
      .insert({
        ...key,
        workspace_id: holderId,
        product_id: subscription.productId,
        status: isActive ? 'active' : 'expired',
        auto_renews: isActive && subscription.autoRenews,
        // A refund ends Pro before the end of the paid period.
        expires_at: isActive ? subscription.expiresAt : Math.min(subscription.expiresAt, context.clock.getTime()),
      })
      .onConflict(['store', 'subscription_id'])
      .merge();
    for (const workspaceId of [...new Set([holderId, previousHolderId])].sort()) {
      await runWorkspaceTransaction({ ...context, database }, workspaceId, updatePlan);
    }
    return holderId;
  });
}

/** `accountToken` comes from the store, and need not be a UUID. */
async function findWorkspaceId(database: Knex, accountToken: string | null): Promise<string | undefined> {
  const id = idSchema.safeParse(accountToken).data;
  if (!id) return undefined;
  const workspace = await database<WorkspaceRow>('workspaces').where({ id }).first('id');
  return workspace?.id;
}

async function updatePlan(transaction: WorkspaceTransaction): Promise<void> {
  const { sql, workspace } = transaction;
  const activePurchase = await sql<PurchaseRow>('purchases')
    .where({ workspace_id: workspace.id, status: 'active' })
    .first();
  const plan = activePurchase ? 'pro' : 'free';
  if (plan !== workspace.plan) await transaction.updateWorkspace({ plan });
}
