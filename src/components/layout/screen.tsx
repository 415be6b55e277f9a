import type { ReactElement, ReactNode } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { colors, spacing } from '@/constants/theme';

import { useScreenInsets } from './screen-metrics';

interface ScreenProps {
  /** Leaves the bottom safe area to the tab bar. */
  isTab?: boolean;
  /** Shrinks while the keyboard is open, so that the footer stays above it. */
  avoidsKeyboard?: boolean;
  children: ReactNode;
}

export function Screen({ isTab, avoidsKeyboard, children }: ScreenProps): ReactElement {
  const insets = useScreenInsets();
  return (
    <View
      style={[styles.screen, { paddingTop: insets.top, paddingBottom: isTab ? 0 : insets.bottom }]}
    >
      {avoidsKeyboard ? (
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={spacing.sm}
          style={styles.fill}
        >
          {children}
        </KeyboardAvoidingView>
      ) : (
        children
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  tabFooter: { paddingBottom: spacing.md },
});

/** The props of a screen's or sheet's scrolling content, for any kind of scroll view. */
export const SCROLL_CONTENT_PROPS = {
  contentContainerStyle: styles.content,
  keyboardShouldPersistTaps: 'handled',
} satisfies ScrollViewProps;

export function ScrollContent({ children }: { children: ReactNode }): ReactElement {
  return <ScrollView {...SCROLL_CONTENT_PROPS}>{children}</ScrollView>;
}

/** Holds the primary action below the scrolling content. */
export function Footer({ isTab, children }: Pick<ScreenProps, 'isTab' | 'children'>): ReactElement {
  return <View style={[styles.footer, isTab && styles.tabFooter]}>{children}</View>;
}
