import { buildEntry, buildFinishedSession, buildSession } from '@test/builders';

import {
  findPersonalRecords,
  getBests,
  getPersonalRecordsBySession,
  getTopRecords,
} from './personal-records';

const bests = getBests([buildFinishedSession()], 'kg');

it.each([
  ['a heavier weight', {}, { weight: 60 }, { weight: 62.5, reps: 1 }, 1],
  ['a higher estimated max', {}, { weight: 60 }, { weight: 55, reps: 12 }, 1],
  ['an equal set', {}, { weight: 60 }, { weight: 60 }, 0],
  ['many reps of a light weight', {}, { weight: 60 }, { weight: 20, reps: 30 }, 0],
  ['more unweighted reps', {}, { weight: 0 }, { weight: 0, reps: 9 }, 1],
  ['a longer hold', { isTimed: true }, { weight: 0 }, { weight: 0, holdSeconds: 35 }, 1],
  ['less assistance', { usesAssistance: true }, { weight: 30 }, { weight: 25 }, 1],
  ['more assistance', { usesAssistance: true }, { weight: 30 }, { weight: 35 }, 0],
])('judges %s', (_name, exercise, earlierSet, set, expectedCount) => {
  const history = [buildFinishedSession([buildEntry('A', { exercise, sets: [earlierSet] })])];
  const session = buildFinishedSession([buildEntry('A', { exercise, sets: [set] })]);

  expect(findPersonalRecords(session, getBests(history, 'kg'), 'kg')).toHaveLength(expectedCount);
});

it('ignores a set that is not completed', () => {
  expect(
    findPersonalRecords(buildSession([buildEntry('A', { weight: 100 })]), bests, 'kg'),
  ).toEqual([]);
});

it('compares each session only with those before it', () => {
  const history = [65, 70, 60].map((weight, index) =>
    buildFinishedSession([buildEntry('A', { weight, sets: 1 })], { daysAgo: index }),
  );

  const recordsBySession = getPersonalRecordsBySession(history, 'kg');

  expect(history.map(({ id }) => recordsBySession.get(id)?.length)).toEqual([0, 1, 0]);
});

it('keeps the hardest record of an exercise', () => {
  const session = buildFinishedSession([
    buildEntry('A', { sets: [{ weight: 65 }, { weight: 70 }, { weight: 65 }] }),
  ]);

  expect(getTopRecords(findPersonalRecords(session, bests, 'kg'))).toMatchObject([
    { set: { id: 'A2' } },
  ]);
});
