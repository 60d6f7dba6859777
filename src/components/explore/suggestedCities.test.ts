import type { ExperienceSummary } from '@cobbletale/domain';
import { expect, it } from 'vitest';

import { selectOnePerArea } from './suggestedCities';

it('selects the first experience of each area that has a start', () => {
  const experiences = [
    { city: 'Nowhere', startLat: null, startLng: null },
    { city: 'Rome', startLat: 41.9, startLng: 12.48 },
    { city: 'Roma', startLat: 41.89, startLng: 12.49 },
    { city: 'Lisbon', startLat: 38.72, startLng: -9.14 },
  ] as ExperienceSummary[];
  expect(selectOnePerArea(experiences).map(({ city }) => city)).toEqual(['Rome', 'Lisbon']);
});
