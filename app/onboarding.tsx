import type { ReactElement } from 'react';

import { WelcomeScreen } from '@/components/onboarding/WelcomeScreen';

export default function WelcomeRoute(): ReactElement {
  return <WelcomeScreen />;
}
