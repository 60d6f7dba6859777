import type { Stop } from '@cobbletale/domain';
import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Button,
  CaptionedAction,
  Icon,
  Page,
  PageBody,
  RoundButton,
  Text,
  useIsCompact,
  useScreenReaderFocus,
} from '@/design-system';

import { DownloadOffer } from '../DownloadOffer';
import { PhotoPager } from '../photos/PhotoPager';
import { PlayerHeader } from '../PlayerHeader';
import { openTranscript } from '../playerNavigation';
import { describeStopNumber } from '../stopLabels';
import { useTour } from '../useTour';
import { CalloutPreview } from './CalloutPreview';
import { NextStopCard } from './NextStopCard';
import { FamilyModeAction, SpeedAction } from './playbackActions';
import { Scrubber } from './Scrubber';
import { StoryFailure } from './StoryFailure';
import { PlayPauseButton, SkipButton } from './transportButtons';

const SHORT_TITLE_LENGTH = 22;
/** In a shorter safe area, a call-out card would leave too little of the picture. */
const MIN_HEIGHT_FOR_CALLOUT_CARD = 760;

type TransportProps = { stopId: string };

function Transport({ stopId }: TransportProps): ReactElement {
  const isCompact = useIsCompact();
  const isScreenFocused = useIsFocused();
  const focusRef = useScreenReaderFocus<View>(stopId);
  const skipSize = isCompact ? 54 : 64;

  return (
    <View className="flex-row items-center justify-center gap-7">
      <SkipButton direction={-1} size={skipSize} />
      <PlayPauseButton
        ref={isScreenFocused ? focusRef : undefined}
        stopId={stopId}
        size={isCompact ? 66 : 80}
      />
      <SkipButton direction={1} size={skipSize} />
    </View>
  );
}

type StoryViewProps = {
  stop: Stop;
  /** Shows the map or the keypad while the story goes on. */
  onMinimise: () => void;
  onOpenStops: () => void;
  onOpenCallouts: () => void;
};

export function StoryView({
  stop,
  onMinimise,
  onOpenStops,
  onOpenCallouts,
}: StoryViewProps): ReactElement {
  const { t } = useTranslation('player');
  const isCompact = useIsCompact();
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const experience = useTour((tour) => tour.experience);
  const isMuseum = experience.type === 'museum_guide';
  const hasWaitingStop = useTour(
    ({ state }) => state.offer !== null || state.queuedOffers.length > 0,
  );
  const hasFailed = useTour(({ state }) => state.playback.kind === 'failed');
  const hasRoomForCalloutCard =
    !hasFailed && height - insets.top - insets.bottom >= MIN_HEIGHT_FOR_CALLOUT_CARD;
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
      {/* A short phone has room for only one of the download offer, a waiting stop and a failure. */}
      {!(isCompact && (hasWaitingStop || hasFailed)) && <DownloadOffer />}
      <PageBody className={isCompact ? 'gap-2' : 'gap-3'}>
        {/* `hasFailed` is in the key, so that Retry also reloads the pictures. */}
        <PhotoPager key={`${stop.id}/${hasFailed}`} stop={stop} fallbackUrl={experience.coverUrl}>
          {!hasRoomForCalloutCard && (
            <CalloutPreview callouts={stop.callouts} variant="pill" onPress={onOpenCallouts} />
          )}
        </PhotoPager>
        <View>
          <Text
            role="heading"
            variant={isCompact ? 'section' : roomyTitleVariant}
            numberOfLines={isCompact ? 2 : 3}
          >
            {stop.title}
          </Text>
          {hasRoomForCalloutCard && (
            <CalloutPreview callouts={stop.callouts} variant="card" onPress={onOpenCallouts} />
          )}
          <Scrubber durationSec={stop.audioSec} />
          {hasFailed ? <StoryFailure stopId={stop.id} /> : <Transport stopId={stop.id} />}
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
