import { router, useFocusEffect } from 'expo-router';

/** A screen that was opened by a link has nothing to go back to, and goes to Today. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

function dismissToToday(): void {
  router.dismissTo('/');
}

/** Rendered by a screen whose session is gone. Unlike `Redirect`, it reuses the existing tabs. */
export function DismissToToday(): null {
  useFocusEffect(dismissToToday);
  return null;
}
