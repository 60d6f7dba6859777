import { formatClock, getCurrentStopId, isOfferBehind, type Stop } from '@cobbletale/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { GuardedButton } from '@/components/common/GuardedButton';
import { MediaPicture } from '@/components/common/MediaPicture';
import { Icon, PageFooter, Text, useIsCompact } from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';

import { StoryBar } from '../bar/StoryBar';
import { openTranscript } from '../playerNavigation';
import { describeStopNumber } from '../stopLabels';
import { useTour } from '../useTour';

/** Three buttons share the row. */
const NARROW_PADDING = { paddingHorizontal: 12 };

type OfferPanelProps = { stop: Stop; onShowStory: () => void };

export function OfferPanel({ stop, onShowStory }: OfferPanelProps): ReactElement {
  const { t } = useTranslation('player');
  const { listening } = useRuntime();
  const isCompact = useIsCompact();
  const experience = useTour((tour) => tour.experience);
  const isBehind = useTour(({ state }) => isOfferBehind(state));
  const currentStopId = useTour(({ state }) => getCurrentStopId(state));
  const hasOtherStory = currentStopId !== null && currentStopId !== stop.id;
  const photoUrl = hasOtherStory ? undefined : stop.photoUrls[0];
  const tone = isBehind ? 'accent' : 'success';
  const teaser =
    stop.callouts.find(({ kind }) => kind === 'look_for')?.text ?? stop.photoCaptions[0];

  return (
    <>
      <ScrollView tabIndex={0} contentContainerClassName="gap-1.5 px-gutter pt-5">
        {photoUrl ? (
          <MediaPicture
            url={photoUrl}
            size="small"
            className={`mb-2.5 rounded-card ${isCompact ? 'h-24' : 'h-52'}`}
          />
        ) : null}
        <View className="flex-row flex-wrap items-center gap-x-1.5">
          <Icon name={isBehind ? 'corner-up-left' : 'map-pin'} size={18} tone={tone} />
          <Text variant="label" tone={tone} className="grow">
            {t(isBehind ? 'behindYou' : 'arrived')}
          </Text>
          <Text
            variant="small"
            tone="secondary"
          >{`${describeStopNumber(stop, experience)} · ${formatClock(stop.audioSec)}`}</Text>
        </View>
        <Text role="heading" variant={isCompact ? 'section' : 'title'}>
          {isBehind ? t('alerts.passed', { title: stop.title }) : stop.title}
        </Text>
        {teaser && !isCompact && !isBehind ? (
          <Text tone="secondary" numberOfLines={3}>
            {teaser}
          </Text>
        ) : null}
      </ScrollView>
      <PageFooter>
        {hasOtherStory && <StoryBar onPress={onShowStory} />}
        <View className="flex-row gap-2.5">
          <GuardedButton
            label={t('later')}
            variant="secondary"
            className="shrink grow"
            style={NARROW_PADDING}
            onPress={() => listening.send({ type: 'dismiss_offer' })}
          />
          <GuardedButton
            label={t('read')}
            variant="secondary"
            className="shrink grow"
            style={NARROW_PADDING}
            onPress={() => openTranscript(stop.id)}
          />
          <GuardedButton
            label={t('play')}
            icon="play"
            className="shrink grow-[4]"
            style={NARROW_PADDING}
            onPress={() => listening.send({ type: 'play', stopId: stop.id })}
          />
        </View>
      </PageFooter>
    </>
  );
}
