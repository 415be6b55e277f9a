import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

interface PillButtonProps extends TouchableProps {
  label: string;
  trailingIcon?: IconName;
  isAccented?: boolean;
  /** Draws a smaller pill. The touch target keeps its height. */
  isSmall?: boolean;
}

export function PillButton({
  label,
  trailingIcon,
  isAccented,
  isSmall,
  ...props
}: PillButtonProps): ReactElement {
  const color = isAccented ? 'onAccent' : 'text';
  return (
    <Touchable aria-label={label} style={styles.target} {...props}>
      <View style={[styles.pill, isSmall && styles.small, isAccented && styles.accented]}>
        <Text variant={isSmall ? 'captionStrong' : 'bodyStrong'} color={color}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={15} color={color} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 18,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
  small: { minHeight: 36, paddingHorizontal: 13 },
  accented: { backgroundColor: colors.accent },
});
