import { HANDS_AT_CHEST, HANDS_ON_HIPS } from './arms';
import { locateFromHand } from './locations';
import { compose, type Illustration } from '../illustration';

export const BARBELL: Illustration = { equipment: [{ type: 'barbell' }] };
export const LIGHT_BARBELL: Illustration = { equipment: [{ type: 'barbell', plateRadius: 16 }] };
export const EZ_BAR: Illustration = { equipment: [{ type: 'ezBar' }] };

export const SMITH_MACHINE: Illustration = {
  equipment: [{ type: 'smithMachine', plateRadius: 19 }],
  rules: ['verticalBarPath'],
};

export const DUMBBELLS: Illustration = { equipment: [{ type: 'dumbbell', side: 'both' }] };
export const RIGHT_DUMBBELL: Illustration = { equipment: [{ type: 'dumbbell', side: 'right' }] };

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

export const GOBLET_DUMBBELL = compose(HANDS_AT_CHEST, {
  equipment: [{ type: 'dumbbell', at: locateFromHand(3, -5), axis: [0, 1] }],
});

export const DUMBBELLS_AT_SIDES = compose(DUMBBELLS, {
  base: { arms: { reach: { angle: 0, halfWidth: 28 } } },
});

/** No implement, with the hands on the hips. */
export const BODYWEIGHT: Illustration = { base: { arms: HANDS_ON_HIPS } };
