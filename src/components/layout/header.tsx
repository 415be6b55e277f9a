import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/theme';

import { navigateBack } from './navigation';
import { Row } from './row';
import { IconButton } from '../base/icon-button';
import { Text } from '../base/text';

export function CloseButton({ onPress }: { onPress: () => void }): ReactElement {
  return <IconButton icon="close" label="Close" onPress={onPress} />;
}

interface HeaderProps {
  title?: string;
  /** A second line under the title. */
  subtitle?: ReactNode;
  /** Defaults to a back button. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function Header({ title, subtitle, leading, trailing }: HeaderProps): ReactElement {
  return (
    <Row gap={spacing.xs} style={styles.header}>
      <View style={styles.leading}>
        {leading ?? <IconButton icon="chevron-back" label="Back" onPress={navigateBack} />}
      </View>
      <View style={styles.center}>
        {title && (
          <Text
            role="heading"
            variant="bodyStrong"
            isCentered
            numberOfLines={subtitle ? 1 : 2}
            style={styles.title}
          >
            {title}
          </Text>
        )}
        {subtitle}
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </Row>
  );
}

export function TabHeader({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <Row isSpread style={styles.header}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Row gap={spacing.sm}>{children}</Row>
    </Row>
  );
}

const SIDE_WIDTH = 80;

const styles = StyleSheet.create({
  header: { minHeight: sizes.touchTarget, marginBottom: spacing.md, paddingHorizontal: spacing.lg },
  leading: { minWidth: SIDE_WIDTH, alignItems: 'flex-start' },
  center: { flex: 1, alignItems: 'center' },
  title: { maxWidth: '100%', fontSize: 17 },
  trailing: { minWidth: SIDE_WIDTH, alignItems: 'flex-end' },
});
