import { BENCH_HEIGHT } from '../../equipment/benches';
import { compose, type PoseSet } from '../../illustration';
import { createInclineBench } from '../../presets/benches';
import { DIP, KNEELING_DIP } from '../../presets/calisthenics';
import { locateFromHand } from '../../presets/locations';
import { THIGH_RESTRAINT } from '../../presets/machine-parts';
import { createBeam } from '../../presets/parts';

const BAND_CONTACT = { segment: 'shin', face: 'front', distance: 6, gap: 1 } as const;

export const POSES: PoseSet = {
  'triceps-dip': compose(DIP, {
    view: { yaw: -8, pitch: 4 },
    framing: 'figure',
    base: { legs: { angles: [4, -62] } },
  }),
  'band-assisted-dip': compose(KNEELING_DIP, {
    view: { yaw: 30, pitch: 6 },
    base: { legs: { angles: [32, -80] } },
    equipment: [
      {
        type: 'band',
        points: ['hand', { ...BAND_CONTACT, z: 18 }, { ...BAND_CONTACT, z: 0 }],
        side: 'both',
      },
    ],
  }),
  'bench-dip': {
    view: { yaw: -12, pitch: 6 },
    supports: [{ type: 'bench', fromX: -28, toX: 4, width: 96 }],
    base: {
      anchor: 'shoulders',
      arms: { target: [-9, BENCH_HEIGHT, 24], hand: 'flat', jointDirection: [-1, 0.2, 0.1] },
      legs: { target: [96.5, 8, 10], plantarFlexion: 15 },
    },
    start: { position: [4, 101.5], torsoPitch: -22, neckFlexion: 16 },
    end: { position: [14, 75], torsoPitch: -7, neckFlexion: 5 },
  },
  'machine-dip': compose(createInclineBench(90), {
    view: { yaw: 14, pitch: 10 },
    supports: [{ type: 'seat', backLength: 62 }, ...THIGH_RESTRAINT],
    equipment: [
      {
        type: 'lever',
        pivot: [-56, 56, 30],
        to: locateFromHand(9, 0),
        side: 'both',
      },
      createBeam([-56, 56, 30], [-56, 56, -30]),
      { type: 'weightStack', x: -74 },
    ],
    base: { arms: { jointDirection: [-1, 0, 0.2] } },
    start: { arms: { target: [6, 70, 30] } },
    end: { arms: { target: [6, 41, 30] } },
  }),
};
