import { router } from 'expo-router';

/** Navigates instead of pushing, so that a double tap opens Detail once. */
export function openExperience(id: string): void {
  router.navigate({ pathname: '/experience/[id]', params: { id } });
}
