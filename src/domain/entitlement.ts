import { z } from 'zod';

const PREMIUM_PLANS = ['monthly', 'yearly', 'lifetime'] as const;

export const entitlementSchema = z.object({
  premium: z.boolean(),
  plan: z.enum(PREMIUM_PLANS).nullable(),
  /** Null for a plan that never expires. */
  expiresAt: z.iso.datetime().nullable(),
});

export type PremiumPlan = (typeof PREMIUM_PLANS)[number];
export type Entitlement = z.infer<typeof entitlementSchema>;

export const FREE_ENTITLEMENT: Entitlement = { premium: false, plan: null, expiresAt: null };

export function isEntitlementActive(entitlement: Entitlement, nowMs: number): boolean {
  const { premium, expiresAt } = entitlement;
  return premium && (expiresAt === null || Date.parse(expiresAt) > nowMs);
}
