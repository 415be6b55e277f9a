import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { colors, opacities, sizes, spacing } from '@/constants/theme';

import type { TouchableProps } from './touchable';

interface RaisedPressableProps extends TouchableProps {
  isPrimary: boolean;
  height: number;
  radius: number;
  children: ReactNode;
}

/** A face that sits on an edge and covers it while pressed. */
export function RaisedPressable({
  isPrimary,
  height,
  radius,
  style,
  children,
  ...props
}: RaisedPressableProps): ReactElement {
  return (
    <Pressable
      role="button"
      style={[styles.container, props.disabled && styles.disabled, style]}
      {...props}
    >
      {({ pressed }) => (
        <>
          <View style={[styles.edge, isPrimary && styles.primaryEdge, { borderRadius: radius }]} />
          <View
            style={[
              styles.face,
              isPrimary && styles.primaryFace,
              pressed && styles.pressedFace,
              { minHeight: height, borderRadius: radius },
            ]}
          >
            {children}
          </View>
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: sizes.buttonEdge },
  disabled: { opacity: opacities.disabled },
  edge: { ...StyleSheet.absoluteFill, top: sizes.buttonEdge, backgroundColor: colors.surfaceEdge },
  primaryEdge: { backgroundColor: colors.accentEdge },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `inset 0 1px 0 ${colors.surfaceHighlight}`,
  },
  primaryFace: {
    backgroundColor: colors.accent,
    boxShadow: `inset 0 1.5px 0 ${colors.accentHighlight}`,
  },
  pressedFace: { transform: [{ translateY: sizes.buttonEdge }] },
});
