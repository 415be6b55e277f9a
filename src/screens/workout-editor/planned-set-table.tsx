import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/base/icon-button';
import { PillButton } from '@/components/base/pill-button';
import { TextButton } from '@/components/base/text-button';
import { EditableSetTable } from '@/components/keypad/editable-set-table';
import type { SetEditor } from '@/components/keypad/use-set-editor';
import { addPlannedSet, removePlannedSet, toggleDropSet } from '@/domain/planning/entry-editing';
import { getPlannedSetLabel } from '@/domain/text/set-labels';
import type { WorkoutEntry } from '@/domain/workout';
import { createId } from '@/services/create-id';
import { useBodyStats } from '@/store/selectors';

const ACTIONS_WIDTH = 112;

interface PlannedSetTableProps {
  entry: WorkoutEntry;
  editor: SetEditor;
  onUpdate: (update: (entry: WorkoutEntry) => WorkoutEntry) => void;
}

export function PlannedSetTable({ entry, editor, onUpdate }: PlannedSetTableProps): ReactElement {
  const gym = useBodyStats();
  const rows = entry.sets.map((set, index) => {
    const label = getPlannedSetLabel(entry, set.id);
    const actions = (
      <View style={styles.actions}>
        {index > 0 && (
          <PillButton
            role="checkbox"
            aria-checked={set.isDrop}
            aria-label={`Row ${index + 1} is a drop set`}
            label="Drop"
            isSmall
            isAccented={set.isDrop}
            onPress={() => onUpdate((current) => toggleDropSet(current, set.id, gym))}
          />
        )}
        <IconButton
          icon="remove-circle-outline"
          label={`Remove ${label.long.toLowerCase()}`}
          color="textMuted"
          background="transparent"
          disabled={entry.sets.length === 1}
          onPress={() => onUpdate((current) => removePlannedSet(current, set.id))}
        />
      </View>
    );
    return { set, label, actions };
  });
  return (
    <EditableSetTable
      exercise={entry.exercise}
      rows={rows}
      editor={editor}
      actionsWidth={ACTIONS_WIDTH}
    >
      <TextButton
        label="+ Add set"
        color="accent"
        isSmall
        onPress={() => onUpdate((current) => addPlannedSet(current, createId))}
      />
    </EditableSetTable>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', justifyContent: 'flex-end' } });
