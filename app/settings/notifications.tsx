import type { ReactElement } from 'react';

import { NotificationsScreen } from '@/components/account/NotificationsScreen';

export default function NotificationsRoute(): ReactElement {
  return <NotificationsScreen />;
}
