import type { Illustration, PoseSet } from '../../illustration';
import { ARMS_CROSSED } from '../../presets/arms';

export const BACK_EXTENSION: Illustration = {
  supports: [{ type: 'backExtensionBench' }],
  base: { position: [0, 92], arms: ARMS_CROSSED, legs: { angles: [-45], plantarFlexion: 0 } },
  start: { torsoPitch: 115, spineFlexion: 25 },
  end: { torsoPitch: 47, spineFlexion: -4 },
};

export const POSES: PoseSet = { 'back-extension': BACK_EXTENSION };
