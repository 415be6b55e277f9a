import type { Point, Vector } from '../geometry/vector';

/**
 * A bone's direction in degrees. `swing` is 0 down, 90 forward, 180 up and -90 backward.
 * `outward` then tilts the bone away from the midline: [0, 90] points straight out to the side.
 */
export type BoneAngle = number | readonly [swing: number, outward: number];

/** Alternative ways to place a limb. An override that sets one discards the inherited one. */
export interface LimbPlacement {
  /** World position of the grip, the flat palm, the planted mid-foot or a free foot's ankle. */
  target?: Point;
  /** Offset of the grip or ankle from the shoulder or hip joint, with z outward. */
  fromRoot?: Point;
  /** Grip or ankle position that follows the torso: [forward, up from the hip, outward]. */
  onTorso?: Point;
  /** Swing angle from the root, distance from the midline and fraction of the limb's length. */
  reach?: { angle: number; halfWidth?: number; fraction?: number };
  /** Direction of each bone. One angle makes a straight limb. */
  angles?: readonly [proximal: BoneAngle, distal?: BoneAngle];
}

export interface LimbPose extends LimbPlacement {
  /** Direction in which the elbow or knee points, with z outward. Ignored with `angles`. */
  jointDirection?: Point;
  /** Turns the joint so that the forearm or shin is closest to this angle. Overrides `jointDirection`. */
  distalAngle?: BoneAngle;
  /** Axes of the limb's angles, directions and `fromRoot`. Defaults to 'world'. */
  space?: 'world' | 'torso';
}

export interface ArmPose extends LimbPose {
  /** Thumbs inward, thumbs outward, or palms facing each other (the default). */
  grip?: 'pronated' | 'supinated' | 'neutral';
  /** Handle axis toward the thumb, with z outward. Overrides `grip`. */
  thumbDirection?: Vector;
  /** A 'flat' hand presses its palm on a surface. Defaults to 'fist'. */
  hand?: 'fist' | 'open' | 'flat';
  /** Finger direction of a flat hand. Defaults to forward; [0, 1] presses on a wall. */
  fingerDirection?: Point;
  /** Degrees toward the palm. */
  wristFlexion?: number;
  /** Shoulder elevation in cm. */
  shrug?: number;
  /** Forward shoulder travel in cm. */
  protraction?: number;
}

/** A foot is planted if the leg has a `target` and no `plantarFlexion`; otherwise it is free. */
export interface LegPose extends LimbPose {
  /** Slope of the surface under a planted foot in degrees; positive lowers the toes. */
  footPitch?: number;
  /** Degrees by which a planted foot pivots on its ball. */
  heelRaise?: number;
  /** Degrees by which the toes turn outward. */
  toeOut?: number;
  /** Angle of a free foot: 0 is square to the shin and 60 is fully pointed. */
  plantarFlexion?: number;
}

/** One frame of the figure. Angles are in degrees; lateral ones are positive to the figure's right. */
export interface Pose {
  /** World position of `anchor`. */
  position?: Point;
  /** Defaults to 'hip'. 'knees' and 'ankles' lie on the torso's axis, for a straight body. */
  anchor?: 'hip' | 'shoulders' | 'knees' | 'ankles';
  /** 0 is upright, 90 is prone and -90 is supine. */
  torsoPitch?: number;
  /** 90 lies on the right side. */
  torsoRoll?: number;
  /** Rotation about the world's vertical axis. */
  torsoYaw?: number;
  /** Rotation about the torso's own long axis. */
  torsoSpin?: number;
  spineFlexion?: number;
  spineSideBend?: number;
  spineTwist?: number;
  neckFlexion?: number;
  neckSideBend?: number;
  neckTwist?: number;
  /** Both arms. `target` is the right hand's and is mirrored in z = 0 for the left. */
  arms?: ArmPose;
  rightArm?: ArmPose;
  leftArm?: ArmPose;
  /** Both legs. `target` is the right foot's and is mirrored in z = 0 for the left. */
  legs?: LegPose;
  rightLeg?: LegPose;
  leftLeg?: LegPose;
}

export const SIDES = ['right', 'left'] as const;
export type Side = (typeof SIDES)[number];
export const SIDE_SIGNS: Record<Side, number> = { right: 1, left: -1 };

export const FRAME_NAMES = ['start', 'end'] as const;
export type FrameName = (typeof FRAME_NAMES)[number];
