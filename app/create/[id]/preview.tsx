import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { DraftGate } from '@/components/create/editor/DraftGate';
import { PreviewStepScreen } from '@/components/create/preview/PreviewStepScreen';

export default function PreviewStepRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <DraftGate draftId={id} screen={PreviewStepScreen} />;
}
