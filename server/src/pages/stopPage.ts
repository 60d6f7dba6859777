import { CALLOUT_ICONS, getExperiencePath, getThumbnailUrl, type Stop } from '@cobbletale/domain';
import type { Response } from 'express';

import { sendPublicPage, toStopLink, type PageRequest } from './publicPage';

export function sendStopPage(response: Response, request: PageRequest, stop: Stop): void {
  const { experience } = request;
  const link = toStopLink(experience, stop);
  const previousStop = experience.stops[stop.order - 1];
  const nextStop = experience.stops[stop.order + 1];

  sendPublicPage(response, request, {
    template: 'stop',
    path: link.path,
    preview: {
      title: `${stop.title} · ${experience.title}`,
      description: stop.text || experience.description,
      photoUrl: stop.photoUrls[0] ?? experience.coverUrl,
    },
    data: {
      stop,
      link,
      experiencePath: getExperiencePath(experience.id),
      photos: stop.photoUrls.map((url, index) => ({
        url,
        thumbnailUrl: getThumbnailUrl(url),
        caption: stop.photoCaptions[index],
      })),
      calloutIcons: CALLOUT_ICONS,
      previousStop: previousStop && toStopLink(experience, previousStop),
      nextStop: nextStop && toStopLink(experience, nextStop),
    },
  });
}
