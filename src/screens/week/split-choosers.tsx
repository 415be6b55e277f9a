import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { type Split, SPLITS } from '@/catalog/split-definitions';
import { Button } from '@/components/base/button';
import { Text } from '@/components/base/text';
import { Touchable } from '@/components/base/touchable';
import { DisplayPanel } from '@/components/layout/display-panel';
import { Row } from '@/components/layout/row';
import { Footer, ScrollContent } from '@/components/layout/screen';
import { SectionLabel } from '@/components/layout/section-label';
import { Sheet, SheetHeader } from '@/components/sheets/sheet';
import { SplitList } from '@/components/workouts/split-list';
import { spacing } from '@/constants/theme';
import { getBodyStats } from '@/store/collections';
import type { Stores } from '@/store/create-stores';
import { changePlanWithUndo } from '@/store/plan-actions';
import { applySplit } from '@/store/split-actions';
import { useStores } from '@/store/stores-context';

function switchSplit(stores: Stores, split: Split): void {
  changePlanWithUndo(stores, `Your week is now ${split.name}`, () =>
    applySplit(stores, split, getBodyStats(stores).unit),
  );
}

/** The empty week's offer of the four splits, one tap each. */
export function SplitOffer(): ReactElement {
  const stores = useStores();
  return (
    <>
      <SectionLabel text="Start from a split" />
      <Row gap={spacing.sm} style={styles.grid}>
        {SPLITS.map((split) => (
          <Touchable key={split.id} style={styles.cell} onPress={() => switchSplit(stores, split)}>
            <DisplayPanel style={styles.panel}>
              <Text variant="bodyStrong">{split.name}</Text>
              <Text variant="displayMedium" color="accent">{`${split.workouts.length} days`}</Text>
            </DisplayPanel>
          </Touchable>
        ))}
      </Row>
      <SectionLabel text="Or build your own" />
    </>
  );
}

export function SplitSheet({ onClose }: { onClose: () => void }): ReactElement {
  const stores = useStores();
  const [split, setSplit] = useState(SPLITS[0]);
  return (
    <Sheet label="Switch split" onClose={onClose}>
      <SheetHeader title="Switch split" subtitle="You keep the workouts you made or edited" />
      <ScrollContent>
        <SplitList selectedSplit={split} onSelect={setSplit} />
      </ScrollContent>
      <Footer>
        <Button
          label="Use this split"
          onPress={() => {
            switchSplit(stores, split);
            onClose();
          }}
        />
      </Footer>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexWrap: 'wrap', alignItems: 'stretch' },
  cell: { flexGrow: 1, flexBasis: '40%' },
  panel: { flexGrow: 1, gap: 2, paddingRight: 0 },
});
