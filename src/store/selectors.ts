import { useDeferredValue, useMemo } from 'react';
import { useStore } from 'zustand';

import { findBundledExercise } from '@/catalog/bundled-exercises';
import type { BodyStats, BodyWeight } from '@/domain/body';
import type { Exercise } from '@/domain/exercise';
import type { History } from '@/domain/history/exercise-history';
import {
  findPersonalRecords,
  getBests,
  type PersonalRecord,
} from '@/domain/history/personal-records';
import { getDurationMultiplier } from '@/domain/pacing/duration-multiplier';
import { resolveWeek, type Week } from '@/domain/planning/week';
import type { CurrentSession, Session } from '@/domain/session';
import type { Workout } from '@/domain/workout';

import { getBodyStats } from './collections';
import type { Account } from './device-state';
import { useStores } from './stores-context';

const EMPTY_HISTORY: History = [];

export function useIsOnboarded(): boolean {
  const { bodyStats, storage } = useStores();
  const hasBodyStats = useStore(bodyStats, ({ records }) => records.size > 0);
  // Onboarding again because of a corrupt record would replace the user's week.
  const hasUnreadableKeys = useStore(storage.status, (status) => status.unreadableKeys.length > 0);
  return hasBodyStats || hasUnreadableKeys;
}

export function useIsLogLoaded(): boolean {
  return useStore(useStores().loadStatus, (status) => status === 'complete');
}

export function useBodyStats(): BodyStats {
  const stores = useStores();
  return useStore(stores.bodyStats, () => getBodyStats(stores));
}

/** Newest first. */
export function useBodyWeights(): readonly BodyWeight[] {
  return useStore(useStores().bodyWeights, (state) => state.items);
}

export function useWorkouts(): readonly Workout[] {
  return useStore(useStores().workouts, (state) => state.items);
}

export function useWeek(): Week {
  const days = useStore(useStores().weekPlanDays, (state) => state.items);
  const workouts = useWorkouts();
  return useMemo(() => resolveWeek(days, workouts), [days, workouts]);
}

export function useHistory(): History {
  return useStore(useStores().sessions, (state) => state.items);
}

export function useDurationMultiplier(): number {
  const history = useHistory();
  return useMemo(() => getDurationMultiplier(history), [history]);
}

/**
 * The history for finding personal records. It is empty until the whole log is loaded, since an
 * older session could beat any record, and on a screen's first frame, which should not wait for it.
 */
export function useRecordHistory(): History {
  const history = useHistory();
  return useDeferredValue(useIsLogLoaded() ? history : EMPTY_HISTORY, EMPTY_HISTORY);
}

export function usePersonalRecords(session: Session): PersonalRecord[] {
  const history = useRecordHistory();
  const { unit } = useBodyStats();
  const { startedAt } = session;
  const bests = useMemo(() => {
    const earlierSessions = history.filter((other) => other.startedAt < startedAt);
    return getBests(earlierSessions, unit);
  }, [history, startedAt, unit]);
  return findPersonalRecords(session, bests, unit);
}

export function useCurrentSession(): CurrentSession | null {
  return useStore(useStores().currentSession, (state) => state.session);
}

export function useHasCurrentSession(): boolean {
  return useStore(useStores().currentSession, (state) => state.session !== null);
}

export function useCustomExercises(): readonly Exercise[] {
  return useStore(useStores().customExercises, (state) => state.items);
}

export function useExercise(exerciseId: string): Exercise | undefined {
  const customExercises = useCustomExercises();
  return findBundledExercise(exerciseId) ?? customExercises.find(({ id }) => id === exerciseId);
}

export function useAccount(): Account | null {
  return useStore(useStores().auth, (state) => state.account);
}
