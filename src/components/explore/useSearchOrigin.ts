import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { SearchOrigin } from '@/api/searchQueries';
import { useHasTimedOut } from '@/hooks/useHasTimedOut';
import { useRuntime } from '@/hooks/useRuntime';
import { useBrowseStore } from '@/store/browseStore';

/** Waiting briefly for a first position saves showing the best rated and then reordering them. */
const FIRST_POSITION_TIMEOUT_MS = 2000;

type OriginState = { origin: SearchOrigin | null; isPending: boolean };

/** The city picked since launch, else the listener's position, else the city last picked. */
export function useSearchOrigin(): OriginState {
  const runtime = useRuntime();
  const pickedCity = useBrowseStore((state) => state.city);
  const lastCity = useStore(runtime.lastCity, (state) => state.city);
  const { position, isLocating } = useStore(runtime.position);
  const isAwaitingPosition = !pickedCity && !position && isLocating;
  const hasTimedOut = useHasTimedOut(isAwaitingPosition, FIRST_POSITION_TIMEOUT_MS);

  const origin = useMemo(() => {
    const city = pickedCity ?? (position ? null : lastCity);
    if (city) return { lat: city.lat, lng: city.lng, cityName: city.name };
    return position && { ...position, cityName: null };
  }, [pickedCity, position, lastCity]);

  return { origin, isPending: isAwaitingPosition && !hasTimedOut };
}
