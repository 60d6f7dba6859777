import { router } from 'expo-router';

/** Goes back, or to Explore when a link opened this screen first. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
