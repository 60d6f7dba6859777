import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SpokenLanguageScreen } from '@/components/create/details/SpokenLanguageScreen';
import { DraftGate } from '@/components/create/editor/DraftGate';

export default function SpokenLanguageRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <DraftGate draftId={id} screen={SpokenLanguageScreen} />;
}
