import { compose, type Illustration, type PoseSet } from '../../illustration';
import { STANDING } from '../../presets/positions';
import { PUSHDOWN } from '../arms/triceps-extension';
import { isolateRightArm, NEUTRAL_GRIP, poseArms } from '../chest/arm-poses';

const PULLEY = [46, 192] as const;
const V_BAR_APEX = { landmark: 'hand', offset: [2, 13], z: 0 } as const;
const V_BAR_STOP = { landmark: 'hand', offset: [-1, -5, 4] } as const;

/** The hands start together and separate toward lockout. */
const SPREADING_PUSHDOWN: Illustration = compose(PUSHDOWN, NEUTRAL_GRIP, {
  view: { yaw: 33, pitch: 4 },
  start: poseArms(8, [112, -24]),
  end: poseArms([12, 3], [16, 5]),
});

export const POSES: PoseSet = {
  'rope-triceps-pushdown': compose(SPREADING_PUSHDOWN, {
    equipment: [{ type: 'cable', pulley: PULLEY, attachment: 'rope' }],
  }),
  'v-bar-triceps-pushdown': compose(PUSHDOWN, {
    view: { yaw: 33, pitch: 4 },
    equipment: [
      { type: 'cable', pulley: PULLEY, attachment: 'none', to: V_BAR_APEX },
      { type: 'beam', points: [V_BAR_APEX, V_BAR_STOP], width: 3.6, tone: 'light', side: 'both' },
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
    equipment: [
      { type: 'post', top: [70, 198] },
      { type: 'beam', points: [PULLEY, [70, PULLEY[1]]] },
      { type: 'band', points: [PULLEY, 'hand'], side: 'both' },
    ],
  }),
};
