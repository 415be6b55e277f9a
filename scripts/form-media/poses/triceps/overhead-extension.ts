import { compose, reverseFrames, type Illustration, type PoseSet } from '../../illustration';
import { isolateRightArm, poseArms } from '../../presets/arms';
import { SEATED } from '../../presets/benches';
import { EZ_BAR, RIGHT_DUMBBELL } from '../../presets/implements';
import { locateFromHand } from '../../presets/locations';
import { SPLIT_STANCE, STANDING } from '../../presets/standing';

const OVERHEAD_EXTENSION: Illustration = {
  view: { yaw: 40, pitch: 4 },
  rules: ['fixedElbow'],
  base: { neckFlexion: 10 },
  start: poseArms([180, -7], [182, -20]),
  end: poseArms([180, -7], [296, -20]),
};

const SPLIT_STANCE_EXTENSION = compose(SPLIT_STANCE, reverseFrames(OVERHEAD_EXTENSION), {
  view: { yaw: 24, pitch: 4 },
});

export const POSES: PoseSet = {
  'overhead-cable-triceps-extension': compose(SPLIT_STANCE, {
    framing: 'upperBody',
    thumbnail: 'start',
    view: { yaw: 22 },
    equipment: [{ type: 'cable', pulley: [-62, 178], attachment: 'rope' }],
    rules: ['fixedElbow'],
    base: { torsoPitch: 32, neckFlexion: 8 },
    start: poseArms([146, -2], [262, -20]),
    end: poseArms([140, -2], [143, -5]),
  }),
  'overhead-dumbbell-triceps-extension': compose(SEATED, OVERHEAD_EXTENSION, {
    framing: 'upperBody',
    equipment: [{ type: 'dumbbell', at: locateFromHand(-6, -6), axis: [0.45, 1] }],
    view: { yaw: 20, pitch: 4 },
    start: poseArms([178, -5], [192, -20]),
  }),
  'single-arm-dumbbell-triceps-extension': compose(
    STANDING,
    OVERHEAD_EXTENSION,
    RIGHT_DUMBBELL,
    isolateRightArm(),
    { view: { yaw: 33, pitch: 4 }, framing: 'upperBody', start: poseArms([180, -3]) },
  ),
  'overhead-ez-bar-triceps-extension': compose(STANDING, OVERHEAD_EXTENSION, EZ_BAR, {
    framing: 'upperBody',
    base: { arms: { grip: 'pronated' } },
    start: poseArms([180, -6]),
    end: poseArms([180, -3], [290, -9]),
  }),
  'single-arm-overhead-cable-extension': compose(SPLIT_STANCE_EXTENSION, isolateRightArm(), {
    equipment: [{ type: 'cable', pulley: [-64, 50, 16], side: 'right' }],
    base: { torsoPitch: 8 },
    end: poseArms([176, 2], [176, 8]),
  }),
  'band-overhead-triceps-extension': compose(SPLIT_STANCE_EXTENSION, {
    equipment: [
      {
        type: 'band',
        points: [
          { landmark: 'sole', side: 'left', offset: [0, 1] },
          { landmark: 'sole', side: 'left', offset: [-16, 2] },
          'hand',
        ],
      },
    ],
    base: { position: [0, 89], torsoPitch: 6, leftLeg: { target: [-22, 0, -6], heelRaise: 0 } },
  }),
};
