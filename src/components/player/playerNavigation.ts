import { router } from 'expo-router';

export function openTranscript(stopId: string): void {
  router.navigate({ pathname: '/player/transcript', params: { stopId } });
}

export function openPhoto(stopId: string, index: number): void {
  router.push({ pathname: '/player/photo', params: { stopId, index } });
}
