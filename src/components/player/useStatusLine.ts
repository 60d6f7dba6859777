import type { Stop } from '@cobbletale/domain';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';
import {
  describeGuidance,
  describeSpokenGuidance,
  getCourseDeg,
  getGuidance,
  getListenerPosition,
} from '@/listening/guidanceText';

import { useTour } from './useTour';

type StatusLine = { text: string; spokenText: string; bearingDeg: number | null };

/** The one line that says why it is quiet: how far `stop` is, or what is wrong with location. */
export function useStatusLine(stop: Stop | undefined): StatusLine {
  const { t } = useTranslation('player');
  const formatters = useFormatters();
  const signal = useTour((tour) => tour.signal);
  const guidance = getGuidance(useTour(getListenerPosition), stop);
  const courseDeg = useTour(getCourseDeg);
  if (!guidance) {
    const text = t(`signal.${signal}.title`);
    return { text, spokenText: text, bearingDeg: null };
  }
  return {
    text: describeGuidance(guidance, formatters.formatDistance),
    spokenText: describeSpokenGuidance(guidance, courseDeg, formatters),
    bearingDeg: guidance.proximity === 'distant' ? guidance.bearingDeg : null,
  };
}
