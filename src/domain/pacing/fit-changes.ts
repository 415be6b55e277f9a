import { getWorkingSets, hasPendingSet, type Schedule } from '../logging/steps';
import { updateEntry } from '../update-entry';
import type { FitInput } from './fit';

export interface FitChange {
  title: string;
  detail: string;
  savedMinutes: number;
}

/** Returns "90 s to 60 s, 180 s to 120 s", or an empty string if no rest differs. */
export function describeRestChanges(before: FitInput['plan'], after: Schedule): string {
  const descriptions = after.entries.flatMap((entry) => {
    const secondsBefore =
      (before.entries.find(({ id }) => id === entry.id) ?? entry).restSeconds ?? before.restSeconds;
    const secondsAfter = entry.restSeconds ?? after.restSeconds;
    return secondsAfter !== secondsBefore ? [`${secondsBefore} s to ${secondsAfter} s`] : [];
  });
  return [...new Set(descriptions)].join(', ');
}

/** Lists how `fitted` differs from the input. The rounded savings add up to the rounded total. */
export function listFitChanges({ schedule, getMinutes }: FitInput, fitted: Schedule): FitChange[] {
  const changes: FitChange[] = [];
  let current = schedule;
  function addChange(title: string, detail: string, next: Schedule): void {
    const savedMinutes = Math.round(getMinutes(current)) - Math.round(getMinutes(next));
    changes.push({ title, detail, savedMinutes });
    current = next;
  }

  const restDetail = describeRestChanges(schedule, {
    ...fitted,
    entries: fitted.entries.filter(hasPendingSet),
  });
  if (restDetail) {
    const entries = schedule.entries.map((entry, index) => ({
      ...entry,
      restSeconds: fitted.entries[index]?.restSeconds ?? null,
    }));
    addChange('Shorter rests', restDetail, { restSeconds: fitted.restSeconds, entries });
  }
  for (const entry of [...schedule.entries].reverse()) {
    const fittedEntry = fitted.entries.find(({ id }) => id === entry.id) ?? entry;
    const setCount = getWorkingSets(entry).length;
    const fittedSetCount = getWorkingSets(fittedEntry).length;
    const next = updateEntry(current, entry.id, () => fittedEntry);
    if (fittedEntry.isSkipped !== entry.isSkipped) {
      addChange(entry.exercise.name, 'Left out', next);
    } else if (fittedSetCount !== setCount) {
      addChange(entry.exercise.name, `${setCount} sets to ${fittedSetCount}`, next);
    }
  }
  return changes;
}
