import { compose, type Illustration, type PoseSet } from '../../illustration';
import { BARBELL, RIGHT_DUMBBELL } from '../../presets/implements';
import { HINGED } from '../../presets/positions';

export const BENT_OVER_ROW: Illustration = compose(HINGED, {
  thumbnail: 'start',
  rules: ['barOverMidFoot'],
  base: { arms: { grip: 'pronated' } },
  start: { arms: { reach: { angle: -7, halfWidth: 28 }, protraction: 3 } },
  end: { arms: { target: [-2, 84, 28], protraction: -1 } },
});

export const SEATED_ROW: Illustration = {
  view: { yaw: -34, pitch: 8 },
  thumbnail: 'start',
  supports: [
    { type: 'bench', fromX: -36, toX: 30, height: 32 },
    { type: 'footPlate', length: 34 },
    { type: 'post', top: [84, 24] },
  ],
  base: { position: [0, 42.5], legs: { target: [82, 30], footPitch: -62 } },
  start: { torsoPitch: 12, arms: { reach: { angle: 70, halfWidth: 8 }, protraction: 3 } },
  end: {
    torsoPitch: -6,
    arms: { onTorso: [18, 24, 10], jointDirection: [-1, -0.3, 0.5], protraction: -2 },
  },
};

export const POSES: PoseSet = {
  'barbell-row': compose(BENT_OVER_ROW, BARBELL),
  'seated-cable-row': compose(SEATED_ROW, { equipment: [{ type: 'cable', pulley: [108, 62] }] }),
  'dumbbell-row': compose(RIGHT_DUMBBELL, {
    thumbnail: 'start',
    supports: [{ type: 'bench', fromX: -42, toX: 78, z: -14 }],
    base: {
      position: [0, 91],
      torsoPitch: 77,
      leftArm: { target: [54, 43, -18], hand: 'flat' },
      leftLeg: { angles: [12, -90], plantarFlexion: 50 },
      rightLeg: { target: [-8, 0, 22] },
    },
    start: { rightArm: { reach: { angle: 0 }, protraction: 3 } },
    end: { rightArm: { angles: [[-112, 10], 2], protraction: -2 } },
  }),
};
