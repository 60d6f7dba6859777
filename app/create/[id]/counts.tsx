import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ListeningCountsScreen } from '@/components/create/creations/ListeningCountsScreen';

export default function ListeningCountsRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ListeningCountsScreen experienceId={id} />;
}
