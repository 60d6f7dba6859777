import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ReportScreen } from '@/components/moderation/ReportScreen';

export default function ReportRoute(): ReactElement {
  const { id, reviewId } = useLocalSearchParams<{ id: string; reviewId?: string }>();
  return <ReportScreen experienceId={id} reviewId={reviewId} />;
}
