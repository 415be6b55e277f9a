import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Entrance } from '@/components/base/entrance';
import { Icon } from '@/components/base/icon';
import { Text } from '@/components/base/text';
import { TextButton } from '@/components/base/text-button';
import { useAnnouncement } from '@/components/base/use-announcement';
import { Fill } from '@/components/layout/row';
import { useScreenInsets } from '@/components/layout/screen-metrics';
import { colors, radii, spacing } from '@/constants/theme';
import { useStores } from '@/store/stores-context';

const WRITE_ERROR_TEXT =
  "Couldn't save to this phone. Still trying: free up some space, and don't close Ironweek.";

/** Shows a failed write for as long as it fails, and otherwise the oldest undismissed notice. */
export function NoticeHost(): ReactElement | null {
  const { messages, storage } = useStores();
  const hasWriteError = useStore(storage.status, (status) => status.hasWriteError);
  const notice = useStore(messages, (state) => state.notices[0]);
  const { top } = useScreenInsets();
  // The notice pushes the screen down, and takes the place of its top inset.
  const margins = { marginTop: top, marginBottom: spacing.sm - top };
  const text = hasWriteError ? WRITE_ERROR_TEXT : notice;
  useAnnouncement(text);

  if (!text) return null;
  return (
    <Entrance role="alert" style={[styles.notice, margins]}>
      <Icon name="alert-circle" color="danger" />
      <Fill>
        <Text variant="captionStrong">{text}</Text>
      </Fill>
      {!hasWriteError && (
        <TextButton label="OK" color="text" onPress={() => messages.dismissNotice(text)} />
      )}
    </Entrance>
  );
}

const styles = StyleSheet.create({
  notice: {
    zIndex: 1,
    marginHorizontal: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.danger,
    borderRadius: radii.input,
    backgroundColor: colors.dangerTrack,
  },
});
