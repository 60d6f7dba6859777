import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { DraftGate } from '@/components/create/editor/DraftGate';
import { StopsStepScreen } from '@/components/create/stops/StopsStepScreen';

export default function StopsStepRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <DraftGate draftId={id} screen={StopsStepScreen} />;
}
