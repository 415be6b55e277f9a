import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PillButton } from '@/components/base/pill-button';
import { Touchable } from '@/components/base/touchable';
import { ExerciseThumbnail } from '@/components/exercises/exercise-thumbnail';
import { ListRow } from '@/components/layout/list-row';
import { Row } from '@/components/layout/row';
import { EntryProgress } from '@/components/workouts/entry-progress';
import { DragHandle } from '@/components/workouts/sortable-groups';
import { spacing } from '@/constants/theme';
import type { EntryAction } from '@/domain/logging/entry-actions';
import { hasPendingSet, isEntryBegun } from '@/domain/logging/steps';
import type { Pace } from '@/domain/pacing/duration';
import type { CurrentSession, SessionEntry } from '@/domain/session';
import { describeQueuePosition } from '@/domain/text/queue-text';
import { useClock } from '@/store/use-clock';

import type { OpenSheet } from '../session-sheet';
import { useEntryMenuItems } from '../use-entry-menu-items';

/** The actions that close the queue, so that reordering takes two taps in total. */
const CLOSING_ACTIONS: EntryAction[] = ['doNow', 'doLast', 'unlink'];

interface QueueActionsProps {
  session: CurrentSession;
  entry: SessionEntry;
  onOpenSheet: OpenSheet;
  onOpenEntry: (entryId: string | null) => void;
  onClose: () => void;
}

function QueueActions({
  session,
  entry,
  onOpenSheet,
  onOpenEntry,
  onClose,
}: QueueActionsProps): ReactElement {
  const items = useEntryMenuItems(session, entry, onOpenSheet);

  function returnToSession(entryId: string | null): void {
    onOpenEntry(entryId);
    onClose();
  }

  return (
    <View style={styles.actions}>
      {items.map(({ action, label, onPress }, index) => (
        <PillButton
          key={action}
          label={label}
          isSmall
          isAccented={index === 0}
          onPress={() => {
            onPress();
            if (CLOSING_ACTIONS.includes(action)) returnToSession(null);
          }}
        />
      ))}
      {isEntryBegun(entry) && (
        <PillButton label="Edit sets" isSmall onPress={() => returnToSession(entry.id)} />
      )}
    </View>
  );
}

interface QueueRowProps extends QueueActionsProps {
  group: SessionEntry[];
  pace: Pace;
  isExpanded: boolean;
  onToggle: () => void;
}

export function QueueRow({
  group,
  pace,
  isExpanded,
  onToggle,
  ...props
}: QueueRowProps): ReactElement {
  const { session, entry, onOpenSheet } = props;

  const position = useClock((nowMs) => describeQueuePosition(session, entry, pace, nowMs));
  const isFocused = pace.estimates[0]?.step.entry === entry;
  const isDraggable = group.some(hasPendingSet);
  return (
    <>
      <Row gap={0}>
        <Touchable
          aria-label={`Form and note for ${entry.exercise.name}`}
          style={styles.thumbnail}
          onPress={() => onOpenSheet({ name: 'form', entryId: entry.id })}
        >
          <ExerciseThumbnail exerciseId={entry.exerciseId} />
        </Touchable>
        <ListRow
          aria-expanded={isExpanded}
          title={entry.exercise.name}
          titleColor={hasPendingSet(entry) ? 'text' : 'textMuted'}
          subtitle={position}
          subtitleColor={isFocused ? 'accent' : 'textMuted'}
          trailing={<EntryProgress entry={entry} marksCurrent={isFocused} />}
          style={[styles.summary, isDraggable && styles.draggableSummary]}
          onPress={onToggle}
        />
        {isDraggable && <DragHandle entry={entry} group={group} />}
      </Row>
      {isExpanded && <QueueActions {...props} />}
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: { marginLeft: 10 },
  summary: { flex: 1, minHeight: 62, gap: spacing.sm, paddingLeft: spacing.md },
  draggableSummary: { paddingRight: 0 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginTop: -spacing.xs,
    paddingHorizontal: 10,
    paddingBottom: 6,
  },
});
