import type { TextFault } from '@cobbletale/domain';
import type { Href } from 'expo-router';

const DRAFT_PATHS = {
  details: '/create/[id]',
  stops: '/create/[id]/stops',
  preview: '/create/[id]/preview',
  language: '/create/[id]/language',
  venue: '/create/[id]/venue',
  map: '/create/[id]/map',
  counts: '/create/[id]/counts',
} as const;

const STOP_PATHS = {
  editor: '/create/[id]/stop/[stopId]',
  pin: '/create/[id]/stop/[stopId]/pin',
  directions: '/create/[id]/stop/[stopId]/directions',
  photos: '/create/[id]/stop/[stopId]/photos',
  callouts: '/create/[id]/stop/[stopId]/callouts',
  quiz: '/create/[id]/stop/[stopId]/quiz',
} as const;

export type StopPage = keyof typeof STOP_PATHS;

export const MY_CREATIONS_HREF: Href = { pathname: '/library', params: { tab: 'creations' } };

/** What a page opens on: the text field to focus, or the index of the photo to show. */
export type PageTarget = { field?: TextFault['field']; photoIndex?: string };

/** My creations, under the sheet that announces the publication of `publishedId`. */
export function getPublishedHref(publishedId: string): Href {
  return { pathname: '/library', params: { tab: 'creations', publishedId } };
}

export function getDraftHref(
  id: string,
  page: keyof typeof DRAFT_PATHS,
  target?: PageTarget,
): Href {
  return { pathname: DRAFT_PATHS[page], params: { id, ...target } };
}

export function getStopHref(
  id: string,
  stopId: string,
  page: StopPage = 'editor',
  target?: PageTarget,
): Href {
  return { pathname: STOP_PATHS[page], params: { id, stopId, ...target } };
}

/** The page that normally opens the editor page at `pathname`. */
export function getParentHref(
  pathname: string,
  { id, stopId }: { id: string; stopId?: string },
): Href {
  const page = pathname.split('/').at(-1);
  if (page === stopId || page === 'map' || page === 'preview') return getDraftHref(id, 'stops');
  if (stopId) return getStopHref(id, stopId);
  return page === id ? MY_CREATIONS_HREF : getDraftHref(id, 'details');
}
