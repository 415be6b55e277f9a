import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Entrance } from '@/components/base/entrance';
import { Text } from '@/components/base/text';
import { TextButton } from '@/components/base/text-button';
import { useAnnouncement } from '@/components/base/use-announcement';
import { Fill } from '@/components/layout/row';
import { useScreenInsets } from '@/components/layout/screen-metrics';
import { colors, radii, spacing } from '@/constants/theme';
import { useStores } from '@/store/stores-context';

const VISIBLE_DURATION_MS = 6000;

/** Clears a screen's primary button, or the tab bar. */
const BOTTOM_OFFSET = 76;

export function ToastHost(): ReactElement | null {
  const { messages } = useStores();
  const toast = useStore(messages, (state) => state.toast);
  const { bottom } = useScreenInsets();
  useAnnouncement(toast?.text);

  useEffect(() => {
    if (!toast) return;
    const timeout = setTimeout(messages.hideToast, VISIBLE_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [messages, toast]);

  if (!toast) return null;
  return (
    <Entrance
      key={toast.text}
      role="status"
      style={[
        styles.toast,
        { bottom: bottom + BOTTOM_OFFSET, pointerEvents: toast.onUndo ? 'auto' : 'none' },
      ]}
    >
      <Fill>
        <Text variant="bodyStrong">{toast.text}</Text>
      </Fill>
      {toast.onUndo && (
        <TextButton
          label="Undo"
          color="accent"
          onPress={() => {
            messages.hideToast();
            toast.onUndo?.();
          }}
        />
      )}
    </Entrance>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.input,
    backgroundColor: colors.surfaceHighlight,
    boxShadow: `0 6px 20px ${colors.display}`,
  },
});
