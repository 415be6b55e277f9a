import type { Equipment } from '../../equipment/build-equipment';
import type { Location } from '../../equipment/locations';
import { compose, reverseFrames, type Illustration, type PoseSet } from '../../illustration';
import { NEUTRAL_GRIP, poseArms } from '../../presets/arms';
import { createInclineBench, SUPINE_ON_DECLINE, SUPINE_ON_INCLINE } from '../../presets/benches';
import { SUPINE_ON_FLOOR } from '../../presets/floor';
import { BARBELL } from '../../presets/implements';
import { createBar, mirrorItem } from '../../presets/parts';
import {
  createPress,
  createRackedBarbell,
  createSmithLockout,
  FLAT_PRESS,
} from '../../presets/presses';

/** Looks from behind the head of a supine figure, which shows the grip and the elbow flare. */
const GRIP_VIEW: Illustration = { view: { yaw: -58, pitch: 30 } };

function createSafetyPin(height: number, z: number, postHeight = height): Equipment[] {
  return [
    { type: 'post', top: [-78, postHeight, z] },
    { type: 'post', top: [-6, postHeight, z] },
    createBar([-85, height, z], [1, height, z]),
  ];
}

function createSwissBar(): Equipment[] {
  const getPoint = (x: number, z: number): Location => ({ landmark: 'hand', offset: [x, 0], z });
  const rightHalf: Equipment[] = [
    createBar(getPoint(-10, 0), getPoint(-10, 46), getPoint(10, 46), getPoint(10, 0)),
    ...[11, 24, 35].map((z) => createBar(getPoint(-10, z), getPoint(10, z))),
    createBar(getPoint(0, 46), getPoint(0, 80)),
    { type: 'plate', at: getPoint(0, 66), axis: [0, 0, 1] },
  ];
  return rightHalf.map(mirrorItem);
}

export const FLOOR_PRESS = compose(FLAT_PRESS, SUPINE_ON_FLOOR, {
  supports: [],
  end: poseArms([77, 37], 180),
});

const INCLINE_BAR_PRESS = compose(createPress(15.5, 46, 38), SUPINE_ON_INCLINE);
const DECLINE_PRESS = compose(createPress(16, 33, 38), SUPINE_ON_DECLINE);
const RACKED_BARBELL = createRackedBarbell(102);

/** A wide grip slants the arms at lockout, so `verticalForearm` does not apply. */
const WIDE_GRIP: Illustration = { view: { yaw: -70, pitch: 30 }, rules: [] };

export const POSES: PoseSet = {
  'barbell-bench-press': compose(FLAT_PRESS, {
    equipment: [{ type: 'barbell' }, { type: 'rack', x: -80, hookHeight: 102 }],
  }),
  'incline-barbell-bench-press': compose(INCLINE_BAR_PRESS, createRackedBarbell(128)),
  'decline-barbell-bench-press': compose(DECLINE_PRESS, RACKED_BARBELL),
  'wide-grip-bench-press': compose(createPress(17, 39, 51), BARBELL, WIDE_GRIP),
  'reverse-grip-bench-press': compose(createPress(15, 25, 30), BARBELL, GRIP_VIEW, {
    base: { arms: { grip: 'supinated' } },
  }),
  'paused-bench-press': compose(reverseFrames(createPress(16, 35, 38)), RACKED_BARBELL, {
    thumbnail: 'end',
    base: { torsoPitch: -73, spineFlexion: -32, neckFlexion: 2, legs: { target: [26, 0, 28] } },
  }),
  'spoto-press': compose(createPress(23, 36, 38), RACKED_BARBELL),
  'larsen-press': compose(FLAT_PRESS, RACKED_BARBELL, { base: { legs: { angles: [89] } } }),
  'feet-up-bench-press': compose(FLAT_PRESS, RACKED_BARBELL, {
    base: { legs: { angles: [174, 86] } },
  }),
  'pin-bench-press': compose(reverseFrames(createPress(24, 37, 38)), {
    thumbnail: 'end',
    equipment: [{ type: 'barbell' }, ...createSafetyPin(75.6, -45, 140)],
  }),
  'barbell-floor-press': compose(FLOOR_PRESS, createRackedBarbell(60)),
  'guillotine-press': compose(createPress(15, 53, 48), WIDE_GRIP, {
    equipment: [
      { type: 'barbell', plateRadius: 16 },
      ...[55, -55].flatMap((z) => createSafetyPin(66, z)),
    ],
  }),
  'swiss-bar-bench-press': compose(createPress(18, 29, 24), NEUTRAL_GRIP, GRIP_VIEW, {
    equipment: createSwissBar(),
  }),
  'smith-machine-bench-press': compose(FLAT_PRESS, createSmithLockout(166), {
    view: { yaw: -52, pitch: 20 },
  }),
  'smith-machine-incline-bench-press': compose(
    INCLINE_BAR_PRESS,
    createInclineBench(30),
    createSmithLockout(169),
  ),
  'smith-machine-decline-bench-press': compose(DECLINE_PRESS, createSmithLockout(170), {
    view: { yaw: -48, pitch: 14 },
  }),
};
