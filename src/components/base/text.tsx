import type { ReactElement } from 'react';
import {
  PixelRatio,
  Platform,
  type StyleProp,
  StyleSheet,
  Text as NativeText,
  type TextStyle,
  type TextProps as NativeTextProps,
} from 'react-native';

import { type ColorName, colors, MAX_FONT_SCALE, typography } from '@/constants/theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  isCentered?: boolean;
}

/** Android applies `maxFontSizeMultiplier` to the font size only, so both are scaled here. */
function limitAndroidScale(
  style: StyleProp<TextStyle>,
  { allowFontScaling = true }: NativeTextProps,
): NativeTextProps | null {
  const exceedsLimit = Platform.OS === 'android' && PixelRatio.getFontScale() > MAX_FONT_SCALE;
  if (!exceedsLimit || !allowFontScaling) return null;
  const { fontSize = 0, lineHeight } = StyleSheet.flatten(style);
  const scaledStyle = {
    fontSize: fontSize * MAX_FONT_SCALE,
    lineHeight: lineHeight && lineHeight * MAX_FONT_SCALE,
  };
  return { allowFontScaling: false, style: [style, scaledStyle] };
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...props
}: TextProps): ReactElement {
  const textStyle: StyleProp<TextStyle> = [
    typography[variant],
    { color: colors[color] },
    isCentered && { textAlign: 'center' },
    style,
  ];
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={textStyle}
      {...limitAndroidScale(textStyle, props)}
      {...props}
    />
  );
}

/** Secondary text. */
export function Caption(props: TextProps): ReactElement {
  return <Text variant="caption" color="textMuted" {...props} />;
}
