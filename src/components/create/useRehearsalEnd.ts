import { useRuntime } from '@/hooks/useRuntime';

/** Returns a function that ends a rehearsal of the draft, for when its local files are removed. */
export function useRehearsalEnd(): (draftId: string) => void {
  const { listening } = useRuntime();
  return (draftId) => {
    const { tour } = listening.store.getState();
    if (tour?.isRehearsal && tour.experience.id === draftId) listening.endTour();
  };
}
