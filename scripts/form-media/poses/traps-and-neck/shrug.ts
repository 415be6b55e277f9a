import { compose, type PoseSet } from '../../illustration';
import { REAR_PLATFORM_VIEW, TRIPLE_EXTENSION } from '../../presets/hinges';
import {
  BARBELL,
  DUMBBELLS,
  LIGHT_BARBELL,
  SMITH_MACHINE,
  TRAP_BAR,
} from '../../presets/implements';
import { locateFromHand } from '../../presets/locations';
import { createBar, createBeam, mirrorItem } from '../../presets/parts';
import { createStance, STANDING } from '../../presets/standing';

const SHRUG = compose(STANDING, {
  view: 'back',
  rules: ['straightArms'],
  base: { arms: { reach: { angle: 0, halfWidth: 30 } } },
  start: { arms: { shrug: -2 } },
  end: { arms: { shrug: 7 } },
});

const BAR_SHRUG = compose(SHRUG, BARBELL, {
  view: REAR_PLATFORM_VIEW,
  base: { arms: { reach: { angle: 12.5, halfWidth: 26 }, grip: 'pronated' } },
});

const LEVER_PEG = { landmark: 'hand', offset: [24, -12], z: 52 } as const;

export const POSES: PoseSet = {
  'dumbbell-shrug': compose(SHRUG, DUMBBELLS, { framing: 'upperBody' }),
  'barbell-shrug': compose(BAR_SHRUG, { framing: 'upperBody' }),
  'behind-the-back-barbell-shrug': compose(BAR_SHRUG, {
    base: { arms: { reach: { angle: -13, halfWidth: 27 } } },
  }),
  'trap-bar-shrug': compose(SHRUG, TRAP_BAR, { view: { yaw: -68, pitch: 18 } }),
  'smith-machine-shrug': compose(BAR_SHRUG, SMITH_MACHINE, { view: { yaw: -76, pitch: 6 } }),
  'machine-shrug': compose(SHRUG, {
    view: { yaw: -64, pitch: 12 },
    supports: [
      { type: 'post', top: [-52, 62, 42], side: 'both' },
      mirrorItem(createBeam([-52, 2.5, 0], [-52, 2.5, 42], [14, 2.5, 42], [14, 58, 42])),
    ],
    equipment: [
      { type: 'handles' },
      { type: 'lever', pivot: [-52, 62, 42], to: { ...LEVER_PEG, z: 66 }, side: 'both' },
      mirrorItem(createBar(locateFromHand(8, 0), { landmark: 'hand', offset: [8, -13], z: 42 })),
      { type: 'plate', at: LEVER_PEG, axis: [0, 0, 1], radius: 20, side: 'both' },
    ],
  }),
  'cable-shrug': compose(BAR_SHRUG, {
    view: 'back-quarter',
    equipment: [{ type: 'cable', pulley: [52, 12], attachment: 'bar' }],
    base: { arms: { reach: { angle: 18, halfWidth: 25 } } },
  }),
  'overhead-shrug': compose(BAR_SHRUG, LIGHT_BARBELL, {
    view: 'back',
    framing: 'upperBody',
    base: { arms: { reach: { angle: 181, halfWidth: 44 } } },
  }),
  'power-shrug': compose(
    BAR_SHRUG,
    { end: TRIPLE_EXTENSION },
    {
      start: {
        ...createStance({ hipX: -21, kneeFlexion: 46, torsoPitch: 24 }),
        arms: { reach: { angle: 7, halfWidth: 26 } },
      },
      end: { arms: { reach: { angle: 17, halfWidth: 26 } } },
    },
  ),
};
