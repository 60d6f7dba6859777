import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { StopGate } from '@/components/create/editor/DraftGate';
import { PhotosEditorScreen } from '@/components/create/stop/PhotosEditorScreen';

export default function PhotosEditorRoute(): ReactElement {
  const { id, stopId } = useLocalSearchParams<{ id: string; stopId: string }>();
  return <StopGate draftId={id} stopId={stopId} screen={PhotosEditorScreen} />;
}
