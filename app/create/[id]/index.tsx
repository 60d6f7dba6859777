import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { DetailsStepScreen } from '@/components/create/details/DetailsStepScreen';
import { DraftGate } from '@/components/create/editor/DraftGate';

export default function DetailsStepRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <DraftGate draftId={id} screen={DetailsStepScreen} />;
}
