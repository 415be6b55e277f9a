import { compose, type Illustration, type PoseSet } from '../../illustration';
import { PARALLETTE_HEIGHT, PARALLETTES } from '../../presets/accessories';
import { PUSH_UP } from '../../presets/calisthenics';
import { createPlank } from '../../presets/floor';
import { TUCKED_LEGS } from '../../presets/legs';

const WALL_HANDSTAND: Illustration = {
  view: { yaw: -24, pitch: 4 },
  supports: [{ type: 'wall', x: 30, height: 220 }],
  base: {
    anchor: 'shoulders',
    position: [2, 62.5],
    torsoPitch: 187,
    arms: { target: [0, 0, 26], hand: 'flat', shrug: 3 },
    legs: { angles: [[-3, -1]], space: 'torso', plantarFlexion: 45 },
  },
};

export const POSES: PoseSet = {
  'pike-push-up': {
    view: { yaw: 12, pitch: 4 },
    base: {
      arms: { target: [95, 0, 25], hand: 'flat' },
      legs: { target: [0, 0, 10], heelRaise: 45 },
    },
    start: { position: [38, 93], torsoPitch: 142, arms: { shrug: 2 } },
    end: {
      position: [70, 71],
      torsoPitch: 142,
      neckFlexion: -14,
      arms: { jointDirection: [-1, 0.6, 0.4] },
      legs: { heelRaise: 62 },
    },
  },
  'handstand-push-up': compose(WALL_HANDSTAND, {
    view: { yaw: -36, pitch: 4 },
    end: {
      position: [14, 31],
      torsoPitch: 182,
      arms: { shrug: 0, jointDirection: [-1, 0.4, 0.5] },
    },
  }),
  'handstand-hold': compose(WALL_HANDSTAND, {
    start: {
      position: [-2, 60.5],
      torsoPitch: 126,
      leftLeg: { target: [-62, 0], heelRaise: 35, plantarFlexion: undefined },
      rightLeg: { angles: [-118], space: 'world' },
    },
  }),
  'pseudo-planche-push-up': compose(PUSH_UP, {
    base: { arms: { target: [110, 0, 25], fingerDirection: [-0.1, 0, 1] } },
    start: createPlank(76.6),
    end: { ...createPlank(87), arms: { jointDirection: [-0.6, 1, 0.15] } },
  }),
  'tuck-planche': {
    view: { yaw: 16, pitch: 8 },
    supports: PARALLETTES,
    rules: ['straightArms'],
    base: { anchor: 'shoulders', neckFlexion: -22, arms: { target: [0, PARALLETTE_HEIGHT, 27] } },
    start: {
      position: [3, PARALLETTE_HEIGHT + 62.5],
      torsoPitch: 48,
      spineFlexion: 18,
      legs: { target: [-32, 0, 9], heelRaise: 30 },
    },
    end: {
      position: [22, PARALLETTE_HEIGHT + 61.5],
      torsoPitch: 74,
      spineFlexion: 26,
      arms: { protraction: 3 },
      legs: TUCKED_LEGS,
    },
  },
};
