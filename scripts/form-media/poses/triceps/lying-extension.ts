import { compose, type Illustration, type PoseSet } from '../../illustration';
import { NEUTRAL_GRIP, poseArms } from '../../presets/arms';
import { createInclineBench, SUPINE_ON_BENCH, SUPINE_ON_DECLINE } from '../../presets/benches';
import { BARBELL, DUMBBELLS, EZ_BAR } from '../../presets/implements';
import { PULLOVER } from '../../presets/presses';

const SKULL_CRUSHER: Illustration = {
  rules: ['fixedElbow'],
  base: { arms: { grip: 'pronated' } },
  start: poseArms([190, -3]),
  end: poseArms([192, -3], [298, -3]),
};

const FLAT_EXTENSION = compose(SUPINE_ON_BENCH, SKULL_CRUSHER, {
  thumbnail: 'start',
});

const DUMBBELL_EXTENSION = compose(FLAT_EXTENSION, DUMBBELLS, NEUTRAL_GRIP, {
  start: poseArms(184),
  end: poseArms(188, 292),
});

export const POSES: PoseSet = {
  'skull-crusher': compose(SUPINE_ON_BENCH, SKULL_CRUSHER, EZ_BAR),
  'barbell-skull-crusher': compose(FLAT_EXTENSION, BARBELL),
  'dumbbell-skull-crusher': DUMBBELL_EXTENSION,
  'incline-skull-crusher': compose(createInclineBench(30), SKULL_CRUSHER, EZ_BAR, {
    start: poseArms([196, -3]),
    end: poseArms([198, -3], [286, -3]),
  }),
  'decline-skull-crusher': compose(SUPINE_ON_DECLINE, SKULL_CRUSHER, EZ_BAR, {
    start: poseArms([184, -3]),
    end: poseArms([186, -3], [302, -3]),
  }),
  'cable-skull-crusher': compose(FLAT_EXTENSION, {
    equipment: [{ type: 'cable', pulley: [-112, 22], attachment: 'bar' }],
    start: poseArms([182, -3]),
  }),
  'rolling-dumbbell-triceps-extension': compose(DUMBBELL_EXTENSION, {
    rules: [],
    start: poseArms([210, 2], [312, 4]),
    end: poseArms(180),
  }),
  'tate-press': compose(FLAT_EXTENSION, DUMBBELLS, {
    view: { yaw: -56, pitch: 12 },
    thumbnail: 'end',
    rules: [],
    start: poseArms([176, 6], [176, -8]),
    end: {
      arms: {
        angles: [
          [160, 44],
          [150, -76],
        ],
        thumbDirection: [0, -1, 0],
      },
    },
  }),
  'pjr-pullover': compose(PULLOVER, {
    view: { yaw: -20, pitch: 8 },
    start: poseArms([176, -6], [200, -20]),
    end: poseArms([216, -4], [292, -22]),
  }),
};
