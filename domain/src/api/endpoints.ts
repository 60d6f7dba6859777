import { accountEndpoints } from './accounts';
import { diagnosticEndpoints } from './diagnostics';
import { draftEndpoints } from './drafts';
import { experienceEndpoints } from './experiences';
import { institutionEndpoints } from './institutions';
import { libraryEndpoints } from './library';
import { mediaEndpoints } from './media';
import { reportEndpoints } from './reports';
import { reviewEndpoints } from './reviews';
import { searchEndpoints } from './search';

/** Every JSON route, in matching order: `/experiences/pins` precedes `/experiences/:id`. */
export const endpoints = {
  ...accountEndpoints,
  ...searchEndpoints,
  ...experienceEndpoints,
  ...draftEndpoints,
  ...mediaEndpoints,
  ...reviewEndpoints,
  ...libraryEndpoints,
  ...reportEndpoints,
  ...institutionEndpoints,
  ...diagnosticEndpoints,
};

export type Endpoints = typeof endpoints;
export type EndpointName = keyof Endpoints;
