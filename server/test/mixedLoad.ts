import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';

import { createEmptyProgress, type EndpointName } from '@cobbletale/domain';

import type { ApiClient, RawInput } from './apiClient';
import { createUploadBody } from './catalogue';
import { createMp3 } from './mediaFixtures';
import { generateEmail, TEST_PASSWORD } from './testUsers';

const CONCURRENCY = 6;

/** What the servers acknowledged to one visitor. */
export type Visit = {
  email: string;
  token: string;
  stars?: number;
  isFavourite: boolean;
  completedStopIds: string[];
  upload?: { url: string; bytes: number };
};

type MixedLoad = {
  /** Resolves after `visitCount` more visits that got past sign-up. */
  waitForVisits: (visitCount: number) => Promise<void>;
  stop: () => Promise<{ visits: Visit[]; statuses: Set<number> }>;
};

/** Visitors sign up, search, review, listen and upload, with requests alternating between `servers`. */
export function startMixedLoad(servers: ApiClient[], experienceId: string): MixedLoad {
  const visits: Visit[] = [];
  const statuses = new Set<number>();
  const events = new EventEmitter();
  let requestCount = 0;
  let isRunning = true;

  /** Tries each server once, as a load balancer would. Returns the reply's text if acknowledged. */
  async function trySend(
    name: EndpointName,
    input: RawInput,
    visit?: Visit,
  ): Promise<string | null> {
    for (const server of requestCount++ % 2 === 0 ? servers : servers.toReversed()) {
      try {
        const response = await server.send(name, input, visit);
        const text = await response.text();
        statuses.add(response.status);
        return response.ok ? text : null;
      } catch (error) {
        // `fetch` reports a refused or reset connection as a TypeError.
        if (!(error instanceof TypeError)) throw error;
      }
    }
    return null;
  }

  async function runVisit(): Promise<void> {
    const email = generateEmail();
    const session = await trySend('signUp', {
      body: { email, password: TEST_PASSWORD, displayName: 'Visitor' },
    });
    if (session === null) return;
    const visit: Visit = {
      email,
      token: JSON.parse(session).token,
      isFavourite: false,
      completedStopIds: [],
    };
    const params = { experienceId, id: experienceId };

    await trySend('searchExperiences', { query: { query: 'walk' } });
    visit.isFavourite = (await trySend('addFavourite', { params }, visit)) !== null;
    for (const stopId of [randomUUID(), randomUUID(), randomUUID()]) {
      const body = { ...createEmptyProgress(experienceId), completedStopIds: [stopId] };
      if (await trySend('saveProgress', { params, body }, visit))
        visit.completedStopIds.push(stopId);
    }
    const stars = (requestCount % 5) + 1;
    if (await trySend('saveReview', { params, body: { stars } }, visit)) visit.stars = stars;
    const upload = await trySend('uploadMedia', { body: createUploadBody(createMp3(6)) }, visit);
    if (upload !== null) visit.upload = JSON.parse(upload);

    visits.push(visit);
    events.emit('visit');
  }

  const workers = Promise.all(
    Array.from({ length: CONCURRENCY }, async () => {
      while (isRunning) await runVisit();
    }),
  );

  return {
    async waitForVisits(visitCount) {
      const targetCount = visits.length + visitCount;
      while (isRunning && visits.length < targetCount)
        await Promise.race([once(events, 'visit'), workers]);
    },
    async stop() {
      isRunning = false;
      await workers;
      return { visits, statuses };
    },
  };
}
