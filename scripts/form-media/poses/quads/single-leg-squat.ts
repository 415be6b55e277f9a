import { compose, type Illustration, type PoseSet } from '../../illustration';

const SINGLE_LEG_SQUAT: Illustration = {
  highlightedSide: 'right',
  base: { arms: { angles: [86] }, rightLeg: { target: [0, 0, 8] } },
  start: { position: [-5, 94.2] },
  end: { neckFlexion: -18 },
};

const PISTOL_SQUAT = compose(SINGLE_LEG_SQUAT, {
  start: { leftLeg: { angles: [36] } },
  end: { position: [-24, 29], torsoPitch: 32, spineFlexion: 14, leftLeg: { angles: [84] } },
});

export const POSES: PoseSet = {
  'pistol-squat': PISTOL_SQUAT,
  'single-leg-box-squat': compose(PISTOL_SQUAT, {
    supports: [{ type: 'box', fromX: -66, toX: -26, height: 42 }],
    end: { position: [-34, 52], spineFlexion: 0, leftLeg: { angles: [80, 66] } },
  }),
  'shrimp-squat': compose(SINGLE_LEG_SQUAT, {
    start: {
      torsoPitch: 4,
      leftLeg: { angles: [-10, -154], plantarFlexion: 50 },
      leftArm: { reach: { angle: -27, halfWidth: 11 } },
    },
    end: {
      position: [-23, 49.5],
      torsoPitch: 32,
      leftLeg: { angles: [-4, -155], plantarFlexion: 50 },
      leftArm: { reach: { angle: -50, halfWidth: 11 }, protraction: -2 },
    },
  }),
  'skater-squat': compose(SINGLE_LEG_SQUAT, {
    supports: [{ type: 'box', fromX: -54, toX: -22, height: 6, z: -10, width: 30 }],
    start: { leftLeg: { angles: [-4, -85] } },
    end: {
      position: [-28, 54.5],
      torsoPitch: 48,
      leftLeg: { angles: [-12, -122], plantarFlexion: 30 },
    },
  }),
};
