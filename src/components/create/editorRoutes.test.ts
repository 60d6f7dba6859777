import { expect, it } from 'vitest';

import { getDraftHref, getParentHref, getStopHref, MY_CREATIONS_HREF } from './editorRoutes';

it.each([
  ['/create/walk', undefined, MY_CREATIONS_HREF],
  ['/create/walk/venue', undefined, getDraftHref('walk', 'details')],
  ['/create/walk/stops', undefined, getDraftHref('walk', 'details')],
  ['/create/walk/preview', undefined, getDraftHref('walk', 'stops')],
  ['/create/walk/stop/crane', 'crane', getDraftHref('walk', 'stops')],
  ['/create/walk/stop/crane/pin', 'crane', getStopHref('walk', 'crane')],
])('finds the parent of %s', (pathname, stopId, expected) => {
  expect(getParentHref(pathname, { id: 'walk', stopId })).toEqual(expected);
});
