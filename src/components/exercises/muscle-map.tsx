import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Body, { type Slug } from 'react-native-body-highlighter';

import { colors } from '@/constants/theme';
import type { Exercise, Muscle } from '@/domain/exercise';

/** The height of the library's figure at scale 1. */
const FIGURE_HEIGHT = 400;

type Side = 'front' | 'back';

/** The figure's region for each muscle, and the sides from which it is visible. */
const REGIONS: Record<Muscle, [Slug, ...Side[]]> = {
  chest: ['chest', 'front'],
  'front-shoulders': ['deltoids', 'front'],
  'side-shoulders': ['deltoids', 'front', 'back'],
  'rear-shoulders': ['deltoids', 'back'],
  lats: ['upper-back', 'back'],
  'upper-back': ['upper-back', 'back'],
  traps: ['trapezius', 'back', 'front'],
  'lower-back': ['lower-back', 'back'],
  biceps: ['biceps', 'front'],
  triceps: ['triceps', 'back', 'front'],
  forearms: ['forearm', 'front', 'back'],
  abs: ['abs', 'front'],
  obliques: ['obliques', 'front'],
  quads: ['quadriceps', 'front'],
  hamstrings: ['hamstring', 'back'],
  glutes: ['gluteal', 'back'],
  adductors: ['adductors', 'front', 'back'],
  abductors: ['gluteal', 'back'],
  'hip-flexors': ['quadriceps', 'front'],
  calves: ['calves', 'back'],
  shins: ['tibialis', 'front'],
  neck: ['neck', 'front', 'back'],
};

interface MuscleMapProps {
  exercise: Pick<Exercise, 'primaryMuscles' | 'secondaryMuscles'>;
  height: number;
  /** Draws only the side that shows the main muscle best. */
  isSingleSide?: boolean;
}

function getSlugs(muscles: Muscle[], side: Side): Slug[] {
  return muscles
    .filter((muscle) => REGIONS[muscle].includes(side))
    .map((muscle) => REGIONS[muscle][0]);
}

export function MuscleMap({ exercise, height, isSingleSide }: MuscleMapProps): ReactElement {
  const mainSide = REGIONS[exercise.primaryMuscles[0] ?? 'chest'][1] ?? 'front';
  const sides: Side[] = isSingleSide ? [mainSide] : ['front', 'back'];
  return (
    <View aria-hidden style={styles.figures}>
      {sides.map((side) => (
        <Body
          key={side}
          side={side}
          scale={height / FIGURE_HEIGHT}
          border="none"
          data={[
            { slug: 'head', color: colors.surfaceHighlight },
            ...getSlugs(exercise.secondaryMuscles, side).map((slug) => ({
              slug,
              color: colors.accentEdge,
            })),
            ...getSlugs(exercise.primaryMuscles, side).map((slug) => ({
              slug,
              color: colors.accent,
            })),
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ figures: { flexDirection: 'row', pointerEvents: 'none' } });
