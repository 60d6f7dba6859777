import { beforeEach, describe, expect, it } from 'vitest';

import {
  advanceTime,
  installFakeTimers,
  launchPhone,
  ONE_HOUR_MS,
  type Phone,
} from '../../test/offline/phone';
import { createScriptedServer } from '../../test/offline/scriptedServer';
import { MAX_CACHE_LENGTH } from './queryPersistence';

installFakeTimers();

const server = createScriptedServer();
let phone: Phone;

beforeEach(async () => {
  phone = await launchPhone(server);
});

async function fetchData(name: string, data: string, meta?: Record<string, unknown>) {
  await phone.queryClient.fetchQuery({ queryKey: [name], queryFn: () => data, meta });
  await advanceTime(ONE_HOUR_MS);
}

async function listRestoredNames() {
  phone = await launchPhone(server, phone.killApp());
  return phone.queryClient.getQueriesData({}).map(([[name]]) => name);
}

describe('the persisted query cache', () => {
  it('restores data after a restart', async () => {
    await fetchData('search', 'results');
    phone = await launchPhone(server, phone.killApp());
    expect(phone.queryClient.getQueryData(['search'])).toBe('results');
  });

  it('keeps data whose refetch failed', async () => {
    await fetchData('search', 'results');
    await phone.queryClient.prefetchQuery({
      queryKey: ['search'],
      queryFn: () => Promise.reject(new Error('Offline')),
    });
    await fetchData('detail', 'text');
    expect(await listRestoredNames()).toEqual(['detail', 'search']);
  });

  it('drops the oldest data beyond its size limit', async () => {
    for (const name of ['oldest', 'middle', 'newest'])
      await fetchData(name, 'x'.repeat(MAX_CACHE_LENGTH * 0.4));
    expect(await listRestoredNames()).toEqual(['newest', 'middle']);
  });

  it('skips one oversized reply and keeps the rest', async () => {
    await fetchData('small', 'text');
    await fetchData('oversized', 'x'.repeat(MAX_CACHE_LENGTH));
    expect(await listRestoredNames()).toEqual(['small']);
  });

  it('leaves out a query that opts out', async () => {
    await fetchData('reports', 'private', { isPersisted: false });
    await fetchData('search', 'results');
    expect(await listRestoredNames()).toEqual(['search']);
  });

  it('is saved at once when the app leaves the foreground', async () => {
    phone.queryClient.setQueryData(['search'], 'results');
    phone.offline.handleAppStateChange(false);
    await advanceTime();
    expect(await listRestoredNames()).toEqual(['search']);
  });

  it('is cleared in memory and on disk when the account changes', async () => {
    await phone.signIn();
    await fetchData('creations', 'private');
    phone = await launchPhone(server, phone.killApp());
    await phone.session.end();
    await advanceTime();
    expect(phone.queryClient.getQueryData(['creations'])).toBeUndefined();
    expect([...phone.files.contents.values()].join()).not.toContain('private');
  });
});
