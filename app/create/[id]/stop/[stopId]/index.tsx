import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { StopGate } from '@/components/create/editor/DraftGate';
import { StopEditorScreen } from '@/components/create/stop/StopEditorScreen';

export default function StopEditorRoute(): ReactElement {
  const { id, stopId } = useLocalSearchParams<{ id: string; stopId: string }>();
  return <StopGate draftId={id} stopId={stopId} screen={StopEditorScreen} />;
}
