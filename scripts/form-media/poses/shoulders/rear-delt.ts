import { compose, type Illustration, type PoseSet } from '../../illustration';
import { DUMBBELLS } from '../../presets/implements';
import { HINGED, SPLIT_STANCE } from '../../presets/positions';

export const REVERSE_FLY: Illustration = {
  view: { yaw: 62, pitch: 24 },
  base: { arms: { thumbDirection: [1, 0, 0] } },
  start: {
    arms: {
      angles: [
        [0, 4],
        [0, -10],
      ],
      protraction: 2,
    },
  },
  end: {
    arms: {
      angles: [
        [0, 90],
        [10, 72],
      ],
      protraction: -2,
    },
  },
};

export const POSES: PoseSet = {
  'reverse-fly': compose(HINGED, REVERSE_FLY, DUMBBELLS),
  'face-pull': compose(SPLIT_STANCE, {
    view: { yaw: -32, pitch: 8 },
    equipment: [{ type: 'cable', pulley: [108, 172], attachment: 'rope' }],
    base: { torsoPitch: -4 },
    start: { arms: { reach: { angle: 106, halfWidth: 9 }, protraction: 2 } },
    end: { arms: { onTorso: [10, 70, 27], jointDirection: [-0.4, 0, 1], protraction: -2 } },
  }),
};
