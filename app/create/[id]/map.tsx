import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { DraftGate } from '@/components/create/editor/DraftGate';
import { DraftMapScreen } from '@/components/create/stops/DraftMapScreen';

export default function DraftMapRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <DraftGate draftId={id} screen={DraftMapScreen} />;
}
