import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { LibraryTabsScreen } from '@/components/library/LibraryTabsScreen';

export default function LibraryRoute(): ReactElement {
  const { tab } = useLocalSearchParams<{ tab?: string }>();
  return <LibraryTabsScreen tabName={tab} />;
}
