import { isAccurateFix } from '@cobbletale/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsCompact } from '@/design-system';
import { useFormatters } from '@/hooks/useFormatters';

import { useTour } from '../useTour';
import { MapPill } from './MapPill';

/** The GPS accuracy, where the map has room for it. The walking panel explains every problem. */
export function SignalPill(): ReactElement | null {
  const { t } = useTranslation('player');
  const { formatDistance } = useFormatters();
  const isCompact = useIsCompact();
  const signal = useTour((tour) => tour.signal);
  const hasOffer = useTour(({ state }) => state.offer !== null);
  const accuracyM = useTour(({ state }) => Math.round(state.detector.lastFix?.accuracyM ?? 0));

  const fixSignal = useTour(({ state: { detector } }) =>
    detector.lastFix && isAccurateFix(detector.lastFix) ? 'good' : 'weak',
  );

  // `signal` follows the fixes after a delay, during which the two would contradict each other.
  if (isCompact || hasOffer || accuracyM <= 0 || signal !== fixSignal) return null;
  return (
    <MapPill
      leading={
        <View
          className={`h-2 w-2 rounded-full ${signal === 'good' ? 'bg-success' : 'bg-accent'}`}
        />
      }
      label={t('signal.accuracy', {
        title: t(`signal.${signal}.title`),
        distance: formatDistance(accuracyM),
      })}
    />
  );
}
