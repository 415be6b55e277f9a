import { INCLINE_PRESS } from './dumbbell-press';
import { compose, type PoseSet } from '../../illustration';
import { isolateRightArm } from '../../presets/arms';
import { createCablePair } from '../../presets/machine-parts';
import { LEFT_SPLIT_STANCE } from '../../presets/standing';

const STANDING_PRESS = compose(LEFT_SPLIT_STANCE, {
  view: { yaw: 34, pitch: 8 },
  base: { torsoPitch: 10, arms: { grip: 'pronated', distalAngle: 92 } },
  start: { arms: { onTorso: [18, 40, 31] } },
  end: { arms: { reach: { angle: 84, halfWidth: 17 } } },
});

export const POSES: PoseSet = {
  'cable-chest-press': compose(STANDING_PRESS, createCablePair([-62, 132, 42], [-86, 180, 42]), {
    framing: 'scene',
  }),
  'incline-cable-press': compose(INCLINE_PRESS, createCablePair([-30, 14, 72]), {
    view: { yaw: 66, pitch: 12 },
    end: { arms: { reach: { angle: 174, halfWidth: 12 } } },
  }),
  'single-arm-cable-chest-press': compose(STANDING_PRESS, isolateRightArm(), {
    equipment: [{ type: 'cable', pulley: [-60, 130, 36], side: 'right' }],
  }),
  'band-chest-press': compose(STANDING_PRESS, {
    equipment: [
      { type: 'post', top: [-78, 160] },
      { type: 'band', points: [[-78, 128], [0, 128, 22], 'hand'], side: 'both' },
    ],
  }),
};
