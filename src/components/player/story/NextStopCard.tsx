import { findStop, getNextQueuedOffer } from '@cobbletale/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text, Touchable, useIsCompact } from '@/design-system';
import { getNextStop } from '@/listening/guidanceText';

import { StopThumbnail } from '../StopThumbnail';
import { useStatusLine } from '../useStatusLine';
import { useTour } from '../useTour';

type NextStopCardProps = { onPress: () => void };

/** The stop that waits for this story to end, else the next one to walk to. */
export function NextStopCard({ onPress }: NextStopCardProps): ReactElement | null {
  const { t } = useTranslation('player');
  const isCompact = useIsCompact();
  const waitingStop = useTour(({ experience, state }) =>
    findStop(experience.stops, (state.offer ?? getNextQueuedOffer(state))?.stopId),
  );
  const nextStop = useTour(getNextStop);
  const stop = waitingStop ?? nextStop;
  const statusLine = useStatusLine(stop);
  if (!stop) return null;
  const caption = t(waitingStop ? 'afterThisStory' : 'nextStop');

  return (
    <Touchable
      aria-label={`${caption}, ${stop.title}, ${statusLine.spokenText}`}
      className="flex-row items-center gap-3.5 rounded-card border border-line bg-raised p-2.5"
      onPress={onPress}
    >
      <StopThumbnail stop={stop} className={isCompact ? 'h-10 w-10' : 'h-16 w-20'} />
      <View className="flex-1">
        <Text variant="caption" tone={waitingStop ? 'success' : 'secondary'} numberOfLines={1}>
          {caption}
        </Text>
        <Text variant="label" numberOfLines={1}>
          {stop.title}
        </Text>
        {!isCompact && (
          <Text variant="small" tone="secondary" numberOfLines={1}>
            {statusLine.text}
          </Text>
        )}
      </View>
      <Icon name="chevron-right" tone="muted" />
    </Touchable>
  );
}
