import type { LatLng } from '@cobbletale/domain';
import { describe, expect } from 'vitest';

import type { ContractClient } from './contractClient';
import { expectRefusal, it } from './contractContext';
import { getSampleMedia, publishSample } from './sampleContent';

/** Each test uses a `venue` and a region of its own, because the catalogue is shared. */
function publishGuide(owner: ContractClient, venue: string, { lat, lng }: LatLng) {
  return publishSample(owner, {
    type: 'museum_guide',
    venue,
    city: 'Hobart',
    startLat: lat,
    startLng: lng,
  });
}

const listIds = ({ items }: { items: { id: string }[] }) => items.map(({ id }) => id);

export function describeSearch() {
  describe('search', () => {
    it('ignores case and accents', async ({ owner, guest }) => {
      const { id } = await publishSample(owner, { title: 'Crêperies' });
      const results = await guest.call('searchExperiences', { query: { query: ' CREPER' } });
      expect(listIds(results)).toEqual([id]);
    });

    it('corrects a typo and an inflection', async ({ owner, guest }) => {
      const { id } = await publishSample(owner, { title: 'Forgotten tanneries' });
      const query = { query: 'forgoten tannery' };
      expect(listIds(await guest.call('searchExperiences', { query }))).toEqual([id]);
    });

    it('omits unpublished experiences', async ({ owner, guest }) => {
      const { id } = await publishSample(owner, { title: 'Aqueduct' });
      await owner.call('unpublishExperience', { params: { id } });
      const results = await guest.call('searchExperiences', { query: { query: 'aqueduct' } });
      expect(results).toEqual({ items: [], nextCursor: null });
    });

    it('filters by type', async ({ owner, guest }) => {
      await publishSample(owner, { title: 'Foundry' });
      const guide = await publishGuide(owner, 'Foundry', { lat: 20, lng: 0 });
      const query = { query: 'foundry', type: 'museum_guide' as const };
      expect(listIds(await guest.call('searchExperiences', { query }))).toEqual([guide.id]);
    });

    it('sorts by distance from `near`', async ({ owner, guest }) => {
      const distant = await publishGuide(owner, 'Observatory', { lat: 31, lng: 0 });
      const nearest = await publishGuide(owner, 'Observatory', { lat: 30, lng: 0 });
      const query = { query: 'observatory', near: '29,0' };
      const results = await guest.call('searchExperiences', { query });
      expect(listIds(results)).toEqual([nearest.id, distant.id]);
    });

    it('returns each result once across pages', async ({ owner, guest }) => {
      await getSampleMedia(owner);
      const items = await Promise.all(
        Array.from({ length: 21 }, () => publishSample(owner, { title: 'Lighthouses' })),
      );
      const query = { query: 'lighthouses' };
      const firstPage = await guest.call('searchExperiences', { query });
      const lastPage = await guest.call('searchExperiences', {
        query: { ...query, cursor: firstPage.nextCursor! },
      });

      expect([...listIds(firstPage), ...listIds(lastPage)].sort()).toEqual(
        listIds({ items }).sort(),
      );
      expect(lastPage.nextCursor).toBeNull();
    });

    it('refuses an unknown cursor', async ({ guest }) => {
      const request = guest.call('searchExperiences', { query: { cursor: 'unknown' } });
      await expectRefusal(request, 'invalid_input', [{ field: 'cursor' }]);
    });

    it('lists the pins within `bbox`', async ({ owner, guest }) => {
      const { id } = await publishGuide(owner, 'Inside', { lat: 40, lng: 5 });
      await publishGuide(owner, 'Outside', { lat: 41, lng: 5 });
      const query = { bbox: '4.999,39.999,5.001,40.001', zoom: 17 };
      expect((await guest.call('listPins', { query })).items).toMatchObject([
        { lat: 40, lng: 5, count: 1, experience: { id } },
      ]);
    });

    it('finds a city by the start of its name', async ({ guest }) => {
      const { items } = await guest.call('searchPlaces', { query: { q: 'chicag' } });
      expect(items[0]).toMatchObject({ kind: 'city', name: 'Chicago' });
    });

    it('finds a published venue', async ({ owner, guest }) => {
      await publishGuide(owner, 'Clockwork Gallery', { lat: 50, lng: 5 });
      const { items } = await guest.call('searchPlaces', { query: { q: 'clockwork' } });
      expect(items).toEqual([
        { kind: 'venue', name: 'Clockwork Gallery', area: 'Hobart', lat: 50, lng: 5 },
      ]);
    });
  });
}
