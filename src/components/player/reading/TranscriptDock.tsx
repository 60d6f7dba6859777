import type { Stop } from '@cobbletale/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FamilyModeAction, SpeedAction } from '../story/playbackActions';
import { Scrubber } from '../story/Scrubber';
import { PlayPauseButton, SkipButton } from '../story/transportButtons';

type TranscriptDockProps = { stop: Stop };

export function TranscriptDock({ stop }: TranscriptDockProps): ReactElement {
  return (
    <View className="-mt-2">
      <Scrubber durationSec={stop.audioSec} isInline />
      <View className="flex-row items-center justify-between">
        <SpeedAction isCaptionHidden />
        <View className="flex-row items-center gap-2.5">
          <SkipButton direction={-1} />
          <PlayPauseButton stopId={stop.id} size={56} />
          <SkipButton direction={1} />
        </View>
        <FamilyModeAction isCaptionHidden />
      </View>
    </View>
  );
}
