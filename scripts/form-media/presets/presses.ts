import { poseArms } from './arms';
import { SUPINE_ON_BENCH } from './benches';
import { SMITH_MACHINE } from './implements';
import { locateFromHand } from './locations';
import type { Equipment } from '../equipment/build-equipment';
import { compose, type Illustration } from '../illustration';

export const FLAT_PRESS = compose(SUPINE_ON_BENCH, {
  thumbnail: 'start',
  rules: ['verticalForearm'],
  base: { arms: { grip: 'pronated', distalAngle: 180 } },
  start: { arms: { reach: { angle: 179, halfWidth: 38 } } },
  end: { arms: { target: [-35, 72, 38] } },
});

/** Returns a flat press from lockout to a bar position in `onTorso` coordinates. */
export function createPress(forward: number, up: number, halfWidth: number): Illustration {
  return compose(FLAT_PRESS, {
    start: { arms: { reach: { angle: 179, halfWidth } } },
    end: { arms: { onTorso: [forward, up, halfWidth] } },
  });
}

export function createRackedBarbell(hookHeight: number, ...accessories: Equipment[]): Illustration {
  return { equipment: [{ type: 'barbell' }, { type: 'rack', x: -80, hookHeight }, ...accessories] };
}

/** Returns a Smith bar whose lockout swing `angle` puts it directly above the bottom position. */
export function createSmithLockout(angle: number, halfWidth = 38): Illustration {
  return compose(SMITH_MACHINE, {
    view: { yaw: 56, pitch: 28 },
    start: { arms: { reach: { angle, halfWidth } } },
  });
}

export const PULLOVER = compose(SUPINE_ON_BENCH, {
  view: { yaw: -36, pitch: 8 },
  thumbnail: 'start',
  equipment: [{ type: 'dumbbell', at: locateFromHand(-3, -7), axis: [0.2, 1] }],
  start: poseArms([172, -6], [182, -20]),
  end: poseArms([228, -6], [262, -20]),
});
