import { createHandle } from './attachments';
import { buildBand, type Band } from './bands';
import {
  buildBarbell,
  buildLandmine,
  buildTrapBar,
  type Barbell,
  type Landmine,
  type TrapBar,
} from './bars';
import {
  buildFittedBench,
  buildFlatBench,
  buildSeat,
  type FittedBench,
  type FlatBench,
  type Seat,
} from './benches';
import { buildCable, type Cable } from './cables';
import { buildHandWeight, type HandWeight } from './hand-weights';
import { getArms, type BuildContext } from './locations';
import { buildPrimitive, type Primitive } from './primitives';
import type { Solid } from './solids';
import { buildStation, type Station } from './stations';
import { buildWeightStack, type WeightStack } from './weight-stack';
import { SIDES, type FrameName, type Side } from '../rig/pose';

/** A machine's handle in each fist. */
interface Handles {
  type: 'handles';
  length?: number;
}

type Item =
  | Band
  | Barbell
  | Cable
  | FittedBench
  | FlatBench
  | Handles
  | HandWeight
  | Landmine
  | Primitive
  | Seat
  | Station
  | TrapBar
  | WeightStack;

export type Equipment = Item & {
  /**
   * The side that the item's landmarks refer to; if omitted, they are midpoints of both sides.
   * 'both' draws the item for the right side and a copy mirrored in z = 0 for the left.
   */
  side?: Side | 'both';
  /** Draws the item in one frame only. */
  onlyIn?: FrameName;
};

function markEssential(solids: Solid[]): Solid[] {
  return solids.map((solid) => ({ ...solid, isEssential: true }));
}

function buildItem(item: Item, context: BuildContext): Solid[] {
  switch (item.type) {
    case 'barbell':
    case 'ezBar':
    case 'smithMachine':
      return markEssential(buildBarbell(item, context));
    case 'trapBar':
      return markEssential(buildTrapBar(context));
    case 'landmine':
      return buildLandmine(item, context);
    case 'dumbbell':
    case 'kettlebell':
    case 'plate':
    case 'medicineBall':
    case 'abWheel':
      return markEssential(buildHandWeight(item, context));
    case 'cable':
      return buildCable(item, context);
    case 'band':
      return buildBand(item, context);
    case 'weightStack':
      return buildWeightStack(item, context);
    case 'handles':
      return getArms(context).map((arm) => createHandle(arm, item.length));
    case 'bench':
      return buildFlatBench(item);
    case 'seat':
      return buildSeat(item, context);
    case 'preacherBench':
    case 'backExtensionBench':
      return buildFittedBench(item, context);
    case 'rack':
    case 'pullUpBar':
    case 'dipBars':
    case 'sled':
    case 'ring':
      return buildStation(item, context);
    default:
      return buildPrimitive(item, context);
  }
}

export function buildEquipment(item: Equipment, context: BuildContext): Solid[] {
  if (item.onlyIn && item.onlyIn !== context.frame) return [];
  if (item.side !== 'both') return buildItem(item, { ...context, side: item.side });
  return SIDES.flatMap((side) =>
    buildItem(item, { ...context, side, isMirrored: side === 'left' }),
  );
}
