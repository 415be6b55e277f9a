import { compose, type Illustration, type PoseSet } from '../../illustration';
import { HANDS_BEHIND_HEAD } from '../../presets/arms';
import { createKneel, SUPINE_ON_FLOOR } from '../../presets/positions';

export const CRUNCH: Illustration = compose(SUPINE_ON_FLOOR, {
  view: { yaw: 40, pitch: 24 },
  base: { arms: HANDS_BEHIND_HEAD, neckFlexion: 4 },
  end: { torsoPitch: -94, spineFlexion: 46 },
});

export const POSES: PoseSet = {
  crunch: CRUNCH,
  'cable-crunch': {
    equipment: [{ type: 'cable', pulley: [62, 168], attachment: 'rope' }],
    base: {
      ...createKneel(14),
      arms: { onTorso: [12, 68, 12], space: 'torso', jointDirection: [1, -0.6] },
    },
    start: { torsoPitch: 22 },
    end: { torsoPitch: 46, spineFlexion: 62, neckFlexion: 10 },
  },
};
