import type { ReactElement } from 'react';

import { PolicyScreen } from '@/components/legal/PolicyScreen';

export default function PrivacyRoute(): ReactElement {
  return <PolicyScreen name="privacy" />;
}
