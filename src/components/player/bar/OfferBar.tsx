import { findStop, isOfferBehind } from '@cobbletale/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RoundButton } from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';

import { useTour } from '../useTour';
import { BarFrame } from './BarFrame';

type OfferBarProps = { onPress: () => void };

/** The offered stop, with its Play button. It renders nothing without an offer. */
export function OfferBar({ onPress }: OfferBarProps): ReactElement | null {
  const { t } = useTranslation('player');
  const { listening } = useRuntime();
  const stop = useTour(({ experience, state }) => findStop(experience.stops, state.offer?.stopId));
  const isBehind = useTour(({ state }) => isOfferBehind(state));
  if (!stop) return null;

  return (
    <BarFrame
      photoUrl={stop.photoUrls[0] ?? null}
      title={stop.title}
      subtitle={t(isBehind ? 'behindYou' : 'arrived')}
      subtitleTone={isBehind ? 'accent' : 'success'}
      onPress={onPress}
    >
      <RoundButton
        icon="play"
        variant="primary"
        label={t('play')}
        onPress={() => listening.send({ type: 'play', stopId: stop.id })}
      />
    </BarFrame>
  );
}
