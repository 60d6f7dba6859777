import type {
  draftEndpoints,
  experienceEndpoints,
  mediaEndpoints,
  searchEndpoints,
} from '@cobbletale/domain';
import type { Router } from 'express';

import type { ServerContext } from './context';
import { createDraftHandlers } from './drafts/handlers';
import { createExperienceHandlers } from './experiences/handlers';
import type { Handlers } from './http/handlers';
import type { Job } from './jobs/jobQueue';
import { createMediaHandlers } from './media/handlers';
import { createMediaRouter } from './media/mediaRouter';
import { sweepMedia } from './media/sweepMedia';
import { ensureCitiesImported } from './places/importCities';
import { createSearchHandlers } from './search/handlers';

type CatalogueEndpoints = typeof draftEndpoints &
  typeof experienceEndpoints &
  typeof mediaEndpoints &
  typeof searchEndpoints;

export function createCatalogueHandlers(context: ServerContext): Handlers<CatalogueEndpoints> {
  return {
    ...createDraftHandlers(context),
    ...createExperienceHandlers(context),
    ...createMediaHandlers(context),
    ...createSearchHandlers(context),
  };
}

export function createCatalogueRouter({ settings }: ServerContext): Router {
  return createMediaRouter(settings.mediaDir);
}

export function createCatalogueJobs(context: ServerContext): Job[] {
  return [
    { name: 'sweep-media', intervalSec: 60 * 60, run: () => sweepMedia(context) },
    // So that a new server's first place search need not wait for the import.
    {
      name: 'import-cities',
      intervalSec: 12 * 60 * 60,
      run: () => ensureCitiesImported(context.db),
    },
  ];
}
