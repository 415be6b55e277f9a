import { buildBody, type BodyPart } from './body/build-body';
import { buildEquipment, type Equipment } from './equipment/build-equipment';
import type { Solid } from './equipment/solids';
import type { Basis } from './geometry/basis';
import { dot } from './geometry/vector';
import type { Illustration } from './illustration';
import { getViewBasis } from './render/camera';
import { mergePoses } from './rig/merge-poses';
import type { FrameName, Side } from './rig/pose';
import { solveSkeleton, type Skeleton } from './rig/skeleton';

/** Cosine of the largest angle between the view axis and the hip axis that counts as a profile. */
const MIN_PROFILE_ALIGNMENT = 0.85;

export interface Scene {
  skeleton: Skeleton;
  body: BodyPart[];
  solids: Solid[];
}

export interface ScenePair extends Record<FrameName, Scene> {
  viewBasis: Basis;
  /** The side whose limbs are dimmed, or null if the figure is not in profile. */
  farSide: Side | null;
}

function getFarSide(skeleton: Skeleton, viewBasis: Basis): Side | null {
  const alignment = dot(skeleton.pelvis.lateral, viewBasis.lateral);
  if (Math.abs(alignment) < MIN_PROFILE_ALIGNMENT) return null;
  return alignment > 0 ? 'left' : 'right';
}

export function buildScenePair(illustration: Illustration): ScenePair {
  const { base, start, end, supports = [], equipment = [], view = 'side' } = illustration;
  const skeletons = {
    start: solveSkeleton(mergePoses(base, start)),
    end: solveSkeleton(mergePoses(base, end)),
  };
  const viewBasis = getViewBasis(view);
  const farSide = getFarSide(skeletons.start, viewBasis);
  const items: Equipment[] = [...supports, ...equipment];
  const buildScene = (frame: FrameName): Scene => ({
    skeleton: skeletons[frame],
    body: buildBody(skeletons[frame]),
    solids: items.flatMap((item) => buildEquipment(item, { skeletons, frame, viewBasis, farSide })),
  });
  return { start: buildScene('start'), end: buildScene('end'), viewBasis, farSide };
}
