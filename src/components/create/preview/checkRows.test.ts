import { createBlankContent, createBlankStop, type DraftStopContent } from '@cobbletale/domain';
import { expect, it } from 'vitest';

import { createDraftMedia, createLocalDraft } from '@/authoring/localDraft';
import { putTake } from '@/authoring/mediaEdits';
import { initialiseI18n } from '@/i18n/setup';

import { getStopHref } from '../editorRoutes';
import { findFaultySteps, listCheckRows } from './checkRows';

initialiseI18n();

/** A publishable route, unless `fields` gives its stop `crane` a fault. */
function createRoute(fields: Partial<DraftStopContent>) {
  const stop = { ...createBlankStop('quay'), title: 'Quay', audioUrl: 'audio', lat: 1, lng: 2 };
  const stops = [stop, { ...stop, id: 'crane', title: 'Crane', ...fields }];
  return createLocalDraft('route', {
    ...createBlankContent('route', 'en'),
    title: 'Harbour',
    coverUrl: 'cover',
    stops,
  });
}

it('asks to review a waiting take instead of asking for audio', () => {
  const draft = putTake(
    createRoute({ audioUrl: null }),
    'crane',
    createDraftMedia({ id: 'take', kind: 'audio' }),
  );
  expect(listCheckRows(draft).faults).toMatchObject([{ title: '“Crane” has a take to review' }]);
});

it('targets the title field of an untitled stop', () => {
  expect(listCheckRows(createRoute({ title: '' })).faults).toMatchObject([
    { fixHref: getStopHref('route', 'crane', 'editor', { field: 'title' }) },
  ]);
});

it('attributes a missing cover to the details step', () => {
  expect([...findFaultySteps({ ...createRoute({}).content, coverUrl: null })]).toEqual(['details']);
});

it('attributes an overlong stop title to the stops step', () => {
  expect([...findFaultySteps(createRoute({ title: 'x'.repeat(81) }).content)]).toEqual(['stops']);
});
