import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SHORT_SCREEN_HEIGHT, spacing } from '@/constants/theme';

/** Returns the safe area, with a margin on phones that have none. */
export function useScreenInsets(): { top: number; bottom: number } {
  const { top, bottom } = useSafeAreaInsets();
  return { top: Math.max(top + spacing.xs, spacing.md), bottom: Math.max(bottom, spacing.md) };
}

export function useIsShortScreen(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / Math.max(fontScale, 1) < SHORT_SCREEN_HEIGHT;
}
