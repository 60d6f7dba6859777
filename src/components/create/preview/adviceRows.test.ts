import {
  createBlankContent,
  createBlankStop,
  type DraftContent,
  type Institution,
} from '@cobbletale/domain';
import { expect, it } from 'vitest';

import { addImpreciseFix, createLocalDraft, type LocalDraft } from '@/authoring/localDraft';
import { createFormatters } from '@/i18n/formatters';
import { initialiseI18n } from '@/i18n/setup';

import { listAdviceRows } from './adviceRows';

initialiseI18n();

/** A museum guide that needs no advice, unless `fields` gives cause. */
function createDraft(fields: Partial<DraftContent>) {
  return createLocalDraft('draft', {
    ...createBlankContent('museum_guide', 'en'),
    city: 'Lyon',
    description: 'Silk.',
    startLat: 1,
    startLng: 2,
    ...fields,
  });
}

function listTitles(draft: LocalDraft, institutionState?: Institution['state']) {
  return listAdviceRows(draft, createFormatters('en', 'metric'), institutionState).map(
    ({ title }) => title,
  );
}

it.each([
  [2, ['Stop 1 has no transcript', 'Stop 2 has no transcript']],
  [40, ['40 stops have no transcript']],
])('describes %d missing transcripts as %j', (stopCount, expectedTitles) => {
  const stops = Array.from({ length: stopCount }, (_, index) => ({
    ...createBlankStop(`stop-${index}`),
    number: index + 1,
  }));
  expect(listTitles(createDraft({ stops }))).toEqual(expectedTitles);
});

it.each(['city', 'description'])('reports a blank %s', (field) => {
  expect(listTitles(createDraft({ [field]: ' ' }))).toEqual([`There is no ${field}`]);
});

it.each([
  ['verified', ['Not marked Official']],
  ['waiting', ['Not Official yet']],
  ['declined', []],
] as const)('describes the unofficial guide of a %s institution as %j', (state, expectedTitles) => {
  expect(listTitles(createDraft({ official: false }), state)).toEqual(expectedTitles);
});

it.each([
  ['on', 1, [expect.stringMatching(/^Stop 1 may be 70\sm off$/)]],
  ['moved off', 1.001, []],
])('checks a pin that is %s an imprecise fix', (_relation, lat, expectedTitles) => {
  const stops = [{ ...createBlankStop('stop'), text: 'Text', lat, lng: 2 }];
  const draft = addImpreciseFix(createDraft({ type: 'route', stops }), {
    lat: 1,
    lng: 2,
    accuracyM: 70,
  });
  expect(listTitles(draft)).toEqual(expectedTitles);
});
