import {
  BARBELL,
  buildEntry,
  buildSession,
  type EntryOptions,
  KG_GYM,
  pressDone,
} from '@test/builders';

import { describeComingSet, getNextLine } from './next-line';
import { moveGroupToFocus, skipEntry } from '../logging/queue-editing';

const PRESS = { exercise: { ...BARBELL, name: 'Overhead Press' }, weight: 50 };

const superset = buildSession([
  buildEntry('A', { sets: 2, supersetWithNext: true }),
  buildEntry('B', { weight: 30, sets: [{ reps: 12 }, { reps: 12 }] }),
  buildEntry('C'),
]);
const halfDone = pressDone(
  buildSession([buildEntry('A', { sets: 4 }), buildEntry('B'), buildEntry('C')]),
  2,
);

function buildPair(nextOptions: EntryOptions) {
  return buildSession([buildEntry('A'), buildEntry('B', nextOptions)]);
}

it.each([
  ['a barbell exercise', buildPair(PRESS), 'Overhead Press', '3 × 8 at 50 kg, load 15 per side'],
  [
    'an exercise with a warmup',
    buildPair({ ...PRESS, warmupSets: 1 }),
    'Overhead Press',
    'Warmup at 25 kg, load 2.5 per side',
  ],
  ['the superset partner', superset, 'B', 'Straight after, 30 kg × 12'],
  ['the next round', pressDone(superset, 1), 'A', 'After rest, round 2 of 2'],
  [
    'the next round with rest off',
    pressDone({ ...superset, restOn: false }, 1),
    'A',
    'Round 2 of 2',
  ],
  ['the exercise after a superset', pressDone(superset, 3), 'C', '3 × 8 at 60 kg'],
  ['an interrupted exercise', moveGroupToFocus(halfDone, 'C'), 'A', '2 sets left at 60 kg'],
  [
    'a second entry of the same exercise',
    buildPair({ exercise: { id: 'A', name: 'A' }, weight: 40 }),
    'A',
    '3 × 8 at 40 kg',
  ],
  ['a pyramid', buildPair({ sets: [{ reps: 12 }, { weight: 70 }] }), 'B', '2 sets from 60 kg × 12'],
  ['an empty bar', buildPair({ exercise: BARBELL, weight: 20 }), 'B', '3 × 8 at 20 kg, bar only'],
  [
    'a plank',
    buildPair({ exercise: { equipment: 'bodyweight', isTimed: true }, weight: 0 }),
    'B',
    '3 × 30 s at bodyweight',
  ],
])('describes %s', (_name, session, name, detail) => {
  expect(getNextLine(session, KG_GYM, 0)).toMatchObject({
    label: 'Next:',
    entry: { exercise: { name } },
    detail,
  });
});

it('shows the minutes left when every other entry is skipped', () => {
  expect(getNextLine(skipEntry(buildPair({}), 'B'), KG_GYM, 7)).toEqual({
    label: 'Last exercise',
    entry: null,
    detail: 'About 7 min left',
  });
});

it('names the coming set for the rest notification', () => {
  expect(describeComingSet(pressDone(buildPair(PRESS), 3), KG_GYM)).toBe(
    'Overhead Press, set 1: 50 kg × 8, load 15 per side',
  );
});
