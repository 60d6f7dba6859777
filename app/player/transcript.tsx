import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { TranscriptScreen } from '@/components/player/reading/TranscriptScreen';

export default function TranscriptRoute(): ReactElement {
  const { stopId } = useLocalSearchParams<{ stopId: string }>();
  return <TranscriptScreen stopId={stopId} />;
}
