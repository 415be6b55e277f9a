import type { ArmPose } from '../rig/pose';

export const ARMS_CROSSED: ArmPose = {
  onTorso: [16, 47, -6],
  space: 'torso',
  jointDirection: [0.6, -1, 0.2],
};

export const HANDS_BEHIND_HEAD: ArmPose = {
  onTorso: [-3, 69, 10],
  space: 'torso',
  jointDirection: [0.7, 0, 1],
};

export const HANDS_ON_HIPS: ArmPose = {
  onTorso: [3, 9, 18],
  space: 'torso',
  jointDirection: [-0.6, 0, 1],
};
