import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, spacing } from '@/constants/theme';

import { Fill } from './row';
import { Icon, type IconName } from '../base/icon';
import { Caption, Text } from '../base/text';
import { Touchable, type TouchableProps } from '../base/touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: ReactNode;
  titleColor?: ColorName;
  subtitle?: string;
  subtitleColor?: ColorName;
  icon?: IconName;
  iconColor?: ColorName;
  /** Sits closer to the edge than text does. */
  thumbnail?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  subtitleColor = 'textMuted',
  icon,
  iconColor,
  thumbnail,
  leading,
  trailing,
  hasChevron,
  style,
  ...props
}: ListRowProps): ReactElement {
  const rowStyle = [styles.row, Boolean(thumbnail) && styles.thumbnailRow, style];
  const content = (
    <>
      {thumbnail}
      {leading}
      {icon && <Icon name={icon} size={21} color={iconColor} />}
      <Fill>
        <Text variant="bodyStrong" color={titleColor}>
          {title}
        </Text>
        {subtitle ? <Caption color={subtitleColor}>{subtitle}</Caption> : null}
      </Fill>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" />}
    </>
  );
  if (!props.onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable style={rowStyle} {...props}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  thumbnailRow: { paddingLeft: 10 },
});
