import type { Illustration } from '../illustration';

export const BARBELL: Illustration = { equipment: [{ type: 'barbell' }] };
export const LIGHT_BARBELL: Illustration = { equipment: [{ type: 'barbell', plateRadius: 16 }] };
export const EZ_BAR: Illustration = { equipment: [{ type: 'ezBar' }] };
export const SMITH_BAR: Illustration = {
  equipment: [{ type: 'smithBar' }],
  rules: ['verticalBarPath'],
};
export const DUMBBELLS: Illustration = { equipment: [{ type: 'dumbbell', side: 'both' }] };
export const RIGHT_DUMBBELL: Illustration = { equipment: [{ type: 'dumbbell', side: 'right' }] };
export const KETTLEBELLS: Illustration = { equipment: [{ type: 'kettlebell', side: 'both' }] };

export const TRAP_BAR: Illustration = {
  view: { yaw: 60, pitch: 18 },
  equipment: [{ type: 'trapBar' }],
  base: { arms: { reach: { angle: 0, halfWidth: 31 }, grip: 'neutral' } },
};

export const BAR_ON_BACK: Illustration = {
  ...BARBELL,
  base: {
    arms: {
      onTorso: [-10.4, 54.6, 42],
      grip: 'pronated',
      space: 'torso',
      jointDirection: [-0.15, -1, 0.3],
    },
  },
};

export const BAR_IN_FRONT_RACK: Illustration = {
  ...BARBELL,
  base: {
    arms: {
      angles: [
        [72, 4],
        [228, 12],
      ],
      protraction: 4,
      wristFlexion: -68,
      grip: 'pronated',
      space: 'torso',
    },
  },
};

export const GOBLET_DUMBBELL: Illustration = {
  equipment: [{ type: 'dumbbell', at: { landmark: 'hand', offset: [3, -5] }, axis: [0, 1] }],
  base: { arms: { onTorso: [23, 46, 6], space: 'torso', jointDirection: [0, -1, 0.2] } },
};
