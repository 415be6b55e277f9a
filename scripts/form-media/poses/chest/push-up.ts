import type { Illustration, PoseSet } from '../../illustration';
import { createPlank } from '../../presets/positions';

export const PUSH_UP: Illustration = {
  view: { yaw: 24, pitch: 6 },
  thumbnail: 'start',
  rules: ['straightBody'],
  base: { neckFlexion: -6, arms: { target: [126, 0, 27], hand: 'flat' } },
  start: createPlank(72.8),
  end: createPlank(88.5),
};

export const POSES: PoseSet = { 'push-up': PUSH_UP };
