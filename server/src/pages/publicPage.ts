import {
  formatClock,
  getLabelNumber,
  getStopPath,
  getThumbnailUrl,
  type AppLanguage,
  type Stop,
} from '@cobbletale/domain';
import type { Response } from 'express';

import { getAppLink } from '../html/appLinks';
import { sendPage } from '../html/render';
import type { PublicExperience } from './publicExperiences';
import { PUBLIC_TEXT } from './publicText';

const MAX_SUMMARY_CHARACTER_COUNT = 200;

export type PageRequest = {
  experience: PublicExperience;
  language: AppLanguage;
  publicUrl: string;
};

type PublicPage = {
  template: 'experience' | 'stop';
  path: string;
  /** What a link preview shows. */
  preview: { title: string; description: string; photoUrl: string };
  data: object;
};

export type StopLink = {
  path: string;
  number: number;
  title: string;
  duration: string;
  thumbnailUrl: string;
};

export function toStopLink({ id, coverUrl }: PublicExperience, stop: Stop): StopLink {
  return {
    path: getStopPath(id, stop),
    number: getLabelNumber(stop),
    title: stop.title,
    duration: formatClock(stop.audioSec),
    thumbnailUrl: getThumbnailUrl(stop.photoUrls[0] ?? coverUrl),
  };
}

function summariseText(text: string): string {
  const characters = Array.from(text.replace(/\s+/g, ' '));
  const ellipsis = characters.length > MAX_SUMMARY_CHARACTER_COUNT ? '…' : '';
  return characters.slice(0, MAX_SUMMARY_CHARACTER_COUNT).join('') + ellipsis;
}

export function sendPublicPage(
  response: Response,
  { experience, language, publicUrl }: PageRequest,
  { template, path, preview, data }: PublicPage,
): void {
  const text = PUBLIC_TEXT[language];
  const title = summariseText(preview.title);
  const description = summariseText(preview.description) || text.types[experience.type];
  sendPage(response.set('Cache-Control', 'no-cache'), {
    template: `pages/templates/${template}`,
    language,
    title,
    stylesheets: ['/static/pages.css'],
    meta: {
      description,
      'og:type': 'website',
      'og:site_name': 'Cobbletale',
      'og:title': title,
      'og:description': description,
      'og:url': publicUrl + path,
      'og:image': publicUrl + getThumbnailUrl(preview.photoUrl),
      'twitter:card': 'summary_large_image',
    },
    data: { ...data, text, experience, appLink: getAppLink(path) },
  });
}
