import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AnimatedRef, default as Animated } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { sizes } from '@/constants/theme';
import type { BaseEntry } from '@/domain/entry';
import { getGroups } from '@/domain/groups';
import { playHaptic } from '@/services/haptics';

import { EntryGroup } from './entry-group';
import { Icon } from '../base/icon';
import { Card, Divider } from '../layout/card';

const DRAG_ACTIVATION_DELAY_MS = 60;

/** A group is dragged by the handle of its first member; the others get an empty column. */
export function DragHandle({
  entry,
  group,
}: {
  entry: BaseEntry;
  group: BaseEntry[];
}): ReactElement {
  if (entry !== group[0]) return <View style={styles.handle} />;
  return (
    <Sortable.Handle>
      <View testID={`drag-${entry.exerciseId}`} style={styles.handle}>
        <Icon name="reorder-two-outline" />
      </View>
    </Sortable.Handle>
  );
}

interface SortableGroupsProps<Entry> {
  entries: Entry[];
  /** The scroll view around the list, which scrolls when a group is dragged to its edge. */
  scrollRef: AnimatedRef<Animated.ScrollView>;
  renderEntry: (entry: Entry, group: Entry[]) => ReactNode;
  onMove: (entryId: string, toGroupIndex: number) => void;
}

export function SortableGroups<Entry extends BaseEntry>({
  entries,
  scrollRef,
  renderEntry,
  onMove,
}: SortableGroupsProps<Entry>): ReactElement {
  return (
    <Card>
      <View style={styles.list}>
        <Sortable.Grid
          data={getGroups(entries)}
          keyExtractor={(group) => group[0]?.id ?? ''}
          customHandle
          overDrag="vertical"
          activeItemScale={1.02}
          enableActiveItemSnap={false}
          itemEntering={null}
          itemExiting={null}
          dragActivationDelay={DRAG_ACTIVATION_DELAY_MS}
          scrollableRef={scrollRef}
          onOrderChange={() => playHaptic('selection')}
          onDragEnd={({ key, fromIndex, toIndex }) => {
            if (fromIndex !== toIndex) onMove(key, toIndex);
          }}
          renderItem={({ item }) => (
            <View>
              <Divider />
              <EntryGroup group={item} renderEntry={renderEntry} />
            </View>
          )}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Hides the divider above whichever group is first.
  list: { marginTop: -1 },
  handle: {
    width: sizes.touchTarget,
    height: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
