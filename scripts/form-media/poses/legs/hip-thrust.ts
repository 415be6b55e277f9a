import { compose, type Illustration, type PoseSet } from '../../illustration';
import { BARBELL } from '../../presets/implements';

export const HIP_THRUST: Illustration = {
  supports: [{ type: 'bench', fromX: -70, toX: -38, height: 36, width: 90 }],
  base: { legs: { target: [52, 0, 16] }, arms: { grip: 'pronated', jointDirection: [0, -0.3, 1] } },
  start: { position: [1, 19], torsoPitch: -52, neckFlexion: 12, arms: { onTorso: [13.5, 10, 36] } },
  end: { position: [1, 48], torsoPitch: -90, neckFlexion: 32, arms: { onTorso: [11.6, 2, 36] } },
};

export const POSES: PoseSet = { 'barbell-hip-thrust': compose(HIP_THRUST, BARBELL) };
