import { compose, type PoseSet } from '../../illustration';
import { ARMS_CROSSED, poseArms } from '../../presets/arms';
import { PRONE_ON_FLOOR } from '../../presets/floor';
import { BACK_EXTENSION } from '../../presets/hinges';
import { DUMBBELLS } from '../../presets/implements';
import { createGluteHamDeveloper } from '../../presets/leg-machines';
import { createBeam } from '../../presets/parts';

const BOX_HEIGHT = 32;
const BACK_ROLLER = { segment: 'torso', face: 'back', distance: 42, gap: 7 } as const;

export const POSES: PoseSet = {
  'back-extension': compose(BACK_EXTENSION, { view: { yaw: -10, pitch: 10 } }),
  'weighted-back-extension': compose(BACK_EXTENSION, {
    view: { yaw: 30 },
    equipment: [
      { type: 'plate', at: { segment: 'torso', face: 'front', distance: 36, gap: 3 }, radius: 20 },
    ],
    thumbnail: 'start',
    base: { arms: { onTorso: [24, 42, 4], jointDirection: [0.2, -1, 0.7] } },
    start: { torsoPitch: 108, spineFlexion: 16 },
  }),
  'machine-back-extension': {
    view: { yaw: -26, pitch: 6 },
    thumbnail: 'start',
    supports: [
      { type: 'seat', backLength: 0 },
      { type: 'footPlate', length: 32 },
      createBeam([6, 2.5], [72, 2.5], [72, 20]),
      { type: 'post', top: [0, 68, -28] },
    ],
    equipment: [
      { type: 'roller', at: BACK_ROLLER, radius: 7.5 },
      { type: 'lever', pivot: [0, 68, -28], to: BACK_ROLLER },
      { type: 'weightStack', x: 126, z: -28 },
      createBeam([0, 2.5, -28], [126, 2.5, -28]),
    ],
    base: { position: [0, 64], arms: ARMS_CROSSED, legs: { target: [68, 24], footPitch: -38 } },
    start: { torsoPitch: 24, spineFlexion: 12 },
    end: { torsoPitch: -32, spineFlexion: -4 },
  },
  superman: compose(PRONE_ON_FLOOR, {
    view: { yaw: 8, pitch: 22 },
    base: { arms: { hand: 'open', grip: 'pronated' } },
    start: poseArms([82, 22]),
    end: {
      spineFlexion: -22,
      neckFlexion: 4,
      arms: { angles: [[110, 22]] },
      legs: { angles: [-104, -108] },
    },
  }),
  'sorensen-hold': {
    view: { yaw: 6, pitch: 10 },
    supports: createGluteHamDeveloper([-12, 76], [-80, 100]),
    base: { position: [0, 100], arms: ARMS_CROSSED, legs: { angles: [-90], plantarFlexion: 0 } },
    start: { torsoPitch: 118, spineFlexion: 16 },
    end: { torsoPitch: 90 },
  },
  'jefferson-curl': compose(DUMBBELLS, {
    view: { yaw: -16 },
    supports: [{ type: 'box', fromX: -34, toX: 14, height: BOX_HEIGHT }],
    base: { arms: { grip: 'pronated' }, legs: { target: [0, BOX_HEIGHT] } },
    start: { position: [-4, 94.2 + BOX_HEIGHT], arms: { reach: { angle: 16, halfWidth: 19 } } },
    end: {
      position: [-19, 93.5 + BOX_HEIGHT],
      torsoPitch: 86,
      spineFlexion: 66,
      neckFlexion: 22,
      arms: { reach: { angle: 10, halfWidth: 19 }, shrug: 2 },
    },
  }),
};
