import { readFileSync } from 'node:fs';

import {
  findLinkedStop,
  getStopPath,
  idParamsSchema,
  parseOrRefuse,
  RefusalError,
} from '@cobbletale/domain';
import { Router, type Request, type RequestHandler, type Response } from 'express';
import { z } from 'zod';

import { resolveAssetPath } from '../assets';
import type { ServerContext } from '../context';
import { getAppLink } from '../html/appLinks';
import { getRequestLanguage, sendPage } from '../html/render';
import { createStaticRouter } from '../html/staticRouter';
import { createErrorHandler } from '../http/refusals';
import { sendExperiencePage } from './experiencePage';
import type { PublicExperienceReader } from './publicExperiences';
import type { PageRequest } from './publicPage';
import { PUBLIC_TEXT } from './publicText';
import { createShortLinkHandler } from './shortLinks';
import { sendStopPage } from './stopPage';
import { isVisitorRequest } from './visitorRequests';

const experienceQuerySchema = z.object({
  number: z.string().optional().catch(''),
  page: z.coerce.number().int().min(1).catch(1),
});

/** Every refusal gets the same 404, so the reply does not reveal whether an experience exists. */
function sendFailure(refusal: RefusalError, request: Request, response: Response): void {
  const language = getRequestLanguage(request);
  const text = PUBLIC_TEXT[language];
  const isServerError = refusal.status >= 500;
  const notice = isServerError ? text.notices.failed : text.notices.notFound;
  sendPage(response.status(isServerError ? refusal.status : 404), {
    template: 'pages/templates/failure',
    language,
    title: notice.heading,
    meta: { robots: 'noindex' },
    data: { ...notice, text, appLink: getAppLink('/') },
  });
}

/** The pages that share links and printed codes open. */
export function createPublicPageRouter(
  { db, publicUrl, logger, pageOpenings }: ServerContext,
  readExperience: PublicExperienceReader,
): Router {
  async function loadPageRequest(request: Request): Promise<PageRequest> {
    const { id } = parseOrRefuse(idParamsSchema, request.params);
    return {
      experience: await readExperience(id),
      language: getRequestLanguage(request),
      publicUrl,
    };
  }

  const showExperience: RequestHandler = async (request, response) => {
    const pageRequest = await loadPageRequest(request);
    const { number, page } = experienceQuerySchema.parse(request.query);
    if (number === undefined) {
      sendExperiencePage(response, pageRequest, { pageNumber: page });
      return;
    }
    const { id, stops } = pageRequest.experience;
    const stop = findLinkedStop(stops, number);
    if (stop) response.redirect(303, getStopPath(id, stop));
    else sendExperiencePage(response.status(404), pageRequest, { missingStopKey: number });
  };

  const showStop: RequestHandler<{ stopKey: string }> = async (request, response) => {
    const pageRequest = await loadPageRequest(request);
    const { stopKey } = request.params;
    const stop = findLinkedStop(pageRequest.experience.stops, stopKey);
    if (!stop) {
      sendExperiencePage(response.status(404), pageRequest, { missingStopKey: stopKey });
      return;
    }
    sendStopPage(response, pageRequest, stop);
    if (isVisitorRequest(request)) pageOpenings.addOpening(pageRequest.experience.id, stop.id);
  };

  const refuseUnknownPage: RequestHandler = () => {
    throw new RefusalError('not_found', 'No public page matches this path');
  };

  return Router()
    .use(createStaticRouter({ 'pages.css': readFileSync(resolveAssetPath('pages/pages.css')) }))
    .get('/e/:id', showExperience)
    .get('/e/:id/:stopKey', showStop)
    .get('/g/:serialNumber', createShortLinkHandler(db))
    .use(['/e', '/g'], refuseUnknownPage, createErrorHandler(logger, sendFailure));
}
