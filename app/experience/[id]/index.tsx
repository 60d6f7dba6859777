import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ExperienceScreen } from '@/components/experience/ExperienceScreen';

export default function ExperienceRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ExperienceScreen experienceId={id} />;
}
