import { formatLocalDate, getLocalDate } from '../dates';
import type { Entitlement, PremiumPlan } from '../entitlement';

export const PLAN_TEXT: Record<PremiumPlan, { name: string; terms: string; period: string }> = {
  monthly: { name: 'Monthly', terms: 'Renews every month', period: 'a month' },
  yearly: { name: 'Yearly', terms: 'Renews every year', period: 'a year' },
  lifetime: { name: 'One-time', terms: 'Pay once, keep it', period: 'once' },
};

/** Returns "Yearly, until 3 Nov 2027", "Yearly, ended 3 Nov 2027" or "One-time, yours to keep". */
export function describeEntitlement({ plan, expiresAt }: Entitlement, isActive: boolean): string {
  const name = plan ? PLAN_TEXT[plan].name : 'Premium';
  if (expiresAt === null) return `${name}, ${isActive ? 'yours to keep' : 'ended'}`;
  const date = formatLocalDate(getLocalDate(Date.parse(expiresAt)), 'd MMM yyyy');
  return `${name}, ${isActive ? 'until' : 'ended'} ${date}`;
}
