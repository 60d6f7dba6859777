import { findAdvice, formatClock, LIMITS, type StopAdvice } from '@cobbletale/domain';
import { t } from 'i18next';

import { toMeasuredDraft } from '@/authoring/draftConversion';
import { findMedia, type LocalDraft } from '@/authoring/localDraft';
import type { Formatters } from '@/i18n/formatters';

import { formatStopName } from '../editor/stopLabels';
import { getDraftHref, getStopHref } from '../editorRoutes';
import type { Finding } from './checkRows';

type DraftAdvice = StopAdvice | { code: 'take_not_kept'; stopId: string };

const PIN_CODES: DraftAdvice['code'][] = ['circles_overlap', 'radius_small', 'pin_remote'];

const MAX_TRANSCRIPT_ROW_COUNT = 3;

function describeAdvice(
  { id, content }: LocalDraft,
  advice: DraftAdvice,
  { formatDistance }: Formatters,
): Finding {
  const formatName = (stopId: string): string =>
    formatStopName(
      content,
      content.stops.findIndex((stop) => stop.id === stopId),
    );
  const values = {
    name: formatName(advice.stopId),
    other: 'otherStopId' in advice ? formatName(advice.otherStopId) : '',
    wait: 'waitSec' in advice ? formatClock(advice.waitSec) : '',
    distance: 'distanceM' in advice ? formatDistance(advice.distanceM) : '',
    radius: 'radiusM' in advice ? formatDistance(advice.radiusM) : '',
    smallest: formatDistance(LIMITS.triggerRadiusM.min),
    recommended: formatDistance(LIMITS.triggerRadiusM.default),
  };
  return {
    kind: 'advice',
    title: t(`create:advice.${advice.code}.title`, values),
    description: t(`create:advice.${advice.code}.body`, values),
    fixHref: getStopHref(id, advice.stopId, PIN_CODES.includes(advice.code) ? 'pin' : 'editor'),
  };
}

/** A row for each stop, or one for all of them when they would crowd out the other advice. */
function describeMissingTranscripts(
  draft: LocalDraft,
  transcriptAdvice: DraftAdvice[],
  formatters: Formatters,
): Finding[] {
  const [firstAdvice] = transcriptAdvice;
  if (!firstAdvice || transcriptAdvice.length <= MAX_TRANSCRIPT_ROW_COUNT)
    return transcriptAdvice.map((advice) => describeAdvice(draft, advice, formatters));
  return [
    {
      kind: 'advice',
      title: t('create:advice.transcripts_missing.title', { stopCount: transcriptAdvice.length }),
      description: t('create:advice.transcripts_missing.body'),
      fixHref: getStopHref(draft.id, firstAdvice.stopId),
    },
  ];
}

export function listAdviceRows(draft: LocalDraft, formatters: Formatters): Finding[] {
  const { type, stops, startLat } = draft.content;
  const takeAdvice = stops
    .filter((stop) => findMedia(draft, draft.takes[stop.id]))
    .map((stop): DraftAdvice => ({ code: 'take_not_kept', stopId: stop.id }));
  const stopAdvice = [...takeAdvice, ...findAdvice(toMeasuredDraft(draft))];
  const transcriptAdvice = stopAdvice.filter(({ code }) => code === 'transcript_missing');
  const otherAdvice = stopAdvice.filter(({ code }) => code !== 'transcript_missing');
  const rows = [
    ...otherAdvice.map((advice) => describeAdvice(draft, advice, formatters)),
    ...describeMissingTranscripts(draft, transcriptAdvice, formatters),
  ];
  if (type !== 'museum_guide' || startLat !== null) return rows;

  const venueRow: Finding = {
    kind: 'advice',
    title: t('create:advice.venue_missing.title'),
    description: t('create:advice.venue_missing.body'),
    fixHref: getDraftHref(draft.id, 'venue'),
  };
  return [venueRow, ...rows];
}
