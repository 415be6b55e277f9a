import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/base/icon';
import { Caption, Text } from '@/components/base/text';
import { Touchable } from '@/components/base/touchable';
import type { SetEditor } from '@/components/keypad/use-set-editor';
import { Fill } from '@/components/layout/row';
import { sizes, spacing } from '@/constants/theme';
import type { Step } from '@/domain/logging/steps';
import { getQuantityField } from '@/domain/set-values';
import { formatCompactSet } from '@/domain/text/set-text';
import { useBodyStats } from '@/store/selectors';

interface LastSetRowProps {
  step: Step;
  isRecord: boolean;
  editor: SetEditor;
}

/** Keeps the set just logged one tap away after focus has moved to another exercise. */
export function LastSetRow({
  step: { entry, set },
  isRecord,
  editor,
}: LastSetRowProps): ReactElement {
  const { unit } = useBodyStats();
  const text = `${entry.exercise.name}, ${formatCompactSet(set, unit)}`;
  return (
    <Touchable
      aria-label={`Correct ${text}`}
      style={styles.row}
      onPress={() => editor.open(set, getQuantityField(set))}
    >
      <Icon
        name={isRecord ? 'star' : 'checkmark-circle'}
        size={16}
        color={isRecord ? 'personalRecord' : 'success'}
      />
      <Fill>
        <Caption>{text}</Caption>
      </Fill>
      <Text variant="captionStrong">Edit</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: -spacing.sm,
    paddingHorizontal: spacing.lg,
  },
});
