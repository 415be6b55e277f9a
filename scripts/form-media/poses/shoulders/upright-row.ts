import { compose, type PoseSet } from '../../illustration';
import { LIGHT_BARBELL, SMITH_MACHINE } from '../../presets/implements';
import { STANDING } from '../../presets/standing';

const UPRIGHT_ROW = compose(STANDING, {
  view: { yaw: 68, pitch: 8 },
  base: { arms: { grip: 'pronated' } },
  start: { arms: { reach: { angle: 16, halfWidth: 20 } } },
  end: { arms: { onTorso: [18, 37, 20], jointDirection: [0, 0.6, 1], shrug: 2 } },
});

export const POSES: PoseSet = {
  'barbell-upright-row': compose(UPRIGHT_ROW, LIGHT_BARBELL),
  'dumbbell-upright-row': compose(UPRIGHT_ROW, {
    framing: 'upperBody',
    equipment: [{ type: 'dumbbell', side: 'both', axis: [0, -0.15, 1] }],
    end: { arms: { onTorso: [20, 35, 25] } },
  }),
  'cable-upright-row': compose(UPRIGHT_ROW, {
    view: { yaw: 50, pitch: 8 },
    equipment: [{ type: 'cable', pulley: [54, 14], attachment: 'bar', towerTop: [72, 150, -28] }],
  }),
  'smith-machine-upright-row': compose(UPRIGHT_ROW, SMITH_MACHINE),
};
