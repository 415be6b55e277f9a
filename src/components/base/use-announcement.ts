import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Reads `text` to screen reader users whenever it changes. */
export function useAnnouncement(text: string | null | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
