import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';
import type { SetValues } from '@/domain/entry';
import type { ExerciseSnapshot } from '@/domain/exercise';
import { getSetFieldRange } from '@/domain/number-input';
import { getQuantityField } from '@/domain/set-values';
import { joinClauses } from '@/domain/text/quantities';
import { formatLoadHint } from '@/domain/text/set-text';
import { useBodyStats } from '@/store/selectors';

import { Keypad } from './keypad';
import type { SetEdit, SetEditor } from './use-set-editor';
import { Entrance } from '../base/entrance';
import { ErrorText } from '../base/error-text';
import { LargeValue } from '../base/large-value';
import { Caption } from '../base/text';
import { Row } from '../layout/row';
import { useScreenInsets } from '../layout/screen-metrics';
import { LoadedBar } from '../plates/barbell-diagram';
import { useBackButton } from '../sheets/use-back-button';

const FIELD_KEY_LABELS = { weight: 'Load', reps: 'Reps', holdSeconds: 'Time' };

interface SetKeypadProps {
  editor: SetEditor;
  edit: SetEdit;
  entry: { exercise: ExerciseSnapshot; sets: (SetValues & { id: string })[] };
  /** Names the sets that the edit applies to: "Sets 2 and 3". */
  caption: string;
}

/** Replaces the footer of a screen or sheet, so that the edited row stays visible above it. */
export function SetKeypad({ editor, edit, entry, caption }: SetKeypadProps): ReactElement | null {
  const gym = useBodyStats();
  const { bottom } = useScreenInsets();
  useBackButton(editor.close);
  const set = entry.sets.find(({ id }) => id === edit.setId);
  if (!set) return null;

  const range = getSetFieldRange(edit.field, gym);
  const isWeight = edit.field === 'weight';
  const otherField = isWeight ? getQuantityField(set) : 'weight';
  const loadHint = isWeight && formatLoadHint(set.weight, entry.exercise, gym)?.toLowerCase();
  return (
    <Entrance style={[styles.panel, { paddingBottom: bottom, marginBottom: -bottom }]}>
      <View>
        <Row isSpread>
          <LargeValue value={edit.input.text || '–'} unitLabel={range.unitLabel} />
          {isWeight && entry.exercise.usesBar && <LoadedBar weightKg={set.weight} width={80} />}
        </Row>
        {edit.error ? (
          <ErrorText message={edit.error} />
        ) : (
          <Caption>{joinClauses(caption, loadHint)}</Caption>
        )}
      </View>
      <Keypad
        input={edit.input}
        range={range}
        extraKey={{
          label: FIELD_KEY_LABELS[otherField],
          onPress: () => editor.open(set, otherField),
        }}
        onChange={editor.setInput}
        onConfirm={editor.commit}
      />
    </Entrance>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.md,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
});
