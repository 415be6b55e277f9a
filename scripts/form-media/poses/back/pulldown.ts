import type { Equipment } from '../../equipment/build-equipment';
import { compose, type Illustration, type PoseSet } from '../../illustration';
import { HANDS_ON_HIPS } from '../../presets/arms';
import { createAnchoredBand } from '../../presets/bands';
import { SEATED } from '../../presets/benches';
import { KNEELING } from '../../presets/floor';
import { locateFromHand } from '../../presets/locations';
import { createLeverArms, THIGH_RESTRAINT } from '../../presets/machine-parts';
import { createBar, createBeam, mirrorItem } from '../../presets/parts';
import type { ArmPose } from '../../rig/pose';

export const PULLDOWN = compose(SEATED, {
  view: 'back-quarter',
  supports: [{ type: 'seat', backLength: 0 }, ...THIGH_RESTRAINT],
  equipment: [{ type: 'cable', pulley: [12, 184], attachment: 'latBar', towerTop: [104, 190] }],
  base: { arms: { grip: 'pronated', distalAngle: 175 } },
  start: { torsoPitch: -4, arms: { reach: { angle: 168, halfWidth: 38 }, shrug: 3 } },
  end: { torsoPitch: -14, arms: { onTorso: [15, 49, 38], shrug: -1 } },
});

const SEAT_AND_THIGH_PAD = PULLDOWN.supports ?? [];
const HIGH_CABLE = { type: 'cable', pulley: [18, 202], towerTop: [104, 208] } as const;

function createPulldown(halfWidth: number, grip: ArmPose['grip'], cable: Equipment): Illustration {
  return compose(PULLDOWN, {
    equipment: [cable],
    base: { arms: { grip } },
    start: { arms: { reach: { angle: 165, halfWidth } } },
    end: { arms: { onTorso: [17, 48, halfWidth] } },
  });
}

/** Shows hands that are too close together to clear the torso in a back-quarter view. */
const NARROW_GRIP_VIEW: Illustration = { view: { yaw: -32, pitch: 8 } };

export const POSES: PoseSet = {
  'lat-pulldown': compose(PULLDOWN, { view: 'back', thumbnail: 'start', framing: 'upperBody' }),
  'wide-grip-lat-pulldown': compose(
    createPulldown(50, 'pronated', { ...HIGH_CABLE, attachment: 'latBar' }),
    { view: 'back', framing: 'upperBody' },
  ),
  'close-grip-lat-pulldown': compose(createPulldown(8, 'neutral', HIGH_CABLE), NARROW_GRIP_VIEW, {
    end: { torsoPitch: -18, arms: { onTorso: [22, 43, 8], distalAngle: [150, -25] } },
  }),
  'reverse-grip-lat-pulldown': compose(
    createPulldown(22, 'supinated', { ...HIGH_CABLE, attachment: 'latBar' }),
    NARROW_GRIP_VIEW,
  ),
  'neutral-grip-lat-pulldown': compose(
    createPulldown(27, 'neutral', HIGH_CABLE),
    NARROW_GRIP_VIEW,
    {
      equipment: [
        { ...HIGH_CABLE, attachment: 'none' },
        mirrorItem(
          createBar(
            { landmark: 'hand', z: 0 },
            { landmark: 'hand', z: 14 },
            locateFromHand(11, 0),
            locateFromHand(-11, 0),
            { landmark: 'hand', z: 14 },
          ),
        ),
      ],
      end: { arms: { onTorso: [20, 51, 27] } },
    },
  ),
  'single-arm-lat-pulldown': compose(
    createPulldown(22, 'neutral', { ...HIGH_CABLE, pulley: [18, 202, 12], side: 'right' }),
    {
      base: { leftArm: { onTorso: [28, 24, 20], distalAngle: 90, shrug: 0 } },
      end: { torsoPitch: -6, spineSideBend: 8, rightArm: { angles: [[10, 18], 158] } },
    },
  ),
  'behind-the-neck-lat-pulldown': compose(PULLDOWN, {
    equipment: [{ ...HIGH_CABLE, pulley: [-2, 196], towerTop: [96, 202], attachment: 'latBar' }],
    start: { torsoPitch: 2, arms: { reach: { angle: 182, halfWidth: 44 } } },
    end: { torsoPitch: 4, neckFlexion: 6, arms: { onTorso: [-10, 67, 44] } },
  }),
  'half-kneeling-lat-pulldown': compose(KNEELING, {
    view: { yaw: -24, pitch: 6 },
    equipment: [{ type: 'cable', pulley: [88, 180, 18], side: 'right' }],
    base: {
      torsoPitch: 8,
      leftArm: HANDS_ON_HIPS,
      leftLeg: { target: [50, 0], plantarFlexion: undefined },
    },
    start: { rightArm: { reach: { angle: 135, halfWidth: 19 }, shrug: 3, protraction: 2 } },
    end: { rightArm: { angles: [[-12, 10], 118] } },
  }),
  'machine-lat-pulldown': compose(
    PULLDOWN,
    createLeverArms({ pivot: [78, 138, 30], start: [10, 166, 38], end: [10, 108, 38] }),
    {
      view: { yaw: -38, pitch: 10 },
      supports: [
        ...SEAT_AND_THIGH_PAD,
        { type: 'weightStack', x: 122, height: 160 },
        createBeam([78, 138], [109, 138, -10]),
      ],
      end: { torsoPitch: -8 },
    },
  ),
  'iso-lateral-pulldown': compose(
    PULLDOWN,
    createLeverArms({
      pivot: [72, 134, 34],
      start: [14, 166, 29],
      end: [14, 102, 29],
      pegOffset: [-0.6, 0],
    }),
    { view: { yaw: -38, pitch: 10 }, end: { torsoPitch: -8 } },
  ),
  'band-lat-pulldown': compose(KNEELING, createAnchoredBand(64, 196), {
    view: { yaw: -38, pitch: 8 },
    base: { arms: { grip: 'pronated', distalAngle: 175 } },
    start: { arms: { reach: { angle: 150, halfWidth: 26 }, shrug: 3 } },
    end: { torsoPitch: -4, arms: { onTorso: [12, 51, 37] } },
  }),
};
