import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { StopGate } from '@/components/create/editor/DraftGate';
import { DirectionsEditorScreen } from '@/components/create/stop/DirectionsEditorScreen';

export default function DirectionsEditorRoute(): ReactElement {
  const { id, stopId } = useLocalSearchParams<{ id: string; stopId: string }>();
  return <StopGate draftId={id} stopId={stopId} screen={DirectionsEditorScreen} />;
}
