import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ModerationScreen } from '@/components/moderation/ModerationScreen';
import { QUEUE_NAMES } from '@/components/moderation/queues';

export default function ModerationRoute(): ReactElement {
  const { queue } = useLocalSearchParams<{ queue?: string }>();
  return <ModerationScreen queueName={QUEUE_NAMES.find((name) => name === queue) ?? 'open'} />;
}
