import type { ReactElement } from 'react';

import { TabNavigator } from '@/components/navigation/TabNavigator';

export default function TabsLayout(): ReactElement {
  return <TabNavigator />;
}
