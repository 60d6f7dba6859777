import type { ReactElement } from 'react';

import { PermissionsScreen } from '@/components/account/PermissionsScreen';

export default function PermissionsRoute(): ReactElement {
  return <PermissionsScreen />;
}
