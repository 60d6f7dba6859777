import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { ExploreScreen } from '@/components/explore/ExploreScreen';
import { useSetting } from '@/hooks/useSetting';

/** Only this route leads to onboarding, so a shared link on a fresh install opens its own screen. */
export default function ExploreRoute(): ReactElement {
  const [hasSeenOnboarding] = useSetting('hasSeenOnboarding');
  return hasSeenOnboarding ? <ExploreScreen /> : <Redirect href="/onboarding" />;
}
