import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { LoggedSet } from '@/domain/session';
import { playHaptic } from '@/services/haptics';

/** An older record is only being shown again: after Undo, a relaunch or a return to the screen. */
const MAX_AGE_MS = 2000;

/** Plays a haptic and an announcement when `lastSet` has just been logged as a personal record. */
export function useRecordSignal(lastSet: LoggedSet | undefined, recordSetIds: string[]): void {
  const completedAt = lastSet && recordSetIds.includes(lastSet.id) ? lastSet.completedAt : null;
  useEffect(() => {
    if (!completedAt || Date.now() - Date.parse(completedAt) > MAX_AGE_MS) return;
    playHaptic('personalRecord');
    AccessibilityInfo.announceForAccessibility('New record');
  }, [completedAt]);
}
