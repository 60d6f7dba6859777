import { computeDistanceM, type LatLng } from '@cobbletale/domain';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/hooks/useRuntime';

/** A smaller move does not redraw the map. */
const MIN_MOVE_M = 2;

type LivePosition = { first: LatLng; latest: LatLng };

/** Follows the creator while the screen is focused. Null until the first fix. Never prompts. */
export function useLivePosition(): LivePosition | null {
  const { position, services } = useRuntime();
  const hasAccess = useStore(position, ({ access }) => access === 'granted');
  const isFocused = useIsFocused();
  const [livePosition, setLivePosition] = useState<LivePosition | null>(null);

  useEffect(() => {
    if (!hasAccess || !isFocused) return;
    return services.location.watchFixes(({ lat, lng }) => {
      const latest = { lat, lng };
      setLivePosition((current) =>
        current && computeDistanceM(current.latest, latest) < MIN_MOVE_M
          ? current
          : { first: current?.first ?? latest, latest },
      );
    });
  }, [hasAccess, isFocused, services.location]);

  return livePosition;
}
