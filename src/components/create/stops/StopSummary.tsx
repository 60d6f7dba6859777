import { formatClock } from '@cobbletale/domain';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { findMedia, isUnchecked, type LocalDraft } from '@/authoring/localDraft';
import { Icon, Text, type IconName, type Tone } from '@/design-system';
import type { Formatters } from '@/i18n/formatters';

import { DraftPicture } from '../DraftPicture';
import type { StopRow } from './stopRows';

export const MAX_ROW_FONT_SCALE = 1.6;

export const TILE_CLASSES = 'h-[48px] w-[48px] rounded-thumbnail';

type StopSummaryProps = { draft: LocalDraft; row: StopRow };
type StopStatus = { icon: IconName; tone: Tone; parts: string[] };

function getStatus(
  { draft, row: { stop, faultCode } }: StopSummaryProps,
  formatLength: (audioSec: number) => string,
): StopStatus {
  if (findMedia(draft, draft.takes[stop.id]))
    return { icon: 'mic', tone: 'accent', parts: [t('create:stops.takeWaiting')] };
  if (faultCode)
    return { icon: 'alert-circle', tone: 'danger', parts: [t(`create:stops.needs.${faultCode}`)] };
  const audio = findMedia(draft, stop.audioUrl);
  if (!audio || isUnchecked(audio))
    return { icon: 'clock', tone: 'secondary', parts: [t('create:notChecked')] };
  const parts = [formatLength(audio.audioSec ?? 0)];
  if (stop.text.trim() === '')
    return {
      icon: 'check-circle',
      tone: 'secondary',
      parts: [...parts, t('create:stops.noTranscript')],
    };
  if (stop.photoUrls.length > 0)
    parts.push(t('create:stops.photoCount', { count: stop.photoUrls.length }));
  return { icon: 'check-circle', tone: 'success', parts };
}

function getTitle({ stop }: StopRow): string {
  return stop.title.trim() || t('create:untitled');
}

/** What a screen reader says for a `StopSummary`. */
export function formatSpokenSummary(
  summary: StopSummaryProps,
  { formatSpokenClock }: Formatters,
): string {
  const { row } = summary;
  const heading = row.number === null ? getTitle(row) : `${row.number}. ${getTitle(row)}`;
  return [heading, ...getStatus(summary, formatSpokenClock).parts].join(', ');
}

function StopTile({ draft, row: { stop, number } }: StopSummaryProps): ReactElement {
  const photo = findMedia(draft, stop.photoUrls[0]);
  const label = number ?? '#';
  if (!photo) {
    return (
      <View className={`items-center justify-center bg-chip ${TILE_CLASSES}`}>
        <Text variant="heading" maxFontSizeMultiplier={1.2}>
          {label}
        </Text>
      </View>
    );
  }
  return (
    <DraftPicture media={photo} size="small" className={`items-start justify-end ${TILE_CLASSES}`}>
      <View className="rounded-tr-lg bg-ground/90 px-1.5">
        <Text variant="smallStrong" maxFontSizeMultiplier={1.2}>
          {label}
        </Text>
      </View>
    </DraftPicture>
  );
}

/** A stop's number, picture, title and readiness, laid out for a `flex-row` parent. */
export function StopSummary(props: StopSummaryProps): ReactElement {
  const { icon, tone, parts } = getStatus(props, formatClock);
  return (
    <>
      <StopTile {...props} />
      <View className="flex-1">
        <Text variant="label" numberOfLines={2} maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}>
          {getTitle(props.row)}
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
            {parts.join(' · ')}
          </Text>
        </View>
      </View>
    </>
  );
}
