import { HORIZONTAL_ROW } from './cable-row';
import { PULLDOWN } from './pulldown';
import { compose, type PoseSet } from '../../illustration';
import { SEATED } from '../../presets/benches';
import { locateFromHand } from '../../presets/locations';
import { createLandmine, createLeverArms, SEAT_AND_CHEST_PAD } from '../../presets/machine-parts';
import { createBar, createBeam, mirrorItem } from '../../presets/parts';

const CHEST_SUPPORTED_ROW = compose(SEATED, HORIZONTAL_ROW, {
  view: { yaw: -16, pitch: 8 },
  supports: SEAT_AND_CHEST_PAD,
  base: { torsoPitch: 8, legs: { target: [38, 0, 22] } },
});

export const POSES: PoseSet = {
  'machine-row': compose(
    CHEST_SUPPORTED_ROW,
    createLeverArms({ pivot: [58, 10, 33], start: [70, 94, 25], end: [20, 86, 25] }),
    {
      supports: [
        ...SEAT_AND_CHEST_PAD,
        { type: 'weightStack', x: 112, height: 150 },
        createBeam([80, 2.5], [112, 2.5]),
      ],
    },
  ),
  'iso-lateral-row': compose(
    CHEST_SUPPORTED_ROW,
    createLeverArms({
      pivot: [62, 10, 33],
      start: [70, 94, 25],
      end: [18, 83, 25],
      pegOffset: [0.42, -0.36],
    }),
  ),
  'machine-low-row': compose(
    CHEST_SUPPORTED_ROW,
    createLeverArms({
      pivot: [48, 160, 36],
      start: [60, 68, 30],
      end: [14, 74, 30],
      pegOffset: [0.5, 0.3],
    }),
  ),
  'machine-high-row': compose(
    SEATED,
    HORIZONTAL_ROW,
    createLeverArms({
      pivot: [-44, 172, 42],
      start: [50, 142, 30],
      end: [14, 90, 30],
      pegOffset: [-0.28, 0.14],
    }),
    { supports: PULLDOWN.supports, end: { torsoPitch: -5 } },
  ),
  'chest-supported-t-bar-row': {
    view: { yaw: -16, pitch: 8 },
    thumbnail: 'start',
    supports: [
      {
        type: 'bodyPad',
        at: { segment: 'torso', face: 'front', distance: 22, gap: 1 },
        length: 44,
      },
      { type: 'footPlate', length: 32, width: 44 },
      createBeam([26, 93, -8], [-4, 2.5, -8], [-62, 2.5, -8], [-62, 14, -8]),
      createBeam([-4, 2.5, -8], [50, 2.5, -8]),
    ],
    equipment: [
      ...createLandmine([-44, 6, 0], { start: [54, 49, 0], end: [38, 76, 0] }, 44),
      mirrorItem(
        createBar(
          locateFromHand(0, 0, 8),
          { landmark: 'hand', z: 20 },
          { landmark: 'hand', offset: [4, -12], z: 0 },
        ),
      ),
    ],
    base: {
      position: [0, 91],
      torsoPitch: 50,
      neckFlexion: -8,
      arms: { grip: 'pronated' },
      legs: { angles: [-36, -48], plantarFlexion: 0 },
    },
    start: { arms: { target: [50, 61, 28], protraction: 3 } },
    end: { arms: { target: [34, 88, 28], jointDirection: [-1, 0.6, 0.7], protraction: -2 } },
  },
};
