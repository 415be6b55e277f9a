import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';

import { type ColorName, colors } from '@/constants/theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or row around it carries the label. */
export function Icon({ name, size = 20, color = 'textMuted' }: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
