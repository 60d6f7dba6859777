import { useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';

import { fonts, Page, PageBody, palette, useIsCompact } from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';

import { PlayerHeader } from '../PlayerHeader';
import { Keypad } from './Keypad';
import { KeypadActions } from './KeypadActions';
import { KeypadBar } from './KeypadBar';
import { MatchPreview } from './MatchPreview';
import { useKeypadEntry } from './useKeypadEntry';

const PROMPT_FONT = { fontFamily: fonts.medium, fontSize: 16 };

type KeypadViewProps = {
  stopsButton: ReactNode;
  onPlay: (stopId: string) => void;
  onShowStory: () => void;
};

export function KeypadView({ stopsButton, onPlay, onShowStory }: KeypadViewProps): ReactElement {
  const { t } = useTranslation('player');
  const { device } = useRuntime().services;
  const isCompact = useIsCompact();
  const inputRef = useRef<TextInput>(null);
  const { entry, match, changeEntry, submitEntry, readStop, openStop } = useKeypadEntry(onPlay);
  const entryFont = { fontFamily: fonts.bold, fontSize: isCompact ? 36 : 56 };

  function handleKey(text: string): void {
    changeEntry(text);
    if (!device.isScreenReaderEnabled()) inputRef.current?.focus();
  }

  return (
    <Page>
      <PlayerHeader trailing={stopsButton} />
      <KeypadBar onShowStory={onShowStory} />
      <PageBody bottomClearance={0}>
        <MatchPreview match={match} entry={entry} onOpen={openStop} />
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
          caretHidden={!entry}
          placeholder={t('keypad.prompt')}
          placeholderTextColor={palette.muted}
          value={entry}
          className={`p-0 text-center ${isCompact ? 'h-12' : 'my-1 h-[72px]'}`}
          style={{
            ...(entry ? entryFont : PROMPT_FONT),
            color: palette.primary,
            outlineWidth: 0,
            outlineStyle: 'solid',
          }}
          onChangeText={changeEntry}
          onSubmitEditing={submitEntry}
        />
        <Keypad entry={entry} onChange={handleKey} />
      </PageBody>
      <KeypadActions
        stop={match.kind === 'found' ? match.stop : undefined}
        onPlay={onPlay}
        onRead={readStop}
      />
    </Page>
  );
}
