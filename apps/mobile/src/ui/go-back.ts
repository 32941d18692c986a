import { router } from 'expo-router';

/** A screen that a link opened has nothing below it, so it returns to the start. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
