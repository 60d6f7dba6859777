import { useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { GuardedButton } from '@/components/common/GuardedButton';
import {
  fonts,
  Page,
  PageBody,
  PageFooter,
  palette,
  RoundButton,
  sizes,
  Text,
  useIsCompact,
} from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';

import { StoryBar } from '../bar/StoryBar';
import { DownloadOffer } from '../DownloadOffer';
import { PlayerHeader } from '../PlayerHeader';
import { openTranscript } from '../playerNavigation';
import { useTour } from '../useTour';
import { Keypad } from './Keypad';
import { MatchPreview } from './MatchPreview';
import { useKeypadEntry } from './useKeypadEntry';

type KeypadViewProps = {
  stopsButton: ReactNode;
  onPlay: (stopId: string) => void;
  onShowStory: () => void;
};

export function KeypadView({ stopsButton, onPlay, onShowStory }: KeypadViewProps): ReactElement {
  const { t } = useTranslation('player');
  const { device } = useRuntime().services;
  const isCompact = useIsCompact();
  const hasStory = useTour(({ state }) => state.playback.kind !== 'idle');
  const inputRef = useRef<TextInput>(null);
  const { entry, match, changeEntry, submitEntry } = useKeypadEntry(onPlay);

  function handleKey(text: string): void {
    changeEntry(text);
    if (!device.isScreenReaderEnabled()) inputRef.current?.focus();
  }

  function readMatch(): void {
    if (match.kind !== 'found') return;
    changeEntry('');
    openTranscript(match.stop.id);
  }

  return (
    <Page>
      <PlayerHeader trailing={stopsButton} />
      {!hasStory && <DownloadOffer />}
      <PageBody bottomClearance={0}>
        <MatchPreview match={match} entry={entry} />
        {!isCompact && (
          <Text aria-hidden variant="small" tone="secondary" className="mt-4 text-center">
            {t('keypad.prompt')}
          </Text>
        )}
        {/* A real field with no soft keyboard, so that a hardware keyboard types into it. */}
        <TextInput
          ref={inputRef}
          aria-label={t('keypad.prompt')}
          autoFocus
          inputMode="none"
          contextMenuHidden
          allowFontScaling={false}
          submitBehavior="submit"
          selectionColor={palette.accent}
          placeholder="– –"
          placeholderTextColor={palette.muted}
          value={entry}
          className={`p-0 text-center ${isCompact ? 'h-12' : 'mb-2 h-[72px]'}`}
          style={{
            fontFamily: fonts.bold,
            fontSize: isCompact ? 36 : 56,
            color: palette.primary,
            outlineWidth: 0,
            outlineStyle: 'solid',
          }}
          onChangeText={changeEntry}
          onSubmitEditing={submitEntry}
        />
        <Keypad entry={entry} onChange={handleKey} />
      </PageBody>
      <PageFooter>
        <StoryBar onPress={onShowStory} />
        <View className="flex-row gap-2.5">
          <RoundButton
            icon="file-text"
            label={t('read')}
            size={sizes.button}
            disabled={match.kind !== 'found'}
            onPress={readMatch}
          />
          <GuardedButton
            label={entry ? t('keypad.playNumber', { number: entry }) : t('keypad.playStop')}
            icon="play"
            className="flex-1"
            disabled={!entry || match.kind === 'missing'}
            onPress={submitEntry}
          />
        </View>
      </PageFooter>
    </Page>
  );
}
