import { compose, type PoseSet } from '../../illustration';
import { DUMBBELLS_AT_SIDES } from '../../presets/implements';
import { LUNGE_BOTTOM } from '../../presets/squats';
import { STANDING } from '../../presets/standing';

export const POSES: PoseSet = {
  'curtsy-lunge': compose(STANDING, DUMBBELLS_AT_SIDES, {
    view: { yaw: -70, pitch: 10 },
    end: {
      position: [-30, 60, 14],
      torsoPitch: 22,
      neckFlexion: -12,
      rightLeg: { jointDirection: [1, 0.3, 0] },
      leftLeg: { target: [-62, 0, 54], heelRaise: 62, jointDirection: [1, -0.8, 0] },
    },
  }),
  'deficit-reverse-lunge': compose(
    DUMBBELLS_AT_SIDES,
    { end: LUNGE_BOTTOM },
    {
      supports: [{ type: 'box', fromX: -20, toX: 22, height: 12 }],
      start: { position: [-4, 106.1], torsoPitch: 4, legs: { target: [0, 12] } },
      end: { position: [-39, 54], torsoPitch: 24, neckFlexion: -12, rightLeg: { target: [0, 12] } },
    },
  ),
};
