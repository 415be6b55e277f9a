import { compose, type PoseSet } from '../../illustration';
import { DIP_BELT } from '../../presets/accessories';
import { DIP, DIP_BAR_HEIGHT, KNEELING_DIP } from '../../presets/calisthenics';
import { ASSIST_PAD, ASSIST_PAD_CONTACT } from '../../presets/machine-parts';
import { createBeam } from '../../presets/parts';

export const POSES: PoseSet = {
  'chest-dip': compose(DIP, {
    view: { yaw: 30, pitch: 4 },
    framing: 'figure',
    base: { neckFlexion: -12, legs: { angles: [10, -70] } },
    start: { position: [10, DIP_BAR_HEIGHT + 62.2], torsoPitch: 22 },
    end: { position: [24, DIP_BAR_HEIGHT + 27], torsoPitch: 38 },
  }),
  'weighted-dip': compose(DIP, { equipment: DIP_BELT, base: { legs: { angles: [-10, -65] } } }),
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
      ASSIST_PAD,
      createBeam(
        { ...ASSIST_PAD_CONTACT, gap: 8 },
        { ...ASSIST_PAD_CONTACT, gap: 8, offset: [26, 0] },
        [66, 66],
      ),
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
