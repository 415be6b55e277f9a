import { MS_PER_MINUTE } from '../dates';
import { sumBy } from '../lists';
import type { LoggedSet, Session, SessionEntry } from '../session';

export interface SessionTotals {
  durationMinutes: number;
  volumeKg: number;
  /** Set counts exclude warmups. */
  completedSetCount: number;
  setCount: number;
}

export function getCountedSets(entry: SessionEntry): LoggedSet[] {
  return entry.sets.filter((set) => set.kind !== 'warmup');
}

function getEntryVolumeKg(entry: SessionEntry): number {
  if (entry.exercise.usesAssistance) return 0;
  const completedSets = getCountedSets(entry).filter((set) => set.completed);
  return sumBy(completedSets, (set) => set.weight * (set.reps ?? 0));
}

export function getDurationMinutes({ startedAt, endedAt }: Session): number {
  return (Date.parse(endedAt ?? startedAt) - Date.parse(startedAt)) / MS_PER_MINUTE;
}

export function getSessionTotals(session: Session): SessionTotals {
  const sets = session.entries.flatMap(getCountedSets);
  return {
    durationMinutes: Math.max(Math.round(getDurationMinutes(session)), 1),
    volumeKg: sumBy(session.entries, getEntryVolumeKg),
    completedSetCount: sets.filter((set) => set.completed).length,
    setCount: sets.length,
  };
}
