import { RefusalError, type ErrorDetail } from '../api/errors';
import { LIMITS } from '../limits';
import { findPublishFaults, type CheckableDraft, type PublishFault } from './publishFaults';

const DESCRIPTION_BY_CODE: Record<PublishFault['code'], { field: string; predicate: string }> = {
  title_too_short: {
    field: 'title',
    predicate: `needs a title of at least ${LIMITS.title.min} characters`,
  },
  cover_missing: { field: 'coverUrl', predicate: 'has no cover' },
  too_few_stops: { field: 'stops', predicate: `needs at least ${LIMITS.stopCount.min} stops` },
  too_many_stops: { field: 'stops', predicate: 'has more stops than its type allows' },
  stop_title_missing: { field: 'title', predicate: 'has no title' },
  stop_audio_missing: { field: 'audioUrl', predicate: 'has no audio' },
  stop_audio_too_short: {
    field: 'audioUrl',
    predicate: `has audio shorter than ${LIMITS.audioSec.min} s`,
  },
  stop_audio_too_long: {
    field: 'audioUrl',
    predicate: `has audio longer than ${LIMITS.audioSec.max} s`,
  },
  stop_position_missing: { field: 'lat', predicate: 'has no coordinates' },
  stop_number_missing: { field: 'number', predicate: 'has no number' },
  stop_number_out_of_range: {
    field: 'number',
    predicate: `needs a number from ${LIMITS.stopNumber.min} to ${LIMITS.stopNumber.max}`,
  },
  stop_number_duplicate: { field: 'number', predicate: 'repeats the number of an earlier stop' },
  stop_quiz_incomplete: { field: 'quiz', predicate: 'has an incomplete quiz' },
};

function toPublishFaultDetail(fault: PublishFault): ErrorDetail {
  const { field, predicate } = DESCRIPTION_BY_CODE[fault.code];
  const cause = {
    code: fault.code,
    limit: 'limit' in fault ? fault.limit : undefined,
    value: 'number' in fault ? String(fault.number) : undefined,
  };
  if (!('stopId' in fault)) return { ...cause, field, message: `The experience ${predicate}` };
  const { stopId, stopIndex, stopTitle } = fault;
  const subject = stopTitle ? `Stop ${stopIndex + 1} "${stopTitle}"` : `Stop ${stopIndex + 1}`;
  return {
    ...cause,
    field: `stops.${stopIndex}.${field}`,
    message: `${subject} ${predicate}`,
    stopId,
    stopTitle,
  };
}

/** Throws a `publish_checks_failed` refusal with one detail for each fault of `draft`. */
export function assertPublishable(draft: CheckableDraft): void {
  const details = findPublishFaults(draft).map(toPublishFaultDetail);
  const [first, ...others] = details;
  if (!first) return;
  const suffix = others.length > 0 ? `; details lists ${others.length} more` : '';
  throw new RefusalError('publish_checks_failed', `${first.message}${suffix}`, details);
}
