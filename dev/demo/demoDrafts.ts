import { LIMITS, type DraftContent } from '@cobbletale/domain';

import type { DemoExperience } from './demoTypes';

export function listDemoFiles({ coverFile, stops }: DemoExperience): string[] {
  const stopFiles = stops.flatMap(({ audioFile, photos }) => [
    audioFile,
    ...photos.map(({ file }) => file),
  ]);
  return [...new Set([coverFile, ...stopFiles])];
}

/** The draft that publishes `demo`. `getMediaUrl` maps a demo file to the URL that serves it. */
export function toDraftContent(
  demo: DemoExperience,
  getMediaUrl: (file: string) => string,
): DraftContent {
  return {
    type: demo.type,
    title: demo.title,
    description: demo.description,
    language: demo.language,
    coverUrl: getMediaUrl(demo.coverFile),
    city: demo.city,
    venue: demo.venue?.name ?? '',
    startLat: demo.venue?.position.lat ?? null,
    startLng: demo.venue?.position.lng ?? null,
    official: demo.creator.institution !== undefined,
    stops: demo.stops.map((stop) => ({
      id: stop.id,
      number: stop.number ?? null,
      title: stop.title,
      text: stop.text,
      lat: stop.position?.lat ?? null,
      lng: stop.position?.lng ?? null,
      triggerRadiusM: stop.triggerRadiusM ?? LIMITS.triggerRadiusM.default,
      audioUrl: getMediaUrl(stop.audioFile),
      photoUrls: stop.photos.map(({ file }) => getMediaUrl(file)),
      photoCaptions: stop.photos.map(({ caption }) => caption),
      directions: stop.directions,
      callouts: stop.callouts,
      quiz: stop.quiz,
    })),
  };
}
