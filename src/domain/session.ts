import { z } from 'zod';

import {
  baseEntrySchema,
  MAX_ENTRY_COUNT,
  MAX_SET_COUNT,
  MAX_WARMUP_SET_COUNT,
  setValuesSchema,
} from './entry';
import { idSchema, localDateSchema, noteSchema, timestampSchema } from './fields';
import { workoutSchema } from './workout';

/** Swapping a begun entry splits it in two, so a session can hold more entries than a workout. */
export const MAX_SESSION_ENTRY_COUNT = 2 * MAX_ENTRY_COUNT;

const loggedSetSchema = setValuesSchema.safeExtend({
  id: idSchema,
  kind: z.enum(['warmup', 'working', 'drop']),
  completed: z.boolean(),
  completedAt: timestampSchema.nullable(),
});

const sessionEntrySchema = baseEntrySchema.extend({
  /** The id of the workout entry that this one performs or replaces; null if added mid-session. */
  plannedEntryId: idSchema.nullable(),
  isSkipped: z.boolean(),
  sets: z.array(loggedSetSchema).max(MAX_SET_COUNT + MAX_WARMUP_SET_COUNT),
});

const sessionSchema = z.object({
  id: idSchema,
  workoutId: idSchema,
  workoutName: workoutSchema.shape.name,
  targetMinutes: workoutSchema.shape.targetMinutes,
  restOn: z.boolean(),
  restSeconds: workoutSchema.shape.restSeconds,
  /** The local date of `startedAt`. */
  date: localDateSchema,
  startedAt: timestampSchema,
  endedAt: timestampSchema.nullable(),
  /** A discarded session keeps no sets, so it is removed from storage instead of being written. */
  state: z.enum(['active', 'finished', 'discarded']),
  note: noteSchema,
  entries: z.array(sessionEntrySchema).max(MAX_SESSION_ENTRY_COUNT),
});

const countdownSchema = z.object({ deadlineMs: z.number(), durationSeconds: z.number() });

/** The session from Start until Save on Summary. It is stored on this phone and never synced. */
export const currentSessionSchema = sessionSchema.extend({
  /** The rest that the last completed set started. It has run out once `deadlineMs` has passed. */
  rest: countdownSchema.nullable(),
});

/** A session in History. */
export const finishedSessionSchema = sessionSchema.extend({
  endedAt: timestampSchema,
  state: z.literal('finished'),
});

export type Countdown = z.infer<typeof countdownSchema>;
export type LoggedSet = z.infer<typeof loggedSetSchema>;
export type SetKind = LoggedSet['kind'];
export type SessionEntry = z.infer<typeof sessionEntrySchema>;
export type Session = z.infer<typeof sessionSchema>;
export type CurrentSession = z.infer<typeof currentSessionSchema>;
export type FinishedSession = z.infer<typeof finishedSessionSchema>;
