import { router, useFocusEffect } from 'expo-router';

function dismissToToday(): void {
  router.dismissTo('/');
}

/** Rendered by a screen whose session is gone. Unlike `Redirect`, it reuses the existing tabs. */
export function DismissToToday(): null {
  useFocusEffect(dismissToToday);
  return null;
}
