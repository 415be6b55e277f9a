import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { Fragment, type ReactElement, useDeferredValue } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

/** By default FlashList would scroll past a row that is added at the top. */
const FIXED_SCROLL_OFFSET = { disabled: true };

const ROWS_PER_SCREEN = 10;

interface VirtualListProps<Item> extends FlashListProps<Item> {
  data: readonly Item[];
  renderItem: (info: { item: Item; index: number }) => ReactElement;
  ListHeaderComponent?: ReactElement | null;
  /** A new value starts the list again from its top. */
  resetKey?: string;
}

/** A FlashList with the screen's margins. */
export function VirtualList<Item>({ resetKey, ...props }: VirtualListProps<Item>): ReactElement {
  // FlashList measures for several passes before it shows a row, so the first frame has plain rows.
  const isFirstFrame = useDeferredValue(false, true);
  // On web, FlashList measures the rows of a covered screen as empty, and then renders them all.
  const isCoveredOnWeb = !useIsFocused() && Platform.OS === 'web';

  if (isFirstFrame || isCoveredOnWeb) {
    return (
      <View style={[styles.content, styles.plainRows]}>
        {props.ListHeaderComponent}
        {props.data.slice(0, ROWS_PER_SCREEN).map((item, index) => (
          <Fragment key={index}>{props.renderItem({ item, index })}</Fragment>
        ))}
      </View>
    );
  }
  return (
    <FlashList
      key={resetKey}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
      overrideProps={{ initialDrawBatchSize: ROWS_PER_SCREEN }}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  plainRows: { flex: 1, overflow: 'hidden' },
});
