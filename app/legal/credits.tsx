import type { ReactElement } from 'react';

import { CreditsScreen } from '@/components/legal/CreditsScreen';

export default function CreditsRoute(): ReactElement {
  return <CreditsScreen />;
}
