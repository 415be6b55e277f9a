import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import { playHaptic } from '@/services/haptics';

/** Plays a haptic and an announcement whenever `recordCount` rises. */
export function useRecordSignal(recordCount: number): void {
  const previousCountRef = useRef(recordCount);
  useEffect(() => {
    if (recordCount > previousCountRef.current) {
      playHaptic('personalRecord');
      AccessibilityInfo.announceForAccessibility('New record');
    }
    previousCountRef.current = recordCount;
  }, [recordCount]);
}
