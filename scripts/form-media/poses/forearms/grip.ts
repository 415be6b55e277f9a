import type { Equipment } from '../../equipment/build-equipment';
import { compose, type PoseSet } from '../../illustration';
import { HANDS_ON_HIPS } from '../../presets/arms';
import { HANGING, PULL_UP_BAR_HEIGHT } from '../../presets/calisthenics';
import { LOCKOUT } from '../../presets/hinges';
import { BARBELL, DUMBBELLS, TRAP_BAR } from '../../presets/implements';
import { locateFromHand } from '../../presets/locations';
import { CARRY, createStance, STANDING } from '../../presets/standing';
import type { FrameName } from '../../rig/pose';

/** Creates a torsion-spring gripper in the right hand, with its handle ends `spread` cm apart. */
function createGripper(onlyIn: FrameName, spread: number): Equipment[] {
  const spring = locateFromHand(0, 11, 2);
  return [
    { type: 'roller', at: spring, radius: 3.6, width: 3, side: 'right', onlyIn },
    {
      type: 'beam',
      points: [locateFromHand(-spread / 2, -9, 3), spring, locateFromHand(spread / 2, -9, 3)],
      width: 2.8,
      tone: 'light',
      side: 'right',
      onlyIn,
    },
  ];
}

const TOWEL_GRIP_HEIGHT = PULL_UP_BAR_HEIGHT - 24;

const TOWEL_PULL_UP = compose(HANGING, {
  view: { yaw: -76, pitch: 4 },
  supports: [{ type: 'pullUpBar', at: [0, PULL_UP_BAR_HEIGHT] }],
  equipment: [-2, 2].map((z) => ({
    type: 'beam',
    points: [[0, PULL_UP_BAR_HEIGHT + 1, 33 + z], 'hand', locateFromHand(0, -14, z)],
    width: 4.6,
    tone: 'light',
    side: 'both',
  })),
  base: {
    arms: { target: [0, TOWEL_GRIP_HEIGHT, 33], grip: 'neutral' },
    legs: { angles: [8, -70] },
  },
  start: { position: [-4, TOWEL_GRIP_HEIGHT - 65] },
  end: {
    position: [-17, TOWEL_GRIP_HEIGHT - 11],
    torsoPitch: -10,
    arms: { shrug: -1, jointDirection: [0, -1, 0.5] },
  },
});

export const POSES: PoseSet = {
  'plate-pinch': compose(STANDING, {
    view: { yaw: 40, pitch: 8 },
    highlightedSide: 'right',
    equipment: [-2.9, 2.9].map((z) => ({
      type: 'plate',
      at: locateFromHand(0, -20, z),
      axis: [0, 0, 1],
      radius: 19,
      side: 'right',
    })),
    start: {
      position: [-34, 64],
      torsoPitch: 42,
      neckFlexion: -10,
      rightArm: { target: [0, 39, 33] },
      leftArm: { angles: [[10, 10]] },
    },
    end: { rightArm: { reach: { angle: 0, halfWidth: 33 } } },
  }),
  'dead-hang': compose(HANGING, {
    view: { yaw: 60, pitch: 4 },
    equipment: [{ type: 'box', fromX: -56, toX: -22, height: 30, width: 44 }],
    base: { arms: { target: [0, PULL_UP_BAR_HEIGHT + 12, 23] } },
    start: {
      anchor: 'hip',
      position: [-34, 124],
      torsoPitch: 10,
      legs: { target: [-36, 30, 11], plantarFlexion: undefined },
    },
    end: {
      position: [0, PULL_UP_BAR_HEIGHT - 56.5],
      arms: { shrug: 5 },
      legs: { angles: [14, -22], plantarFlexion: 20 },
    },
  }),
  'barbell-static-hold': compose(STANDING, BARBELL, {
    view: { yaw: 62, pitch: 8 },
    supports: [{ type: 'rack', x: 14, hookHeight: 70 }],
    base: { arms: { grip: 'pronated' } },
    start: {
      ...createStance({ hipX: -18, kneeFlexion: 48, torsoPitch: 22 }),
      arms: { target: [8, 70, 26] },
    },
    end: LOCKOUT,
  }),
  'hand-gripper': compose(STANDING, {
    view: { yaw: 0 },
    framing: 'closeUp',
    highlightedSide: 'right',
    equipment: [...createGripper('start', 16), ...createGripper('end', 3)],
    start: { rightArm: { angles: [[10, 6], 86], hand: 'open' } },
    end: { rightArm: { angles: [[12, 6], 99] } },
    base: { leftArm: HANDS_ON_HIPS },
  }),
  'towel-pull-up': compose(TOWEL_PULL_UP, { framing: 'upperBody' }),
  'farmers-walk': compose(CARRY, DUMBBELLS, {
    base: { arms: { reach: { angle: 0, halfWidth: 30 } } },
  }),
  'trap-bar-carry': compose(CARRY, TRAP_BAR),
};
