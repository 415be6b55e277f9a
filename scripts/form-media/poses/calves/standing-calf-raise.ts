import { compose, type Illustration, type PoseSet } from '../../illustration';
import {
  BAR_ON_BACK,
  BODYWEIGHT,
  DUMBBELLS_AT_SIDES,
  SMITH_MACHINE,
} from '../../presets/implements';
import { createPowerRack } from '../../presets/machine-parts';

export const CALF_RAISE_ON_STEP: Illustration = {
  supports: [{ type: 'box', fromX: 3, toX: 28, height: 12 }],
  base: { legs: { target: [0, 12, 11] } },
  start: { position: [-5, 101.8], legs: { heelRaise: -18 } },
  end: { position: [0, 114], legs: { heelRaise: 42 } },
};

const MACHINE_CALF_RAISE = compose(CALF_RAISE_ON_STEP, {
  equipment: [
    {
      type: 'beam',
      points: [
        { landmark: 'shoulder', offset: [-6, 8, -4] },
        { landmark: 'shoulder', offset: [9, 8, -4] },
      ],
      width: 7,
      tone: 'light',
      side: 'both',
    },
    {
      type: 'lever',
      pivot: [58, 148, 15],
      to: { landmark: 'shoulder', offset: [9, 8, -4] },
      side: 'both',
    },
    { type: 'weightStack', x: 74, height: 165 },
  ],
  base: { arms: { onTorso: [24, 53, 17] } },
  end: { position: [-1, 114], arms: { onTorso: [24, 51, 17] } },
});

const CALF_RAISE_ON_FLOOR: Illustration = {
  base: { legs: { target: [0, 0, 11] } },
  start: { position: [-4, 94.3], legs: { heelRaise: 0 } },
  end: { position: [2, 102], legs: { heelRaise: 42 } },
};

const ON_RIGHT_LEG: Illustration = {
  highlightedSide: 'right',
  base: { leftLeg: { angles: [2, -68], plantarFlexion: 25 } },
};

export const POSES: PoseSet = {
  'standing-calf-raise': MACHINE_CALF_RAISE,
  'smith-machine-calf-raise': compose(CALF_RAISE_ON_STEP, BAR_ON_BACK, SMITH_MACHINE, {
    base: { torsoPitch: 6 },
    start: { position: [-3, 101.8] },
    end: { position: [-3, 114] },
  }),
  'barbell-calf-raise': compose(CALF_RAISE_ON_FLOOR, BAR_ON_BACK, {
    supports: createPowerRack(118),
    base: { torsoPitch: 6 },
  }),
  'dumbbell-calf-raise': compose(CALF_RAISE_ON_FLOOR, DUMBBELLS_AT_SIDES, {
    view: { yaw: 6, pitch: 8 },
    supports: [{ type: 'plate', at: [21, 2.75], axis: [0, 1], radius: 22.5 }],
    base: { legs: { target: [0, 5.5, 9] } },
    start: { position: [-5, 96], legs: { heelRaise: -15 } },
    end: { position: [2, 107.5] },
  }),
  'bodyweight-calf-raise': compose(CALF_RAISE_ON_FLOOR, {
    supports: [{ type: 'wall', x: 46 }],
    base: { arms: { target: [46, 132, 22], hand: 'flat', fingerDirection: [0, 1] } },
  }),
  'single-leg-calf-raise': compose(CALF_RAISE_ON_STEP, ON_RIGHT_LEG, BODYWEIGHT, {
    equipment: [{ type: 'post', top: [40, 165, -24] }],
    base: { leftArm: { target: [39, 134, -21] } },
  }),
  'single-leg-machine-calf-raise': compose(MACHINE_CALF_RAISE, ON_RIGHT_LEG),
  'pogo-jump': compose(CALF_RAISE_ON_FLOOR, {
    start: {
      position: [-5, 94],
      torsoPitch: 6,
      arms: { angles: [[-18, 6], 65] },
      legs: { heelRaise: 14 },
    },
    end: {
      position: [0, 118],
      arms: { angles: [[12, 6], 110] },
      legs: { angles: [2, -2], plantarFlexion: 40 },
    },
  }),
};
