import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

/** By default FlashList would scroll past a row that is added at the top. */
const FIXED_SCROLL_OFFSET = { disabled: true };

/** Fills the screen in one layout pass instead of several. */
const FIRST_PASS = { initialDrawBatchSize: 10 };

/** A FlashList with the screen's margins. */
export function VirtualList<Item>(props: FlashListProps<Item>): ReactElement | null {
  const isFocused = useIsFocused();
  // On web, FlashList measures the rows of a covered screen as empty, and then renders them all.
  if (Platform.OS === 'web' && !isFocused) return null;
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
      overrideProps={FIRST_PASS}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
