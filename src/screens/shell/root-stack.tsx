import { DarkTheme, router, Stack, ThemeProvider } from 'expo-router';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Fill } from '@/components/layout/row';
import { colors } from '@/constants/theme';
import { useIsOnboarded } from '@/store/selectors';
import { useStores } from '@/store/stores-context';

import { NoticeHost } from './notice-host';

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background },
};

/** Not a native modal, which would cover the sheets and toasts that render above the stack. */
const FROM_BOTTOM = { animation: 'slide_from_bottom', animationDuration: 250 } as const;

/** Hides the screens from screen readers while a sheet or overlay is open. */
function ScreenLayer({ children }: { children: ReactNode }): ReactElement {
  const isCovered = useStore(useStores().modalLayers, ({ ids }) => ids.length > 0);
  return (
    <Fill collapsable={false} aria-hidden={isCovered} style={styles.layer}>
      {children}
    </Fill>
  );
}

export function RootStack(): ReactElement {
  const isOnboarded = useIsOnboarded();
  const { currentSession } = useStores();

  // At launch, reopens the session or the Summary that was open when the app was killed.
  useEffect(() => {
    const { session } = currentSession.getState();
    if (session) router.navigate(session.state === 'finished' ? '/summary' : '/session');
  }, [currentSession]);

  return (
    <ThemeProvider value={NAVIGATION_THEME}>
      <ScreenLayer>
        <NoticeHost />
        {/* A full-screen back swipe would interrupt reading a chart by touch. */}
        <Stack screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
          <Stack.Protected guard={isOnboarded}>
            <Stack.Screen name="(tabs)" />
            <Stack.Screen name="session" options={FROM_BOTTOM} />
            <Stack.Screen name="summary" options={{ animation: 'fade', gestureEnabled: false }} />
            <Stack.Screen name="workout/[id]" />
            <Stack.Screen name="exercise/[id]" />
            <Stack.Screen name="log/[id]" />
            <Stack.Screen name="body-weight" />
            <Stack.Screen name="body-stats" />
            <Stack.Screen name="premium" options={FROM_BOTTOM} />
          </Stack.Protected>
          <Stack.Protected guard={!isOnboarded}>
            <Stack.Screen name="onboarding/index" />
            <Stack.Screen name="onboarding/split" />
          </Stack.Protected>
          <Stack.Screen name="account" />
        </Stack>
      </ScreenLayer>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({ layer: { backgroundColor: colors.background } });
