import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, sizes } from '@/constants/theme';

import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

interface TextButtonProps extends TouchableProps {
  label: string;
  color?: ColorName;
  isSmall?: boolean;
}

export function TextButton({
  label,
  color = 'textMuted',
  isSmall,
  style,
  ...props
}: TextButtonProps): ReactElement {
  return (
    <Touchable style={[styles.button, style]} {...props}>
      <Text variant={isSmall ? 'captionStrong' : 'bodyStrong'} color={color} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
});
