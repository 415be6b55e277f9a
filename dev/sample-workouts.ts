import { createSplitEntry } from '@/catalog/splits';
import type { WeightUnit } from '@/domain/body';
import type { Week } from '@/domain/planning/week';
import { createEmptyWorkout } from '@/domain/planning/workout-editing';
import { convertToKg } from '@/domain/weights/units';
import type { Workout, WorkoutEntry } from '@/domain/workout';
import { createId } from '@/services/create-id';

type EntryOptions = Partial<WorkoutEntry> & { dropKg?: number };

type SampleEntry = [
  exerciseId: string,
  setCount: number,
  quantity: number,
  weightKg: number,
  options?: EntryOptions,
];

const LINKED = { supersetWithNext: true };

function createSampleEntry(
  [exerciseId, setCount, quantity, weight, options]: SampleEntry,
  index: number,
): WorkoutEntry {
  const { dropKg, ...overrides } = options ?? {};
  const entry = createSplitEntry(
    `e${index}`,
    { exerciseId, quantity, setCount: setCount + (dropKg ? 1 : 0) },
    'kg',
  );
  const sets = entry.sets.map((set, setIndex) =>
    dropKg && setIndex === setCount ? { ...set, weight: dropKg, isDrop: true } : { ...set, weight },
  );
  return { ...entry, sets, ...overrides };
}

function createSampleWorkout(
  name: string,
  entries: SampleEntry[],
  overrides?: Partial<Workout>,
): Workout {
  return {
    ...createEmptyWorkout(createId(), name),
    entries: entries.map(createSampleEntry),
    ...overrides,
  };
}

/** Five training days of an intermediate lifter, with weights that are round in `unit`. */
export function createRegularWeek(unit: WeightUnit): Week {
  const selectKg = (kg: number, lb: number): number => convertToKg({ kg, lb }[unit], unit);
  const push = createSampleWorkout(
    'Push',
    [
      ['barbell-bench-press', 3, 8, selectKg(82.5, 185), { warmupSets: 1 }],
      ['overhead-press', 3, 8, selectKg(50, 115)],
      ['incline-dumbbell-press', 3, 10, selectKg(26, 55), { note: 'Bench on the second notch' }],
      ['lateral-raise', 3, 15, selectKg(10, 20), LINKED],
      ['triceps-pushdown', 3, 12, selectKg(30, 65)],
    ],
    { warmupOn: true },
  );
  const pull = createSampleWorkout('Pull', [
    ['barbell-row', 3, 8, selectKg(70, 155)],
    ['pull-up', 3, 8, 0],
    ['seated-cable-row', 3, 10, selectKg(60, 130)],
    ['face-pull', 3, 15, selectKg(20, 45), LINKED],
    ['dumbbell-curl', 3, 12, selectKg(14, 30), { dropKg: selectKg(10, 20) }],
  ]);
  const legs = createSampleWorkout('Legs', [
    ['barbell-back-squat', 3, 5, selectKg(110, 245), { restSeconds: 180 }],
    ['romanian-deadlift', 3, 8, selectKg(90, 205)],
    ['leg-press', 3, 12, selectKg(160, 360)],
    ['lying-leg-curl', 3, 12, selectKg(40, 90)],
    ['plank', 3, 45, 0],
  ]);
  return [push, pull, null, push, pull, legs, null];
}

/** One way of training per day. */
export function createTechniqueWeek(): Week {
  const bench: SampleEntry = ['barbell-bench-press', 3, 8, 60];
  const curl: SampleEntry = ['dumbbell-curl', 2, 10, 12];
  return [
    createSampleWorkout('Straight sets', [bench, ['overhead-press', 3, 8, 50], curl]),
    createSampleWorkout('No rest', [bench], { restOn: false }),
    createSampleWorkout('Superset', [
      ['lateral-raise', 2, 15, 10, LINKED],
      ['triceps-pushdown', 2, 12, 30],
      curl,
    ]),
    createSampleWorkout('Drop set', [['leg-extension', 1, 12, 50, { dropKg: 40 }], curl]),
    createSampleWorkout('Bodyweight', [
      ['plank', 2, 45, 0],
      ['pull-up', 2, 8, 0],
      ['assisted-pull-up', 2, 8, 25],
    ]),
    createSampleWorkout('Not planned yet', []),
    null,
  ];
}

/** A 40-character name, 13 exercises, 48 sets and the heaviest weight, on every day. */
export function createLongestWeek(): Week {
  const workout = createSampleWorkout('Heavy Lower Body and Shoulders, Week Two', [
    [
      'barbell-back-squat',
      23,
      100,
      997.5,
      { warmupSets: 3, note: 'Brace before you unrack. '.repeat(20).trim() },
    ],
    ['overhead-cable-triceps-extension', 3, 100, 1000, LINKED],
    ['single-leg-machine-calf-raise', 2, 12, 42.25, LINKED],
    ...[
      'bulgarian-split-squat',
      'romanian-deadlift',
      'leg-press',
      'leg-extension',
      'lying-leg-curl',
      'barbell-hip-thrust',
      'dumbbell-shoulder-press',
      'lateral-raise',
      'face-pull',
      'cable-crunch',
    ].map((exerciseId): SampleEntry => [exerciseId, 2, 10, 30]),
  ]);
  return Array<Workout>(7).fill(workout);
}
