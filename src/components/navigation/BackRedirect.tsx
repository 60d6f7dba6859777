import { useFocusEffect } from 'expo-router';

import { navigateBack } from './navigateBack';

/** Leaves a screen that has nothing left to show, as soon as it is the one on top. */
export function BackRedirect(): null {
  useFocusEffect(navigateBack);
  return null;
}
