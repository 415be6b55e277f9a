import { compose, type Illustration, type PoseSet } from '../../illustration';

const DIP_BAR_HEIGHT = 120;
const KNEE_PAD = { segment: 'shin', face: 'front', distance: 14 } as const;
const BELT_PLATE = { landmark: 'hip', offset: [22, -42] } as const;
const BELT = { segment: 'torso', distance: 11, gap: 1 } as const;

/** An upright dip to a right angle at the elbow. */
export const DIP: Illustration = {
  view: { yaw: 24, pitch: 6 },
  supports: [{ type: 'dipBars' }],
  base: {
    anchor: 'shoulders',
    arms: { target: [0, DIP_BAR_HEIGHT, 28], jointDirection: [-1, 0, 0.15] },
    legs: { angles: [2, -14], plantarFlexion: 30 },
  },
  start: { position: [3, DIP_BAR_HEIGHT + 63.2], torsoPitch: 4 },
  end: { position: [22, DIP_BAR_HEIGHT + 37], torsoPitch: 14 },
};

export const KNEELING_DIP: Illustration = compose(DIP, { base: { legs: { angles: [4, -90] } } });

export const POSES: PoseSet = {
  'chest-dip': compose(DIP, {
    view: { yaw: 30, pitch: 4 },
    base: { neckFlexion: -12, legs: { angles: [10, -70] } },
    start: { position: [10, DIP_BAR_HEIGHT + 62.2], torsoPitch: 22 },
    end: { position: [24, DIP_BAR_HEIGHT + 27], torsoPitch: 38 },
  }),
  'weighted-dip': compose(DIP, {
    equipment: [
      {
        type: 'roller',
        at: { ...BELT, face: 'front', gap: -10 },
        axis: [0.15, 1],
        radius: 15.5,
        width: 7,
      },
      {
        type: 'band',
        points: [{ ...BELT, face: 'front', offset: [0, 0, 10] }, BELT_PLATE],
        side: 'both',
      },
      { type: 'plate', at: BELT_PLATE, axis: [0, 0, 1] },
    ],
    base: { legs: { angles: [-10, -65] } },
  }),
  'ring-dip': compose(DIP, {
    view: { yaw: 52, pitch: 4 },
    supports: [{ type: 'ring', anchor: [0, 232, 30], side: 'both' }],
    base: { legs: { angles: [8, -40] } },
    end: { position: [14, DIP_BAR_HEIGHT + 23], torsoPitch: 24 },
  }),
  'straight-bar-dip': compose(DIP, {
    view: { yaw: 38, pitch: 6 },
    supports: [{ type: 'pullUpBar' }],
    base: { arms: { grip: 'pronated', jointDirection: [-1, 0.3, 0.4] } },
    start: { position: [2, DIP_BAR_HEIGHT + 62.8], torsoPitch: 18 },
    end: {
      position: [10, DIP_BAR_HEIGHT + 26],
      torsoPitch: 48,
      neckFlexion: -15,
      legs: { angles: [28, 22] },
    },
  }),
  'assisted-dip': compose(KNEELING_DIP, {
    supports: [
      { type: 'bodyPad', at: KNEE_PAD, length: 40, width: 44 },
      {
        type: 'beam',
        points: [{ ...KNEE_PAD, gap: 8 }, { ...KNEE_PAD, gap: 8, offset: [26, 0] }, [66, 66]],
      },
      {
        type: 'beam',
        points: [
          [-14, DIP_BAR_HEIGHT, 28],
          [50, DIP_BAR_HEIGHT, 28],
          [66, DIP_BAR_HEIGHT],
        ],
        width: 4.4,
        tone: 'light',
        side: 'both',
      },
      { type: 'weightStack', x: 82, height: 200, raisedIn: 'end' },
    ],
  }),
};
