import { formatClock, type DraftStopContent, type PublishFault } from '@cobbletale/domain';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { findMedia, isUnchecked, type LocalDraft } from '@/authoring/localDraft';
import { Icon, Text, type IconName, type Tone } from '@/design-system';

import { DraftPicture } from '../DraftPicture';

export const MAX_ROW_FONT_SCALE = 1.6;

export type StopFaultCode = Extract<PublishFault, { stopId: string }>['code'];

type StopSummaryProps = {
  draft: LocalDraft;
  stop: DraftStopContent;
  stopIndex: number;
  faultCode: StopFaultCode | undefined;
};

function getStatus({ draft, stop, faultCode }: StopSummaryProps): {
  icon: IconName;
  tone: Tone;
  text: string;
} {
  if (findMedia(draft, draft.takes[stop.id]))
    return { icon: 'mic', tone: 'accent', text: t('create:stops.takeWaiting') };
  if (faultCode)
    return { icon: 'alert-circle', tone: 'danger', text: t(`create:stops.needs.${faultCode}`) };
  const audio = findMedia(draft, stop.audioUrl);
  if (!audio || isUnchecked(audio))
    return { icon: 'clock', tone: 'secondary', text: t('create:notChecked') };
  const parts = [t('create:stops.audioLength', { length: formatClock(audio.audioSec ?? 0) })];
  if (stop.photoUrls.length > 0)
    parts.push(t('create:stops.photoCount', { count: stop.photoUrls.length }));
  return { icon: 'check-circle', tone: 'success', text: parts.join(' · ') };
}

/** A stop's picture, title and readiness, laid out for a `flex-row` parent. */
export function StopSummary(props: StopSummaryProps): ReactElement {
  const { draft, stop, stopIndex } = props;
  const isMuseumGuide = draft.content.type === 'museum_guide';
  const number = isMuseumGuide ? stop.number : stopIndex + 1;
  const title = stop.title.trim() || t('create:untitled');
  const { icon, tone, text } = getStatus(props);
  return (
    <>
      <DraftPicture
        media={findMedia(draft, stop.photoUrls[0])}
        size="small"
        placeholderIcon={isMuseumGuide ? 'hash' : 'map-pin'}
        className="h-row w-row rounded-thumbnail"
      />
      <View className="flex-1">
        <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}>
          {number === null ? title : `${number}. ${title}`}
        </Text>
        <View className="flex-row items-center gap-1">
          <Icon name={icon} size={14} tone={tone} />
          <Text
            variant="small"
            tone={tone}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}
            className="flex-1"
          >
            {text}
          </Text>
        </View>
      </View>
    </>
  );
}
