import type { LimbPlacement, LimbPose, Pose, Side } from './pose';

const NO_PLACEMENT: Record<keyof LimbPlacement, undefined> = {
  target: undefined,
  fromRoot: undefined,
  onTorso: undefined,
  reach: undefined,
  angles: undefined,
};

function mergeLimbs<Limb extends LimbPose>(base?: Limb, override?: Limb): Limb | undefined {
  if (!base || !override) return override ?? base;
  const hasPlacement = Object.entries(override).some(
    ([key, value]) => key in NO_PLACEMENT && value,
  );
  return { ...base, ...(hasPlacement && NO_PLACEMENT), ...override };
}

/** Applies `override` to `base`, merging each limb key by key. */
export function mergePoses(base: Pose = {}, override: Pose = {}): Pose {
  return {
    ...base,
    ...override,
    arms: mergeLimbs(base.arms, override.arms),
    rightArm: mergeLimbs(base.rightArm, override.rightArm),
    leftArm: mergeLimbs(base.leftArm, override.leftArm),
    legs: mergeLimbs(base.legs, override.legs),
    rightLeg: mergeLimbs(base.rightLeg, override.rightLeg),
    leftLeg: mergeLimbs(base.leftLeg, override.leftLeg),
  };
}

/** Applies one side's `override` to the pose that both limbs share. */
export function getLimbPose<Limb extends LimbPose>(
  side: Side,
  shared?: Limb,
  override?: Limb,
): Limb | undefined {
  if (side === 'right' || !shared?.target) return mergeLimbs(shared, override);
  const [x, y, z] = shared.target;
  return mergeLimbs<Limb>({ ...shared, target: [x, y, z && -z] }, override);
}
