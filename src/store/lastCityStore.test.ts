import { expect, it, vi } from 'vitest';

import { createMemoryBackend } from '../../test/memoryStorage';
import { createLastCityStore } from './lastCityStore';
import { createRecordStorage } from './recordStorage';

async function loadCity(entries: [string, string][]) {
  const store = createLastCityStore(
    createRecordStorage(createMemoryBackend(new Map(entries)), vi.fn()),
  );
  await store.load();
  return store.getState().city;
}

it('has no city when none is stored', async () => {
  expect(await loadCity([])).toBeNull();
});

it('reads a version 1 record', async () => {
  const city = { kind: 'city', name: 'Rome', area: 'Italy', lat: 41.9, lng: 12.5 };
  expect(await loadCity([['lastCity', JSON.stringify({ version: 1, value: { city } })]])).toEqual(
    city,
  );
});
