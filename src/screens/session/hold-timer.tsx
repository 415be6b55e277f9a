import { type ReactElement, useState } from 'react';

import { PillButton } from '@/components/base/pill-button';
import { useCountdownHaptic } from '@/components/use-countdown-haptic';
import { createCountdown } from '@/domain/logging/rest';
import type { Countdown } from '@/domain/session';
import { formatCountdown } from '@/domain/text/quantities';
import { useRemainingSeconds } from '@/store/use-clock';

/** Counts down a timed set. Like the rest timer, it never logs anything. */
export function HoldTimer({ seconds }: { seconds: number }): ReactElement {
  const [countdown, setCountdown] = useState<Countdown | null>(null);
  const remainingSeconds = useRemainingSeconds(countdown);
  useCountdownHaptic(countdown);
  if (!countdown) {
    return (
      <PillButton
        label="Timer"
        aria-label="Start hold timer"
        trailingIcon="play"
        onPress={() => setCountdown(createCountdown(seconds, Date.now()))}
      />
    );
  }
  return (
    <PillButton
      label={formatCountdown(remainingSeconds)}
      aria-label="Reset hold timer"
      trailingIcon="refresh"
      isAccented
      onPress={() => setCountdown(null)}
    />
  );
}
