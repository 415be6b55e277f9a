import type { FinishedSession, LoggedSet, Session, SessionEntry } from '../session';

/** Finished sessions, newest first. */
export type History = readonly FinishedSession[];

export function getCompletedWorkingSets(entry: SessionEntry): LoggedSet[] {
  return entry.sets.filter((set) => set.kind === 'working' && set.completed);
}

export function getPerformedEntries(session: Session, exerciseId: string): SessionEntry[] {
  return session.entries.filter(
    (entry) => entry.exerciseId === exerciseId && getCompletedWorkingSets(entry).length > 0,
  );
}

/**
 * Returns the entries of `exerciseId` in the newest session that performed it. Sessions from
 * before a custom exercise was switched between reps and seconds are ignored.
 */
export function findLastEntries(
  history: History,
  exerciseId: string,
  isTimed: boolean,
): SessionEntry[] {
  for (const session of history) {
    const entries = getPerformedEntries(session, exerciseId);
    if (entries[0]?.exercise.isTimed === isTimed) return entries;
  }
  return [];
}

/**
 * Returns the "Last time" set for each set of `entry`, matched by kind and position. The second
 * entry of an exercise is matched with that session's second entry, if it had one.
 */
export function getLastTimeSets(
  history: History,
  session: Session,
  entry: SessionEntry,
): (LoggedSet | undefined)[] {
  const lastEntries = findLastEntries(history, entry.exerciseId, entry.exercise.isTimed);
  const occurrenceIndex = session.entries
    .filter((other) => other.exerciseId === entry.exerciseId)
    .findIndex((other) => other.id === entry.id);
  const lastSets = (lastEntries[occurrenceIndex] ?? lastEntries[0])?.sets ?? [];

  return entry.sets.map((set) => {
    const index = entry.sets.filter(({ kind }) => kind === set.kind).indexOf(set);
    return lastSets.filter(({ kind, completed }) => kind === set.kind && completed)[index];
  });
}

const RECENT_SESSION_COUNT = 20;

/** Returns the ids of recently performed exercises, newest first. */
export function getRecentExerciseIds(history: History): string[] {
  const entries = history
    .slice(0, RECENT_SESSION_COUNT)
    .flatMap((session) => session.entries)
    .filter((entry) => getCompletedWorkingSets(entry).length > 0);
  return [...new Set(entries.map((entry) => entry.exerciseId))];
}
