import { type ReactElement, useState } from 'react';

import { SPLITS } from '@/catalog/split-definitions';
import { Button } from '@/components/base/button';
import { Text } from '@/components/base/text';
import { TextButton } from '@/components/base/text-button';
import { Header } from '@/components/layout/header';
import { Footer, Screen, ScrollContent } from '@/components/layout/screen';
import { useUnitParam } from '@/components/use-unit-param';
import { SplitList } from '@/components/workouts/split-list';
import { completeOnboarding } from '@/store/split-actions';
import { useStores } from '@/store/stores-context';

export function SplitScreen(): ReactElement {
  const stores = useStores();
  const unit = useUnitParam();
  const [split, setSplit] = useState(SPLITS[0]);
  return (
    <Screen>
      <Header />
      <ScrollContent>
        <Text role="heading" variant="title">
          Pick your split
        </Text>
        <SplitList selectedSplit={split} onSelect={setSplit} />
      </ScrollContent>
      <Footer>
        <Button label="Use this split" onPress={() => completeOnboarding(stores, unit, split)} />
        <TextButton
          label="Start with an empty week"
          onPress={() => completeOnboarding(stores, unit, null)}
        />
      </Footer>
    </Screen>
  );
}
