import { router } from 'expo-router';

export function openReviewForm(experienceId: string): void {
  router.navigate({ pathname: '/experience/[id]/review', params: { id: experienceId } });
}
