import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PrintKitScreen } from '@/components/share/PrintKitScreen';

export default function PrintKitRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PrintKitScreen experienceId={id} />;
}
