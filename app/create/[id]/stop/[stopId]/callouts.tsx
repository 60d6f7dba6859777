import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { StopGate } from '@/components/create/editor/DraftGate';
import { CalloutsEditorScreen } from '@/components/create/stop/CalloutsEditorScreen';

export default function CalloutsEditorRoute(): ReactElement {
  const { id, stopId } = useLocalSearchParams<{ id: string; stopId: string }>();
  return <StopGate draftId={id} stopId={stopId} screen={CalloutsEditorScreen} />;
}
