import type { ReactElement } from 'react';

import { PolicyScreen } from '@/components/legal/PolicyScreen';

export default function TermsRoute(): ReactElement {
  return <PolicyScreen name="terms" />;
}
