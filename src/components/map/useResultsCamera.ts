import { useMemo, useState } from 'react';

import type { MapCamera } from '@/services/map';

import type { SearchState } from '../explore/useExperienceSearch';
import { chooseResultsCamera } from './resultsCamera';

/**
 * A camera that follows the results until its setter is called. A set camera outlasts changes of
 * filter, and gives way only to new search text or another city.
 */
export function useResultsCamera({
  search,
  results,
}: SearchState): [MapCamera, (camera: MapCamera) => void] {
  const resetKey = JSON.stringify([search.filters.query, search.origin?.cityName]);
  const [override, setOverride] = useState<{ resetKey: string; camera: MapCamera } | null>(null);
  const resultsCamera = useMemo(
    () => chooseResultsCamera(results ?? { search, items: [], isOffline: false }),
    [results, search],
  );

  if (override && override.resetKey !== resetKey) setOverride(null);
  return [override?.camera ?? resultsCamera, (camera) => setOverride({ resetKey, camera })];
}
