import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/constants/theme';
import { playHaptic } from '@/services/haptics';

import { Text } from './text';
import { Touchable } from './touchable';

export interface SegmentOption<Value> {
  value: Value;
  label: string;
  /** Selected without the accent color, for an option that changes nothing. */
  isNeutral?: boolean;
}

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Uses a dark track and the labels' own width, for use in a card's row. */
  isInline?: boolean;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  isInline,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, isInline && styles.inlineTrack]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const selectedColor = option.isNeutral ? 'text' : 'onAccent';
        const selectedStyle = option.isNeutral ? styles.neutral : styles.accented;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            style={[styles.target, !isInline && styles.stretched]}
            onPress={() => {
              playHaptic('selection');
              onChange(option.value);
            }}
          >
            {/* Android drops the corner radius of a flattened view that later gets a color. */}
            <View collapsable={false} style={[styles.segment, isSelected && selectedStyle]}>
              <Text
                variant="captionStrong"
                color={isSelected ? selectedColor : 'textMuted'}
                style={styles.label}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  inlineTrack: { backgroundColor: colors.background },
  target: { minHeight: sizes.touchTarget, paddingVertical: spacing.xs },
  stretched: { flex: 1 },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
  },
  label: { fontSize: 15, lineHeight: 20 },
  accented: { backgroundColor: colors.accent },
  neutral: { backgroundColor: colors.surfaceRaised },
});
