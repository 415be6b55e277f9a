export interface SplitEntry {
  exerciseId: string;
  setCount: number;
  /** Reps, or seconds if the exercise is timed. */
  quantity: number;
  warmupSets?: number;
  restSeconds?: number;
  supersetWithNext?: boolean;
}

export interface SplitWorkout {
  name: string;
  weekday: number;
  entries: SplitEntry[];
}

export interface Split {
  /** Part of the ids of its workouts, so it never changes. */
  id: string;
  name: string;
  targetMinutes: number;
  workouts: SplitWorkout[];
}

function createEntry(exerciseId: string, setCount: number, quantity: number): SplitEntry {
  return { exerciseId, setCount, quantity };
}

function createMainLift(exerciseId: string, setCount: number, quantity: number): SplitEntry {
  return { exerciseId, setCount, quantity, warmupSets: 1, restSeconds: 120 };
}

function createSuperset(first: SplitEntry, second: SplitEntry): SplitEntry[] {
  return [{ ...first, supersetWithNext: true }, second];
}

function createWorkout(name: string, weekday: number, entries: SplitEntry[]): SplitWorkout {
  return { name, weekday, entries };
}

const [MONDAY, TUESDAY, WEDNESDAY, THURSDAY, FRIDAY] = [0, 1, 2, 3, 4];

export const SPLITS: [Split, ...Split[]] = [
  {
    id: 'push-pull-legs',
    name: 'Push / Pull / Legs',
    targetMinutes: 60,
    workouts: [
      createWorkout('Push', MONDAY, [
        createMainLift('barbell-bench-press', 3, 8),
        createEntry('overhead-press', 3, 8),
        createEntry('incline-dumbbell-press', 3, 10),
        ...createSuperset(
          createEntry('lateral-raise', 3, 15),
          createEntry('triceps-pushdown', 3, 12),
        ),
      ]),
      createWorkout('Pull', WEDNESDAY, [
        createMainLift('deadlift', 2, 5),
        createEntry('lat-pulldown', 3, 10),
        createEntry('seated-cable-row', 3, 10),
        createEntry('face-pull', 3, 15),
        createEntry('dumbbell-curl', 3, 12),
      ]),
      createWorkout('Legs', FRIDAY, [
        createMainLift('barbell-back-squat', 3, 8),
        createEntry('romanian-deadlift', 3, 10),
        createEntry('leg-press', 3, 12),
        createEntry('lying-leg-curl', 3, 12),
        createEntry('standing-calf-raise', 3, 15),
      ]),
    ],
  },
  {
    id: 'upper-lower',
    name: 'Upper / Lower',
    targetMinutes: 60,
    workouts: [
      createWorkout('Upper A', MONDAY, [
        createMainLift('barbell-bench-press', 3, 6),
        createEntry('barbell-row', 3, 8),
        createEntry('dumbbell-shoulder-press', 3, 10),
        createEntry('lat-pulldown', 3, 10),
        createEntry('triceps-pushdown', 3, 12),
      ]),
      createWorkout('Lower A', TUESDAY, [
        createMainLift('barbell-back-squat', 3, 6),
        createEntry('romanian-deadlift', 3, 8),
        createEntry('leg-extension', 3, 12),
        createEntry('standing-calf-raise', 3, 15),
        createEntry('plank', 3, 30),
      ]),
      createWorkout('Upper B', THURSDAY, [
        createMainLift('overhead-press', 3, 6),
        createEntry('lat-pulldown', 3, 8),
        createEntry('incline-dumbbell-press', 3, 10),
        createEntry('seated-cable-row', 3, 12),
        createEntry('dumbbell-curl', 3, 12),
      ]),
      createWorkout('Lower B', FRIDAY, [
        createMainLift('deadlift', 2, 5),
        createEntry('leg-press', 3, 10),
        createEntry('bulgarian-split-squat', 3, 10),
        createEntry('lying-leg-curl', 3, 12),
        createEntry('cable-crunch', 3, 15),
      ]),
    ],
  },
  {
    id: 'full-body',
    name: 'Full body',
    targetMinutes: 55,
    workouts: [
      createWorkout('Full body A', MONDAY, [
        createMainLift('barbell-back-squat', 3, 6),
        createMainLift('barbell-bench-press', 3, 8),
        createEntry('barbell-row', 3, 8),
        createEntry('lateral-raise', 2, 15),
        createEntry('plank', 2, 30),
      ]),
      createWorkout('Full body B', WEDNESDAY, [
        createMainLift('deadlift', 2, 5),
        createMainLift('overhead-press', 3, 8),
        createEntry('lat-pulldown', 3, 10),
        createEntry('bulgarian-split-squat', 2, 10),
        createEntry('dumbbell-curl', 2, 12),
      ]),
      createWorkout('Full body C', FRIDAY, [
        createMainLift('leg-press', 3, 10),
        createEntry('incline-dumbbell-press', 3, 10),
        createEntry('seated-cable-row', 3, 10),
        createEntry('lying-leg-curl', 2, 12),
        createEntry('triceps-pushdown', 2, 12),
      ]),
    ],
  },
  {
    id: 'bro-split',
    name: 'Bro split',
    targetMinutes: 50,
    workouts: [
      createWorkout('Chest', MONDAY, [
        createMainLift('barbell-bench-press', 3, 8),
        createEntry('incline-dumbbell-press', 3, 10),
        createEntry('machine-chest-press', 3, 12),
        createEntry('cable-fly', 3, 15),
      ]),
      createWorkout('Back', TUESDAY, [
        createMainLift('barbell-row', 3, 8),
        createEntry('lat-pulldown', 3, 10),
        createEntry('seated-cable-row', 3, 12),
        createEntry('dumbbell-shrug', 3, 15),
      ]),
      createWorkout('Legs', WEDNESDAY, [
        createMainLift('barbell-back-squat', 3, 8),
        createEntry('romanian-deadlift', 3, 10),
        createEntry('leg-extension', 3, 12),
        createEntry('standing-calf-raise', 3, 15),
      ]),
      createWorkout('Shoulders', THURSDAY, [
        createMainLift('overhead-press', 3, 8),
        createEntry('lateral-raise', 3, 15),
        createEntry('reverse-fly', 3, 15),
        createEntry('hanging-leg-raise', 3, 10),
      ]),
      createWorkout('Arms', FRIDAY, [
        createEntry('barbell-curl', 3, 10),
        createEntry('overhead-cable-triceps-extension', 3, 10),
        ...createSuperset(
          createEntry('hammer-curl', 3, 12),
          createEntry('triceps-pushdown', 3, 12),
        ),
      ]),
    ],
  },
];
