import { BRACED_SPLIT_HINGE } from './dumbbell-row';
import { compose, type Illustration, type PoseSet } from '../../illustration';
import { createLandmine } from '../../presets/machine-parts';
import { createBar, mirrorItem } from '../../presets/parts';
import { createStance } from '../../presets/standing';

/** Centimetres from a grip behind the plates to the end of the bar. */
const SLEEVE_OVERHANG = 38;

const ONE_ARM_GRIPS = { start: [14, 50, 30], end: [0, 84, 30] } as const;

const LANDMINE_HINGE: Illustration = {
  view: { yaw: -30, pitch: 8 },
  thumbnail: 'start',
  base: createStance({ hipX: -32, kneeFlexion: 42, torsoPitch: 52 }),
};

export const POSES: PoseSet = {
  't-bar-row': compose(LANDMINE_HINGE, {
    framing: 'figure',
    equipment: [
      ...createLandmine([-140, 5, 0], { start: [14, 43, 0], end: [3, 75, 0] }, SLEEVE_OVERHANG),
      { type: 'handles', length: 13 },
      mirrorItem(createBar('hand', { landmark: 'hand', offset: [3, -10], z: 0 })),
    ],
    base: { legs: { target: [0, 0, 23] } },
    start: { arms: { target: [12, 53, 7], protraction: 3 } },
    end: { arms: { target: [0, 85, 7], jointDirection: [-1, 0.5, 0.9], protraction: -2 } },
  }),
  'single-arm-landmine-row': compose(LANDMINE_HINGE, {
    framing: 'figure',
    equipment: createLandmine([-140, 5, 30], ONE_ARM_GRIPS, SLEEVE_OVERHANG),
    base: { torsoPitch: 56, leftArm: { target: [-2, 64, -15], hand: 'open' } },
    start: { rightArm: { target: ONE_ARM_GRIPS.start, protraction: 2 } },
    end: { rightArm: { target: ONE_ARM_GRIPS.end, protraction: -2 } },
  }),
  'meadows-row': compose(BRACED_SPLIT_HINGE, {
    view: { yaw: -42, pitch: 18 },
    framing: 'figure',
    equipment: [{ type: 'landmine', pivot: [12, 5, 180], side: 'right' }],
    base: { rightArm: { grip: 'pronated' }, rightLeg: { target: [-48, 0, 20], heelRaise: 20 } },
    start: { rightArm: { target: [18, 34, 22], protraction: 2 } },
    end: { rightArm: { target: [8, 76, 35], jointDirection: [-0.4, 1, 0.8], protraction: -2 } },
  }),
};
