import { useEffect } from 'react';

import type { Countdown } from '@/domain/session';
import { playHaptic } from '@/services/haptics';

/** A timeout that fires later than this was held up by the app being in the background. */
const MAX_DELAY_MS = 2000;

/** Plays a haptic when `countdown` reaches zero. */
export function useCountdownHaptic(countdown: Countdown | null): void {
  const deadlineMs = countdown?.deadlineMs;
  useEffect(() => {
    if (deadlineMs === undefined || deadlineMs <= Date.now()) return;
    const timeout = setTimeout(() => {
      if (Date.now() - deadlineMs < MAX_DELAY_MS) playHaptic('timerEnd');
    }, deadlineMs - Date.now());
    return () => clearTimeout(timeout);
  }, [deadlineMs]);
}
