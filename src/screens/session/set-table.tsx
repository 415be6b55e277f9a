import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Caption, Text } from '@/components/base/text';
import { TextButton } from '@/components/base/text-button';
import { Touchable } from '@/components/base/touchable';
import { ColumnHeader, SetCellHeaders, SetCells } from '@/components/keypad/set-cells';
import {
  SET_HEADER_HEIGHT,
  SET_ROW_HEIGHT,
  SetScrollView,
} from '@/components/keypad/set-scroll-view';
import type { SetEditor } from '@/components/keypad/use-set-editor';
import { Card } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { colors, sizes, spacing } from '@/constants/theme';
import { getLastTimeSets } from '@/domain/history/exercise-history';
import { addWorkingSet } from '@/domain/logging/set-editing';
import { reopenSet } from '@/domain/logging/set-logging';
import { isSetPending } from '@/domain/logging/steps';
import type { LoggedSet, Session, SessionEntry } from '@/domain/session';
import { getLoggedSetLabel } from '@/domain/text/set-labels';
import { formatCompactSet } from '@/domain/text/set-text';
import { createId } from '@/services/create-id';
import { useBodyStats, useHistory } from '@/store/selectors';

import { DONE_CHECKBOX_WIDTH, DoneCheckbox } from './done-checkbox';
import type { OpenSheet } from './session-sheet';
import { useSessionActions } from './use-session-actions';

interface SetTableProps {
  session: Session;
  entry: SessionEntry;
  focusedSetId: string | undefined;
  recordSetIds: string[];
  editor: SetEditor;
  onOpenSheet: OpenSheet;
}

export function SetTable({
  session,
  entry,
  focusedSetId,
  recordSetIds,
  editor,
  onOpenSheet,
}: SetTableProps): ReactElement {
  const { unit } = useBodyStats();
  const { completeSet, updateSession, updateSessionEntry } = useSessionActions();
  const lastTimeSets = getLastTimeSets(useHistory(), session, entry);
  const visibleSetId = editor.edit?.setId ?? focusedSetId;

  function toggleSet(set: LoggedSet): void {
    if (!editor.commit()) return;
    if (set.completed) updateSession((current) => reopenSet(current, set.id));
    else completeSet(set.id);
  }

  function renderRow(set: LoggedSet, index: number): ReactElement {
    const label = getLoggedSetLabel(entry, set.id);
    const lastTimeSet = lastTimeSets[index];
    const lastTime = lastTimeSet && formatCompactSet(lastTimeSet, unit);
    const isFocused = set.id === focusedSetId;
    const unfocusedAppearance = isSetPending(entry, set) ? 'pending' : 'completed';
    return (
      <Row key={set.id} gap={spacing.sm} style={[styles.row, isFocused && styles.focusedRow]}>
        <Touchable
          aria-label={`${label.long} options, last time ${lastTime ?? 'none'}`}
          style={styles.labels}
          onPress={() => onOpenSheet({ name: 'set', entryId: entry.id, setId: set.id })}
        >
          <Text
            variant="bodyStrong"
            color={isFocused ? 'accent' : 'textMuted'}
            isCentered
            style={styles.numberColumn}
          >
            {label.short}
          </Text>
          <Caption isCentered style={styles.lastTimeColumn}>
            {lastTime ?? '–'}
          </Caption>
        </Touchable>
        <SetCells
          set={set}
          setLabel={label.long}
          exercise={entry.exercise}
          unit={unit}
          appearance={isFocused ? 'focused' : unfocusedAppearance}
          editor={editor}
        />
        <DoneCheckbox
          setLabel={label.long}
          isCompleted={set.completed}
          isFocused={isFocused}
          isRecord={recordSetIds.includes(set.id)}
          onPress={() => toggleSet(set)}
        />
      </Row>
    );
  }

  return (
    <Card style={styles.card}>
      <SetScrollView rowIndex={entry.sets.findIndex((set) => set.id === visibleSetId)}>
        <Row gap={spacing.sm} style={styles.header}>
          <Row gap={0} style={styles.labels}>
            <ColumnHeader style={styles.numberColumn}>Set</ColumnHeader>
            <ColumnHeader style={styles.lastTimeColumn}>Last time</ColumnHeader>
          </Row>
          <SetCellHeaders exercise={entry.exercise} unit={unit} />
          <ColumnHeader style={styles.doneColumn}>Done</ColumnHeader>
        </Row>
        {entry.sets.map(renderRow)}
        <TextButton
          label="+ Add set"
          isSmall
          onPress={() =>
            updateSessionEntry(entry.id, (current) => addWorkingSet(current, createId))
          }
        />
      </SetScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1 },
  header: { height: SET_HEADER_HEIGHT, paddingTop: spacing.sm, paddingRight: spacing.sm },
  row: { height: SET_ROW_HEIGHT, paddingRight: spacing.sm },
  focusedRow: { backgroundColor: colors.accentTrack },
  labels: { flex: 2.3, flexDirection: 'row', alignItems: 'center', alignSelf: 'stretch' },
  numberColumn: { width: sizes.touchTarget },
  lastTimeColumn: { flex: 1 },
  doneColumn: { width: DONE_CHECKBOX_WIDTH },
});
