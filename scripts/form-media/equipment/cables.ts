import { buildAttachment, type AttachmentType } from './attachments';
import { createWheel } from './discs';
import { resolveLocation, resolvePoint, type BuildContext, type Location } from './locations';
import { createBeams, createRod, type Solid } from './solids';
import { CABLE_RADIUS, createTower, TOWER_WIDTH } from './weight-stack';
import {
  add,
  clamp,
  dot,
  getDirection,
  getDistance,
  setHeight,
  subtract,
  type Point,
  type Vector,
} from '../geometry/vector';
import { FRAME_NAMES } from '../rig/pose';

const MIN_TOWER_HEIGHT = 150;
const PULLEY_TO_TOWER_CM = 25;

export interface Cable {
  type: 'cable';
  pulley: Point;
  /** Defaults to 'handle'. */
  attachment?: AttachmentType;
  /** Defaults to 'ankle' for an ankle cuff and to 'hand' otherwise. */
  to?: Location;
  /** Top centre of the tower. Defaults to beside the pulley, away from the figure. */
  towerTop?: Point;
}

function getDefaultTowerTop(pulley: Vector, { viewBasis, skeletons }: BuildContext): Vector {
  const sign = dot(subtract(pulley, skeletons.start.pelvis.origin), viewBasis.forward) < 0 ? -1 : 1;
  return setHeight(
    add(pulley, viewBasis.forward, sign * PULLEY_TO_TOWER_CM),
    Math.max(MIN_TOWER_HEIGHT, pulley[1] + 6),
  );
}

/** Creates the beam from the pulley to the nearer upright of the tower. */
function createBoom(pulley: Vector, towerTop: Vector, { viewBasis }: BuildContext): Solid[] {
  const sign = dot(subtract(pulley, towerTop), viewBasis.forward) < 0 ? -1 : 1;
  const upright = add(towerTop, viewBasis.forward, (sign * TOWER_WIDTH) / 2);
  const isOverhead = pulley[1] > towerTop[1] - 15;
  const mount = add(pulley, viewBasis.lateral, -4);
  return isOverhead
    ? createBeams(mount, setHeight(mount, towerTop[1]), upright)
    : createBeams(mount, setHeight(upright, pulley[1]));
}

export function buildCable(item: Cable, context: BuildContext): Solid[] {
  const { attachment = 'handle', to = attachment === 'ankleCuff' ? 'ankle' : 'hand' } = item;
  const pulley = resolvePoint(item.pulley, context);
  const end = resolveLocation(to, context);
  const { solids, clip } = buildAttachment(attachment, end, getDirection(end, pulley), context);
  const towerTop = item.towerTop
    ? resolvePoint(item.towerTop, context)
    : getDefaultTowerTop(pulley, context);
  const restLength = Math.min(
    ...FRAME_NAMES.map((frame) => getDistance(pulley, resolveLocation(to, { ...context, frame }))),
  );
  const lift = clamp((getDistance(pulley, end) - restLength) * 0.6, 2, towerTop[1] - 60);
  return [
    ...solids,
    createRod(clip, pulley, CABLE_RADIUS),
    { ...createWheel(pulley, context.viewBasis.lateral, 5, 4), isEssential: true },
    ...createBoom(pulley, towerTop, context),
    ...createTower(towerTop, lift, context),
  ];
}
