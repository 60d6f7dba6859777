import {
  getExperiencePath,
  parseLabelNumber,
  type AppLanguage,
  type ExperienceType,
} from '@cobbletale/domain';
import type { Response } from 'express';

import type { IconName } from '../html/render';
import type { PublicExperience } from './publicExperiences';
import { sendPublicPage, toStopLink, type PageRequest } from './publicPage';
import { PUBLIC_TEXT } from './publicText';

const STOPS_PER_PAGE = 40;
const KILOMETRES_PER_MILE = 1.609344;
const TYPE_ICONS: Record<ExperienceType, IconName> = {
  route: 'map',
  guided_tour: 'headphones',
  museum_guide: 'hash',
};

type Stat = { value: string; caption: string; isRating?: boolean };

function formatUnit(language: AppLanguage, value: number, unit: string): string {
  return value.toLocaleString(language, { style: 'unit', unit, maximumFractionDigits: 1 });
}

function formatDuration(durationMin: number): string {
  const hours = Math.floor(durationMin / 60);
  const minutes = durationMin % 60;
  return [hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`].filter(Boolean).join(' ');
}

function getRatingStat({ ratingAvg, ratingCount }: PublicExperience, language: AppLanguage): Stat {
  const text = PUBLIC_TEXT[language];
  if (ratingCount === 0) return { value: text.unrated, caption: text.noReviews };
  return {
    value: ratingAvg.toLocaleString(language, {
      minimumFractionDigits: 1,
      maximumFractionDigits: 1,
    }),
    caption: `${ratingCount.toLocaleString(language)} ${ratingCount === 1 ? text.reviewUnit : text.reviewsUnit}`,
    isRating: true,
  };
}

function listStats(experience: PublicExperience, language: AppLanguage): Stat[] {
  const text = PUBLIC_TEXT[language];
  const duration = formatDuration(experience.durationMin);
  const rating = getRatingStat(experience, language);
  if (experience.type === 'museum_guide') {
    return [
      { value: String(experience.stopCount), caption: text.stopsUnit },
      { value: duration, caption: text.ofAudio },
      rating,
    ];
  }
  const distanceKm = experience.distanceM / 1000;
  return [
    {
      value: formatUnit(language, distanceKm, 'kilometer'),
      caption: formatUnit(language, distanceKm / KILOMETRES_PER_MILE, 'mile'),
    },
    { value: duration, caption: text.withAudio },
    rating,
  ];
}

function describeMissingStop({ experience, language }: PageRequest, stopKey: string): string {
  const text = PUBLIC_TEXT[language];
  const number = parseLabelNumber(stopKey);
  if (number !== null) return `${text.noStop} ${number}`;
  return experience.type === 'museum_guide' ? text.numberInvalid : text.removedStop;
}

type ExperiencePageOptions = {
  /** The one-based page of the stop list. A number past the end gives the last page. */
  pageNumber?: number;
  /** What the visitor typed or followed, when it matches no stop. */
  missingStopKey?: string;
};

export function sendExperiencePage(
  response: Response,
  request: PageRequest,
  { pageNumber = 1, missingStopKey }: ExperiencePageOptions,
): void {
  const { experience, language } = request;
  const { title, description, coverUrl, stops } = experience;
  const path = getExperiencePath(experience.id);
  const pageCount = Math.ceil(stops.length / STOPS_PER_PAGE);
  const currentPage = Math.min(pageNumber, pageCount);
  const listedStops = stops.slice((currentPage - 1) * STOPS_PER_PAGE, currentPage * STOPS_PER_PAGE);

  sendPublicPage(response, request, {
    template: 'experience',
    path,
    preview: { title, description, photoUrl: coverUrl },
    data: {
      experiencePath: path,
      typeIcon: TYPE_ICONS[experience.type],
      byline: [...new Set([experience.creatorName, experience.venue, experience.city])].filter(
        Boolean,
      ),
      languageName: new Intl.DisplayNames(language, { type: 'language' }).of(experience.language),
      stats: listStats(experience, language),
      stopError: missingStopKey === undefined ? null : describeMissingStop(request, missingStopKey),
      firstStop: stops[0] && toStopLink(experience, stops[0]),
      stopLinks: listedStops.map((stop) => toStopLink(experience, stop)),
      previousPage: currentPage > 1 ? currentPage - 1 : null,
      nextPage: currentPage < pageCount ? currentPage + 1 : null,
    },
  });
}
