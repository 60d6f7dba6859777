import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PhotoScreen } from '@/components/player/photos/PhotoScreen';

export default function PhotoRoute(): ReactElement {
  const { stopId, index } = useLocalSearchParams<{ stopId: string; index: string }>();
  return <PhotoScreen stopId={stopId} initialIndex={Number(index)} />;
}
