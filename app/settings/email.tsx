import type { ReactElement } from 'react';

import { ChangeEmailScreen } from '@/components/account/ChangeEmailScreen';

export default function ChangeEmailRoute(): ReactElement {
  return <ChangeEmailScreen />;
}
