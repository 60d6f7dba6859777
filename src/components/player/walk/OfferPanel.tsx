import {
  formatClock,
  getCurrentStopId,
  isSignalFault,
  type Offer,
  type Stop,
} from '@cobbletale/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { GuardedButton } from '@/components/common/GuardedButton';
import { MediaPicture } from '@/components/common/MediaPicture';
import { Icon, PageFooter, Text, useIsCompact } from '@/design-system';
import { useFormatters } from '@/hooks/useFormatters';
import { useRuntime } from '@/hooks/useRuntime';

import { StoryBar } from '../bar/StoryBar';
import { OFFER_STYLES } from '../offerStyles';
import { openTranscript } from '../playerNavigation';
import { describeStopNumber } from '../stopLabels';
import { useTour } from '../useTour';
import { SignalAdvice } from './SignalAdvice';
import { usePanelFocus } from './usePanelFocus';

/** Three buttons share the row. */
const NARROW_PADDING = { paddingHorizontal: 12 };

type OfferHeadingProps = { stop: Stop; kind: Offer['kind'] };

function OfferHeading({ stop, kind }: OfferHeadingProps): ReactElement {
  const { t } = useTranslation('player');
  const { formatSpokenClock } = useFormatters();
  const isCompact = useIsCompact();
  const experience = useTour((tour) => tour.experience);
  const stopNumber = describeStopNumber(stop, experience);
  const { labelKey, tone, icon } = OFFER_STYLES[kind];

  return (
    <>
      <View
        accessible
        role="group"
        aria-label={`${t(labelKey)}, ${stopNumber}, ${formatSpokenClock(stop.audioSec)}`}
        className="flex-row flex-wrap items-center gap-x-1.5"
      >
        <Icon name={icon} size={18} tone={tone} />
        <Text variant="label" tone={tone} className="grow">
          {t(labelKey)}
        </Text>
        <Text variant="small" tone="secondary">
          {`${stopNumber} · ${formatClock(stop.audioSec)}`}
        </Text>
      </View>
      <Text role="heading" variant={isCompact ? 'section' : 'title'}>
        {kind === 'arrived' ? stop.title : t(`alerts.${kind}`, { title: stop.title })}
      </Text>
    </>
  );
}

type OfferPanelProps = OfferHeadingProps & { onShowStory: () => void };

export function OfferPanel({ stop, kind, onShowStory }: OfferPanelProps): ReactElement {
  const { t } = useTranslation('player');
  const { listening } = useRuntime();
  const isCompact = useIsCompact();
  const playRef = usePanelFocus(stop.id);
  // "I'm here" follows the advice, and "Are you at" gives its own reason.
  const hasAdvice = useTour(
    ({ signal, state }) =>
      isSignalFault(signal) &&
      state.offer?.source !== 'listener' &&
      !(kind === 'nearby' && signal === 'weak'),
  );
  const currentStopId = useTour(({ state }) => getCurrentStopId(state));
  const hasOtherStory = currentStopId !== null && currentStopId !== stop.id;
  const photoUrl = hasOtherStory || hasAdvice ? undefined : stop.photoUrls[0];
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
        <OfferHeading stop={stop} kind={kind} />
        {kind === 'nearby' && (
          <Text variant={isCompact ? 'small' : 'body'} tone="secondary">
            {t('nearbyReason')}
          </Text>
        )}
        {teaser && !isCompact && kind === 'arrived' ? (
          <Text tone="secondary" numberOfLines={3}>
            {teaser}
          </Text>
        ) : null}
        {hasAdvice && (
          <View className="mt-1.5">
            <SignalAdvice isInOffer />
          </View>
        )}
      </ScrollView>
      <PageFooter>
        {hasOtherStory && <StoryBar onPress={onShowStory} />}
        <View className="flex-row gap-2.5">
          <GuardedButton
            label={t('later')}
            accessibilityHint={stop.title}
            variant="secondary"
            className="shrink grow"
            style={NARROW_PADDING}
            onPress={() => listening.send({ type: 'dismiss_offer' })}
          />
          <GuardedButton
            label={t('read')}
            accessibilityHint={stop.title}
            variant="secondary"
            className="shrink grow"
            style={NARROW_PADDING}
            onPress={() => openTranscript(stop.id)}
          />
          <GuardedButton
            ref={playRef}
            label={t('play')}
            accessibilityHint={t(`alerts.${kind}`, { title: stop.title })}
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
