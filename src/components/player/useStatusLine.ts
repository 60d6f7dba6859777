import type { Stop } from '@cobbletale/domain';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';
import { describeGuidance, getGuidance, getListenerPosition } from '@/listening/guidanceText';

import { useTour } from './useTour';

/** Closer than this, GPS error decides the bearing. */
const MIN_GUIDANCE_DISTANCE_M = 8;

type StatusLine = { text: string; bearingDeg: number | null };

/** The one line that says why it is quiet: how far `stop` is, or what is wrong with location. */
export function useStatusLine(stop: Stop | undefined): StatusLine {
  const { t } = useTranslation('player');
  const formatters = useFormatters();
  const signal = useTour((tour) => tour.signal);
  const guidance = getGuidance(useTour(getListenerPosition), stop);
  if (!guidance) return { text: t(`signal.${signal}.title`), bearingDeg: null };
  if (guidance.distanceM < MIN_GUIDANCE_DISTANCE_M)
    return { text: t('rightHere'), bearingDeg: null };
  return { text: describeGuidance(guidance, formatters), bearingDeg: guidance.bearingDeg };
}
