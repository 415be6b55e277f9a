import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, colors, radii } from '@/constants/theme';

/** With more segments than this, each one stands for several items. */
const MAX_SEGMENT_COUNT = { regular: 14, compact: 7 };

interface SegmentedProgressProps {
  count: number;
  filledCount: number;
  /** Outlines the first unfilled segment. */
  marksCurrent?: boolean;
  /** Uses short segments instead of filling the width. */
  isCompact?: boolean;
  color?: ColorName;
  trackColor?: ColorName;
}

/** Decorative: the text beside it states the same progress. */
export function SegmentedProgress({
  count,
  filledCount,
  marksCurrent,
  isCompact,
  color = 'accent',
  trackColor = 'accentTrack',
}: SegmentedProgressProps): ReactElement {
  const segmentCount = Math.min(count, MAX_SEGMENT_COUNT[isCompact ? 'compact' : 'regular']);
  const filledSegmentCount = Math.round((filledCount / count) * segmentCount);
  return (
    <View aria-hidden style={[styles.row, isCompact && styles.compactRow]}>
      {Array.from({ length: segmentCount }, (_, index) => (
        <View
          key={index}
          style={[
            isCompact ? styles.compactSegment : styles.segment,
            { backgroundColor: colors[index < filledSegmentCount ? color : trackColor] },
            marksCurrent && index === filledSegmentCount && styles.current,
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 4 },
  compactRow: { maxWidth: 86 },
  segment: { flex: 1, height: 8, borderRadius: radii.pill },
  compactSegment: { flexShrink: 1, width: 14, height: 6, borderRadius: radii.pill },
  current: { borderWidth: 1, borderColor: colors.accent, backgroundColor: colors.transparent },
});
