import type { ExperienceSummary, Pin, SearchFilters } from '@cobbletale/domain';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';

import { toPinArea, type PinArea } from '@/api/searchParams';
import { getPinsOptions } from '@/api/searchQueries';
import { useRuntime } from '@/hooks/useRuntime';
import type { MapViewport } from '@/services/map';

import { getStart } from '../explore/searchResults';
import { useMatchingDownloads } from '../explore/useMatchingDownloads';
import { groupPins, type PinGroup } from './pinGroups';

const WORLD_AREA: PinArea = { bounds: { west: -180, south: -90, east: 180, north: 90 }, zoom: 0 };
/** A map that was sent to zoom 15 can report 14.9999. */
const ZOOM_TOLERANCE = 0.01;

type PinGroupsState = {
  groups: PinGroup[];
  status: 'loading' | 'loaded' | 'failed';
  retry: () => void;
};

function toPins(experiences: ExperienceSummary[]): Pin[] {
  return experiences.flatMap((experience) => {
    const start = getStart(experience);
    return start ? { ...start, count: 1, experience } : [];
  });
}

/** The start points in and just around `viewport`: the server's, or else the downloads'. */
export function usePinGroups(filters: SearchFilters, viewport: MapViewport | null): PinGroupsState {
  const { api } = useRuntime();
  const isFocused = useIsFocused();
  const view = useMemo(
    () =>
      viewport ? { bounds: viewport.bounds, zoom: viewport.zoom + ZOOM_TOLERANCE } : WORLD_AREA,
    [viewport],
  );
  const { data, isError, isPending, isPlaceholderData, refetch } = useQuery({
    ...getPinsOptions(api, filters, toPinArea(view)),
    enabled: viewport !== null && isFocused,
  });
  const downloads = useMatchingDownloads(filters, isPending);

  const groups = useMemo(() => {
    const pins = downloads ? toPins(downloads) : (data ?? []);
    return groupPins(pins, { bounds: toPinArea(view).bounds, zoom: view.zoom });
  }, [downloads, data, view]);

  const isLoaded = downloads !== null || (data !== undefined && !isPlaceholderData);
  const unloadedStatus = isError ? 'failed' : 'loading';
  return { groups, status: isLoaded ? 'loaded' : unloadedStatus, retry: () => void refetch() };
}
