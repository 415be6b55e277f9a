/** Centimetres, for a 180 cm figure. */
export const DIMENSIONS = {
  torso: 50,
  neckBase: 54,
  neck: 10,
  upperArm: 31,
  forearm: 26,
  wristToGrip: 7,
  palmThickness: 3.2,
  thigh: 44,
  shin: 43,
  ankleHeight: 7.5,
  ankleToMidFoot: 7.5,
  ankleToBall: 13.5,
  ballHeight: 2.3,
  shoulderHalfWidth: 19.5,
  hipHalfWidth: 8.4,
} as const;
