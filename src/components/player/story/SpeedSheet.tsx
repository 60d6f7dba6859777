import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Pill, Sheet } from '@/design-system';
import { useSetting } from '@/hooks/useSetting';

const PLAYBACK_RATES = [0.75, 1, 1.25, 1.5, 1.75, 2];

type SpeedSheetProps = { onClose: () => void };

export function SpeedSheet({ onClose }: SpeedSheetProps): ReactElement {
  const { t } = useTranslation('player');
  const [playbackRate, setPlaybackRate] = useSetting('playbackRate');
  return (
    <Sheet title={t('speed')} onClose={onClose}>
      <View role="radiogroup" aria-label={t('speed')} className="mt-2 flex-row flex-wrap gap-2.5">
        {PLAYBACK_RATES.map((rate) => (
          <Pill
            key={rate}
            label={t('rate', { rate })}
            isSelected={rate === playbackRate}
            className="grow basis-1/4"
            onPress={() => {
              setPlaybackRate(rate);
              onClose();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
