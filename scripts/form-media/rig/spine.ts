import { DIMENSIONS } from './dimensions';
import type { Pose } from './pose';
import { rotateBasis, toWorldPoint, translateBasis, WORLD, type Basis } from '../geometry/basis';
import { add, clamp, ORIGIN, subtract, toVector, type Vector } from '../geometry/vector';

/** The spine bends evenly between these heights above the hip; the pelvis and chest are rigid. */
const BEND_START = 4;
const BEND_END = 42;
const INTEGRATION_STEP_COUNT = 8;
const REST_NECK_FLEXION = 12;

/** Returns the torso's cross-section at `height` cm along the spine from the hip. */
export function getSpineBasis(pose: Pose, pelvis: Basis, height: number): Basis {
  function getOrientation(spineHeight: number): Basis {
    const fraction = clamp((spineHeight - BEND_START) / (BEND_END - BEND_START), 0, 1);
    const flexed = rotateBasis(pelvis, 'up', 'forward', (pose.spineFlexion ?? 0) * fraction);
    const bent = rotateBasis(flexed, 'up', 'lateral', (pose.spineSideBend ?? 0) * fraction);
    return rotateBasis(bent, 'forward', 'lateral', (pose.spineTwist ?? 0) * fraction);
  }

  const stepLength = height / INTEGRATION_STEP_COUNT;
  let origin = pelvis.origin;
  for (let step = 0; step < INTEGRATION_STEP_COUNT; step++) {
    origin = add(origin, getOrientation((step + 0.5) * stepLength).up, stepLength);
  }
  return { ...getOrientation(height), origin };
}

function getAnchorPoint(pose: Pose, pelvis: Basis): Vector {
  switch (pose.anchor ?? 'hip') {
    case 'hip':
      return pelvis.origin;
    case 'shoulders':
      return getSpineBasis(pose, pelvis, DIMENSIONS.torso).origin;
    case 'knees':
      return toWorldPoint(pelvis, [0, -DIMENSIONS.thigh, 0]);
    case 'ankles':
      return toWorldPoint(pelvis, [0, -DIMENSIONS.thigh - DIMENSIONS.shin, 0]);
  }
}

export function solvePelvis(pose: Pose): Basis {
  const yawed = rotateBasis(WORLD, 'forward', 'lateral', pose.torsoYaw);
  const pitched = rotateBasis(yawed, 'up', 'forward', pose.torsoPitch);
  const rolled = rotateBasis(pitched, 'up', 'lateral', pose.torsoRoll);
  const pelvis = rotateBasis(rolled, 'forward', 'lateral', pose.torsoSpin);
  return {
    ...pelvis,
    origin: subtract(toVector(pose.position ?? ORIGIN), getAnchorPoint(pose, pelvis)),
  };
}

export function solveNeck(pose: Pose, chest: Basis): { neck: Basis; head: Basis } {
  const { neckFlexion = 0, neckSideBend = 0 } = pose;
  const base = translateBasis(chest, [-1.6, DIMENSIONS.neckBase - DIMENSIONS.torso, 0]);
  const tiltBase = (flexion: number, sideBend: number): Basis =>
    rotateBasis(rotateBasis(base, 'up', 'forward', flexion), 'up', 'lateral', sideBend);
  const neck = tiltBase(neckFlexion * 0.7 + REST_NECK_FLEXION, neckSideBend * 0.7);
  const head = rotateBasis(
    tiltBase(neckFlexion, neckSideBend),
    'forward',
    'lateral',
    pose.neckTwist,
  );
  return { neck, head: { ...head, origin: toWorldPoint(neck, [0, DIMENSIONS.neck, 0]) } };
}
