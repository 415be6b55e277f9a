import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FORM_MEDIA } from '@/catalog/form-media.generated';
import { colors, radii, spacing } from '@/constants/theme';

import { useIsShortScreen } from './screen-metrics';
import { Icon, type IconName } from '../base/icon';
import { Text } from '../base/text';

interface EmptyStateProps {
  title: string;
  message: string;
  /** Shown instead of the figure of a lifter. */
  icon?: IconName;
  children?: ReactNode;
}

export function EmptyState({ title, message, icon, children }: EmptyStateProps): ReactElement {
  const figureSize = useIsShortScreen() ? 88 : 132;
  return (
    <View style={styles.container}>
      <View style={styles.picture}>
        {icon ? (
          <Icon name={icon} size={36} color="accent" />
        ) : (
          <Image
            aria-hidden
            source={FORM_MEDIA['barbell-row']?.().start}
            style={{ width: figureSize, height: figureSize }}
          />
        )}
      </View>
      <Text role="heading" variant="heading" isCentered>
        {title}
      </Text>
      <Text color="textMuted" isCentered style={styles.message}>
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  picture: {
    marginBottom: spacing.lg,
    padding: 28,
    borderRadius: radii.pill,
    backgroundColor: colors.mediaBackground,
  },
  message: { marginBottom: spacing.md },
});
