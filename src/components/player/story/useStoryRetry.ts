import { useRuntime } from '@/hooks/useRuntime';

/** Returns the function that plays a failed story again. */
export function useStoryRetry(stopId: string): () => void {
  const { listening, offline } = useRuntime();
  return () => {
    listening.send({ type: 'play', stopId });
    // Failed pictures reload on reconnection, which the next scheduled probe would notice late.
    void offline.synchronise();
  };
}
