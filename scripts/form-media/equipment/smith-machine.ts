import { createWheel } from './discs';
import { getVisibleSigns, resolveLocation, type BuildContext } from './locations';
import { BEAM_WIDTH, createBeams, createRod, getSpan, type Solid } from './solids';
import { add, setHeight, X_AXIS, Y_AXIS, Z_AXIS } from '../geometry/vector';
import { FRAME_NAMES } from '../rig/pose';

const MIN_HEIGHT = 150;
const FRAME_DEPTH = 84;
/** Centimetres from the highest head or hand landmark to the crossbar. */
const CROSSBAR_CLEARANCE = 26;

function getFrameHeight(context: BuildContext): number {
  const heights = FRAME_NAMES.flatMap((frame) =>
    (['head', 'hand'] as const).map((landmark) => resolveLocation({ landmark, frame }, context)[1]),
  );
  return Math.max(MIN_HEIGHT, Math.max(...heights) + CROSSBAR_CLEARANCE);
}

/** Creates the frame, carriages and guide rails at z = ±`railOffset` from the hands' midpoint. */
export function createSmithFrame(railOffset: number, context: BuildContext): Solid[] {
  const barStart = resolveLocation({ landmark: 'hand', frame: 'start' }, context);
  const [, barHeight] = resolveLocation('hand', context);
  const railTops = getVisibleSigns(context).map((sign) =>
    add(setHeight(barStart, getFrameHeight(context)), Z_AXIS, sign * railOffset),
  );
  const sides = railTops.flatMap((top) => {
    const foot = setHeight(top, BEAM_WIDTH / 2);
    const [rearFoot, frontFoot] = getSpan(foot, X_AXIS, FRAME_DEPTH);
    // Outside a profile, the uprights would cross the body.
    const uprights = context.farSide
      ? createBeams(rearFoot, ...getSpan(top, X_AXIS, FRAME_DEPTH), frontFoot)
      : [];
    return [
      ...uprights,
      ...createBeams(rearFoot, frontFoot),
      createRod(foot, top, 1.8),
      createWheel(setHeight(top, barHeight), Y_AXIS, 3.8, 20),
    ];
  });
  return [...sides, ...createBeams(...railTops)];
}
