import { compose, type Illustration, type PoseSet } from '../../illustration';
import { HANDS_ON_HIPS } from '../../presets/arms';
import { BARBELL_PULL, DEADLIFT, LOCKOUT } from '../../presets/hinges';
import { DUMBBELLS, SMITH_MACHINE, TRAP_BAR } from '../../presets/implements';
import { createStance, STANDING } from '../../presets/standing';

const ROMANIAN_DEADLIFT = compose(BARBELL_PULL, {
  start: LOCKOUT,
  end: {
    ...createStance({ hipX: -34, kneeFlexion: 24, torsoPitch: 72 }),
    arms: { reach: { angle: -12.5, halfWidth: 26 } },
  },
});

/** Returns the hinge with straight arms at each frame's swing angle, `halfWidth` cm from the midline. */
function createHinge(startAngle: number, endAngle: number, halfWidth: number): Illustration {
  return compose(ROMANIAN_DEADLIFT, {
    rules: ['straightArms'],
    start: { arms: { reach: { angle: startAngle, halfWidth } } },
    end: { arms: { reach: { angle: endAngle, halfWidth } } },
  });
}

const DUMBBELL_HINGE = compose(createHinge(17, -5, 21), DUMBBELLS);

export const POSES: PoseSet = {
  'romanian-deadlift': ROMANIAN_DEADLIFT,
  'dumbbell-romanian-deadlift': DUMBBELL_HINGE,
  'smith-machine-romanian-deadlift': compose(createHinge(11.5, -10, 26), SMITH_MACHINE),
  'trap-bar-romanian-deadlift': compose(createHinge(2, -8, 31), TRAP_BAR, {
    view: { yaw: -22, pitch: 16 },
  }),
  'cable-romanian-deadlift': compose(createHinge(18, 32, 20), {
    equipment: [{ type: 'cable', pulley: [92, 12], attachment: 'bar' }],
  }),
  'kettlebell-romanian-deadlift': compose(createHinge(20, -7, 4.5), {
    equipment: [{ type: 'kettlebell', axis: [0, -1] }],
  }),
  'landmine-romanian-deadlift': compose(createHinge(14, -10, 4), {
    view: { yaw: -26, pitch: 6 },
    equipment: [{ type: 'landmine', pivot: [160, 5] }],
    base: { arms: { grip: 'neutral' } },
    start: { position: [-3, 94.1], torsoPitch: 5, arms: { reach: { angle: 19, halfWidth: 4 } } },
    end: { torsoPitch: 68, arms: { reach: { angle: -4, halfWidth: 4 } } },
  }),
  'snatch-grip-romanian-deadlift': compose(createHinge(12.5, -13, 48), {
    view: { yaw: -56, pitch: 10 },
    end: { torsoPitch: 79 },
  }),
  'single-leg-romanian-deadlift': compose(STANDING, {
    highlightedSide: 'right',
    equipment: [{ type: 'dumbbell', side: 'left' }],
    base: { rightArm: HANDS_ON_HIPS, rightLeg: { target: [0, 0, 8] } },
    start: { torsoPitch: 4, leftArm: { angles: [[10, 4]] }, leftLeg: { angles: [-6, -48] } },
    end: {
      position: [-17, 92.6],
      torsoPitch: 80,
      neckFlexion: -12,
      leftLeg: { angles: [-82], plantarFlexion: 5 },
    },
  }),
  'b-stance-romanian-deadlift': compose(DUMBBELL_HINGE, {
    highlightedSide: 'right',
    base: { leftLeg: { target: [-32, 0], heelRaise: 42 } },
  }),
  'stiff-leg-deadlift': compose(DEADLIFT, {
    start: {
      ...createStance({ hipX: -37, kneeFlexion: 16, torsoPitch: 90 }),
      arms: { target: [3.5, 22.5, 26], protraction: 4 },
    },
  }),
  'dumbbell-stiff-leg-deadlift': compose(DUMBBELL_HINGE, {
    end: createStance({ hipX: -26, kneeFlexion: 9, torsoPitch: 88 }),
  }),
};
