import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import { colors, spacing } from '@/constants/theme';

import { Footer, SCROLL_CONTENT_PROPS } from './screen';
import { useScreenInsets } from './screen-metrics';

interface FormLayoutProps {
  footer: ReactNode;
  children: ReactNode;
}

/** Keeps `footer` above the keyboard, and scrolls the focused field and its error clear of both. */
export function FormLayout({ footer, children }: FormLayoutProps): ReactElement {
  const { bottom } = useScreenInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.xxl + spacing.sm}
        {...SCROLL_CONTENT_PROPS}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: bottom - spacing.sm }}>
        <View
          style={styles.footer}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <Footer>{footer}</Footer>
        </View>
      </KeyboardStickyView>
    </>
  );
}

const styles = StyleSheet.create({ footer: { backgroundColor: colors.background } });
