import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';

import { useHasCurrentSession } from '@/store/selectors';
import { useStores } from '@/store/stores-context';
import { usePremium } from '@/store/use-premium';

import { Tag } from './base/badge';
import { Card } from './layout/card';
import { ListRow } from './layout/list-row';

/** Renders nothing for a premium user, during a session, or until an ad has loaded. */
export function AdBanner({ style }: Pick<ViewProps, 'style'>): ReactElement | null {
  const { adSlot } = useStores().services;
  const { isPremium } = usePremium();
  const showsAds = !useHasCurrentSession() && !isPremium;
  const { data: ad } = useQuery({
    queryKey: ['ad'],
    queryFn: () => adSlot.load(),
    enabled: showsAds,
    networkMode: 'always',
    retry: false,
    staleTime: Infinity,
  });
  if (!showsAds || !ad) return null;
  return (
    <Card style={style}>
      <ListRow
        leading={<Tag text="Ad" color="textMuted" background="surfaceRaised" />}
        title={ad.title}
        subtitle={ad.body}
        hasChevron
        onPress={() => router.navigate('/premium')}
      />
    </Card>
  );
}
