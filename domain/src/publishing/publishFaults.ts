import type { ExperienceType } from '../api/experiences';
import { LIMITS } from '../limits';
import { countCharacters } from '../text';
import { getQuizState, type QuizFields } from './quiz';

export type CheckableStop = {
  id: string;
  title: string;
  number: number | null;
  lat: number | null;
  lng: number | null;
  /** Any reference to audio counts, so the editor can check a file that is not uploaded yet. */
  audioUrl: string | null;
  /** Null or absent while the length is unknown. */
  audioSec?: number | null;
  quiz: QuizFields | null;
};

/** The part of a draft that the publish checks read. */
export type CheckableDraft = {
  type: ExperienceType;
  title: string;
  coverUrl: string | null;
  stops: readonly CheckableStop[];
};

type ExperienceFault =
  | { code: 'title_too_short'; limit: number }
  | { code: 'cover_missing' }
  | { code: 'too_few_stops'; limit: number }
  | { code: 'too_many_stops'; limit: number };

type StopFaultCause =
  | { code: 'stop_title_missing' }
  | { code: 'stop_audio_missing' }
  | { code: 'stop_audio_too_short'; limit: number }
  | { code: 'stop_audio_too_long'; limit: number }
  | { code: 'stop_position_missing' }
  | { code: 'stop_number_missing' }
  | { code: 'stop_number_out_of_range'; number: number }
  | { code: 'stop_number_duplicate'; number: number }
  | { code: 'stop_quiz_incomplete' };

/** `stopIndex` is zero-based. */
type StopFault = StopFaultCause & { stopId: string; stopIndex: number; stopTitle: string };

export type PublishFault = ExperienceFault | StopFault;

export function getMaxStopCount(type: ExperienceType): number {
  return type === 'museum_guide' ? LIMITS.stopCount.maxInMuseum : LIMITS.stopCount.maxOnRoute;
}

function findExperienceFaults({ type, title, coverUrl, stops }: CheckableDraft): ExperienceFault[] {
  const faults: ExperienceFault[] = [];
  if (countCharacters(title.trim()) < LIMITS.title.min) {
    faults.push({ code: 'title_too_short', limit: LIMITS.title.min });
  }
  if (!coverUrl) faults.push({ code: 'cover_missing' });
  if (stops.length < LIMITS.stopCount.min) {
    faults.push({ code: 'too_few_stops', limit: LIMITS.stopCount.min });
  }
  if (stops.length > getMaxStopCount(type)) {
    faults.push({ code: 'too_many_stops', limit: getMaxStopCount(type) });
  }
  return faults;
}

function checkTitle({ title }: CheckableStop): StopFaultCause | null {
  return title.trim() === '' ? { code: 'stop_title_missing' } : null;
}

function checkAudio({ audioUrl, audioSec = null }: CheckableStop): StopFaultCause | null {
  const { min, max } = LIMITS.audioSec;
  if (!audioUrl) return { code: 'stop_audio_missing' };
  if (audioSec === null) return null;
  if (audioSec < min) return { code: 'stop_audio_too_short', limit: min };
  if (audioSec > max) return { code: 'stop_audio_too_long', limit: max };
  return null;
}

function checkPosition({ lat, lng }: CheckableStop): StopFaultCause | null {
  return lat === null || lng === null ? { code: 'stop_position_missing' } : null;
}

function checkNumber({ number }: CheckableStop, isRepeated: boolean): StopFaultCause | null {
  const { min, max } = LIMITS.stopNumber;
  if (number === null) return { code: 'stop_number_missing' };
  if (number < min || number > max) return { code: 'stop_number_out_of_range', number };
  return isRepeated ? { code: 'stop_number_duplicate', number } : null;
}

function checkQuiz({ quiz }: CheckableStop): StopFaultCause | null {
  return quiz && getQuizState(quiz) === 'incomplete' ? { code: 'stop_quiz_incomplete' } : null;
}

function findStopFaults({ type, stops }: CheckableDraft): StopFault[] {
  const earlierNumbers = new Set<number | null>();
  return stops.flatMap((stop, stopIndex) => {
    const isNumberRepeated = earlierNumbers.has(stop.number);
    earlierNumbers.add(stop.number);
    const causes = [
      checkTitle(stop),
      type === 'museum_guide' ? checkNumber(stop, isNumberRepeated) : checkPosition(stop),
      checkAudio(stop),
      checkQuiz(stop),
    ];
    return causes
      .filter((cause) => cause !== null)
      .map((cause) => ({ ...cause, stopId: stop.id, stopIndex, stopTitle: stop.title.trim() }));
  });
}

/** Every reason why `draft` cannot be published, in editor order. Empty when it can. */
export function findPublishFaults(draft: CheckableDraft): PublishFault[] {
  return [...findExperienceFaults(draft), ...findStopFaults(draft)];
}
