import {
  getElapsedMinutes,
  getPace,
  getProjectedMinutes,
  getRemainingMinutes,
  type Pace,
} from '@/domain/pacing/duration';
import type { Session } from '@/domain/session';
import { useDurationMultiplier } from '@/store/selectors';
import { useClock } from '@/store/use-clock';

interface LivePace {
  pace: Pace;
  elapsedMinutes: number;
  remainingMinutes: number;
  projectedMinutes: number;
}

/** Re-renders only when one of the whole minutes changes. */
export function usePace(session: Session): LivePace {
  const pace = getPace(session, useDurationMultiplier());
  return {
    pace,
    elapsedMinutes: useClock((nowMs) => Math.floor(getElapsedMinutes(pace, nowMs))),
    remainingMinutes: useClock((nowMs) => getRemainingMinutes(pace, nowMs)),
    projectedMinutes: useClock((nowMs) => Math.round(getProjectedMinutes(pace, nowMs))),
  };
}
