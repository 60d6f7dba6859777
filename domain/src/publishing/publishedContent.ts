import type { Draft, DraftStop } from '../api/drafts';
import type { Experience, Stop } from '../api/experiences';
import { toLatLng } from '../geo';
import { computeDurationMin, computeRouteDistanceM } from '../routeMetrics';
import { toPublishedQuiz } from './quiz';

export type PublishableDraft = Omit<Draft, 'official' | 'revision' | 'updatedAt'>;

/** The fields of an experience that follow from its draft alone. */
export type PublishedContent = Pick<
  Experience,
  | 'type'
  | 'title'
  | 'description'
  | 'language'
  | 'coverUrl'
  | 'city'
  | 'venue'
  | 'startLat'
  | 'startLng'
  | 'distanceM'
  | 'durationMin'
  | 'stopCount'
  | 'stops'
>;

/** A draft keeps pins and numbers when its type changes; only those of its type are published. */
function toPublishedStop(draft: PublishableDraft, stop: DraftStop, order: number): Stop {
  const isInMuseum = draft.type === 'museum_guide';
  return {
    id: stop.id,
    experienceId: draft.id,
    order,
    number: isInMuseum ? stop.number : null,
    title: stop.title,
    text: stop.text,
    lat: isInMuseum ? null : stop.lat,
    lng: isInMuseum ? null : stop.lng,
    triggerRadiusM: stop.triggerRadiusM,
    audioUrl: stop.audioUrl ?? '',
    audioSec: stop.audioSec ?? 0,
    photoUrls: stop.photoUrls,
    photoCaptions: stop.photoUrls.map((_, index) => stop.photoCaptions[index] ?? ''),
    directions: stop.directions,
    callouts: stop.callouts.filter((callout) => callout.text.trim() !== ''),
    quiz: stop.quiz && toPublishedQuiz(stop.quiz),
  };
}

/**
 * What listeners get from `draft`. It also accepts a draft that fails the publish checks, for
 * previews: missing audio or a missing cover becomes an empty URL.
 */
export function toPublishedContent(draft: PublishableDraft): PublishedContent {
  const isMuseumGuide = draft.type === 'museum_guide';
  const stops = draft.stops.map((stop, order) => toPublishedStop(draft, stop, order));
  const points = stops.map(toLatLng).filter((point) => point !== null);
  const start = isMuseumGuide ? toLatLng({ lat: draft.startLat, lng: draft.startLng }) : points[0];
  const distanceM = computeRouteDistanceM(points);
  const audioSec = stops.reduce((totalSec, stop) => totalSec + stop.audioSec, 0);
  return {
    type: draft.type,
    title: draft.title,
    description: draft.description,
    language: draft.language,
    coverUrl: draft.coverUrl ?? '',
    city: draft.city,
    venue: isMuseumGuide ? draft.venue : '',
    startLat: start?.lat ?? null,
    startLng: start?.lng ?? null,
    distanceM,
    durationMin: computeDurationMin(distanceM, audioSec),
    stopCount: stops.length,
    stops,
  };
}
