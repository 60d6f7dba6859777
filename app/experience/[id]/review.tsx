import { reviewContentSchema } from '@cobbletale/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ReviewFormScreen } from '@/components/reviews/ReviewFormScreen';

export default function ReviewFormRoute(): ReactElement {
  const { id, stars } = useLocalSearchParams<{ id: string; stars?: string }>();
  const initialStars = reviewContentSchema.shape.stars.safeParse(Number(stars)).data;
  return <ReviewFormScreen experienceId={id} initialStars={initialStars} />;
}
