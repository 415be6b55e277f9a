import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/base/button';
import { Caption } from '@/components/base/text';
import { TextButton } from '@/components/base/text-button';
import { useAnnouncement } from '@/components/base/use-announcement';
import { Card, ListCard } from '@/components/layout/card';
import { CloseButton, Header } from '@/components/layout/header';
import { ListRow } from '@/components/layout/list-row';
import { LoadingIndicator } from '@/components/layout/loading-indicator';
import { navigateBack } from '@/components/layout/navigation';
import { Footer, Screen, ScrollContent } from '@/components/layout/screen';
import type { PremiumPlan } from '@/domain/entitlement';
import { describeEntitlement, PLAN_TEXT } from '@/domain/text/premium-text';
import { useAccount } from '@/store/selectors';
import { useStores } from '@/store/stores-context';
import { usePremium } from '@/store/use-premium';

import { PlanOption } from './plan-option';
import { PremiumBenefits } from './premium-benefits';
import { useCheckout } from './use-checkout';

function EntitlementCard(): ReactElement | null {
  const { isPremium, entitlement } = usePremium();
  const account = useAccount();
  if (!entitlement) return null;
  const description = describeEntitlement(entitlement, isPremium);
  return (
    <ListCard>
      {isPremium ? (
        <ListRow
          icon="checkmark-circle"
          iconColor="success"
          title="Premium is active"
          subtitle={description}
        />
      ) : (
        <ListRow icon="time-outline" title={description} subtitle="Everything you logged is kept" />
      )}
      {isPremium && !account && (
        <ListRow
          icon="person-circle-outline"
          title="Sign in"
          subtitle="To back up your log"
          hasChevron
          onPress={() => router.replace('/account')}
        />
      )}
    </ListCard>
  );
}

export function PremiumScreen(): ReactElement {
  const { billing } = useStores().services;
  const { isPremium } = usePremium();
  const { submit, pendingRequest, message, isError } = useCheckout();
  const [plan, setPlan] = useState<PremiumPlan>('yearly');
  const offers = useQuery({
    queryKey: ['plans'],
    queryFn: () => billing.getPlans(),
    enabled: !isPremium,
    networkMode: 'always',
    retry: false,
  });
  const selectedOffer = offers.data?.find((offer) => offer.plan === plan);
  useAnnouncement(message);

  function renderOffers(): ReactElement {
    if (offers.isPending) return <LoadingIndicator label="Getting prices from the store" />;
    if (!offers.data) {
      return (
        <Card>
          <ListRow
            icon="cloud-offline-outline"
            iconColor="danger"
            title="Can't reach the store"
            subtitle="Check your connection and try again"
          />
        </Card>
      );
    }
    return (
      <>
        {offers.data.map((offer) => (
          <PlanOption
            key={offer.plan}
            offer={offer}
            isSelected={offer === selectedOffer}
            onPress={() => setPlan(offer.plan)}
          />
        ))}
        <Caption isCentered>All three plans unlock the same features.</Caption>
      </>
    );
  }

  function renderAction(): ReactElement {
    if (isPremium) return <Button label="Done" onPress={navigateBack} />;
    if (!selectedOffer) {
      return (
        <Button
          label={offers.isPending ? 'Continue' : 'Try again'}
          disabled={offers.isPending}
          onPress={() => offers.refetch()}
        />
      );
    }
    return (
      <Button
        label={`Continue, ${selectedOffer.price} ${PLAN_TEXT[plan].period}`}
        isBusy={pendingRequest !== null}
        onPress={() => submit(plan)}
      />
    );
  }

  return (
    <Screen>
      <Header
        leading={<CloseButton onPress={navigateBack} />}
        trailing={
          !isPremium && (
            <TextButton
              label={pendingRequest === 'restore' ? 'Restoring' : 'Restore'}
              disabled={pendingRequest !== null}
              onPress={() => submit('restore')}
            />
          )
        }
      />
      <ScrollContent>
        <PremiumBenefits />
        <EntitlementCard />
        {!isPremium && renderOffers()}
      </ScrollContent>
      <Footer>
        {message && (
          <Caption role="status" color={isError ? 'danger' : 'text'} isCentered>
            {message}
          </Caption>
        )}
        {renderAction()}
      </Footer>
    </Screen>
  );
}
