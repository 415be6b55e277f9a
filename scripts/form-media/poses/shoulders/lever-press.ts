import { compose, type PoseSet } from '../../illustration';
import { isolateRightArm } from '../../presets/arms';
import { SEATED_WITH_BACKREST } from '../../presets/benches';
import { KNEELING } from '../../presets/floor';
import { createLeverArms } from '../../presets/machine-parts';
import { createBeam } from '../../presets/parts';
import { SPLIT_STANCE, STANDING } from '../../presets/standing';

const LANDMINE_PRESS = compose(isolateRightArm(), {
  view: { yaw: 16, pitch: 4 },
  start: { rightArm: { onTorso: [21, 47, 19], distalAngle: 160 } },
  end: {
    torsoPitch: 8,
    rightArm: { reach: { angle: 124, halfWidth: 18 }, protraction: 2, shrug: 2 },
  },
});

const SEATED_MACHINE_PRESS = compose(SEATED_WITH_BACKREST, {
  view: { yaw: 52, pitch: 8 },
  base: { arms: { grip: 'pronated', distalAngle: 180 } },
});

export const POSES: PoseSet = {
  'landmine-press': compose(SPLIT_STANCE, LANDMINE_PRESS, {
    equipment: [{ type: 'landmine', pivot: [180, 5, 18], side: 'right' }],
  }),
  'half-kneeling-landmine-press': compose(KNEELING, LANDMINE_PRESS, {
    framing: 'figure',
    equipment: [{ type: 'landmine', pivot: [196, 5, 18], side: 'right' }],
    base: { leftLeg: { target: [50, 0], plantarFlexion: undefined } },
    end: { rightArm: { reach: { angle: 128, halfWidth: 18 } } },
  }),
  'viking-press': compose(
    STANDING,
    createLeverArms({
      pivot: [132, 150, 29],
      start: [14, 148, 29],
      end: [25, 202, 29],
      pegOffset: [0.5, 0],
    }),
    { view: { yaw: -22, pitch: 8 }, base: { arms: { distalAngle: 180 } }, end: { torsoPitch: 6 } },
  ),
  'machine-shoulder-press': compose(
    SEATED_MACHINE_PRESS,
    createLeverArms({ pivot: [-56, 130, 48], start: [8, 110, 38], end: [3, 162, 36] }),
    {
      supports: [
        { type: 'seat' },
        { type: 'weightStack', x: -96, height: 160 },
        createBeam([-96, 2.5], [0, 2.5]),
      ],
    },
  ),
  'iso-lateral-shoulder-press': compose(
    SEATED_MACHINE_PRESS,
    createLeverArms({
      pivot: [-78, 132, 48],
      start: [8, 110, 38],
      end: [4, 165, 29],
      pegOffset: [0.55, 0],
    }),
    { supports: [{ type: 'seat' }, createBeam([-78, 2.5], [0, 2.5])] },
  ),
};
