import { findStop, getOfferKind } from '@cobbletale/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RoundButton } from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';

import { OFFER_STYLES } from '../offerStyles';
import { useTour } from '../useTour';
import { BarFrame } from './BarFrame';

type OfferBarProps = { onPress: () => void; closeButton?: ReactNode };

/** The offered stop, with its Play button. It renders nothing without an offer. */
export function OfferBar({ onPress, closeButton }: OfferBarProps): ReactElement | null {
  const { t } = useTranslation('player');
  const { listening } = useRuntime();
  const stop = useTour(({ experience, state }) => findStop(experience.stops, state.offer?.stopId));
  const kind = useTour(({ state }) => getOfferKind(state));
  if (!stop || !kind) return null;
  const { labelKey, tone } = OFFER_STYLES[kind];

  return (
    <BarFrame
      photoUrl={stop.photoUrls[0] ?? null}
      title={stop.title}
      subtitle={t(labelKey)}
      subtitleTone={tone}
      onPress={onPress}
    >
      <RoundButton
        icon="play"
        variant="primary"
        label={t('play')}
        onPress={() => listening.send({ type: 'play', stopId: stop.id })}
      />
      {closeButton}
    </BarFrame>
  );
}
