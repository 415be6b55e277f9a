import { BAR_RADIUS } from './bars';
import { createWheel } from './discs';
import { getArms, type BuildContext } from './locations';
import { createRod, createSphere, createTube, getSpan, type Solid } from './solids';
import { add, getDirection, getDistance, Y_AXIS, type Vector } from '../geometry/vector';
import type { Arm } from '../rig/arm';

const ROPE_LENGTH = 30;
const STIRRUP_DEPTH = 13;

export type AttachmentType = 'handle' | 'bar' | 'latBar' | 'rope' | 'ankleCuff' | 'none';

interface Attachment {
  solids: Solid[];
  /** Where the cable ends. */
  clip: Vector;
}

/** Creates a fixed handle through the fist of `arm`. */
export function createHandle(arm: Arm, length = 17): Solid {
  return createRod(...getSpan(arm.grip, arm.hand.forward, length), BAR_RADIUS);
}

function createStirrups(clip: Vector, arms: Arm[]): Solid[] {
  return arms.flatMap((arm) => {
    const [from, to] = getSpan(arm.grip, arm.hand.forward, 13);
    return [createHandle(arm, 13), ...createTube([from, clip, to], 0.9)];
  });
}

function createCableBar(center: Vector, hasBentEnds: boolean, context: BuildContext): Solid[] {
  const { left, right } = context.skeletons[context.frame];
  const axis = getDirection(left.arm.grip, right.arm.grip);
  const gripWidth = getDistance(left.arm.grip, right.arm.grip);
  const ends = getSpan(center, axis, Math.max(gripWidth + 16, hasBentEnds ? 84 : 0));
  const bentEnds = ends.map((end) =>
    createRod(end, add(add(end, getDirection(center, end), 13), Y_AXIS, -7), BAR_RADIUS),
  );
  return [
    {
      ...createRod(...ends, BAR_RADIUS),
      barAxis: ends,
      rigidSpan: { name: 'grip width', length: gripWidth },
    },
    ...(hasBentEnds ? bentEnds : []),
  ];
}

function createRope(center: Vector, cableDirection: Vector, arms: Arm[]): Attachment {
  const spread = Math.max(...arms.map((arm) => getDistance(arm.grip, center)));
  const clip = add(
    center,
    cableDirection,
    Math.sqrt(Math.max(ROPE_LENGTH ** 2 - spread ** 2, 20 ** 2)),
  );
  const solids = arms.flatMap(({ grip }) => {
    const knot = add(grip, getDirection(clip, grip), 6.5);
    return [createRod(clip, knot, 1.5), createSphere(knot, 2.8, 'light')];
  });
  return { solids, clip };
}

/** Builds the attachment at `center` for a cable that leaves along `cableDirection`. */
export function buildAttachment(
  type: AttachmentType,
  center: Vector,
  cableDirection: Vector,
  context: BuildContext,
): Attachment {
  switch (type) {
    case 'handle': {
      const clip = add(center, cableDirection, STIRRUP_DEPTH);
      return { solids: createStirrups(clip, getArms(context)), clip };
    }
    case 'bar':
    case 'latBar':
      return { solids: createCableBar(center, type === 'latBar', context), clip: center };
    case 'rope':
      return createRope(center, cableDirection, getArms(context));
    case 'ankleCuff': {
      const shinAxis = context.skeletons[context.frame][context.side ?? 'right'].leg.distal.up;
      const clip = add(center, shinAxis, -5);
      return { solids: [createWheel(clip, shinAxis, 4.6, 6)], clip };
    }
    case 'none':
      return { solids: [], clip: center };
  }
}
