import { compose, type Illustration, type PoseSet } from '../../illustration';
import { HANGING, PULL_UP_BAR_HEIGHT, SEATED } from '../../presets/positions';

export const PULL_UP: Illustration = compose(HANGING, {
  view: 'back',
  end: {
    position: [-14, PULL_UP_BAR_HEIGHT - 7],
    torsoPitch: -10,
    arms: { shrug: -1, distalAngle: 180 },
  },
});

export const PULLDOWN: Illustration = compose(SEATED, {
  view: 'back-quarter',
  supports: [
    { type: 'seat', backLength: 0 },
    { type: 'roller', at: { segment: 'thigh', face: 'front', distance: 32, gap: 5 }, width: 56 },
    { type: 'post', top: [33, 64] },
  ],
  equipment: [{ type: 'cable', pulley: [12, 196], attachment: 'latBar', towerTop: [104, 202] }],
  base: { arms: { grip: 'pronated', distalAngle: 175 } },
  start: { torsoPitch: -4, arms: { reach: { angle: 168, halfWidth: 38 }, shrug: 3 } },
  end: { torsoPitch: -14, arms: { onTorso: [15, 49, 38], shrug: -1 } },
});

const KNEE_PAD = { segment: 'shin', face: 'front', distance: 14 } as const;

export const POSES: PoseSet = {
  'lat-pulldown': PULLDOWN,
  'pull-up': PULL_UP,
  'assisted-pull-up': compose(PULL_UP, {
    view: 'back-quarter',
    supports: [
      { type: 'bodyPad', at: KNEE_PAD, length: 40, width: 44 },
      { type: 'beam', points: [{ ...KNEE_PAD, gap: 8 }, [62, 88, -12]] },
      {
        type: 'beam',
        points: [
          [0, PULL_UP_BAR_HEIGHT, 46],
          [0, PULL_UP_BAR_HEIGHT, 22],
          [72, PULL_UP_BAR_HEIGHT],
        ],
        width: 3.6,
        tone: 'light',
        side: 'both',
      },
      { type: 'weightStack', x: 72, height: PULL_UP_BAR_HEIGHT, raisedIn: 'start' },
    ],
    base: { legs: { angles: [0, -90] } },
  }),
};
