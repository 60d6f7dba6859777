import type { ReactElement } from 'react';

import { ProfileScreen } from '@/components/account/ProfileScreen';

export default function ProfileRoute(): ReactElement {
  return <ProfileScreen />;
}
