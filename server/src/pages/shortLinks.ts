import { getExperiencePath, parseOrRefuse } from '@cobbletale/domain';
import { and, eq } from 'drizzle-orm';
import type { RequestHandler } from 'express';
import { z } from 'zod';

import type { Database } from '../database/connection';
import { experiences, isPublished } from '../experiences/tables';
import { createNotPublishedRefusal } from './publicExperiences';

const shortLinkParamsSchema = z.object({ serialNumber: z.coerce.number().pipe(z.int32()) });

/** A path that a visitor can type from a poster. */
export function getShortPath(serialNumber: number): string {
  return `/g/${serialNumber}`;
}

export function createShortLinkHandler(db: Database): RequestHandler {
  return async (request, response) => {
    const { serialNumber } = parseOrRefuse(shortLinkParamsSchema, request.params);
    const [experience] = await db
      .select({ id: experiences.id })
      .from(experiences)
      .where(and(isPublished, eq(experiences.serialNumber, serialNumber)));
    if (!experience) throw createNotPublishedRefusal();
    response.redirect(getExperiencePath(experience.id));
  };
}
