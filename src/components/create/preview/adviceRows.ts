import {
  findAdvice,
  formatClock,
  LIMITS,
  type Institution,
  type StopAdvice,
} from '@cobbletale/domain';
import { t } from 'i18next';

import { toMeasuredDraft } from '@/authoring/draftConversion';
import { findImpreciseFix, findMedia, type LocalDraft } from '@/authoring/localDraft';
import type { Formatters } from '@/i18n/formatters';

import { formatStopName } from '../editor/stopLabels';
import { getDraftHref, getStopHref } from '../editorRoutes';
import type { Finding } from './checkRows';

type DraftAdvice =
  | StopAdvice
  | { code: 'take_not_kept'; stopId: string }
  | { code: 'pin_imprecise'; stopId: string; accuracyM: number };

const PIN_CODES: DraftAdvice['code'][] = [
  'circles_overlap',
  'radius_small',
  'pin_remote',
  'pin_imprecise',
];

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
    accuracy: 'accuracyM' in advice ? formatDistance(advice.accuracyM) : '',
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

function listDetailsAdvice(
  { id, content }: LocalDraft,
  institutionState: Institution['state'] | undefined,
): Finding[] {
  const isMuseumGuide = content.type === 'museum_guide';
  const isUnofficialGuide = isMuseumGuide && !content.official;
  const detailsHref = getDraftHref(id, 'details');
  const rules = [
    {
      code: 'not_official',
      isRaised: isUnofficialGuide && institutionState === 'verified',
      fixHref: detailsHref,
    },
    {
      code: 'institution_pending',
      isRaised: isUnofficialGuide && institutionState === 'waiting',
      fixHref: detailsHref,
    },
    {
      code: 'city_missing',
      isRaised: content.city.trim() === '',
      fixHref: getDraftHref(id, 'details', { field: 'city' }),
    },
    {
      code: 'description_missing',
      isRaised: content.description.trim() === '',
      fixHref: getDraftHref(id, 'details', { field: 'description' }),
    },
    {
      code: 'venue_missing',
      isRaised: isMuseumGuide && content.startLat === null,
      fixHref: getDraftHref(id, 'venue'),
    },
  ] as const;
  return rules
    .filter(({ isRaised }) => isRaised)
    .map(({ code, fixHref }) => ({
      kind: 'advice',
      title: t(`create:advice.${code}.title`),
      description: t(`create:advice.${code}.body`),
      fixHref,
    }));
}

/** `institutionState` is that of the creator's institution request, if there is one. */
export function listAdviceRows(
  draft: LocalDraft,
  formatters: Formatters,
  institutionState?: Institution['state'],
): Finding[] {
  const { stops } = draft.content;
  const pinAdvice = stops.flatMap((stop): DraftAdvice[] => {
    const fix = draft.content.type === 'museum_guide' ? undefined : findImpreciseFix(draft, stop);
    return fix ? [{ code: 'pin_imprecise', stopId: stop.id, accuracyM: fix.accuracyM }] : [];
  });
  // The take of a stop without audio is reported as a fault instead.
  const takeAdvice = stops
    .filter((stop) => stop.audioUrl !== null && findMedia(draft, draft.takes[stop.id]))
    .map((stop): DraftAdvice => ({ code: 'take_not_kept', stopId: stop.id }));
  const stopAdvice = [...takeAdvice, ...pinAdvice, ...findAdvice(toMeasuredDraft(draft))];
  const transcriptAdvice = stopAdvice.filter(({ code }) => code === 'transcript_missing');
  const otherAdvice = stopAdvice.filter(({ code }) => code !== 'transcript_missing');
  return [
    ...listDetailsAdvice(draft, institutionState),
    ...otherAdvice.map((advice) => describeAdvice(draft, advice, formatters)),
    ...describeMissingTranscripts(draft, transcriptAdvice, formatters),
  ];
}
