import { formatClock } from '@cobbletale/domain';
import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { useIsFocused } from 'expo-router';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DraftMedia } from '@/authoring/localDraft';
import { getMediaUri } from '@/authoring/mediaFiles';
import { ProgressBar, RoundButton, showToast, Text, type Tone } from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';
import { PLAYBACK_AUDIO_MODE } from '@/services/audioMode';

/** A player does not rewind by itself, and may stop slightly short of its duration. */
const END_MARGIN_SEC = 0.3;

type AudioPreviewProps = { media: DraftMedia; label: string; tone: Tone; children?: ReactNode };

export function AudioPreview({ media, label, tone, children }: AudioPreviewProps): ReactElement {
  const { t } = useTranslation('create');
  const { services, listening } = useRuntime();
  const player = useAudioPlayer(getMediaUri(services.files, media), { updateInterval: 200 });
  const { playing, currentTime, duration, error } = useAudioPlayerStatus(player);
  const isFocused = useIsFocused();
  const lengthSec = media.audioSec ?? Math.round(duration || 0);

  useEffect(() => {
    if (!isFocused) player.pause();
  }, [isFocused, player]);

  async function startPlayback(): Promise<void> {
    listening.pause();
    await setAudioModeAsync(PLAYBACK_AUDIO_MODE);
    if (player.currentTime >= player.duration - END_MARGIN_SEC) await player.seekTo(0);
    player.play();
  }

  function togglePlayback(): void {
    if (playing) player.pause();
    else startPlayback().catch(() => showToast(t('audio.unplayable'), { tone: 'danger' }));
  }

  return (
    <View className="flex-row items-center gap-2">
      <RoundButton
        icon={playing ? 'pause' : 'play'}
        variant="outline"
        label={t(playing ? 'audio.pause' : 'audio.listen')}
        onPress={togglePlayback}
      />
      <View className="mx-1 flex-1">
        <Text variant="smallStrong" tone={error ? 'danger' : tone}>
          {error ? t('audio.unplayable') : label}
        </Text>
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <ProgressBar fraction={currentTime / lengthSec} />
          </View>
          <Text variant="small" tone="secondary" style={{ fontVariant: ['tabular-nums'] }}>
            {formatClock(playing ? currentTime : lengthSec)}
          </Text>
        </View>
      </View>
      {children}
    </View>
  );
}
