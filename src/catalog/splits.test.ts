import { estimateWorkoutMinutes } from '@/domain/pacing/duration';
import { createDefaultBodyStats } from '@/domain/weights/gym-defaults';
import { calculateBarLoad } from '@/domain/weights/plates';
import { workoutSchema } from '@/domain/workout';

import { SPLITS } from './split-definitions';
import { createSplitWeek } from './splits';

it('puts each split on its weekdays', () => {
  expect(SPLITS.map(({ workouts }) => workouts.map(({ weekday }) => weekday))).toEqual([
    [0, 2, 4],
    [0, 1, 3, 4],
    [0, 2, 4],
    [0, 1, 2, 3, 4],
  ]);
});

describe.each(['kg', 'lb'] as const)('in %s', (unit) => {
  const workouts = SPLITS.flatMap((split) => createSplitWeek(split, unit)).filter(
    (workout) => workout !== null,
  );

  it('every workout is valid', () => {
    expect(workouts.map((workout) => workoutSchema.parse(workout))).toEqual(workouts);
  });

  it('every workout fits its target', () => {
    expect(
      workouts.filter((workout) => estimateWorkoutMinutes(workout, 1) > workout.targetMinutes),
    ).toEqual([]);
  });

  it('every barbell weight loads exactly', () => {
    const sets = workouts
      .flatMap(({ entries }) => entries)
      .flatMap((entry) => (entry.exercise.usesBar ? entry.sets : []));

    expect(
      sets.map((set) => calculateBarLoad(set.weight, createDefaultBodyStats(unit)).status),
    ).not.toContain('inexact');
  });
});
