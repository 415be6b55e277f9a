import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getLocalDate, type LocalDate } from '@/domain/dates';
import { getRemainingSeconds } from '@/domain/logging/rest';
import type { Countdown } from '@/domain/session';

type Subscribe = (onTick: () => void) => () => void;

function createTicker(intervalMs: number): Subscribe {
  return (onTick) => {
    const interval = setInterval(onTick, intervalMs);
    const subscription = AppState.addEventListener('change', onTick);
    return () => {
      clearInterval(interval);
      subscription.remove();
    };
  };
}

const subscribeToSeconds = createTicker(1000);

/** Faster than once a second, so that a countdown never skips a number. */
const subscribeToCountdown = createTicker(200);

/** Derives a value from the current time, and re-renders only when that value changes. */
export function useClock<Value extends string | number | boolean>(
  select: (nowMs: number) => Value,
): Value {
  return useSyncExternalStore(subscribeToSeconds, () => select(Date.now()));
}

export function useToday(): LocalDate {
  return useClock(getLocalDate);
}

export function useRemainingSeconds(countdown: Countdown | null): number {
  return useSyncExternalStore(subscribeToCountdown, () =>
    getRemainingSeconds(countdown, Date.now()),
  );
}
