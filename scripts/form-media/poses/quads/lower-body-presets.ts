import type { Equipment } from '../../equipment/build-equipment';
import type { Location } from '../../equipment/locations';
import { compose, type Illustration } from '../../illustration';
import { HANDS_ON_HIPS } from '../../presets/arms';
import { DUMBBELLS, GOBLET_DUMBBELL, SMITH_BAR } from '../../presets/implements';

export const BODYWEIGHT: Illustration = { base: { arms: HANDS_ON_HIPS } };

export const HANDS_AT_CHEST: Illustration = { base: GOBLET_DUMBBELL.base };

export const DUMBBELLS_AT_SIDES: Illustration = compose(DUMBBELLS, {
  base: { arms: { reach: { angle: 0, halfWidth: 28 } } },
});

/** Returns the far side of a power rack, with a safety pin at `pinHeight`. */
export function createPowerRack(pinHeight: number): Equipment[] {
  const z = -48;
  return [
    { type: 'post', top: [-52, 186, z] },
    { type: 'post', top: [40, 186, z] },
    {
      type: 'beam',
      points: [
        [-52, 186, z],
        [40, 186, z],
      ],
    },
    {
      type: 'beam',
      points: [
        [-58, pinHeight, z + 3],
        [46, pinHeight, z + 3],
      ],
      width: 4,
      tone: 'light',
    },
  ];
}

/** Returns a Smith bar in a frame whose top is `topOffset` cm above the start frame's hands. */
export function createSmithMachine(topOffset = 30): Illustration {
  const corners = [-44, 44].map((x): Location => ({
    landmark: 'hand',
    frame: 'start',
    offset: [x, topOffset],
    z: -49,
  }));
  return compose(SMITH_BAR, {
    equipment: [
      { type: 'smithBar' },
      { type: 'beam', points: corners },
      ...corners.map((top): Equipment => ({ type: 'post', top })),
    ],
  });
}

/** Returns a loop band around both legs, `distance` cm along `segment`. */
export function createLoopBand(segment: 'thigh' | 'shin', distance: number): Equipment {
  const faces = ['front', 'outer', 'back'] as const;
  const right = faces.map(
    (face) => ({ segment, face, distance, gap: 1.8, side: 'right' }) as const,
  );
  const left = right.map((point) => ({ ...point, side: 'left' }) as const).reverse();
  return { type: 'band', points: [...right, ...left, ...right.slice(0, 1)] };
}

/** Attaches the equipment of `machine` to the right leg, and keeps the left in its start pose. */
export function isolateRightLeg(machine: Illustration): Illustration {
  return compose(machine, {
    highlightedSide: 'right',
    equipment: machine.equipment?.map((item) => ({
      ...(item.type === 'roller' ? { ...item, width: 20 } : item),
      side: 'right',
    })),
    base: { leftLeg: machine.start?.legs },
  });
}
