import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AppealScreen } from '@/components/moderation/AppealScreen';

export default function AppealRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <AppealScreen experienceId={id} />;
}
