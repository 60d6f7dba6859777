import { expect, it } from 'vitest';

import { findDraftDifferences } from './draftDifferences';
import { createBlankContent, createBlankStop } from './draftEdits';

const crane = createBlankStop('crane');
const quay = createBlankStop('quay');
const bell = createBlankStop('bell');
const content = { ...createBlankContent('route', 'en'), title: 'Harbour', stops: [crane, quay] };
const NO_DIFFERENCES = { hasDifferentDetails: false, hasDifferentOrder: false, stops: [] };

it.each([
  ['outer spaces', { title: 'Harbour ' }, {}],
  ['another title', { title: 'Wharf' }, { hasDifferentDetails: true }],
  ['another order', { stops: [quay, crane] }, { hasDifferentOrder: true }],
  ['an edited stop', { stops: [crane, { ...quay, text: 'Built in 1830.' }] }, { stops: [quay] }],
  ['a removed and an added stop', { stops: [bell, quay] }, { stops: [crane, bell] }],
])('compares a draft with a version that has %s', (_name, changes, expected) => {
  expect(findDraftDifferences(content, { ...content, ...changes })).toEqual({
    ...NO_DIFFERENCES,
    ...expected,
  });
});
