import { compose, type Illustration, type PoseSet } from '../../illustration';
import { DUMBBELLS } from '../../presets/implements';
import { SEATED_WITH_BACKREST, SUPINE_ON_BENCH, SUPINE_ON_INCLINE } from '../../presets/positions';

export const FLAT_PRESS: Illustration = compose(SUPINE_ON_BENCH, {
  thumbnail: 'start',
  rules: ['verticalForearm'],
  base: { arms: { grip: 'pronated', distalAngle: 180 } },
  start: { arms: { reach: { angle: 179, halfWidth: 38 } } },
  end: { arms: { target: [-35, 72, 38] } },
});

export const INCLINE_PRESS: Illustration = compose(SUPINE_ON_INCLINE, {
  rules: ['verticalForearm'],
  base: { arms: { grip: 'pronated', distalAngle: 180 } },
  start: { arms: { target: [-28, 97, 40] } },
  end: { arms: { reach: { angle: 178, halfWidth: 24 } } },
});

const LEVER_PIVOT = [38, 172, 36] as const;

export const POSES: PoseSet = {
  'barbell-bench-press': compose(FLAT_PRESS, {
    equipment: [{ type: 'barbell' }, { type: 'rack', x: -80, hookHeight: 102 }],
  }),
  'dumbbell-bench-press': compose(FLAT_PRESS, DUMBBELLS, {
    view: { yaw: -34, pitch: 24 },
    start: { arms: { reach: { angle: 179, halfWidth: 22 } } },
    end: { arms: { target: [-36, 77, 42] } },
  }),
  'incline-dumbbell-press': compose(INCLINE_PRESS, DUMBBELLS, { view: { yaw: 64, pitch: 12 } }),
  'machine-chest-press': compose(SEATED_WITH_BACKREST, {
    view: { yaw: 36, pitch: 8 },
    thumbnail: 'start',
    equipment: [
      { type: 'handles' },
      { type: 'lever', pivot: LEVER_PIVOT, to: 'hand', side: 'both' },
      { type: 'beam', points: [[-62, 172], [38, 172], LEVER_PIVOT], side: 'both' },
      { type: 'weightStack', x: -62, height: 172 },
    ],
    base: { arms: { grip: 'pronated', distalAngle: 95 } },
    start: { arms: { target: [14, 96, 29] } },
    end: { arms: { target: [54.5, 95, 29] } },
  }),
};
