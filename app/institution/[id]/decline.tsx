import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { DeclineScreen } from '@/components/moderation/DeclineScreen';

export default function DeclineRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <DeclineScreen requestId={id} />;
}
