import { z } from 'zod';
import { idSchema, instantSchema } from '../fields';
import { planSchema } from '../plan-limits';

/** Apple's signed transaction, with its certificate chain, has about 6,000 characters. */
const MAX_PURCHASE_TOKEN_LENGTH = 20_000;

/** The auto-renewing subscriptions that grant Pro. Both stores use the same ids. */
export const PRO_PRODUCT_IDS: readonly string[] = ['pro_monthly', 'pro_yearly'];

export const storeSchema = z.enum(['apple', 'google']);

const purchaseSchema = z.object({
  workspace_id: idSchema,
  product_id: z.string(),
  store: storeSchema,
  expires_at: instantSchema,
  status: z.enum(['active', 'expired']),
  auto_renews: z.boolean().describe('False after a cancellation: Pro then lasts until `expires_at`.'),
});

const resourceCountsSchema = z.object({
  workspaces: z.int().describe("Workspaces that this workspace's Owner owns."),
  members: z.int().describe('The Owner, members and pending invitations.'),
  projects: z.int().describe('Projects that are not archived.'),
  links: z.int().describe('Links that are neither revoked nor expired.'),
});

export const planStatusSchema = z.object({
  plan: planSchema,
  owner_name: z.string(),
  usage: resourceCountsSchema,
  limits: z.record(resourceCountsSchema.keyof(), z.int().nullable()).describe('Null means unlimited.'),
  purchase: purchaseSchema.nullable().describe('The active purchase, or else the one that expired last.'),
  available_stores: z.array(storeSchema).describe('The stores that this server can verify. Check before buying.'),
});

export const purchaseRequestSchema = z.object({
  store: storeSchema,
  purchase_token: z
    .string()
    .min(1)
    .max(MAX_PURCHASE_TOKEN_LENGTH)
    .describe("Apple's signed transaction (JWS), or Google's purchase token."),
});

export const purchaseResultSchema = z.object({
  outcome: z
    .enum(['active', 'pending', 'expired', 'refunded'])
    .describe('Only `active` grants Pro. Finish the store transaction unless the outcome is `pending`.'),
  plan_status: planStatusSchema,
});

export type Store = z.infer<typeof storeSchema>;
export type Purchase = z.infer<typeof purchaseSchema>;
export type PlanStatus = z.infer<typeof planStatusSchema>;
export type PurchaseRequest = z.infer<typeof purchaseRequestSchema>;
export type PurchaseOutcome = z.infer<typeof purchaseResultSchema>['outcome'];
