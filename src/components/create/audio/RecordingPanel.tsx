import { formatClock, LIMITS } from '@cobbletale/domain';
import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { GuardedButton } from '@/components/common/GuardedButton';
import { Button, Text, useIsCompact } from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';

import { LevelMeter } from './LevelMeter';

export function RecordingPanel(): ReactElement {
  const { t } = useTranslation('create');
  const { recording } = useRuntime().authoring;
  const phase = useStore(recording, (state) => state.phase);
  const clock = useStore(recording, (state) => formatClock(state.durationSec));
  const isCompact = useIsCompact();
  const isPaused = phase === 'paused';
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <View className={isCompact ? 'gap-2' : 'gap-3'}>
      <View className="flex-row items-center gap-2">
        <View className={`h-2.5 w-2.5 rounded-full ${isPaused ? 'bg-muted' : 'bg-danger'}`} />
        <Text variant="label" tone={isPaused ? 'secondary' : 'danger'} className="flex-1">
          {t(isPaused ? 'audio.paused' : 'audio.recording')}
        </Text>
        <Text role="timer" variant="page" style={{ fontVariant: ['tabular-nums'] }}>
          {clock}
        </Text>
        <Text
          variant="caption"
          tone="muted"
          className="mt-2.5"
        >{`/ ${formatClock(LIMITS.audioSec.max)}`}</Text>
      </View>
      <LevelMeter waveformHeight={isCompact ? 28 : 48} isPaused={isPaused} />
      <View className="mt-1 flex-row gap-2.5">
        <Button
          label={t(isPaused ? 'audio.resume' : 'audio.pause')}
          icon={isPaused ? 'mic' : 'pause'}
          variant="secondary"
          className="shrink grow"
          onPress={isPaused ? recording.resume : recording.pause}
        />
        <GuardedButton
          label={t('audio.stop')}
          icon="stop-circle"
          isBusy={phase === 'saving'}
          className="shrink grow-[3]"
          onPress={recording.finish}
        />
      </View>
    </View>
  );
}
