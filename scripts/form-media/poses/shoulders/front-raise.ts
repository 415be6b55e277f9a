import { compose, type Illustration, type PoseSet } from '../../illustration';
import { BAND_UNDER_FEET } from '../../presets/bands';
import { createInclineBench } from '../../presets/benches';
import { DUMBBELLS, LIGHT_BARBELL } from '../../presets/implements';
import { STANDING } from '../../presets/standing';

function createFrontRaise(halfWidth: number, endAngle: number): Illustration {
  return compose(STANDING, {
    view: { yaw: 34, pitch: 8 },
    rules: ['straightArms'],
    base: { arms: { grip: 'pronated', protraction: 1 } },
    start: { arms: { reach: { angle: 17, halfWidth } } },
    end: { arms: { reach: { angle: endAngle, halfWidth } } },
  });
}

export const POSES: PoseSet = {
  'dumbbell-front-raise': compose(createFrontRaise(20, 90), DUMBBELLS, { framing: 'upperBody' }),
  'barbell-front-raise': compose(createFrontRaise(23, 106), LIGHT_BARBELL, {
    view: 'side',
    framing: 'upperBody',
  }),
  'plate-front-raise': compose(createFrontRaise(19, 106), {
    view: 'front-quarter',
    framing: 'upperBody',
    equipment: [{ type: 'plate', radius: 19 }],
    base: { arms: { grip: 'neutral' } },
  }),
  'cable-front-raise': compose(createFrontRaise(15, 90), {
    view: { yaw: 26, pitch: 8 },
    equipment: [{ type: 'cable', pulley: [-52, 12], attachment: 'bar' }],
    base: { position: [-4, 93.6], legs: { target: [0, 0, 19] } },
    start: { arms: { reach: { angle: 22, halfWidth: 15 } } },
  }),
  'incline-front-raise': compose(createFrontRaise(22, 100), createInclineBench(58), DUMBBELLS, {
    view: { yaw: 24, pitch: 6 },
    start: { arms: { reach: { angle: 0, halfWidth: 32 } } },
  }),
  'band-front-raise': compose(createFrontRaise(21, 98), { equipment: [BAND_UNDER_FEET] }),
};
