import { compose, type Illustration, type PoseSet } from '../../illustration';
import { SEATED } from '../../presets/benches';
import { LIGHT_BARBELL, RIGHT_DUMBBELL } from '../../presets/implements';
import { locateFromHand } from '../../presets/locations';
import { STANDING } from '../../presets/standing';

const FOREARMS_ON_THIGHS = compose(SEATED, {
  view: { yaw: 0 },
  framing: 'closeUp',
  supports: [{ type: 'bench', fromX: -30, toX: 18 }],
  rules: ['fixedElbow'],
  base: {
    torsoPitch: 30,
    spineFlexion: 18,
    neckFlexion: -12,
    arms: { angles: [[14, -6], 86] },
    legs: { target: [46, 0, 15], jointDirection: [1, 1, 0.1] },
  },
});

const SMALL_BARBELL: Illustration = { equipment: [{ type: 'barbell', plateRadius: 12 }] };

const WRIST_CURL = compose(FOREARMS_ON_THIGHS, {
  base: { arms: { grip: 'supinated' } },
  start: { arms: { wristFlexion: -58 } },
  end: { arms: { wristFlexion: 66 } },
});

const REVERSE_WRIST_CURL = compose(FOREARMS_ON_THIGHS, {
  base: { arms: { grip: 'pronated' } },
  start: { arms: { wristFlexion: 62 } },
  end: { arms: { wristFlexion: -58 } },
});

const SINGLE_DUMBBELL = compose(RIGHT_DUMBBELL, {
  view: { yaw: -8, pitch: 4 },
  highlightedSide: 'right',
  thumbnail: 'start',
  base: {
    leftArm: {
      target: [34, 63, -15],
      hand: 'open',
      grip: 'pronated',
      wristFlexion: 0,
      jointDirection: [-1, 0, 0.8],
    },
  },
});

export const POSES: PoseSet = {
  'barbell-wrist-curl': compose(WRIST_CURL, SMALL_BARBELL),
  'dumbbell-wrist-curl': compose(WRIST_CURL, SINGLE_DUMBBELL, {
    start: { rightArm: { hand: 'open' } },
  }),
  'barbell-reverse-wrist-curl': compose(REVERSE_WRIST_CURL, SMALL_BARBELL),
  'dumbbell-reverse-wrist-curl': compose(REVERSE_WRIST_CURL, SINGLE_DUMBBELL),
  'cable-wrist-curl': compose(WRIST_CURL, {
    equipment: [{ type: 'cable', pulley: [100, 12], attachment: 'bar' }],
  }),
  'finger-curl': compose(WRIST_CURL, {
    equipment: [
      {
        type: 'barbell',
        plateRadius: 12,
        at: locateFromHand(8, -1),
        onlyIn: 'start',
      },
      { type: 'barbell', plateRadius: 12, at: 'hand', onlyIn: 'end' },
    ],
    start: { arms: { hand: 'open', wristFlexion: -42 } },
    end: { arms: { wristFlexion: 24 } },
  }),
  'behind-the-back-wrist-curl': compose(STANDING, LIGHT_BARBELL, {
    view: { yaw: -8 },
    framing: 'upperBody',
    base: { arms: { reach: { angle: -18, halfWidth: 25 }, grip: 'pronated' } },
    start: { arms: { wristFlexion: -8 } },
    end: { arms: { wristFlexion: 74 } },
  }),
  'dumbbell-pronation-and-supination': compose(FOREARMS_ON_THIGHS, SINGLE_DUMBBELL, {
    view: { yaw: 66, pitch: 14 },
    equipment: [
      {
        type: 'dumbbell',
        side: 'right',
        at: locateFromHand(0, 2, -4),
        onlyIn: 'start',
      },
      {
        type: 'dumbbell',
        side: 'right',
        at: locateFromHand(0, 2, 4),
        onlyIn: 'end',
      },
    ],
    start: {
      rightArm: {
        angles: [
          [14, -6],
          [86, -4],
        ],
        thumbDirection: [0, 0.55, -1],
      },
    },
    end: {
      rightArm: {
        angles: [
          [14, -6],
          [86, 10],
        ],
        thumbDirection: [0, 0.55, 1],
      },
    },
  }),
  'wrist-roller': compose(STANDING, {
    view: 'front-quarter',
    framing: 'upperBody',
    equipment: [
      { type: 'roller', at: 'hand', radius: 2.6, width: 50 },
      ...(
        [
          ['start', -92],
          ['end', -30],
        ] as const
      ).flatMap(([onlyIn, y]) => {
        const at = locateFromHand(0, y);
        return [
          { type: 'beam', points: ['hand', at], width: 1.4, tone: 'light', onlyIn },
          { type: 'plate', at, radius: 13, onlyIn },
        ] as const;
      }),
    ],
    base: { arms: { reach: { angle: 80, halfWidth: 14 }, grip: 'pronated' } },
    start: { rightArm: { wristFlexion: 24 }, leftArm: { wristFlexion: -20 } },
    end: {
      arms: { reach: { angle: 85, halfWidth: 14 } },
      rightArm: { wristFlexion: -20 },
      leftArm: { wristFlexion: 24 },
    },
  }),
};
