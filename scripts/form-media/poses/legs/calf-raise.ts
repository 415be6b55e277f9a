import { compose, type Illustration, type PoseSet } from '../../illustration';

export const CALF_RAISE_ON_STEP: Illustration = {
  supports: [{ type: 'box', fromX: 3, toX: 28, height: 12 }],
  base: { legs: { target: [0, 12, 11] } },
  start: { position: [-5, 101.8], legs: { heelRaise: -18 } },
  end: { position: [0, 114], legs: { heelRaise: 42 } },
};

export const POSES: PoseSet = {
  'standing-calf-raise': compose(CALF_RAISE_ON_STEP, {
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
  }),
};
