import { router } from 'expo-router';

export function goHome(): void {
  router.dismissTo('/');
}

/** A screen that was opened by a link has nothing behind it, so it leads Home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else goHome();
}
