import type { ReactElement } from 'react';
import { StyleSheet, type TextProps } from 'react-native';

import { colors, radii, sizes } from '@/constants/theme';
import type { WeightUnit } from '@/domain/body';
import type { SetValues } from '@/domain/entry';
import type { ExerciseSnapshot } from '@/domain/exercise';
import { getQuantity, getQuantityField } from '@/domain/set-values';
import { convertFromKg } from '@/domain/weights/units';

import type { SetEditor } from './use-set-editor';
import { Text } from '../base/text';
import { Touchable } from '../base/touchable';

const APPEARANCES = {
  pending: { color: 'text', background: 'surfaceRaised' },
  focused: { color: 'accent', background: 'display' },
  completed: { color: 'textMuted', background: 'transparent' },
} as const;

/** Longer values, such as "1102.31", use a smaller font. */
const MAX_LARGE_TEXT_LENGTH = 5;

interface SetCellsProps {
  set: SetValues & { id: string };
  /** "Set 2", for screen readers. */
  setLabel: string;
  exercise: ExerciseSnapshot;
  unit: WeightUnit;
  appearance: keyof typeof APPEARANCES;
  editor: SetEditor;
}

/** A set row's weight cell and its reps or seconds cell. Each opens the keypad. */
export function SetCells({
  set,
  setLabel,
  exercise,
  unit,
  appearance,
  editor,
}: SetCellsProps): ReactElement[] {
  const { color, background } = APPEARANCES[appearance];
  const weight = convertFromKg(set.weight, unit);
  const quantity = getQuantity(set);
  const cells = [
    {
      field: 'weight',
      text: weight === 0 && exercise.equipment === 'bodyweight' ? 'BW' : String(weight),
      label: `weight, ${weight} ${unit}`,
      style: styles.weightColumn,
    },
    {
      field: getQuantityField(set),
      text: String(quantity),
      label: `${exercise.isTimed ? 'seconds' : 'reps'}, ${quantity}`,
      style: styles.quantityColumn,
    },
  ] as const;

  return cells.map(({ field, text, label, style }) => {
    const isEdited = editor.edit?.setId === set.id && editor.edit.field === field;
    return (
      <Touchable
        key={field}
        aria-label={`${setLabel} ${label}`}
        style={[
          styles.cell,
          style,
          { backgroundColor: colors[background] },
          isEdited && styles.edited,
        ]}
        onPress={() => editor.open(set, field)}
      >
        <Text
          variant={text.length > MAX_LARGE_TEXT_LENGTH ? 'bodyStrong' : 'subheading'}
          color={isEdited ? 'accent' : color}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.text}
        >
          {text}
        </Text>
      </Touchable>
    );
  });
}

export function SetCellHeaders({
  exercise,
  unit,
}: Pick<SetCellsProps, 'exercise' | 'unit'>): ReactElement {
  return (
    <>
      <ColumnHeader style={styles.weightColumn}>
        {exercise.equipment === 'dumbbell' ? `${unit} each` : unit}
      </ColumnHeader>
      <ColumnHeader style={styles.quantityColumn}>
        {exercise.isTimed ? 'Secs' : 'Reps'}
      </ColumnHeader>
    </>
  );
}

export function ColumnHeader(props: TextProps): ReactElement {
  return (
    <Text aria-hidden variant="label" color="textMuted" isCentered numberOfLines={1} {...props} />
  );
}

const styles = StyleSheet.create({
  cell: {
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
  },
  // On iOS, fitting text that has a line height can shrink it to the minimum size.
  text: { lineHeight: undefined },
  edited: { backgroundColor: colors.display, boxShadow: `inset 0 0 0 2px ${colors.accent}` },
  weightColumn: { flex: 1.25 },
  quantityColumn: { flex: 1 },
});
