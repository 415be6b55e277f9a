import { compose, type Illustration, type PoseSet } from '../../illustration';
import { EZ_BAR } from '../../presets/implements';
import { createStance, SPLIT_STANCE, SUPINE_ON_BENCH } from '../../presets/positions';

export const PUSHDOWN: Illustration = {
  equipment: [{ type: 'cable', pulley: [46, 192], attachment: 'bar' }],
  rules: ['fixedElbow'],
  base: {
    ...createStance({ hipX: -12, kneeFlexion: 18, torsoPitch: 13 }),
    arms: { grip: 'pronated' },
  },
  start: { arms: { angles: [6, 108] } },
  end: { arms: { angles: [12, 18] } },
};

export const SKULL_CRUSHER: Illustration = {
  rules: ['fixedElbow'],
  base: { arms: { grip: 'pronated' } },
  start: { arms: { angles: [[190, -3]] } },
  end: {
    arms: {
      angles: [
        [192, -3],
        [298, -3],
      ],
    },
  },
};

export const POSES: PoseSet = {
  'triceps-pushdown': PUSHDOWN,
  'skull-crusher': compose(SUPINE_ON_BENCH, SKULL_CRUSHER, EZ_BAR),
  'overhead-cable-triceps-extension': compose(SPLIT_STANCE, {
    equipment: [{ type: 'cable', pulley: [-62, 178], attachment: 'rope' }],
    rules: ['fixedElbow'],
    base: { torsoPitch: 32, neckFlexion: 8 },
    start: {
      arms: {
        angles: [
          [146, -2],
          [262, -20],
        ],
      },
    },
    end: {
      arms: {
        angles: [
          [140, -2],
          [143, -5],
        ],
      },
    },
  }),
};
