import { join } from 'node:path';

import {
  assertAccess,
  createPrintFileName,
  getLabelNumber,
  isOwner,
  parseOrRefuse,
  PRINT_ROUTE,
  printRequestSchema,
  PRINT_TIMEOUT_MS,
  RefusalError,
  type Stop,
} from '@cobbletale/domain';
import { Router } from 'express';

import { createAuthenticator } from '../accounts/sessions';
import type { ServerContext } from '../context';
import { getBearerToken } from '../http/bearerToken';
import { getStoredPath } from '../media/mediaFiles';
import { createNotPublishedRefusal, type PublicExperienceReader } from '../pages/publicExperiences';
import { getShortPath } from '../pages/shortLinks';
import type { RateLimit } from '../rateLimits/rateLimiter';
import { streamPdf } from './printPool';

const PDFS_PER_USER: RateLimit = { name: 'print', points: 30, durationSec: 10 * 60 };

function assertLabelNumbers(stops: Stop[], numbers: number[]): void {
  const labelNumbers = new Set(stops.map(getLabelNumber));
  const unknownNumber = numbers.find((number) => !labelNumbers.has(number));
  if (unknownNumber !== undefined)
    throw new RefusalError(
      'invalid_input',
      `stops: No published stop has the number ${unknownNumber}`,
    );
}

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
    assertLabelNumbers(experience.stops, choice.stops ?? []);
    await rateLimiter.consume(PDFS_PER_USER, caller.id);

    const coverPath = join(settings.mediaDir, getStoredPath(experience.coverKey));
    const shortPath = getShortPath(experience.serialNumber);
    const timer = setTimeout(() => response.destroy(), PRINT_TIMEOUT_MS);
    response
      .set('Cache-Control', 'no-store')
      .attachment(createPrintFileName(experience.title, choice));
    try {
      await streamPdf({ experience, publicUrl, shortPath, coverPath }, choice, response);
    } finally {
      clearTimeout(timer);
    }
  });
}
