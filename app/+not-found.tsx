import type { ReactElement } from 'react';

import { UnknownLinkScreen } from '@/components/shell/UnknownLinkScreen';

export default function NotFoundRoute(): ReactElement {
  return <UnknownLinkScreen />;
}
