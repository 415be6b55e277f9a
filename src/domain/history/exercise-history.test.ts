import { buildEntry, buildExercise, buildFinishedSession, buildSession } from '@test/builders';

import { getLastTimeSets } from './exercise-history';
import { getExerciseProgress } from './exercise-progress';
import { getVisibleHistory } from './history-window';

it('matches "Last time" by kind and position', () => {
  const history = [
    buildFinishedSession([buildEntry('A', { sets: [{ weight: 50 }, { weight: 55 }] })]),
  ];
  const session = buildSession([buildEntry('A', { warmupSets: 1 })]);

  const lastSets = getLastTimeSets(history, session, session.entries[0]!);

  expect(lastSets.map((set) => set?.weight)).toEqual([undefined, 50, 55, undefined]);
});

it('matches the second entry of an exercise with the second one last time', () => {
  const entries = [buildEntry('A'), buildEntry('B', { exercise: { id: 'A' }, weight: 40 })];
  const session = buildSession(entries);

  expect(
    getLastTimeSets([buildFinishedSession(entries)], session, session.entries[1]!)[0]?.weight,
  ).toBe(40);
});

it.each([
  [false, 2],
  [true, 4],
])('with premium %p, shows %d sessions', (isPremium, expectedCount) => {
  const history = [0, 29, 30, 364, 365].map((daysAgo) =>
    buildFinishedSession(undefined, { daysAgo }),
  );

  expect(getVisibleHistory(history, '2027-01-11', isPremium)).toHaveLength(expectedCount);
});

it.each([
  [{}, 60, 'estimatedMax', 76],
  [{}, 0, 'reps', 8],
  [{ isTimed: true }, 0, 'holdSeconds', 30],
  [{ usesAssistance: true }, 25, 'assistance', 25],
])('charts %o at %d kg by %s', (exercise, weight, metric, value) => {
  const history = [buildFinishedSession([buildEntry('A', { exercise, weight })])];

  expect(getExerciseProgress(history, buildExercise('A', exercise), 'kg')).toMatchObject({
    metric,
    results: [{ value }],
  });
});
