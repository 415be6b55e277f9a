import { resolvePoint, type BuildContext } from './locations';
import { BEAM_WIDTH, createBeams, createBox, createRod, getSpan, type Solid } from './solids';
import { createBasis } from '../geometry/basis';
import { add, setHeight, Y_AXIS, type Vector } from '../geometry/vector';

export const CABLE_RADIUS = 0.6;
export const TOWER_WIDTH = 32;
const PLATE_PITCH = 5.4;
const PLATE_COUNT = 8;
const RESTING_PLATE_COUNT = 4;

export interface WeightStack {
  type: 'weightStack';
  x: number;
  z?: number;
  height?: number;
  /** The frame in which the plates are raised. Defaults to 'end'. */
  raisedIn?: 'start' | 'end';
}

/** Creates a tower under `top` that faces the camera, with its upper plates raised by `lift` cm. */
export function createTower(top: Vector, lift: number, context: BuildContext): Solid[] {
  const widthAxis = context.viewBasis.forward;
  const foot = setHeight(top, BEAM_WIDTH / 2);
  const [leftFoot, rightFoot] = getSpan(foot, widthAxis, TOWER_WIDTH);
  const getPlateCenter = (index: number): Vector =>
    add(foot, Y_AXIS, 6 + index * PLATE_PITCH + (index < RESTING_PLATE_COUNT ? 0 : lift));
  const plates = Array.from({ length: PLATE_COUNT }, (_, index): Solid => {
    const tone = index < RESTING_PLATE_COUNT ? 'dark' : 'light';
    const plate = createBox(
      createBasis(getPlateCenter(index), Y_AXIS, widthAxis),
      [21, 4, 2],
      tone,
    );
    return { ...plate, faceTones: plate.faceTones.map(() => [tone]) };
  });
  return [
    ...createBeams(leftFoot, ...getSpan(top, widthAxis, TOWER_WIDTH), rightFoot),
    ...createBeams(...getSpan(foot, widthAxis, TOWER_WIDTH + 10)),
    ...plates,
    createRod(getPlateCenter(PLATE_COUNT - 1), top, CABLE_RADIUS),
  ];
}

export function buildWeightStack(
  { x, z, height = 140, raisedIn = 'end' }: WeightStack,
  context: BuildContext,
): Solid[] {
  return createTower(
    resolvePoint([x, height, z], context),
    context.frame === raisedIn ? 28 : 2,
    context,
  );
}
