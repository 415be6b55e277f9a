import { compose, type Illustration, type PoseSet } from '../../illustration';
import { HANGING, PULL_UP_BAR_HEIGHT } from '../../presets/calisthenics';
import { createBeam, mirrorItem } from '../../presets/parts';

const HANGING_RAISE = compose(HANGING, {
  view: { yaw: 38, pitch: 4 },
  base: { arms: { target: [0, PULL_UP_BAR_HEIGHT, 30] } },
});

const CAPTAINS_CHAIR: Illustration = {
  view: { yaw: 40, pitch: 6 },
  supports: [
    {
      type: 'bodyPad',
      at: { segment: 'torso', face: 'back', distance: 30, frame: 'start', gap: 1 },
      length: 54,
      width: 34,
    },
    { type: 'pad', from: [-12, 129, 27], to: [22, 129, 27], width: 12, side: 'both' },
    { type: 'handles' },
    mirrorItem(
      createBeam([32, 128, 27], [30, 121, 27], [-24, 121, 27], [-34, 2.5, 27], [36, 2.5, 27]),
    ),
    mirrorItem(createBeam([-24, 121, 27], [-21, 150, 27], [-21, 150, 0])),
    createBeam([-31, 34, 27], [-31, 34, -27]),
  ],
  base: { anchor: 'shoulders', position: [0, 163], arms: { angles: [[0, 14], 90] } },
  start: { legs: { angles: [3, -3], plantarFlexion: 30 } },
  end: { torsoPitch: -18, spineFlexion: 20 },
};

export const POSES: PoseSet = {
  'hanging-leg-raise': compose(HANGING, {
    view: { yaw: 38, pitch: 4 },
    end: { torsoPitch: -26, spineFlexion: 24, legs: { angles: [94] } },
  }),
  'hanging-knee-raise': compose(HANGING_RAISE, {
    end: { torsoPitch: -34, spineFlexion: 30, legs: { angles: [134, 20] } },
  }),
  'hanging-oblique-knee-raise': compose(HANGING_RAISE, {
    view: { yaw: 76, pitch: 4 },
    start: { legs: { angles: [[32, -2], -48] } },
    end: {
      torsoYaw: -42,
      torsoPitch: -34,
      torsoRoll: 12,
      spineFlexion: 32,
      spineSideBend: -12,
      spineTwist: 40,
      legs: { angles: [[88, -2], -20], space: 'torso' },
      position: [0, PULL_UP_BAR_HEIGHT - 63],
    },
  }),
  'toes-to-bar': compose(HANGING_RAISE, {
    view: 'side',
    end: {
      position: [-30, 165.5],
      torsoPitch: -78,
      spineFlexion: 40,
      legs: { angles: [183], plantarFlexion: -5 },
    },
  }),
  'knees-to-elbows': compose(HANGING_RAISE, {
    view: 'side',
    end: {
      position: [-22, 167],
      torsoPitch: -116,
      spineFlexion: 62,
      arms: { jointDirection: [1, -0.4, -0.2] },
      legs: { angles: [[218, 10], 104] },
    },
  }),
  'captains-chair-knee-raise': compose(CAPTAINS_CHAIR, { end: { legs: { angles: [112, 10] } } }),
  'captains-chair-leg-raise': compose(CAPTAINS_CHAIR, {
    end: { legs: { angles: [94], plantarFlexion: 30 } },
  }),
};
