import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/constants/theme';

interface RowProps extends ViewProps {
  gap?: number;
  /** Pushes the first and last child to the edges. */
  isSpread?: boolean;
}

export function Row({ gap = spacing.md, isSpread, style, ...props }: RowProps): ReactElement {
  return <View style={[styles.row, { gap }, isSpread && styles.spread, style]} {...props} />;
}

/** Takes the space that its siblings leave. */
export function Fill({ style, ...props }: ViewProps): ReactElement {
  return <View style={[styles.fill, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  fill: { flex: 1 },
});
