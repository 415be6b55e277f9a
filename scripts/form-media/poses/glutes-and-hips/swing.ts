import { compose, type Illustration, type PoseSet } from '../../illustration';
import { locateFromHand } from '../../presets/locations';

const HINGE_THROUGH_LEGS: Illustration = {
  view: { yaw: 16, pitch: 3 },
  base: { legs: { target: [0, 0, 25], jointDirection: [1, 0, 0.4] } },
  start: {
    position: [-34, 81],
    torsoPitch: 70,
    neckFlexion: -16,
    arms: { reach: { angle: -35, halfWidth: 4.5 } },
  },
  end: { position: [-5, 92.9] },
};

const SWING = compose(HINGE_THROUGH_LEGS, {
  end: { torsoPitch: -3, arms: { reach: { angle: 82, halfWidth: 4.5 } } },
});

export const POSES: PoseSet = {
  'kettlebell-swing': compose(SWING, { equipment: [{ type: 'kettlebell' }] }),
  'dumbbell-swing': compose(SWING, {
    equipment: [
      { type: 'dumbbell', at: locateFromHand(-7, -10), onlyIn: 'start' },
      { type: 'dumbbell', at: locateFromHand(12, -1.7), onlyIn: 'end' },
    ],
  }),
  'cable-pull-through': compose(HINGE_THROUGH_LEGS, {
    thumbnail: 'start',
    equipment: [{ type: 'cable', pulley: [-85, 14], attachment: 'rope' }],
    end: { torsoPitch: 4, arms: { reach: { angle: 11, halfWidth: 5 } } },
  }),
};
