import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { DraftGate } from '@/components/create/editor/DraftGate';
import { VenuePinScreen } from '@/components/create/pin/VenuePinScreen';

export default function VenuePinRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <DraftGate draftId={id} screen={VenuePinScreen} />;
}
