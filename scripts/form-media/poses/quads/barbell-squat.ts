import { compose, type Illustration, type PoseSet } from '../../illustration';
import { BAR_IN_FRONT_RACK, BAR_ON_BACK, BARBELL, SMITH_MACHINE } from '../../presets/implements';
import { createPowerRack } from '../../presets/machine-parts';
import { createBar, mirrorItem } from '../../presets/parts';
import { SQUAT, UPRIGHT_SQUAT } from '../../presets/squats';
import { STANDING } from '../../presets/standing';

const BACK_SQUAT = compose(SQUAT, BAR_ON_BACK, { rules: ['barOverMidFoot'] });
const YOKE_CENTER = { segment: 'torso', face: 'back', distance: 55, gap: 4 } as const;
const YOKE_FRONT = { segment: 'torso', face: 'front', distance: 48, gap: 4, z: 12 } as const;

const SAFETY_BAR: Illustration = {
  equipment: [
    { type: 'barbell', at: YOKE_CENTER },
    { type: 'roller', at: YOKE_CENTER, radius: 5, width: 40 },
    {
      type: 'beam',
      points: [{ ...YOKE_CENTER, z: 12 }, { ...YOKE_FRONT, distance: 58, gap: 2 }, YOKE_FRONT],
      width: 8,
      tone: 'light',
      side: 'both',
    },
    mirrorItem(createBar(YOKE_FRONT, { ...YOKE_FRONT, distance: 30, gap: 18 })),
  ],
};

export const POSES: PoseSet = {
  'barbell-back-squat': compose(SQUAT, BAR_ON_BACK, { rules: ['barOverMidFoot'] }),
  'front-squat': compose(UPRIGHT_SQUAT, BAR_IN_FRONT_RACK, { rules: ['barOverMidFoot'] }),
  'low-bar-squat': compose(BACK_SQUAT, {
    base: { arms: { onTorso: [-13.4, 47, 46], jointDirection: [-0.6, -1, 0.2] } },
    start: { position: [-3, 93.6], torsoPitch: 17 },
    end: { position: [-29, 43], torsoPitch: 50 },
  }),
  'high-bar-squat': compose(BACK_SQUAT, {
    base: { arms: { onTorso: [-9.4, 56, 37] } },
    end: { position: [-22, 34], torsoPitch: 29 },
  }),
  'paused-squat': compose(BACK_SQUAT, { view: { yaw: 55, pitch: 8 } }),
  'box-squat': compose(BACK_SQUAT, {
    supports: [{ type: 'box', fromX: -66, toX: -26, height: 37, width: 44 }],
    base: { legs: { target: [0, 0, 30] } },
    start: { position: [-1, 92] },
    end: { position: [-34, 47], torsoPitch: 45 },
  }),
  'pin-squat': compose(BACK_SQUAT, { supports: createPowerRack(86) }),
  'half-squat': compose(BACK_SQUAT, {
    supports: createPowerRack(104),
    end: { position: [-22, 67], torsoPitch: 33 },
  }),
  'zercher-squat': compose(UPRIGHT_SQUAT, {
    view: { yaw: 56, pitch: 8 },
    equipment: [{ type: 'barbell', at: { landmark: 'elbow', offset: [3, 7.5] } }],
    base: { legs: { target: [0, 0, 24], jointDirection: [1, 0.4, 0.6] } },
    start: {
      position: [-11, 93.2],
      arms: {
        angles: [
          [28, -2],
          [130, -26],
        ],
      },
    },
    end: {
      position: [-26, 40],
      torsoPitch: 27,
      arms: {
        angles: [
          [10, -4],
          [130, -24],
        ],
      },
    },
  }),
  'overhead-squat': compose(UPRIGHT_SQUAT, BARBELL, {
    view: 'front-quarter',
    rules: ['barOverMidFoot', 'straightArms'],
    base: { arms: { reach: { angle: 182, halfWidth: 48 }, grip: 'pronated', shrug: 2 } },
    start: { position: [-2, 93.6], torsoPitch: 3 },
    end: { torsoPitch: 29 },
  }),
  'barbell-hack-squat': compose(STANDING, BARBELL, {
    thumbnail: 'start',
    rules: ['straightArms'],
    base: { arms: { grip: 'pronated' } },
    start: {
      position: [-29, 41.5],
      torsoPitch: 32,
      neckFlexion: -16,
      arms: { target: [-13, 22.5, 30] },
    },
    end: { position: [-2, 94], arms: { reach: { angle: -12, halfWidth: 30 } } },
  }),
  'safety-bar-squat': compose(SQUAT, SAFETY_BAR, {
    view: { yaw: 55, pitch: 8 },
    base: { arms: { onTorso: [27, 34, 12], space: 'torso', jointDirection: [0, -1, 0.4] } },
    end: { torsoPitch: 28 },
  }),
  'hatfield-squat': compose(UPRIGHT_SQUAT, SAFETY_BAR, {
    supports: [{ type: 'post', top: [40, 170, -40] }, createBar([40, 106, -40], [40, 106, 30])],
    base: { arms: { target: [40, 106, 22], grip: 'pronated' } },
    start: { torsoPitch: 5 },
  }),
  'landmine-squat': compose(SQUAT, {
    equipment: [{ type: 'landmine', pivot: [165, 5] }],
    base: { arms: { onTorso: [22, 42, 4], space: 'torso', jointDirection: [0, -1, 0.2] } },
    start: { position: [13, 91.2], torsoPitch: 15 },
    end: { position: [-25, 41], torsoPitch: 20 },
  }),
  'smith-machine-squat': compose(BACK_SQUAT, SMITH_MACHINE, {
    start: { position: [-16, 93.3], torsoPitch: 8 },
    end: { position: [-33, 44], torsoPitch: 26 },
  }),
  'smith-machine-front-squat': compose(UPRIGHT_SQUAT, BAR_IN_FRONT_RACK, SMITH_MACHINE, {
    base: { legs: { target: [4, 0, 20] } },
    end: { torsoPitch: 17 },
  }),
};
