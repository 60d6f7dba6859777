import { join } from 'node:path';

import {
  assertAccess,
  createPrintFileName,
  isOwner,
  parseOrRefuse,
  PRINT_ROUTE,
  printRequestSchema,
  PRINT_TIMEOUT_MS,
} from '@cobbletale/domain';
import { Router } from 'express';

import { createAuthenticator } from '../accounts/sessions';
import type { ServerContext } from '../context';
import { getBearerToken } from '../http/bearerToken';
import { getStoredPath } from '../media/mediaFiles';
import { createNotPublishedRefusal, type PublicExperienceReader } from '../pages/publicExperiences';
import type { RateLimit } from '../rateLimits/rateLimiter';
import { streamPdf } from './printPool';

const PDFS_PER_USER: RateLimit = { name: 'print', points: 30, durationSec: 10 * 60 };

/** Serves the print kit of a published experience to its owner. */
export function createPrintRouter(
  { db, publicUrl, rateLimiter, settings }: ServerContext,
  readExperience: PublicExperienceReader,
): Router {
  const authenticate = createAuthenticator(db);

  return Router().get(PRINT_ROUTE, async (request, response) => {
    const caller = await authenticate(getBearerToken(request));
    assertAccess('user', caller);
    const { id, ...choice } = parseOrRefuse(printRequestSchema, {
      ...request.query,
      ...request.params,
    });
    const experience = await readExperience(id);
    if (!caller || !isOwner(caller, experience)) throw createNotPublishedRefusal();
    await rateLimiter.consume(PDFS_PER_USER, caller.id);

    const coverPath = join(settings.mediaDir, getStoredPath(experience.coverKey));
    const timer = setTimeout(() => response.destroy(), PRINT_TIMEOUT_MS);
    response
      .set('Cache-Control', 'no-store')
      .attachment(createPrintFileName(experience.title, choice));
    try {
      await streamPdf({ experience, publicUrl, coverPath }, choice, response);
    } finally {
      clearTimeout(timer);
    }
  });
}
