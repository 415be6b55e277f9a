import { dot, getAngle, getDistance } from '../geometry/vector';
import { getLandmark, LANDMARKS } from '../rig/landmarks';
import { SIDES } from '../rig/pose';
import type { Scene, ScenePair } from '../scene';
import type { Measurement } from './measurement';

export function measureReach({ skeleton }: Scene): Measurement[] {
  return SIDES.flatMap((side) =>
    (['arm', 'leg'] as const).map((limb): Measurement => ({
      subject: `${side} ${limb} distance to target`,
      value: skeleton[side][limb].reachError,
      unit: 'cm',
      maximum: 1,
    })),
  );
}

function createAngleMeasurement(
  subject: string,
  value: number,
  minimum: number,
  maximum: number,
): Measurement {
  return { subject, value, unit: 'degrees', minimum, maximum };
}

export function measureJointRanges({ skeleton }: Scene): Measurement[] {
  const { pelvis, pose } = skeleton;
  const limbAngles = SIDES.flatMap((side) => {
    const { arm, leg } = skeleton[side];
    const thigh = leg.proximal;
    // The knee's hinge axis points inward only if the knee bends backward.
    const hingeAngle = getAngle(thigh.lateral, pelvis.lateral);
    const isThighBehind = dot(thigh.up, pelvis.forward) < 0;
    return [
      createAngleMeasurement(`${side} elbow flexion`, arm.flexion, 0, 162),
      createAngleMeasurement(`${side} knee flexion`, leg.flexion, 0, 155),
      createAngleMeasurement(
        `${side} knee axis rotation`,
        side === 'right' ? hingeAngle : 180 - hingeAngle,
        0,
        125,
      ),
      createAngleMeasurement(
        `${side} hip extension`,
        isThighBehind ? getAngle(thigh.up, pelvis.forward) - 90 : 0,
        0,
        40,
      ),
      createAngleMeasurement(
        `${side} ankle dorsiflexion`,
        getAngle(leg.distal.up, leg.foot.forward) - 90,
        -80,
        42,
      ),
    ];
  });
  return [
    ...limbAngles,
    createAngleMeasurement('spineFlexion', pose.spineFlexion ?? 0, -50, 80),
    createAngleMeasurement('spineTwist', pose.spineTwist ?? 0, -75, 75),
    createAngleMeasurement('neckFlexion', pose.neckFlexion ?? 0, -50, 50),
  ];
}

export function measureMotion({ start, end }: ScenePair): Measurement[] {
  const distances = SIDES.flatMap((side) =>
    LANDMARKS.map((landmark) =>
      getDistance(
        getLandmark(start.skeleton, landmark, side),
        getLandmark(end.skeleton, landmark, side),
      ),
    ),
  );
  return [
    { subject: 'largest landmark travel', value: Math.max(...distances), unit: 'cm', minimum: 7 },
  ];
}
