import { compose, type Illustration, type PoseSet } from '../../illustration';
import { isolateRightArm, NEUTRAL_GRIP, poseArms } from '../../presets/arms';
import { locateFromHand } from '../../presets/locations';
import { createBar, createBeam, mirrorItem } from '../../presets/parts';
import { createStance, STANDING } from '../../presets/standing';

const PULLEY = [46, 192] as const;

const PUSHDOWN: Illustration = {
  framing: 'upperBody',
  thumbnail: 'start',
  equipment: [{ type: 'cable', pulley: PULLEY, attachment: 'bar' }],
  rules: ['fixedElbow'],
  base: {
    ...createStance({ hipX: -12, kneeFlexion: 18, torsoPitch: 13 }),
    arms: { grip: 'pronated' },
  },
  start: poseArms(6, 108),
  end: poseArms(12, 18),
};

const V_BAR_APEX = { landmark: 'hand', offset: [2, 13], z: 0 } as const;
const V_BAR_STOP = locateFromHand(-1, -5, 4);

/** The hands start together and separate toward lockout. */
const SPREADING_PUSHDOWN = compose(PUSHDOWN, NEUTRAL_GRIP, {
  view: { yaw: 33, pitch: 4 },
  start: poseArms(8, [112, -24]),
  end: poseArms([12, 3], [16, 5]),
});

export const POSES: PoseSet = {
  'triceps-pushdown': compose(PUSHDOWN, { view: { yaw: -14 } }),
  'rope-triceps-pushdown': compose(SPREADING_PUSHDOWN, {
    view: { yaw: 20, pitch: 4 },
    equipment: [{ type: 'cable', pulley: PULLEY, attachment: 'rope' }],
  }),
  'v-bar-triceps-pushdown': compose(PUSHDOWN, {
    view: { yaw: 33, pitch: 4 },
    equipment: [
      { type: 'cable', pulley: PULLEY, attachment: 'none', to: V_BAR_APEX },
      mirrorItem(createBar(V_BAR_APEX, V_BAR_STOP)),
      { type: 'roller', at: V_BAR_STOP, axis: [0, -1, 0.8], radius: 4, width: 2, side: 'both' },
    ],
    base: { arms: { thumbDirection: [0.2, 1, -1] } },
    start: poseArms(10, [116, -15]),
    end: poseArms([18, -5], [24, -10]),
  }),
  'reverse-grip-triceps-pushdown': compose(PUSHDOWN, {
    view: { yaw: 33, pitch: 4 },
    base: { arms: { grip: 'supinated' } },
  }),
  'single-arm-triceps-pushdown': compose(PUSHDOWN, isolateRightArm(), {
    view: { yaw: -24, pitch: 6 },
    equipment: [{ type: 'cable', pulley: [...PULLEY, 20], side: 'right' }],
  }),
  'cross-body-cable-triceps-extension': compose(STANDING, isolateRightArm(), {
    view: { yaw: 62, pitch: 4 },
    rules: ['fixedElbow'],
    equipment: [{ type: 'cable', pulley: [22, 190, -56], attachment: 'none', side: 'right' }],
    start: poseArms([48, 4], [188, -54]),
    end: poseArms([44, 13], [30, 38]),
  }),
  'band-triceps-pushdown': compose(SPREADING_PUSHDOWN, {
    view: { yaw: 16, pitch: 4 },
    framing: 'scene',
    equipment: [
      { type: 'post', top: [70, 198] },
      createBeam(PULLEY, [70, PULLEY[1]]),
      { type: 'band', points: [PULLEY, 'hand'], side: 'both' },
    ],
  }),
};
