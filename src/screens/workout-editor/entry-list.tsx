import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { AnimatedRef, default as Animated } from 'react-native-reanimated';

import { ListCard } from '@/components/layout/card';
import { ListRow } from '@/components/layout/list-row';
import { Row } from '@/components/layout/row';
import { EntryRow } from '@/components/workouts/entry-row';
import { DragHandle, SortableGroups } from '@/components/workouts/sortable-groups';
import { moveGroup } from '@/domain/groups';
import { estimateEntryMinutes } from '@/domain/pacing/duration';
import { useDurationMultiplier } from '@/store/selectors';

import type { WorkoutDraft } from './use-workout-form';

interface EntryListProps {
  draft: WorkoutDraft;
  scrollRef: AnimatedRef<Animated.ScrollView>;
  onOpenEntry: (entryId: string) => void;
}

export function EntryList({
  draft: { workout, updateWorkout },
  scrollRef,
  onOpenEntry,
}: EntryListProps): ReactElement {
  const minutesByEntryId = estimateEntryMinutes(workout, useDurationMultiplier());
  return (
    <SortableGroups
      entries={workout.entries}
      scrollRef={scrollRef}
      renderEntry={(entry, group) => (
        <Row gap={0}>
          <EntryRow
            entry={entry}
            isInSuperset={group.length > 1}
            minutes={minutesByEntryId.get(entry.id)}
            style={styles.row}
            onPress={() => onOpenEntry(entry.id)}
          />
          <DragHandle entry={entry} group={group} />
        </Row>
      )}
      onMove={(entryId, toIndex) =>
        updateWorkout((current) => ({
          ...current,
          entries: moveGroup(current.entries, entryId, toIndex),
        }))
      }
    />
  );
}

export function EmptyEntryList({ onUseExisting }: { onUseExisting?: () => void }): ReactElement {
  return (
    <ListCard>
      <ListRow
        icon="barbell-outline"
        title="No exercises yet"
        subtitle="Add them in the order you'll lift"
      />
      {onUseExisting && (
        <ListRow
          icon="copy-outline"
          iconColor="accent"
          title="Use an existing workout"
          hasChevron
          onPress={onUseExisting}
        />
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({ row: { flex: 1, paddingRight: 0 } });
