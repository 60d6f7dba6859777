import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GuardedButton } from '@/components/common/GuardedButton';
import { Sheet, Text } from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';
import { useSetting } from '@/hooks/useSetting';

import { useTour } from './useTour';

/** Asked on the first Start of a walk. */
export function AutoPlayQuestion(): ReactElement | null {
  const { t } = useTranslation('player');
  const { listening } = useRuntime();
  const [autoPlay, setAutoPlay] = useSetting('autoPlay');
  const offer = useTour(({ state }) => state.offer);

  function chooseAutoPlay(): void {
    setAutoPlay(true);
    // Someone who starts at the first stop arrives before answering.
    if (offer?.kind === 'arrived') listening.send({ type: 'play', stopId: offer.stopId });
  }

  if (autoPlay !== null) return null;
  return (
    <Sheet title={t('firstStart.title')} onClose={() => setAutoPlay(false)} className="gap-2.5">
      <Text tone="secondary" className="mb-2">
        {t('firstStart.body')}
      </Text>
      <GuardedButton label={t('firstStart.automatic')} icon="play" onPress={chooseAutoPlay} />
      <GuardedButton
        label={t('firstStart.ask')}
        icon="bell"
        variant="secondary"
        onPress={() => setAutoPlay(false)}
      />
    </Sheet>
  );
}
