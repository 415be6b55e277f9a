import type { Equipment } from '../../equipment/build-equipment';
import { createUnitCircle } from '../../geometry/mesh';
import { add, rotateToward, X_AXIS, Y_AXIS, Z_AXIS, type Vector } from '../../geometry/vector';
import { compose, type Illustration, type PoseSet } from '../../illustration';
import { alternateLegs } from '../../presets/legs';
import { locateFromHand } from '../../presets/locations';
import { createStrap, mirrorItem } from '../../presets/parts';
import type { FrameName } from '../../rig/pose';

const TIRE_RADIUS = 56;
const TIRE_WIDTH = 30;
const TREAD_COUNT = 24;

/** Creates a tire that is tilted by `tilt` degrees about its far bottom edge at `pivotX`. */
function createTire(onlyIn: FrameName, pivotX: number, tilt: number): Equipment[] {
  const radial = rotateToward(X_AXIS, Y_AXIS, 180 - tilt);
  const axis = rotateToward(X_AXIS, Y_AXIS, 90 - tilt);
  const center = add(add([pivotX, 1, 0], radial, TIRE_RADIUS), axis, TIRE_WIDTH / 2);
  const createRing = (radius: number): Vector[] =>
    createUnitCircle(TREAD_COUNT).map(([cosine, sine]) =>
      add(add(center, radial, cosine * radius), Z_AXIS, sine * radius),
    );
  const treads = createRing(TIRE_RADIUS - 2).map((point): Equipment => ({
    type: 'beam',
    points: [add(point, axis, -9), add(point, axis, 9)],
    width: 7,
    tone: 'light',
    onlyIn,
  }));
  const beads = [-11, 11].map((offset): Equipment => ({
    type: 'beam',
    points: createRing(TIRE_RADIUS - TIRE_WIDTH + 4).map((point) => add(point, axis, offset)),
    width: 5,
    tone: 'shadow',
    onlyIn,
  }));
  return [
    { type: 'beam', points: createRing(TIRE_RADIUS - TIRE_WIDTH / 2), width: TIRE_WIDTH, onlyIn },
    ...beads,
    ...treads,
  ];
}

const TIRE_FLIP: Illustration = {
  view: { yaw: -22, pitch: 22 },
  equipment: [...createTire('start', 136, 0), ...createTire('end', 136, 66)],
  base: { arms: { hand: 'open' } },
  start: {
    position: [-32, 46],
    torsoPitch: 66,
    neckFlexion: -32,
    arms: { target: [28, 8, 22], grip: 'supinated' },
    legs: { target: [-26, 0, 28], heelRaise: 24, toeOut: 16, jointDirection: [1, 0, 0.6] },
  },
  end: {
    position: [16, 81],
    torsoPitch: 40,
    neckFlexion: -22,
    arms: { target: [97, 87, 20], hand: 'flat', fingerDirection: [0, 1] },
    leftLeg: { target: [40, 0] },
    rightLeg: { target: [-30, 0], heelRaise: 36 },
  },
};

const STONE_CENTER = locateFromHand(-2, 4);

export const POSES: PoseSet = {
  'sled-push': compose(
    alternateLegs({ target: [-8, 0], heelRaise: 22 }, { target: [-64, 0], heelRaise: 46 }),
    {
      view: { yaw: 14, pitch: 6 },
      equipment: [{ type: 'sled', x: 92 }],
      base: {
        position: [-2, 74],
        torsoPitch: 58,
        neckFlexion: -20,
        arms: { target: [92, 92, 22] },
      },
    },
  ),
  'backward-sled-drag': compose(
    alternateLegs({ target: [-8, 0], heelRaise: 20 }, { target: [42, 0] }),
    {
      view: { yaw: 18, pitch: 6 },
      equipment: [{ type: 'sled', x: 104 }, mirrorItem(createStrap('hand', [104, 44, 22]))],
      base: {
        position: [-16, 77],
        torsoPitch: -14,
        neckFlexion: 12,
        arms: { reach: { angle: 60, halfWidth: 20 }, protraction: 3 },
      },
    },
  ),
  'atlas-stone-lift': {
    view: { yaw: -20, pitch: 6 },
    equipment: [{ type: 'beam', points: [STONE_CENTER, STONE_CENTER], width: 44, tone: 'light' }],
    base: {
      arms: { hand: 'open', protraction: 4 },
      legs: { target: [0, 0, 32], toeOut: 22, jointDirection: [1, 0.2, 0.7] },
    },
    start: {
      position: [-32, 70],
      torsoPitch: 68,
      spineFlexion: 20,
      neckFlexion: -20,
      arms: { target: [16, 18, 22] },
    },
    end: {
      position: [-4, 91],
      torsoPitch: -12,
      spineFlexion: -4,
      arms: { onTorso: [36, 28, 22], jointDirection: [0, -1, 0.8] },
    },
  },
  'tire-flip': TIRE_FLIP,
};
