import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import type { SearchOrigin } from '@/api/searchQueries';
import { useRuntime } from '@/hooks/useRuntime';
import { useBrowseStore } from '@/store/browseStore';

/** Waiting briefly for a first position saves showing the best rated and then reordering them. */
const FIRST_POSITION_TIMEOUT_MS = 2000;

type OriginState = { origin: SearchOrigin | null; isPending: boolean };

/** The picked city, else the listener's position, else null. */
export function useSearchOrigin(): OriginState {
  const city = useBrowseStore((state) => state.city);
  const { position, isLocating } = useStore(useRuntime().position);
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setHasTimedOut(true), FIRST_POSITION_TIMEOUT_MS);
    return (): void => clearTimeout(timer);
  }, []);

  const origin = useMemo(() => {
    if (city) return { lat: city.lat, lng: city.lng, cityName: city.name };
    return position && { ...position, cityName: null };
  }, [city, position]);

  return { origin, isPending: !origin && isLocating && !hasTimedOut };
}
