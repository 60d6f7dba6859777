import type { Stop } from '@cobbletale/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Banner,
  Button,
  CaptionedAction,
  Icon,
  Page,
  PageBody,
  RoundButton,
  Text,
  useIsCompact,
} from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';

import { DownloadOffer } from '../DownloadOffer';
import { PhotoPager } from '../photos/PhotoPager';
import { PlayerHeader } from '../PlayerHeader';
import { openTranscript } from '../playerNavigation';
import { describeStopNumber } from '../stopLabels';
import { useTour } from '../useTour';
import { NextStopCard } from './NextStopCard';
import { FamilyModeAction, SpeedAction } from './playbackActions';
import { Scrubber } from './Scrubber';
import { PlayPauseButton, SkipButton } from './transportButtons';

const SHORT_TITLE_LENGTH = 22;

type TransportProps = { stopId: string };

function Transport({ stopId }: TransportProps): ReactElement {
  const { t } = useTranslation(['player', 'common']);
  const { listening } = useRuntime();
  const isCompact = useIsCompact();
  const hasFailed = useTour(({ state }) => state.playback.kind === 'failed');
  const skipSize = isCompact ? 54 : 64;

  if (hasFailed) {
    const retryButton = (
      <Button
        size="small"
        label={t('common:retry')}
        onPress={() => listening.send({ type: 'play', stopId })}
      />
    );
    return (
      <View className="mt-2">
        <Banner
          icon="alert-circle"
          tone="danger"
          title={t('audioFailed')}
          description={t('audioFailedAdvice')}
          action={isCompact ? <PlayPauseButton stopId={stopId} /> : retryButton}
        />
      </View>
    );
  }
  return (
    <View className="flex-row items-center justify-center gap-7">
      <SkipButton direction={-1} size={skipSize} />
      <PlayPauseButton stopId={stopId} size={isCompact ? 66 : 80} />
      <SkipButton direction={1} size={skipSize} />
    </View>
  );
}

type StoryViewProps = {
  stop: Stop;
  /** Shows the map or the keypad while the story goes on. */
  onMinimise: () => void;
  onOpenStops: () => void;
};

export function StoryView({ stop, onMinimise, onOpenStops }: StoryViewProps): ReactElement {
  const { t } = useTranslation('player');
  const isCompact = useIsCompact();
  const experience = useTour((tour) => tour.experience);
  const isMuseum = experience.type === 'museum_guide';
  const hasWaitingStop = useTour(
    ({ state }) => state.offer !== null || state.queuedOffers.length > 0,
  );
  const roomyTitleVariant = stop.title.length > SHORT_TITLE_LENGTH ? 'title' : 'page';

  return (
    <Page>
      <PlayerHeader
        subtitle={describeStopNumber(stop, experience)}
        trailing={
          <RoundButton
            icon={isMuseum ? 'hash' : 'map'}
            label={t(isMuseum ? 'keypad.open' : 'map')}
            onPress={onMinimise}
          />
        }
      />
      {/* A short phone has room for the download offer or the waiting stop, but not both. */}
      {!(isCompact && hasWaitingStop) && <DownloadOffer />}
      <PageBody className={isCompact ? 'gap-2' : 'gap-4'}>
        <PhotoPager key={stop.id} stop={stop} fallbackUrl={experience.coverUrl} />
        <View>
          <Text
            role="heading"
            variant={isCompact ? 'section' : roomyTitleVariant}
            numberOfLines={isCompact ? 2 : 3}
          >
            {stop.title}
          </Text>
          <Scrubber durationSec={stop.audioSec} />
          <Transport stopId={stop.id} />
        </View>
        <View className="-mx-3 flex-row">
          <SpeedAction />
          <CaptionedAction label={t('stops')} onPress={onOpenStops}>
            <Icon name="list" />
          </CaptionedAction>
          <CaptionedAction label={t('transcript')} onPress={() => openTranscript(stop.id)}>
            <Icon name="file-text" />
          </CaptionedAction>
          <FamilyModeAction />
        </View>
        {!isCompact && isMuseum && (
          <Button
            label={t('keypad.another')}
            icon="hash"
            variant="secondary"
            onPress={onMinimise}
          />
        )}
        {!isMuseum && (!isCompact || hasWaitingStop) && <NextStopCard onPress={onMinimise} />}
      </PageBody>
    </Page>
  );
}
