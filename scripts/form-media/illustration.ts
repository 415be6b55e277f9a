import type { RuleName } from './checks/form-rules';
import type { Equipment } from './equipment/build-equipment';
import type { View } from './render/camera';
import type { Framing } from './render/framing';
import { mergePoses } from './rig/merge-poses';
import type { FrameName, Pose, Side } from './rig/pose';

/** The start and end frame of one exercise, or a part of them to compose with others. */
export interface Illustration {
  /** Defaults to 'side'. */
  view?: View;
  /** What the camera fits. Defaults to 'scene'; any other value crops the rest. */
  framing?: Framing;
  /** Limits the highlight on the limbs to one side. */
  highlightedSide?: Side;
  /** The frame that reads better at 48 px. Defaults to 'end'. */
  thumbnail?: FrameName;
  /** What the body rests on. Separate from `equipment`, so that a variant can replace either. */
  supports?: readonly Equipment[];
  equipment?: readonly Equipment[];
  rules?: readonly RuleName[];
  /** Shared by both frames; `start` and `end` override it. */
  base?: Pose;
  start?: Pose;
  end?: Pose;
}

/** Illustrations by media key. Each pose file exports one as `POSES`. */
export type PoseSet = Record<string, Illustration>;

/** Combines `layers` from left to right. Poses are merged, and every other key is replaced. */
export function compose(...layers: Illustration[]): Illustration {
  return layers.reduce((result, layer) => ({
    ...result,
    ...layer,
    base: mergePoses(result.base, layer.base),
    start: mergePoses(result.start, layer.start),
    end: mergePoses(result.end, layer.end),
  }));
}

/** Swaps the poses of the two frames. */
export function reverseFrames(illustration: Illustration): Illustration {
  return { ...illustration, start: illustration.end, end: illustration.start };
}
