import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { StopGate } from '@/components/create/editor/DraftGate';
import { QuizEditorScreen } from '@/components/create/stop/QuizEditorScreen';

export default function QuizEditorRoute(): ReactElement {
  const { id, stopId } = useLocalSearchParams<{ id: string; stopId: string }>();
  return <StopGate draftId={id} stopId={stopId} screen={QuizEditorScreen} />;
}
