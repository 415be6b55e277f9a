import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  FadeIn,
  FadeInDown,
  ReduceMotion,
  useReducedMotion,
  ZoomIn,
} from 'react-native-reanimated';

import { durationsMs } from '@/constants/motion';

const ANIMATIONS = {
  slide: FadeInDown.duration(durationsMs.change),
  zoom: ZoomIn.duration(durationsMs.change),
  fade: FadeIn.duration(durationsMs.change).reduceMotion(ReduceMotion.Never),
};

interface EntranceProps extends ViewProps {
  animation?: keyof typeof ANIMATIONS;
}

/** Animates on mount, so a new `key` replays it. With Reduce Motion it fades instead of moving. */
export function Entrance({ animation = 'slide', ...props }: EntranceProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return <Animated.View entering={ANIMATIONS[isMotionReduced ? 'fade' : animation]} {...props} />;
}
