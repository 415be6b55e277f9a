import { compose, type PoseSet } from '../../illustration';
import { HANDS_AT_CHEST } from '../../presets/arms';
import { SUPINE_ON_FLOOR } from '../../presets/floor';
import { STANDING } from '../../presets/standing';

export const POSES: PoseSet = {
  'cable-hip-flexion': compose(STANDING, HANDS_AT_CHEST, {
    highlightedSide: 'right',
    equipment: [{ type: 'cable', pulley: [-66, 12, 10], attachment: 'ankleCuff', side: 'right' }],
    start: { rightLeg: { target: [-26, 0], heelRaise: 28 } },
    end: { rightLeg: { angles: [100, -4] } },
  }),
  'psoas-march': compose(SUPINE_ON_FLOOR, {
    view: { yaw: 12, pitch: 12 },
    equipment: [
      {
        type: 'band',
        points: [
          { landmark: 'sole', side: 'right', offset: [-7, 1, 6] },
          { landmark: 'sole', side: 'right', offset: [1, 1, 6] },
          { landmark: 'sole', side: 'right', offset: [1, 1, -5] },
          { landmark: 'sole', side: 'left', offset: [1, 1, -6] },
          { landmark: 'sole', side: 'left', offset: [-8, 1, -6] },
          { landmark: 'sole', side: 'left', offset: [-8, 1, 6] },
          { landmark: 'sole', side: 'right', offset: [-7, 1, 6] },
        ],
      },
    ],
    base: {
      legs: {
        angles: [
          [178, 4],
          [92, 4],
        ],
        plantarFlexion: 0,
      },
    },
    end: { rightLeg: { angles: [[102, 3]] } },
  }),
};
