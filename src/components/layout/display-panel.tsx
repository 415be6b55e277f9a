import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';

import { Row } from './row';
import { Text } from '../base/text';

const TITLE_FONT_SIZES = [52, 40, 32, 26];
const MIN_TITLE_FONT_SIZE = 22;

/** Doto is monospaced, with this character width per point of font size. */
const CHARACTER_WIDTH_RATIO = 0.61;

/** The screen margin and the panel's padding, on both sides. */
const PANEL_INSET = 4 * spacing.lg;

/** The recessed panel for what is read at arm's length. */
export function DisplayPanel({ style, ...props }: ViewProps): ReactElement {
  return <View style={[styles.panel, style]} {...props} />;
}

export function DisplayLabel({ children }: { children: string }): ReactElement {
  return (
    <Text variant="displayLabel" color="accentMuted" style={styles.label}>
      {children}
    </Text>
  );
}

/** A panel's first line: its main figure, and a secondary one at the far edge. */
export function DisplayHeader({ text, detail }: { text: string; detail: string }): ReactElement {
  return (
    <Row isSpread>
      <Text variant="displayMedium" color="accent">
        {text}
      </Text>
      <DisplayLabel>{detail}</DisplayLabel>
    </Row>
  );
}

interface DisplayTitleProps {
  text: string;
  /** The width of whatever shares the title's line. */
  reservedWidth?: number;
}

/** Uses the largest size at which `text` fits on one line, and wraps at the smallest. */
export function DisplayTitle({ text, reservedWidth = 0 }: DisplayTitleProps): ReactElement {
  const width = useWindowDimensions().width - PANEL_INSET - reservedWidth;
  const fontSize =
    TITLE_FONT_SIZES.find((size) => text.length * size * CHARACTER_WIDTH_RATIO <= width) ??
    MIN_TITLE_FONT_SIZE;
  return (
    <Text
      role="heading"
      variant="displayLarge"
      color="accent"
      allowFontScaling={false}
      style={{ flexShrink: 1, fontSize, lineHeight: fontSize + 4 }}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: 10,
    padding: spacing.lg - 1,
    borderWidth: 1,
    borderColor: colors.displayBorder,
    borderRadius: radii.card,
    backgroundColor: colors.display,
  },
  label: { flexShrink: 1 },
});
