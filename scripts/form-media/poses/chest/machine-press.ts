import type { Equipment } from '../../equipment/build-equipment';
import { compose, type Illustration, type PoseSet } from '../../illustration';
import { createInclineBench, SEATED_WITH_BACKREST, SUPINE_ON_BENCH } from '../../presets/benches';
import { locateFromHand } from '../../presets/locations';
import { createBar, createBeam, mirrorItem } from '../../presets/parts';

const LEVER_Z = 39;
const PLATE_PEG = locateFromHand(0, -32);

/** Returns two levers with handles, whose pivots join a weight stack at `stackX`. */
function createPressLevers(pivotX: number, pivotY: number, stackX: number): Equipment[] {
  const pivot = [pivotX, pivotY, LEVER_Z] as const;
  return [
    { type: 'handles' },
    { type: 'lever', pivot, to: 'hand', side: 'both' },
    mirrorItem(createBeam([stackX + 14, pivotY], [pivotX, pivotY], pivot)),
    { type: 'weightStack', x: stackX, height: Math.max(pivotY, 125) },
  ];
}

const LEVER_PRESS: Illustration = { base: { arms: { grip: 'pronated', distalAngle: 95 } } };

export const POSES: PoseSet = {
  'machine-chest-press': compose(SEATED_WITH_BACKREST, {
    view: { yaw: 60, pitch: 14 },
    thumbnail: 'start',
    equipment: createPressLevers(38, 172, -62),
    base: { arms: { grip: 'pronated', distalAngle: 95 } },
    start: { arms: { target: [14, 96, 29] } },
    end: { arms: { target: [54.5, 95, 29] } },
  }),
  'incline-machine-chest-press': compose(createInclineBench(60), LEVER_PRESS, {
    view: { yaw: 10, pitch: 4 },
    equipment: createPressLevers(-34, 164, -84),
    base: { arms: { distalAngle: 140 } },
    start: { arms: { target: [-3, 103, 31] } },
    end: { arms: { target: [25, 132, 31] } },
  }),
  'decline-machine-chest-press': compose(createInclineBench(76), LEVER_PRESS, {
    view: { yaw: 18, pitch: 6 },
    equipment: createPressLevers(40, 160, -66),
    base: { arms: { distalAngle: 84 } },
    start: { arms: { target: [10, 84, 30] } },
    end: { arms: { target: [45.5, 79, 30] } },
  }),
  'iso-lateral-chest-press': compose(SEATED_WITH_BACKREST, LEVER_PRESS, {
    view: { yaw: 60, pitch: 8 },
    thumbnail: 'start',
    equipment: [
      { type: 'handles' },
      { type: 'lever', pivot: [32, 172, 46], to: 'hand', side: 'both' },
      mirrorItem(createBeam([32, 172], [32, 172, 46], [-40, 172, 46], [-40, 172])),
      { type: 'post', top: [-40, 172, 46], side: 'both' },
      mirrorItem(
        createBar({ landmark: 'hand', z: 46 }, { ...PLATE_PEG, z: 46 }, { ...PLATE_PEG, z: 72 }),
      ),
      { type: 'plate', at: { ...PLATE_PEG, z: 58 }, axis: [0, 0, 1], radius: 19, side: 'both' },
    ],
    start: { arms: { target: [14, 96, 31] } },
    end: { arms: { target: [54.5, 97, 27] } },
  }),
  'lying-machine-chest-press': compose(SUPINE_ON_BENCH, LEVER_PRESS, {
    view: { yaw: 14, pitch: 10 },
    equipment: createPressLevers(-98, 95, -126),
    base: { arms: { distalAngle: 180 } },
    start: { arms: { target: [-37, 76, 33] } },
    end: { arms: { target: [-38, 115, 33] } },
  }),
};
