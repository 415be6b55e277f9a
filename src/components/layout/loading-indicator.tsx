import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/constants/theme';

import { Caption } from '../base/text';

export function LoadingIndicator({ label }: { label: string }): ReactElement {
  return (
    <View style={styles.container}>
      <ActivityIndicator color={colors.accent} />
      <Caption>{label}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
});
