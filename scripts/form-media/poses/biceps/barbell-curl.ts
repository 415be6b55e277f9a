import { compose, type Illustration, type PoseSet } from '../../illustration';
import { poseArms } from '../../presets/arms';
import { STANDING_CURL } from '../../presets/curls';
import { BARBELL, EZ_BAR, LIGHT_BARBELL } from '../../presets/implements';
import { createStance } from '../../presets/standing';

/** Returns a standing curl whose forearms tilt inward by `degrees`, which narrows the grip. */
export function createNarrowCurl(degrees: number): Illustration {
  return compose(STANDING_CURL, {
    start: poseArms([12, -3], [26, -degrees]),
    end: poseArms([18, -3], [136, -degrees]),
  });
}

const GRIP_WIDTH_VIEW: Illustration = { view: { yaw: 70, pitch: 8 } };

export const POSES: PoseSet = {
  'barbell-curl': compose(STANDING_CURL, LIGHT_BARBELL, { view: 'side', framing: 'upperBody' }),
  'ez-bar-curl': compose(createNarrowCurl(-4), EZ_BAR, {
    view: { yaw: 80, pitch: 4 },
    thumbnail: 'start',
    framing: 'upperBody',
  }),
  'wide-grip-barbell-curl': compose(STANDING_CURL, LIGHT_BARBELL, GRIP_WIDTH_VIEW, {
    start: poseArms([5, 9], [20, 23]),
    end: poseArms([13, 9], [140, 23]),
  }),
  'close-grip-ez-bar-curl': compose(createNarrowCurl(13), EZ_BAR, GRIP_WIDTH_VIEW, {
    thumbnail: 'start',
    framing: 'upperBody',
  }),
  'strict-curl': compose(STANDING_CURL, EZ_BAR, {
    view: 'side',
    supports: [{ type: 'wall', x: -33 }],
    base: { position: [-20, 93.2] },
    start: poseArms([10, 6], [22, 6]),
    end: poseArms([20, 6], [158, 6]),
  }),
  'cheat-curl': compose(STANDING_CURL, BARBELL, {
    view: 'side',
    rules: [],
    start: {
      ...createStance({ hipX: -18, kneeFlexion: 24, torsoPitch: 24 }),
      ...poseArms([0, 6], [6, 6]),
    },
    end: {
      ...createStance({ hipX: -1, kneeFlexion: 8, torsoPitch: -7 }),
      ...poseArms([16, 6], [146, 6]),
    },
  }),
  'drag-curl': compose(STANDING_CURL, LIGHT_BARBELL, {
    view: 'side',
    framing: 'upperBody',
    rules: [],
    end: poseArms([-32, 6], [102, 6]),
  }),
  'barbell-21s': compose(STANDING_CURL, LIGHT_BARBELL, {
    framing: 'upperBody',
    end: poseArms([6, 6], [88, 6]),
  }),
};
