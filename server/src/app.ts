import { RefusalError } from '@cobbletale/domain';
import compression from 'compression';
import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';

import { createAccountHandlers } from './accounts/handlers';
import { createCatalogueHandlers, createCatalogueRouter } from './catalogue';
import type { ServerContext } from './context';
import { createDiagnosticHandlers } from './diagnostics/handlers';
import { createLayoutAssetRouter } from './html/staticRouter';
import { createApiRouter } from './http/apiRouter';
import { createProxyWarning } from './http/proxyWarning';
import { createErrorHandler } from './http/refusals';
import { createRequestLog } from './http/requestLog';
import { createInstitutionHandlers } from './institutions/handlers';
import { createLibraryHandlers } from './library/handlers';
import { createLinkPageRouter } from './linkPages/router';
import { createAssociationRouter } from './pages/associationRouter';
import { createPublicExperienceReader } from './pages/publicExperiences';
import { createPublicPageRouter } from './pages/router';
import { createPrintRouter } from './print/router';
import { createReportHandlers } from './reports/handlers';
import { createReviewHandlers } from './reviews/handlers';

const SELF = ["'self'"];
const NONE = ["'none'"];

const securityHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: NONE,
      baseUri: NONE,
      frameAncestors: NONE,
      formAction: SELF,
      styleSrc: SELF,
      fontSrc: SELF,
      imgSrc: SELF,
      mediaSrc: SELF,
    },
  },
  crossOriginResourcePolicy: { policy: 'cross-origin' },
});

// Any origin may call: sessions are bearer tokens, so a browser attaches no credentials by itself.
const crossOriginHeaders = cors({
  maxAge: 24 * 60 * 60,
  exposedHeaders: ['ETag', 'Retry-After', 'Content-Range', 'Accept-Ranges', 'Content-Disposition'],
});

export function createApp(context: ServerContext): Express {
  const app = express();
  app.set('trust proxy', context.settings.trustProxy ?? 0);
  if (context.settings.trustProxy === undefined) app.use(createProxyWarning(context.logger));
  app.use(createRequestLog(context.logger), securityHeaders, crossOriginHeaders, compression());

  app.use(createCatalogueRouter(context));
  app.use(
    createApiRouter(context, {
      ...createAccountHandlers(context),
      ...createCatalogueHandlers(context),
      ...createReviewHandlers(context),
      ...createLibraryHandlers(context),
      ...createReportHandlers(context),
      ...createInstitutionHandlers(context),
      ...createDiagnosticHandlers(context),
    }),
  );
  app.use(createLayoutAssetRouter(), createLinkPageRouter(context));

  const readPublicExperience = createPublicExperienceReader(context.db);
  app.use(
    createPublicPageRouter(context, readPublicExperience),
    createPrintRouter(context, readPublicExperience),
    createAssociationRouter(context.settings),
  );

  app.use((request) => {
    throw new RefusalError('not_found', `No ${request.method} route matches this path`);
  });
  app.use(
    createErrorHandler(context.logger, (refusal, _request, response) => {
      response.type('json').json(refusal.toBody());
    }),
  );
  return app;
}
