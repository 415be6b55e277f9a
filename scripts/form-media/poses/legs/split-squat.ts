import { compose, type Illustration, type PoseSet } from '../../illustration';
import { DUMBBELLS } from '../../presets/implements';

export const BULGARIAN_SPLIT_SQUAT: Illustration = {
  supports: [{ type: 'bench', fromX: -112, toX: -82, width: 80 }],
  base: { rightLeg: { target: [0, 0] }, leftLeg: { target: [-82, 49] } },
  start: { position: [-28, 90], torsoPitch: 8, leftLeg: { plantarFlexion: 58 } },
  end: { position: [-38, 54], torsoPitch: 16, leftLeg: { target: [-80, 48], plantarFlexion: 28 } },
};

export const POSES: PoseSet = {
  'bulgarian-split-squat': compose(BULGARIAN_SPLIT_SQUAT, DUMBBELLS),
};
