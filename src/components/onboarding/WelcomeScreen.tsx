import { Redirect } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { Page } from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';
import { useSetting } from '@/hooks/useSetting';

import { LocationPrompt } from './LocationPrompt';
import { WelcomePager } from './WelcomePager';

/** Onboarding: three panels, then the location prompt unless the system has already granted it. */
export function WelcomeScreen(): ReactElement {
  const { position } = useRuntime();
  const [hasSeenOnboarding, setHasSeenOnboarding] = useSetting('hasSeenOnboarding');
  const [isPrompting, setIsPrompting] = useState(false);

  function finishPanels(): void {
    const { access } = position.getState();
    if (access === 'granted' || access === 'approximate') setHasSeenOnboarding(true);
    else setIsPrompting(true);
  }

  if (hasSeenOnboarding) return <Redirect href="/" />;
  return (
    <Page isEdgeToEdge>
      {isPrompting ? (
        <LocationPrompt onFinish={() => setHasSeenOnboarding(true)} />
      ) : (
        <WelcomePager onFinish={finishPanels} />
      )}
    </Page>
  );
}
