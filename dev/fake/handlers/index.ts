import type { Endpoints } from '@cobbletale/domain';

import type { FakeHandlers } from '../fakeContext';
import { accountHandlers } from './accounts';
import { diagnosticHandlers } from './diagnostics';
import { draftHandlers } from './drafts';
import { experienceHandlers } from './experiences';
import { institutionHandlers } from './institutions';
import { libraryHandlers } from './library';
import { mediaHandlers } from './media';
import { reportHandlers } from './reports';
import { reviewHandlers } from './reviews';
import { searchHandlers } from './search';

export const fakeHandlers: FakeHandlers<Endpoints> = {
  ...accountHandlers,
  ...diagnosticHandlers,
  ...draftHandlers,
  ...experienceHandlers,
  ...institutionHandlers,
  ...libraryHandlers,
  ...mediaHandlers,
  ...reportHandlers,
  ...reviewHandlers,
  ...searchHandlers,
};
