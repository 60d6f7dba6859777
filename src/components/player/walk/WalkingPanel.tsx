import type { Stop } from '@cobbletale/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { GuardedButton } from '@/components/common/GuardedButton';
import { PageFooter, Text, useIsCompact } from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';

import { AutoPlaySwitch } from '../AutoPlaySwitch';
import { StoryBar } from '../bar/StoryBar';
import { useTour } from '../useTour';
import { NextStopGuide } from './NextStopGuide';
import { StopProgress } from './StopProgress';

type WalkingPanelProps = { nextStop: Stop | undefined; onShowStory: () => void };

export function WalkingPanel({ nextStop, onShowStory }: WalkingPanelProps): ReactElement {
  const { t } = useTranslation('player');
  const { listening } = useRuntime();
  const isCompact = useIsCompact();
  const hasStory = useTour(({ state }) => state.playback.kind !== 'idle');

  return (
    <>
      <ScrollView
        tabIndex={0}
        contentContainerClassName={`px-gutter ${isCompact ? 'gap-2.5 pt-4' : 'gap-3.5 pt-5'}`}
      >
        <StopProgress nextStopId={nextStop?.id} />
        {nextStop ? (
          <NextStopGuide stop={nextStop} />
        ) : (
          <Text variant="title">{t('allHeard')}</Text>
        )}
        {nextStop && !hasStory && !isCompact && <AutoPlaySwitch />}
      </ScrollView>
      <PageFooter>
        <StoryBar onPress={onShowStory} />
        {nextStop ? (
          <GuardedButton
            label={t('imHere')}
            icon="map-pin"
            onPress={() => listening.send({ type: 'arrive_manually', stopId: nextStop.id })}
          />
        ) : (
          <GuardedButton label={t('endTour')} icon="flag" onPress={listening.endTour} />
        )}
      </PageFooter>
    </>
  );
}
