import type { Entitlement, PremiumPlan } from '@/domain/entitlement';

export interface PlanOffer {
  plan: PremiumPlan;
  /** As the store formats it, for example "$24.99". */
  price: string;
}

export interface StoreEntitlement extends Entitlement {
  /** Opaque proof of purchase, which the server verifies. */
  receipt: string;
}

/** Every promise rejects if the store cannot be reached. */
export interface Billing {
  getPlans(): Promise<PlanOffer[]>;
  /** Resolves to null if the user cancels. */
  purchase(plan: PremiumPlan): Promise<StoreEntitlement | null>;
  /** Resolves to null if the store account has no purchase. */
  restore(): Promise<StoreEntitlement | null>;
  /** Reports renewals and lapses. Returns a function that unsubscribes. */
  onEntitlementChange(listener: (entitlement: StoreEntitlement) => void): () => void;
}

/** The release implementation while no store vendor is connected. */
export function createUnavailableBilling(): Billing {
  const rejectRequest = (): Promise<never> =>
    Promise.reject(new Error('No store vendor is connected.'));
  return {
    getPlans: rejectRequest,
    purchase: rejectRequest,
    restore: rejectRequest,
    onEntitlementChange: () => () => {},
  };
}
