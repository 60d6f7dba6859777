import type { DraftContent, DraftStopContent } from '../api/drafts';
import type { ExperienceType } from '../api/experiences';
import type { Institution } from '../api/institutions';
import type { LatLng } from '../geo';
import { LIMITS } from '../limits';

export function createBlankContent(type: ExperienceType, language: string): DraftContent {
  return {
    type,
    title: '',
    description: '',
    language,
    coverUrl: null,
    city: '',
    venue: '',
    startLat: null,
    startLng: null,
    official: false,
    stops: [],
  };
}

/** What a new museum guide takes from its creator's `institution`. */
export function getInstitutionFields(
  type: ExperienceType,
  institution: Pick<Institution, 'name' | 'city' | 'state'> | undefined,
): Partial<DraftContent> {
  if (type !== 'museum_guide' || !institution || institution.state === 'declined') return {};
  const { name, city, state } = institution;
  return { venue: name, city, official: state === 'verified' };
}

export function createBlankStop(id: string): DraftStopContent {
  return {
    id,
    number: null,
    title: '',
    text: '',
    lat: null,
    lng: null,
    triggerRadiusM: LIMITS.triggerRadiusM.default,
    audioUrl: null,
    photoUrls: [],
    photoCaptions: [],
    directions: '',
    callouts: [],
    quiz: null,
  };
}

/** The number after the highest in use; the lowest gap once that passes 999; null when none is free. */
export function suggestStopNumber(usedNumbers: readonly (number | null)[]): number | null {
  const { min, max } = LIMITS.stopNumber;
  const nextNumber = Math.max(min - 1, ...usedNumbers.map((number) => number ?? 0)) + 1;
  if (nextNumber <= max) return nextNumber;
  const used = new Set(usedNumbers);
  for (let number = min; number <= max; number++) if (!used.has(number)) return number;
  return null;
}

/** Gives each stop of a museum guide that lacks a number the next free one. */
export function fillStopNumbers(content: DraftContent): DraftContent {
  if (content.type !== 'museum_guide') return content;
  const usedNumbers = content.stops.map((stop) => stop.number);
  const stops = content.stops.map((stop) => {
    if (stop.number !== null) return stop;
    const number = suggestStopNumber(usedNumbers);
    usedNumbers.push(number);
    return { ...stop, number };
  });
  return { ...content, stops };
}

export function appendStop(
  content: DraftContent,
  stopId: string,
  position: LatLng | null,
): DraftContent {
  const number =
    content.type === 'museum_guide'
      ? suggestStopNumber(content.stops.map((stop) => stop.number))
      : null;
  return {
    ...content,
    stops: [...content.stops, { ...createBlankStop(stopId), ...position, number }],
  };
}

export function updateStop(
  content: DraftContent,
  stopId: string,
  changes: Partial<DraftStopContent>,
): DraftContent {
  const stops = content.stops.map((stop) => (stop.id === stopId ? { ...stop, ...changes } : stop));
  return { ...content, stops };
}

export function removeStop(content: DraftContent, stopId: string): DraftContent {
  return { ...content, stops: content.stops.filter((stop) => stop.id !== stopId) };
}

/** Puts `stop` at `index`, whether it is being moved or restored after a deletion. */
export function insertStop(
  content: DraftContent,
  stop: DraftStopContent,
  index: number,
): DraftContent {
  const { stops } = removeStop(content, stop.id);
  return { ...content, stops: [...stops.slice(0, index), stop, ...stops.slice(index)] };
}

export function moveStop(content: DraftContent, stopId: string, index: number): DraftContent {
  const stop = content.stops.find(({ id }) => id === stopId);
  return stop ? insertStop(content, stop, index) : content;
}
