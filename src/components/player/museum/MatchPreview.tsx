import type { KeypadMatch, Stop } from '@cobbletale/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Text, useIsCompact } from '@/design-system';
import { getNextStop } from '@/listening/guidanceText';

import { ReadingSwitch } from '../reading/ReadingSwitch';
import { useTour } from '../useTour';
import { PreviewLayout } from './PreviewLayout';
import { StopPreview } from './StopPreview';

const MESSAGE_KEYS = { empty: 'idle', incomplete: 'incomplete', missing: 'missing' } as const;

type EntryMessageProps = { kind: keyof typeof MESSAGE_KEYS; entry: string };

function EntryMessage({ kind, entry }: EntryMessageProps): ReactElement {
  const { t } = useTranslation('player');
  const isCompact = useIsCompact();
  return (
    <>
      <PreviewLayout isDimmed={kind !== 'empty'}>
        <View accessible>
          <Text variant="heading" tone={kind === 'missing' ? 'danger' : 'primary'}>
            {t(`keypad.${MESSAGE_KEYS[kind]}Title`, { number: entry })}
          </Text>
          <Text variant={isCompact ? 'caption' : 'small'} tone="secondary">
            {t(`keypad.${MESSAGE_KEYS[kind]}Advice`, { number: entry })}
          </Text>
        </View>
      </PreviewLayout>
      {kind === 'empty' && (
        <View className={`border-t border-line ${isCompact ? 'px-3' : 'px-4'}`}>
          <ReadingSwitch />
        </View>
      )}
    </>
  );
}

type MatchPreviewProps = {
  match: KeypadMatch<Stop>;
  entry: string;
  onOpen: (stopId: string) => void;
};

/**
 * The stop that the entry names, or why there is none. Once a visit is under way, an empty entry
 * suggests the next unheard stop. Long content scrolls within the card, so that the keys never move.
 */
export function MatchPreview({ match, entry, onOpen }: MatchPreviewProps): ReactElement {
  const nextStop = useTour((tour) =>
    tour.state.progress.lastStopId === null ? undefined : getNextStop(tour),
  );

  function renderContent(): ReactElement {
    if (match.kind === 'found') return <StopPreview stop={match.stop} isMatch onOpen={onOpen} />;
    if (match.kind === 'empty' && nextStop)
      return <StopPreview stop={nextStop} isMatch={false} onOpen={onOpen} />;
    return <EntryMessage kind={match.kind} entry={entry} />;
  }

  return (
    <View
      className={`min-h-16 grow overflow-hidden rounded-card border bg-raised ${match.kind === 'missing' ? 'border-danger' : 'border-line'}`}
    >
      <ScrollView
        nestedScrollEnabled
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        className="absolute inset-0"
        contentContainerClassName="grow"
      >
        {renderContent()}
      </ScrollView>
    </View>
  );
}
