import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useSegments } from 'expo-router';
import { Activity, type ReactElement, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

/** By default FlashList would scroll past a row that is added at the top. */
const FIXED_SCROLL_OFFSET = { disabled: true };

/** A FlashList with the screen's margins. */
export function VirtualList<Item>(props: FlashListProps<Item>): ReactElement {
  const [topScreen] = useSegments();
  const [ownScreen] = useState(topScreen);
  // On web, FlashList measures the rows of a covered screen as empty, and then renders them all.
  const isSuspended = Platform.OS === 'web' && topScreen !== ownScreen;
  return (
    <Activity mode={isSuspended ? 'hidden' : 'visible'}>
      <FlashList
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
        contentContainerStyle={styles.content}
        {...props}
      />
    </Activity>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
