import { useMutation } from '@tanstack/react-query';

import { isEntitlementActive, type PremiumPlan } from '@/domain/entitlement';
import type { Stores } from '@/store/create-stores';
import { useStores } from '@/store/stores-context';

type CheckoutRequest = PremiumPlan | 'restore';

interface Checkout {
  submit: (request: CheckoutRequest) => void;
  pendingRequest: CheckoutRequest | null;
  /** The outcome of the last request, for the user. */
  message: string | undefined;
  isError: boolean;
}

async function runCheckout(
  { services, purchase }: Stores,
  request: CheckoutRequest,
): Promise<string> {
  const isRestore = request === 'restore';
  const entitlement = await (isRestore
    ? services.billing.restore()
    : services.billing.purchase(request));
  if (entitlement) purchase.update(entitlement);
  if (entitlement && isEntitlementActive(entitlement, Date.now())) {
    return isRestore ? 'Your purchase is restored.' : 'Thank you. Premium is unlocked.';
  }
  return isRestore
    ? 'Nothing to restore for this store account.'
    : 'Cancelled. Nothing was charged.';
}

export function useCheckout(): Checkout {
  const stores = useStores();
  const { mutate, data, variables, isPending, isError } = useMutation({
    mutationFn: (request: CheckoutRequest) => runCheckout(stores, request),
  });
  return {
    submit: mutate,
    pendingRequest: isPending ? variables : null,
    message: isError ? "Couldn't reach the store. Try again." : data,
    isError,
  };
}
