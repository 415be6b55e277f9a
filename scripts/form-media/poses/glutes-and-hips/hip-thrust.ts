import { compose, type Illustration, type PoseSet } from '../../illustration';
import { HANDS_AT_CHEST } from '../../presets/arms';
import { BARBELL, SMITH_MACHINE } from '../../presets/implements';
import { locateFromHand } from '../../presets/locations';
import { createBeam } from '../../presets/parts';

const HIP_THRUST: Illustration = {
  supports: [{ type: 'bench', fromX: -70, toX: -38, height: 36, width: 90 }],
  base: { legs: { target: [52, 0, 16] }, arms: { grip: 'pronated', jointDirection: [0, -0.3, 1] } },
  start: { position: [1, 19], torsoPitch: -52, neckFlexion: 12, arms: { onTorso: [13.5, 10, 36] } },
  end: { position: [1, 48], torsoPitch: -90, neckFlexion: 32, arms: { onTorso: [11.6, 2, 36] } },
};

const UNLOADED_HIP_THRUST = compose(HIP_THRUST, {
  base: { arms: { grip: 'neutral' } },
  start: HANDS_AT_CHEST.base,
  end: HANDS_AT_CHEST.base,
});

const HIP_CREASE = { segment: 'torso', face: 'front', distance: 6, gap: 2 } as const;
const HIP_PAD = locateFromHand(0, 3);
const LEVER_PIVOT = [84, 62, -34] as const;

export const POSES: PoseSet = {
  'barbell-hip-thrust': compose(HIP_THRUST, BARBELL),
  'dumbbell-hip-thrust': compose(HIP_THRUST, {
    view: { yaw: 16, pitch: 12 },
    equipment: [{ type: 'dumbbell', at: locateFromHand(6, -2), axis: [0, 0, 1] }],
    start: { arms: { onTorso: [16, 19, 14] } },
    end: { arms: { onTorso: [18, 8, 14] } },
  }),
  'machine-hip-thrust': compose(HIP_THRUST, {
    supports: [
      { type: 'bodyPad', at: { segment: 'torso', face: 'back', distance: 42 }, length: 44 },
      { type: 'post', top: [-44, 45] },
      { type: 'footPlate', length: 38 },
      { type: 'post', top: [54, 8] },
    ],
    equipment: [
      { type: 'roller', at: HIP_PAD, radius: 7 },
      { type: 'lever', pivot: LEVER_PIVOT, to: { ...HIP_PAD, offset: [0, 0], z: 42 } },
      { type: 'plate', at: { ...HIP_PAD, z: -42 }, axis: [0, 0, 1], radius: 19 },
      { type: 'post', top: LEVER_PIVOT },
      createBeam([-44, 2.5], [84, 2.5]),
    ],
    base: { legs: { target: [54, 16, 16], footPitch: -14, toeOut: 0 } },
    start: { position: [1, 33] },
    end: { position: [1, 62] },
  }),
  'smith-machine-hip-thrust': compose(HIP_THRUST, SMITH_MACHINE, { end: { position: [2, 48] } }),
  'bodyweight-hip-thrust': UNLOADED_HIP_THRUST,
  'single-leg-hip-thrust': compose(UNLOADED_HIP_THRUST, {
    highlightedSide: 'right',
    start: { leftLeg: { angles: [168, 95] } },
    end: { leftLeg: { angles: [170, 85] } },
  }),
  'b-stance-hip-thrust': compose(HIP_THRUST, BARBELL, {
    highlightedSide: 'right',
    base: { leftLeg: { target: [70, 8.5, -15], plantarFlexion: 5 } },
  }),
  'band-hip-thrust': compose(UNLOADED_HIP_THRUST, {
    view: { yaw: 18, pitch: 12 },
    equipment: [
      { type: 'band', points: [[0, 8, 46], { ...HIP_CREASE, z: 16 }, HIP_CREASE], side: 'both' },
      { type: 'post', top: [0, 8, 46], side: 'both' },
    ],
  }),
  'kas-glute-bridge': compose(HIP_THRUST, BARBELL, {
    thumbnail: 'start',
    start: HIP_THRUST.end,
    end: { position: [2, 37], torsoPitch: -75, neckFlexion: 24, arms: { onTorso: [12, 4, 36] } },
  }),
};
