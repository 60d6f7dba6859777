import { computeDistanceM, type LatLng } from '@cobbletale/domain';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { getPlacesOptions } from '@/api/searchQueries';
import { useRuntime } from '@/hooks/useRuntime';
import type { MapCamera } from '@/services/map';

const STREET_ZOOM = 16;
const CITY_ZOOM = 13;
const CITY_RADIUS_M = 30_000;

/** Where a map with no pins starts: at the creator, unless they are away from the draft's `city`. */
export function useInitialCamera(city: string, livePosition: LatLng | undefined): MapCamera {
  const { api, position } = useRuntime();
  const userPosition = useStore(position, (state) => livePosition ?? state.position);
  const { data: places } = useQuery({
    ...getPlacesOptions(api, city.trim()),
    enabled: city.trim() !== '',
  });

  return useMemo(() => {
    const isNearUser = (place: LatLng): boolean =>
      userPosition !== null && computeDistanceM(place, userPosition) < CITY_RADIUS_M;
    const [bestMatch] = places ?? [];
    if (bestMatch && !places?.some(isNearUser))
      return { kind: 'centre', centre: bestMatch, zoom: CITY_ZOOM };
    return userPosition
      ? { kind: 'centre', centre: userPosition, zoom: STREET_ZOOM }
      : { kind: 'fit', points: [] };
  }, [places, userPosition]);
}
