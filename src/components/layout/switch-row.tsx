import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { durationsMs } from '@/constants/motion';
import { colors, radii } from '@/constants/theme';
import { playHaptic } from '@/services/haptics';

import { ListRow, type ListRowProps } from './list-row';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'aria-label'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch. */
export function SwitchRow({ value, onChange, ...props }: SwitchRowProps): ReactElement {
  const transitionDuration = useReducedMotion() ? 0 : durationsMs.press;
  const transform = [{ translateX: value ? THUMB_TRAVEL : 0 }];
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => {
        playHaptic('selection');
        onChange(!value);
      }}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <Animated.View
            style={[
              styles.thumb,
              { transform, transitionProperty: 'transform', transitionDuration },
            ]}
          />
        </View>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: 50,
    padding: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceHighlight,
  },
  trackOn: { backgroundColor: colors.accent },
  thumb: { width: 26, height: 26, borderRadius: radii.pill, backgroundColor: colors.text },
});
