import { randomUUID } from 'node:crypto';

import {
  mergeProgress,
  RefusalError,
  type ErrorCode,
  type Experience,
  type Progress,
  type Review,
  type ReviewContent,
} from '@cobbletale/domain';

import type { TransportRequest, TransportResponse } from '@/services/transport';

import { createScriptedMedia } from './scriptedMedia';

const CREATED_AT = '2027-01-01T00:00:00.000Z';
const ID_PATTERN = /[\da-f-]{36}/;
export const SLOW_REPLY_MS = 1000;

/** `lost_reply` and `slow_reply` apply the request first. An error code refuses it. */
type ApiFault = 'disconnected' | 'hang' | 'login_page' | 'lost_reply' | 'slow_reply' | ErrorCode;

/** The routes that offline work uses, for one account. Set `getFault` to spoil chosen requests. */
export function createScriptedServer() {
  const experiences = new Map<string, Experience>();
  const favouriteIds = new Set<string>();
  const progress = new Map<string, Progress>();
  /** By experience id. */
  const reviews = new Map<string, Review>();

  function listWithExperiences(items: { experienceId: string }[]) {
    return {
      items: items.map((item) => ({
        ...item,
        experience: experiences.get(item.experienceId) ?? null,
      })),
      nextCursor: null,
    };
  }

  function saveReview(experienceId: string, content: ReviewContent) {
    const review: Review = {
      ...content,
      id: reviews.get(experienceId)?.id ?? randomUUID(),
      experienceId,
      userId: randomUUID(),
      authorName: 'Robin',
      authorAvatarUrl: null,
      status: 'visible',
      hiddenReason: null,
      createdAt: CREATED_AT,
      editedAt: null,
    };
    reviews.set(experienceId, review);
    return review;
  }

  function saveProgress(incoming: Progress) {
    const merged = mergeProgress(progress.get(incoming.experienceId) ?? incoming, incoming);
    progress.set(incoming.experienceId, merged);
    return merged;
  }

  type RouteInput = { id: string; body: string; query: URLSearchParams };
  const handlers: Record<string, (input: RouteInput) => unknown> = {
    'GET /health': () => ({ status: 'ok' }),
    'GET /experiences/:id': ({ id }) =>
      experiences.get(id) ?? new RefusalError('not_found', `No experience ${id}`),
    'GET /experiences/versions': ({ query }) => ({
      items: query
        .get('ids')!
        .split(',')
        .map((id) => ({ id, version: experiences.get(id)?.version ?? null })),
      nextCursor: null,
    }),
    'GET /favourites': () =>
      listWithExperiences(
        [...favouriteIds].map((id) => ({ experienceId: id, createdAt: CREATED_AT })),
      ),
    'PUT /favourites/:id': ({ id }) => void favouriteIds.add(id),
    'DELETE /favourites/:id': ({ id }) => void favouriteIds.delete(id),
    'GET /progress': () => listWithExperiences([...progress.values()]),
    'PUT /progress/:id': ({ id, body }) => saveProgress({ ...JSON.parse(body), experienceId: id }),
    'GET /experiences/:id/reviews': ({ id }) => ({
      items: [],
      nextCursor: null,
      summary: { ratingAvg: 0, ratingCount: 0, histogram: [0, 0, 0, 0, 0] },
      ownReview: reviews.get(id) ?? null,
    }),
    'POST /experiences/:id/reviews': ({ id, body }) => saveReview(id, JSON.parse(body)),
    'DELETE /reviews/:id': ({ id }) => {
      const review = [...reviews.values()].find((stored) => stored.id === id);
      if (!review) return new RefusalError('not_found', `No review ${id}`);
      reviews.delete(review.experienceId);
    },
  };

  function toResponse(reply: unknown): TransportResponse {
    if (reply === undefined) return { status: 204, body: '' };
    return reply instanceof RefusalError
      ? { status: reply.status, body: JSON.stringify(reply.toBody()) }
      : { status: 200, body: JSON.stringify(reply) };
  }

  const requestedRoutes: string[] = [];
  const server = {
    experiences,
    favouriteIds,
    progress,
    reviews,
    media: createScriptedMedia(),
    getFault: (_route: string): ApiFault | null => null,
    countRequests: (route: string) => requestedRoutes.filter((other) => other === route).length,
    publishExperience(experience: Experience) {
      experiences.set(experience.id, experience);
      server.media.addFiles(experience.files);
      return experience;
    },
    failRoute(failingRoute: string, fault: ApiFault) {
      server.getFault = (route) => (route === failingRoute ? fault : null);
    },
    clearFaults() {
      server.getFault = () => null;
      server.media.getFault = () => null;
    },
    async sendRequest({ method, url, body = '' }: TransportRequest): Promise<TransportResponse> {
      const { pathname, searchParams: query } = new URL(url);
      const route = `${method} ${pathname.replace(ID_PATTERN, ':id')}`;
      requestedRoutes.push(route);
      const fault = server.getFault(route);
      if (fault === 'disconnected') throw new Error('The network is unreachable');
      if (fault === 'hang') return new Promise(() => undefined);
      if (fault === 'login_page') return { status: 200, body: '<html>Please sign in</html>' };
      if (fault && fault !== 'lost_reply' && fault !== 'slow_reply') {
        return toResponse(new RefusalError(fault, `${route} was refused`));
      }

      const id = pathname.match(ID_PATTERN)?.[0] ?? '';
      const response = toResponse(handlers[route]!({ id, body, query }));
      if (fault === 'lost_reply') throw new Error('The connection was reset');
      if (fault === 'slow_reply')
        await new Promise((resolve) => setTimeout(resolve, SLOW_REPLY_MS));
      return response;
    },
  };
  return server;
}

export type ScriptedServer = ReturnType<typeof createScriptedServer>;
