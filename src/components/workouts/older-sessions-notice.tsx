import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { formatCount } from '@/domain/text/quantities';
import { usePremium } from '@/store/use-premium';

import { Card } from '../layout/card';
import { ListRow } from '../layout/list-row';

/** Tells the user that the `count` sessions outside their history window still exist. */
export function OlderSessionsNotice({ count }: { count: number }): ReactElement | null {
  const { isPremium } = usePremium();
  if (count === 0) return null;
  const title = `${formatCount(count, 'older workout')} kept`;
  return (
    <Card>
      {isPremium ? (
        <ListRow
          icon="archive-outline"
          title={title}
          subtitle="Export my log, in Profile, has everything"
        />
      ) : (
        <ListRow
          icon="lock-closed-outline"
          title={title}
          subtitle="Premium shows a full year"
          hasChevron
          onPress={() => router.navigate('/premium')}
        />
      )}
    </Card>
  );
}
