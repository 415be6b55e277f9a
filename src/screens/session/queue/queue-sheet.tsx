import { type ReactElement, useState } from 'react';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import { Button } from '@/components/base/button';
import { TextButton } from '@/components/base/text-button';
import { ListCard } from '@/components/layout/card';
import { SCROLL_CONTENT_PROPS } from '@/components/layout/screen';
import { SectionLabel } from '@/components/layout/section-label';
import { Sheet, SheetHeader } from '@/components/sheets/sheet';
import { EntryGroup } from '@/components/workouts/entry-group';
import { SortableGroups } from '@/components/workouts/sortable-groups';
import { getGroups } from '@/domain/groups';
import { moveGroupToIndex } from '@/domain/logging/queue-editing';
import { getFocusedStep, getNextExerciseStep, hasPendingSet } from '@/domain/logging/steps';
import { getPace } from '@/domain/pacing/duration';
import type { CurrentSession, SessionEntry } from '@/domain/session';
import { useDurationMultiplier } from '@/store/selectors';

import type { OpenSheet } from '../session-sheet';
import { useSessionActions } from '../use-session-actions';
import { PacePanel } from './pace-panel';
import { QueueRow } from './queue-row';

interface QueueSheetProps {
  session: CurrentSession;
  onOpenSheet: OpenSheet;
  onOpenEntry: (entryId: string | null) => void;
  onClose: () => void;
}

function QueueList(props: QueueSheetProps): ReactElement {
  const { session, onOpenSheet } = props;
  const { updateSession } = useSessionActions();
  const pace = getPace(session, useDurationMultiplier());
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const [expandedEntryId, setExpandedEntryId] = useState(
    (getNextExerciseStep(session) ?? getFocusedStep(session))?.entry.id,
  );
  // Finished groups go below, so that the Next row is on screen however long the workout is.
  const groups = getGroups(session.entries);
  const pendingGroups = groups.filter((group) => group.some(hasPendingSet));
  const finishedGroups = groups.filter((group) => !pendingGroups.includes(group));

  function renderEntry(entry: SessionEntry, group: SessionEntry[]): ReactElement {
    const isExpanded = entry.id === expandedEntryId;
    return (
      <QueueRow
        {...props}
        entry={entry}
        group={group}
        pace={pace}
        isExpanded={isExpanded}
        onToggle={() => setExpandedEntryId(isExpanded ? undefined : entry.id)}
      />
    );
  }

  function moveGroup(entryId: string, pendingIndex: number): void {
    const toIndex = groups.findIndex((group) => group === pendingGroups[pendingIndex]);
    updateSession((current) => moveGroupToIndex(current, entryId, toIndex));
  }

  return (
    <Animated.ScrollView ref={scrollRef} {...SCROLL_CONTENT_PROPS}>
      <PacePanel session={session} onFit={() => onOpenSheet({ name: 'fit' })} />
      {pendingGroups.length > 0 && (
        <SortableGroups
          entries={pendingGroups.flat()}
          scrollRef={scrollRef}
          renderEntry={renderEntry}
          onMove={moveGroup}
        />
      )}
      {finishedGroups.length > 0 && (
        <>
          <SectionLabel text="Done or skipped" />
          <ListCard>
            {finishedGroups.map((group) => (
              <EntryGroup key={group[0]?.id} group={group} renderEntry={renderEntry} />
            ))}
          </ListCard>
        </>
      )}
      <Button
        label="Add exercise"
        icon="add"
        variant="secondary"
        onPress={() => onOpenSheet({ name: 'add' })}
      />
      <TextButton
        label="Discard workout"
        color="danger"
        onPress={() => onOpenSheet({ name: 'discard' })}
      />
    </Animated.ScrollView>
  );
}

export function QueueSheet(props: QueueSheetProps): ReactElement {
  return (
    <Sheet label="Up next" onClose={props.onClose}>
      <SheetHeader title="Up next" />
      <QueueList {...props} />
    </Sheet>
  );
}
