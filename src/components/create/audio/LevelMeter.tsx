import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { LEVEL_HISTORY_LENGTH } from '@/authoring/recordingSession';
import { palette, Text } from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';

import { measurePeakLevel, toFraction } from './audioLevel';

const SEGMENT_COUNT = 16;
const MIN_BAR_HEIGHT = 4;

const TONE_BY_VERDICT = { quiet: 'accent', good: 'success', loud: 'danger' } as const;

type LevelMeterProps = { waveformHeight: number; isPaused: boolean };

export function LevelMeter({ waveformHeight, isPaused }: LevelMeterProps): ReactElement {
  const { t } = useTranslation('create');
  const levelsDb = useStore(useRuntime().authoring.recording, (state) => state.levelsDb);
  const { fraction, verdict } = measurePeakLevel(levelsDb);
  const tone = TONE_BY_VERDICT[verdict];
  const litCount = isPaused ? 0 : Math.round(fraction * SEGMENT_COUNT);

  return (
    <>
      <View
        aria-hidden
        className="flex-row items-center justify-between"
        style={{ height: waveformHeight }}
      >
        {Array.from({ length: LEVEL_HISTORY_LENGTH }, (_, index) => (
          <View
            key={index}
            className={`w-1 rounded-full ${index < levelsDb.length ? 'bg-accent' : 'bg-track'}`}
            style={{
              height: Math.max(MIN_BAR_HEIGHT, toFraction(levelsDb[index]) * waveformHeight),
            }}
          />
        ))}
      </View>
      <View accessible className="min-h-[18px] flex-row items-center gap-2.5">
        <Text variant="caption" tone="secondary">
          {t('audio.level')}
        </Text>
        <View className="flex-1 flex-row gap-[3px]">
          {Array.from({ length: SEGMENT_COUNT }, (_, index) => (
            <View
              key={index}
              className="h-2 flex-1 rounded-sm"
              style={{ backgroundColor: index < litCount ? palette[tone] : palette.track }}
            />
          ))}
        </View>
        <Text variant="caption" tone={tone} className="min-w-[40px] text-right">
          {!isPaused && t(`audio.levels.${verdict}`)}
        </Text>
      </View>
    </>
  );
}
