import { findStop, getCurrentStopId } from '@cobbletale/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GuardedButton } from '@/components/common/GuardedButton';
import { BackRedirect } from '@/components/navigation/BackRedirect';
import { navigateBack } from '@/components/navigation/navigateBack';
import { Page, PageBody, PageFooter, RoundButton, sizes } from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';

import { StoryBar } from '../bar/StoryBar';
import { PlayerHeader } from '../PlayerHeader';
import { TourScope } from '../TourScope';
import { useTour } from '../useTour';
import { StopArticle } from './StopArticle';
import { TextSizeButtons } from './TextSizeButtons';
import { TranscriptDock } from './TranscriptDock';

type TranscriptScreenProps = { stopId: string };

function Transcript({ stopId }: TranscriptScreenProps): ReactElement {
  const { t } = useTranslation(['player', 'common']);
  const { listening } = useRuntime();
  const experience = useTour((tour) => tour.experience);
  const isInPlayer = useTour(({ state }) => getCurrentStopId(state) === stopId);
  const isHeard = useTour(({ state }) => state.progress.completedStopIds.includes(stopId));
  const stop = findStop(experience.stops, stopId);
  if (!stop) return <BackRedirect />;

  function markAsRead(): void {
    listening.send({ type: 'mark_read', stopId });
    // Reading the last stop ends the tour, and the fallback then leaves this screen.
    if (listening.store.getState().tour) navigateBack();
  }

  return (
    <Page>
      <PlayerHeader
        title={t('transcript')}
        subtitle={experience.title}
        closeLabel={t('common:close')}
        trailing={<TextSizeButtons />}
      />
      <PageBody className="gap-4" bottomClearance={sizes.gutter}>
        <StopArticle stop={stop} />
        {isInPlayer && (
          <GuardedButton
            label={t('reading.markRead')}
            icon="check"
            variant="secondary"
            onPress={markAsRead}
          />
        )}
      </PageBody>
      <PageFooter className="rounded-t-sheet border border-b-0 border-line bg-raised">
        {isInPlayer ? (
          <TranscriptDock stop={stop} />
        ) : (
          <>
            <StoryBar onPress={navigateBack} />
            <View className="mt-1 flex-row gap-2.5">
              <RoundButton
                icon="play"
                label={t('playNamed', { title: stop.title })}
                size={sizes.button}
                onPress={() => listening.send({ type: 'play', stopId })}
              />
              <GuardedButton
                label={t(isHeard ? 'common:done' : 'reading.markRead')}
                icon="check"
                className="flex-1"
                onPress={isHeard ? navigateBack : markAsRead}
              />
            </View>
          </>
        )}
      </PageFooter>
    </Page>
  );
}

export function TranscriptScreen({ stopId }: TranscriptScreenProps): ReactElement {
  return (
    <TourScope fallback={<BackRedirect />}>
      <Transcript key={stopId} stopId={stopId} />
    </TourScope>
  );
}
