import { createBlankContent, createBlankStop, findTextFaults } from '@cobbletale/domain';
import { expect, it } from 'vitest';

import { createLocalDraft } from '@/authoring/localDraft';

import { filterStopRows, listStopRows } from './stopRows';

function listGuideRows(titleByNumber: Record<number, string>) {
  const stops = Object.entries(titleByNumber).map(([number, title]) => ({
    ...createBlankStop(number),
    number: Number(number),
    title,
  }));
  const content = { ...createBlankContent('museum_guide', 'en'), stops };
  return listStopRows(createLocalDraft('guide', content), findTextFaults(content));
}

it('flags an overlong text before any other fault', () => {
  expect(listGuideRows({ 1: 'x'.repeat(81) })).toMatchObject([{ faultCode: 'text_too_long' }]);
});

it.each([
  ['033', [33]],
  ['3', [3, 33]],
  ['etoffe', [13]],
  ['1914', [33]],
])('filters by %j', (query, expectedNumbers) => {
  const rows = listGuideRows({ 3: 'Loom', 13: 'Étoffe', 33: '1914 poster' });
  expect(filterStopRows(rows, query).map(({ number }) => number)).toEqual(expectedNumbers);
});
