import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ignoreSecondTap, RoundButton, showToast } from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';
import { canContinueLater } from '@/hooks/useTourLauncher';

import { useTour } from '../useTour';

export function CloseTourButton(): ReactElement {
  const { t } = useTranslation('player');
  const { listening } = useRuntime();
  const isSaved = useTour(canContinueLater);

  function closeTour(): void {
    ignoreSecondTap();
    listening.closeTour();
    if (isSaved) showToast(t('placeSaved'), { tone: 'info' });
  }

  return <RoundButton icon="x" variant="plain" label={t('closePlayer')} onPress={closeTour} />;
}
