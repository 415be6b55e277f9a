import type { Equipment } from '../../equipment/build-equipment';
import type { Location } from '../../equipment/locations';
import { compose, type Illustration, type PoseSet } from '../../illustration';
import { poseArms } from '../../presets/arms';
import { SEATED_WITH_BACKREST } from '../../presets/benches';
import { locateFromHand } from '../../presets/locations';
import { createBar, createBeam, mirrorItem } from '../../presets/parts';

const FRAME_HEIGHT = 160;
const PIVOT = [-8, FRAME_HEIGHT - 4, 19] as const;
const FOREARM_PAD = { segment: 'forearm', face: 'inner', distance: 13 } as const;

/** Returns a seated machine whose arms run from overhead pivots along `armPath` to `contact`. */
function createFlyMachine(armPath: Location[], contact: Equipment): Illustration {
  return compose(SEATED_WITH_BACKREST, {
    view: { yaw: 68, pitch: 8 },
    thumbnail: 'start',
    equipment: [
      contact,
      mirrorItem(createBar(PIVOT, ...armPath)),
      { type: 'roller', at: PIVOT, axis: [0, 1], radius: 7, width: 6, side: 'both' },
      mirrorItem(createBeam([-56, FRAME_HEIGHT], [PIVOT[0], FRAME_HEIGHT, PIVOT[2]])),
      { type: 'weightStack', x: -56, height: FRAME_HEIGHT },
    ],
  });
}

/** A fly at chest height for an upright torso. */
export const UPRIGHT_FLY: Illustration = {
  thumbnail: 'start',
  base: { arms: { thumbDirection: [0, 1, 0] } },
  start: poseArms([10, 78], [80, 60]),
  end: poseArms([72, 0], [82, -25]),
};

export const POSES: PoseSet = {
  'pec-deck': compose(
    createFlyMachine(
      [
        { ...FOREARM_PAD, gap: 4, offset: [0, 38] },
        { ...FOREARM_PAD, gap: 4 },
      ],
      { type: 'bodyPad', at: FOREARM_PAD, length: 24, width: 12, side: 'both' },
    ),
    { view: { yaw: 42, pitch: 8 }, start: poseArms([30, 76], 180), end: poseArms([76, -12], 176) },
  ),
  'machine-chest-fly': compose(
    createFlyMachine([locateFromHand(0, 60), 'hand'], {
      type: 'handles',
      length: 22,
    }),
    UPRIGHT_FLY,
  ),
};
