import { compose, type Illustration, type PoseSet } from '../../illustration';
import { TRIPLE_EXTENSION } from '../../presets/hinges';
import { BAR_IN_FRONT_RACK, BARBELL } from '../../presets/implements';
import { UPRIGHT_SQUAT } from '../../presets/squats';
import { createStance, STANDING } from '../../presets/standing';
import type { View } from '../../render/camera';
import { mergePoses } from '../../rig/merge-poses';
import type { Pose } from '../../rig/pose';

/** Shows the grip width, with the near plate clear of the body. */
export const PLATFORM_VIEW: View = { yaw: 60, pitch: 8 };

export const UPRIGHT: Pose = createStance({ hipX: -6, kneeFlexion: 6, torsoPitch: 0 });
export const FULL_SQUAT: Pose = mergePoses(UPRIGHT_SQUAT.base, UPRIGHT_SQUAT.end);

export const QUARTER_SQUAT: Pose = {
  ...FULL_SQUAT,
  position: [-17, 77],
  torsoPitch: 12,
  neckFlexion: -10,
};

export const BARBELL_LIFT = compose(STANDING, BARBELL, {
  base: { arms: { grip: 'pronated' } },
});

export const CLEAN_FROM_FLOOR = compose(BARBELL_LIFT, {
  start: {
    position: [-35, 55],
    torsoPitch: 51,
    neckFlexion: -24,
    arms: { target: [3, 22.5, 28], protraction: 2 },
  },
});

const CLEAN_FROM_HANG = compose(BARBELL_LIFT, {
  start: {
    ...createStance({ hipX: -29, kneeFlexion: 42, torsoPitch: 46 }),
    arms: { reach: { angle: -3, halfWidth: 28 } },
  },
});

const RACK_CATCH: Illustration = {
  end: mergePoses(BAR_IN_FRONT_RACK.base, {
    arms: {
      angles: [
        [86, 4],
        [242, 12],
      ],
      wristFlexion: -76,
    },
  }),
};

export const HIGH_PULL = compose(
  { end: TRIPLE_EXTENSION },
  { view: PLATFORM_VIEW, end: { arms: { onTorso: [18, 34, 28], jointDirection: [-0.3, 1, 1] } } },
);

export const POSES: PoseSet = {
  clean: compose(CLEAN_FROM_FLOOR, RACK_CATCH, { end: FULL_SQUAT }),
  'power-clean': compose(CLEAN_FROM_FLOOR, RACK_CATCH, { end: QUARTER_SQUAT }),
  'hang-clean': compose(CLEAN_FROM_HANG, RACK_CATCH, { end: FULL_SQUAT }),
  'hang-power-clean': compose(CLEAN_FROM_HANG, RACK_CATCH, { end: QUARTER_SQUAT }),
  'muscle-clean': compose(CLEAN_FROM_FLOOR, RACK_CATCH, { end: UPRIGHT }),
  'clean-pull': compose(
    CLEAN_FROM_FLOOR,
    { end: TRIPLE_EXTENSION },
    { end: { arms: { reach: { angle: 17, halfWidth: 28 } } } },
  ),
  'clean-high-pull': compose(CLEAN_FROM_FLOOR, HIGH_PULL),
  'sumo-deadlift-high-pull': compose(CLEAN_FROM_FLOOR, HIGH_PULL, {
    base: { legs: { target: [0, 0, 36], toeOut: 32, jointDirection: [1, 0.3, 0.9] } },
    start: { position: [-32, 52], torsoPitch: 47, arms: { target: [3, 22.5, 11] } },
    end: {
      position: [-6, 90.5],
      torsoPitch: -3,
      arms: { onTorso: [17, 46, 11], shrug: 4, jointDirection: [-0.3, 0.5, 1] },
      legs: { heelRaise: 0 },
    },
  }),
};
