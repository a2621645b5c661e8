import { router } from 'expo-router';

/** A screen opened from a link has no history, so it leads to the root route. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
