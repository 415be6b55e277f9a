import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, radii, sizes } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { RaisedPressable } from './raised-pressable';
import { Text } from './text';
import type { TouchableProps } from './touchable';

const LABEL_COLORS = { primary: 'onAccent', secondary: 'text', danger: 'danger' } as const;

interface ButtonProps extends TouchableProps {
  label?: string;
  icon?: IconName;
  variant?: keyof typeof LABEL_COLORS;
  isBusy?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  isBusy = false,
  disabled,
  ...props
}: ButtonProps): ReactElement {
  const color = LABEL_COLORS[variant];
  return (
    <RaisedPressable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      isPrimary={variant === 'primary'}
      height={sizes.button}
      radius={radii.card}
      {...props}
    >
      {isBusy && <ActivityIndicator color={colors[color]} />}
      {icon && !isBusy && <Icon name={icon} color={color} />}
      {label && (
        <Text variant="subheading" color={color} isCentered style={styles.label}>
          {label}
        </Text>
      )}
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({ label: { flexShrink: 1 } });
