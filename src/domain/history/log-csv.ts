import { unparse } from 'papaparse';

import type { WeightUnit } from '../body';
import type { History } from './exercise-history';
import { getSessionTotals } from './session-totals';
import { convertFromKg } from '../weights/units';

/** Excel reads a CSV file as UTF-8 only if it starts with a byte order mark. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Papa Parse's default pattern does not match a formula that spans several lines. */
const FORMULA_PREFIX = /^[=+\-@\t\r]/;

/** Returns one row per set, oldest session first. */
export function formatLogCsv(history: History, unit: WeightUnit): string {
  const rows = [...history].reverse().flatMap((session) => {
    const { durationMinutes } = getSessionTotals(session);
    return session.entries.flatMap((entry) =>
      entry.sets.map((set, setIndex) => ({
        Date: session.date,
        'Started at': session.startedAt,
        Workout: session.workoutName,
        'Duration (min)': durationMinutes,
        Exercise: entry.exercise.name,
        Set: setIndex + 1,
        Kind: set.kind,
        [`Weight (${unit})`]: convertFromKg(set.weight, unit),
        Reps: set.reps,
        Seconds: set.holdSeconds,
        Completed: set.completed ? 'yes' : 'no',
        'Exercise note': entry.note,
        'Workout note': session.note,
      })),
    );
  });
  return BYTE_ORDER_MARK + unparse(rows, { escapeFormulae: FORMULA_PREFIX });
}
