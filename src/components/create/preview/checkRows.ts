import {
  findPublishFaults,
  findTextFaults,
  LIMITS,
  type DraftContent,
  type PublishFault,
  type TextFault,
} from '@cobbletale/domain';
import type { Href } from 'expo-router';
import { t } from 'i18next';

import { toMeasuredDraft } from '@/authoring/draftConversion';
import { findMedia, type LocalDraft } from '@/authoring/localDraft';
import { describeFieldError } from '@/i18n/errorMessages';

import { formatFieldName, formatStopName, formatStopOrdinal } from '../editor/stopLabels';
import { getDraftHref, getStopHref, type PageTarget, type StopPage } from '../editorRoutes';

export type Finding = {
  kind: 'fault' | 'advice';
  title: string;
  description: string;
  fixHref: Href;
};
export type CheckResult = { kind: 'passed'; title: string; value: string };

const PAGE_BY_FAULT: Partial<Record<PublishFault['code'], StopPage>> = {
  stop_position_missing: 'pin',
  stop_quiz_incomplete: 'quiz',
};
const PAGE_BY_FIELD: Partial<Record<TextFault['field'], StopPage>> = {
  directions: 'directions',
  photoCaptions: 'photos',
  callouts: 'callouts',
  quiz: 'quiz',
};

/** The faults that make each summary check fail. */
const CODES_BY_CHECK = {
  titleAndCover: ['title_too_short', 'cover_missing'],
  stopCount: ['too_few_stops', 'too_many_stops'],
  pins: ['too_few_stops', 'stop_position_missing'],
  numbers: [
    'too_few_stops',
    'stop_number_missing',
    'stop_number_out_of_range',
    'stop_number_duplicate',
  ],
  audio: ['too_few_stops', 'stop_audio_missing', 'stop_audio_too_short', 'stop_audio_too_long'],
} satisfies Record<string, PublishFault['code'][]>;

function getFaultStep(fault: PublishFault | TextFault): 'details' | 'stops' {
  if ('field' in fault) return fault.stopIndex === null ? 'details' : 'stops';
  return fault.code === 'title_too_short' || fault.code === 'cover_missing' ? 'details' : 'stops';
}

/** The editor steps in which `content` has a fault that blocks publishing. */
export function findFaultySteps(content: DraftContent): Set<string> {
  return new Set([...findPublishFaults(content), ...findTextFaults(content)].map(getFaultStep));
}

function describePublishFault(draft: LocalDraft, fault: PublishFault): Finding {
  const { id, content, takes } = draft;
  const values = {
    limit: 'limit' in fault ? fault.limit : 0,
    number: 'number' in fault ? fault.number : 0,
    name: 'stopIndex' in fault ? formatStopName(content, fault.stopIndex) : '',
  };
  const isTakeWaiting =
    fault.code === 'stop_audio_missing' && findMedia(draft, takes[fault.stopId]) !== null;
  const code = isTakeWaiting ? 'take_not_kept' : fault.code;
  const title = t(`create:faults.${code}.title`, values);
  const cure = t(`create:faults.${code}.cure`, values);
  const target: PageTarget =
    code === 'title_too_short' || code === 'stop_title_missing' ? { field: 'title' } : {};
  if (!('stopId' in fault)) {
    return {
      kind: 'fault',
      title,
      description: cure,
      fixHref: getDraftHref(id, getFaultStep(fault), target),
    };
  }
  return {
    kind: 'fault',
    title,
    description: fault.stopTitle
      ? `${formatStopOrdinal(content, fault.stopIndex)} · ${cure}`
      : cure,
    fixHref: getStopHref(id, fault.stopId, PAGE_BY_FAULT[fault.code], target),
  };
}

export function describeTextFault(
  { id, content }: LocalDraft,
  { field, stopIndex, detail }: TextFault,
): Finding {
  const stop = stopIndex === null ? undefined : content.stops[stopIndex];
  const location =
    stopIndex === null ? t('create:steps.details') : formatStopName(content, stopIndex);
  const isRoomHint = content.type === 'museum_guide' && field === 'directions';
  return {
    kind: 'fault',
    title: `${location} · ${formatFieldName(content, field)}`,
    description: describeFieldError(detail),
    fixHref: stop
      ? getStopHref(id, stop.id, isRoomHint ? 'editor' : PAGE_BY_FIELD[field], { field })
      : getDraftHref(id, 'details', { field }),
  };
}

/** Every fault that blocks publishing, followed by the checks that passed. */
export function listCheckRows(draft: LocalDraft): { faults: Finding[]; passed: CheckResult[] } {
  const { type, stops } = draft.content;
  const publishFaults = findPublishFaults(toMeasuredDraft(draft));
  const faultCodes = new Set(publishFaults.map(({ code }) => code));
  const everyStop = t('create:fraction', { part: stops.length, total: stops.length });
  const checks = [
    { name: 'titleAndCover', value: t('create:added') },
    { name: 'stopCount', value: t('stopCount', { count: stops.length }) },
    { name: type === 'museum_guide' ? 'numbers' : 'pins', value: everyStop },
    { name: 'audio', value: everyStop },
  ] as const;

  return {
    faults: [
      ...publishFaults.map((fault) => describePublishFault(draft, fault)),
      ...findTextFaults(draft.content).map((fault) => describeTextFault(draft, fault)),
    ],
    passed: checks
      .filter(({ name }) => !CODES_BY_CHECK[name].some((code) => faultCodes.has(code)))
      .map(({ name, value }) => ({
        kind: 'passed',
        title: t(`create:checks.${name}`, { limit: LIMITS.stopCount.min }),
        value,
      })),
  };
}
