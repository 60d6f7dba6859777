import { router } from 'expo-router';

import { ignoreSecondTap } from '@/design-system';

export function openTranscript(stopId: string): void {
  ignoreSecondTap();
  router.navigate({ pathname: '/player/transcript', params: { stopId } });
}

export function openPhoto(stopId: string, index: number): void {
  ignoreSecondTap();
  router.push({ pathname: '/player/photo', params: { stopId, index } });
}
