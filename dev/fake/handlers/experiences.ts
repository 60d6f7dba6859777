import type { experienceEndpoints } from '@cobbletale/domain';

import { addFiles, findPublishedExperience, getViewableExperience } from '../experienceViews';
import type { FakeHandlers } from '../fakeContext';
import { toList } from '../lists';

export const experienceHandlers: FakeHandlers<typeof experienceEndpoints> = {
  listExperienceVersions: ({ state, query }) =>
    toList(
      query.ids.map((id) => ({ id, version: findPublishedExperience(state, id)?.version ?? null })),
    ),

  getExperience: ({ state, mediaStore, caller, params }) =>
    addFiles(mediaStore, getViewableExperience(state, caller, params.id)),

  listStops: ({ state, caller, params }) =>
    toList(getViewableExperience(state, caller, params.id).stops),
};
