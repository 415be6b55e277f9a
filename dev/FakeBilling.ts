import { addDays } from 'date-fns/addDays';

import type { PremiumPlan } from '@/domain/entitlement';
import type { Billing, PlanOffer, StoreEntitlement } from '@/services/billing';
import { createId } from '@/services/create-id';

/** `pending` never answers. */
export type BillingBehavior = 'success' | 'cancel' | 'failure' | 'pending';

const OFFERS: PlanOffer[] = [
  { plan: 'monthly', price: '$3.99' },
  { plan: 'yearly', price: '$24.99' },
  { plan: 'lifetime', price: '$59.99' },
];

const PLAN_DAY_COUNTS = { monthly: 30, yearly: 365, lifetime: null };

/** Its JSON is the receipt that the dev server's verifier accepts. */
interface Transaction {
  transactionId: string;
  plan: PremiumPlan;
  expiresAt: string | null;
}

function createEntitlement(transaction: Transaction): StoreEntitlement {
  const { plan, expiresAt } = transaction;
  return { premium: true, plan, expiresAt, receipt: JSON.stringify(transaction) };
}

export class FakeBilling implements Billing {
  private behavior: BillingBehavior = 'success';
  private transaction: Transaction | null = null;
  private readonly listeners = new Set<(entitlement: StoreEntitlement) => void>();

  async getPlans(): Promise<PlanOffer[]> {
    await this.simulateRequest();
    return OFFERS;
  }

  async purchase(plan: PremiumPlan): Promise<StoreEntitlement | null> {
    await this.simulateRequest();
    if (this.behavior === 'cancel') return null;
    const dayCount = PLAN_DAY_COUNTS[plan];
    const expiresAt = dayCount === null ? null : addDays(Date.now(), dayCount).toISOString();
    return this.publishTransaction({ transactionId: createId(), plan, expiresAt });
  }

  async restore(): Promise<StoreEntitlement | null> {
    await this.simulateRequest();
    return this.transaction && createEntitlement(this.transaction);
  }

  onEntitlementChange(listener: (entitlement: StoreEntitlement) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  setBehavior(behavior: BillingBehavior): void {
    this.behavior = behavior;
  }

  /** Takes over the purchase of an earlier launch, which a real store would remember. */
  loadReceipt(receipt: string | null): void {
    this.transaction = receipt === null ? null : JSON.parse(receipt);
  }

  lapsePurchase(): void {
    if (!this.transaction) return;
    this.publishTransaction({
      ...this.transaction,
      expiresAt: addDays(Date.now(), -1).toISOString(),
    });
  }

  private async simulateRequest(): Promise<void> {
    if (this.behavior === 'failure') throw new Error('FakeBilling has behavior=failure.');
    if (this.behavior === 'pending') await new Promise(() => {});
  }

  private publishTransaction(transaction: Transaction): StoreEntitlement {
    this.transaction = transaction;
    const entitlement = createEntitlement(transaction);
    this.listeners.forEach((listener) => listener(entitlement));
    return entitlement;
  }
}
