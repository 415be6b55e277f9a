import { compose, type Illustration, type PoseSet } from '../../illustration';
import { DEADLIFT } from '../../presets/hinges';
import { BARBELL, DUMBBELLS_AT_SIDES, SMITH_MACHINE, TRAP_BAR } from '../../presets/implements';
import { locateFromHand } from '../../presets/locations';
import { STANDING } from '../../presets/standing';

const SUMO_STANCE: Illustration = {
  view: { yaw: 66, pitch: 10 },
  base: { legs: { target: [0, 0, 42], toeOut: 35, jointDirection: [1, 0.3, 0.9] } },
};

const FLOOR_PULL = compose(STANDING, {
  thumbnail: 'start',
  start: { position: [-35, 52.7], torsoPitch: 50, neckFlexion: -16 },
});

export const POSES: PoseSet = {
  'sumo-deadlift': compose(DEADLIFT, SUMO_STANCE, {
    start: { position: [-29, 52], torsoPitch: 45, arms: { target: [0, 22.5, 18] } },
    end: { position: [-9, 89], arms: { reach: { angle: 11.5, halfWidth: 18 } } },
  }),
  'sumo-squat': compose(SUMO_STANCE, {
    equipment: [{ type: 'dumbbell', at: locateFromHand(2, -14), axis: [0, 1] }],
    start: { position: [-6, 89], torsoPitch: 3, arms: { reach: { angle: 16, halfWidth: 6 } } },
    end: {
      position: [-20, 54],
      torsoPitch: 20,
      neckFlexion: -12,
      arms: { reach: { angle: 4, halfWidth: 6 } },
    },
  }),
  'trap-bar-deadlift': compose(FLOOR_PULL, TRAP_BAR),
  'dumbbell-deadlift': compose(FLOOR_PULL, DUMBBELLS_AT_SIDES, {
    start: { position: [-39, 58], torsoPitch: 62 },
  }),
  'kettlebell-deadlift': compose(FLOOR_PULL, {
    view: { yaw: 30, pitch: 6 },
    equipment: [{ type: 'kettlebell', axis: [0, -1] }],
    base: { legs: { target: [0, 0, 24], jointDirection: [1, 0, 0.4] } },
    start: {
      position: [-39, 67.8],
      torsoPitch: 66,
      arms: { reach: { angle: -2, halfWidth: 4.5 } },
    },
    end: { position: [-6, 93], arms: { reach: { angle: 18, halfWidth: 4.5 } } },
  }),
  'smith-machine-deadlift': compose(DEADLIFT, SMITH_MACHINE, { end: { position: [-10, 94.2] } }),
  'jefferson-deadlift': compose(FLOOR_PULL, BARBELL, {
    view: { yaw: 52, pitch: 12 },
    base: {
      torsoYaw: -15,
      spineTwist: 42,
      arms: { thumbDirection: [0.6, 0, -0.8] },
      leftArm: { thumbDirection: [0.6, 0, 0.8] },
      rightLeg: { target: [22, 0, 34], toeOut: 20, jointDirection: [1, 0.3, 0.5] },
      leftLeg: { target: [-12, 0, -26], toeOut: 30, jointDirection: [1, 0.3, 0.9] },
    },
    start: {
      position: [-24, 42.2, 10],
      torsoPitch: 38,
      spineSideBend: 20,
      rightArm: { target: [-14, 22.5, 29] },
      leftArm: { target: [16, 22.5, -11] },
    },
    end: {
      position: [0, 89, 7],
      torsoYaw: -32,
      spineTwist: 62,
      rightArm: { target: [-14, 75.5, 29] },
      leftArm: { target: [16, 75.5, -11] },
    },
  }),
};
