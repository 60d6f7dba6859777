import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { StopLinkScreen } from '@/components/share/StopLinkScreen';

export default function StopLinkRoute(): ReactElement {
  const { id, stop } = useLocalSearchParams<{ id: string; stop: string }>();
  return <StopLinkScreen experienceId={id.toLowerCase()} stopKey={stop} />;
}
