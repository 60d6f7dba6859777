import { randomUUID } from 'node:crypto';

import { getThumbnailUrl, type Experience, type Stop } from '@cobbletale/domain';

export const API_URL = 'https://api.example.com';

function createMediaUrl(extension: 'mp3' | 'webp') {
  return `${API_URL}/media/${randomUUID()}.${extension}`;
}

function listFiles(coverUrl: string, stops: Stop[]) {
  const photoUrls = [coverUrl, ...stops.flatMap((stop) => stop.photoUrls)];
  return [
    ...photoUrls.flatMap((url) => [
      { url, bytes: 200 },
      { url: getThumbnailUrl(url), bytes: 20 },
    ]),
    ...stops.map((stop) => ({ url: stop.audioUrl, bytes: 1000 })),
  ];
}

function createStop(experienceId: string, order: number): Stop {
  return {
    id: randomUUID(),
    experienceId,
    order,
    number: order + 1,
    title: `Stop ${order + 1}`,
    text: '',
    lat: null,
    lng: null,
    triggerRadiusM: 30,
    audioUrl: createMediaUrl('mp3'),
    audioSec: 120,
    photoUrls: [createMediaUrl('webp')],
    photoCaptions: [''],
    directions: '',
    callouts: [],
    quiz: null,
  };
}

/** Version 1 of a museum guide in which each stop has audio and one photo. */
export function createExperience({
  coverUrl = createMediaUrl('webp'),
  stopCount = 3,
} = {}): Experience {
  const id = randomUUID();
  const stops = Array.from({ length: stopCount }, (_, order) => createStop(id, order));
  return {
    id,
    type: 'museum_guide',
    title: 'Harbour Museum',
    description: '',
    language: 'en',
    coverUrl,
    city: 'Porto',
    venue: 'Harbour Museum',
    startLat: 41.14,
    startLng: -8.61,
    distanceM: 0,
    durationMin: 6,
    stopCount: stops.length,
    official: false,
    exclusive: false,
    status: 'published',
    ratingAvg: 0,
    ratingCount: 0,
    creatorName: 'Ana',
    creatorAvatarUrl: null,
    ownerId: null,
    institutionId: null,
    updatedAt: '2027-01-01T00:00:00.000Z',
    version: 1,
    stops,
    files: listFiles(coverUrl, stops),
  };
}

/** The next version of `experience`, in which only the first stop's audio differs. */
export function createNextVersion(experience: Experience): Experience {
  const stops = experience.stops.map((stop) =>
    stop.order === 0 ? { ...stop, audioUrl: createMediaUrl('mp3') } : stop,
  );
  const files = listFiles(experience.coverUrl, stops);
  return { ...experience, version: experience.version + 1, stops, files };
}

export function getFirstAudioUrl(experience: Experience) {
  return experience.stops[0]!.audioUrl;
}
