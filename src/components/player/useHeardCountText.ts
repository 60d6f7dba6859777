import { listHeardStops } from '@cobbletale/domain';
import { useTranslation } from 'react-i18next';

import { useTour } from './useTour';

/** `3 of 8 stops done`. */
export function useHeardCountText(): string {
  const { t } = useTranslation('player');
  const stops = useTour(({ experience }) => experience.stops);
  const completedStopIds = useTour(({ state }) => state.progress.completedStopIds);
  const heard = listHeardStops(stops, { completedStopIds }).length;
  return t('heardCount', { heard, total: stops.length });
}
