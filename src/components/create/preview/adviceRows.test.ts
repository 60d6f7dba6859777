import { createBlankContent, createBlankStop } from '@cobbletale/domain';
import { expect, it } from 'vitest';

import { createLocalDraft } from '@/authoring/localDraft';
import { createFormatters } from '@/i18n/formatters';
import { initialiseI18n } from '@/i18n/setup';

import { listAdviceRows } from './adviceRows';

initialiseI18n();

it.each([
  [2, ['Stop 1 has no transcript', 'Stop 2 has no transcript']],
  [40, ['40 stops have no transcript']],
])('describes %d missing transcripts as %j', (stopCount, expectedTitles) => {
  const stops = Array.from({ length: stopCount }, (_, index) => ({
    ...createBlankStop(`stop-${index}`),
    number: index + 1,
  }));
  const content = { ...createBlankContent('museum_guide', 'en'), startLat: 1, startLng: 2, stops };
  const rows = listAdviceRows(createLocalDraft('guide', content), createFormatters('en', 'metric'));
  expect(rows.map(({ title }) => title)).toEqual(expectedTitles);
});
