import { endpoints } from '@cobbletale/domain';
import { describe, expect, it } from 'vitest';

import { createApiClient } from '@/api/client';

import { API_URL, createSeededFake } from '../../test/nodeFake';
import { DEMO_EXPERIENCES } from '../demo/catalogue';
import { TEST_LOGINS } from '../demo/testLogins';

const { transport } = createSeededFake();
const api = createApiClient({ baseUrl: API_URL, transport, getToken: () => null });

describe('seedFake', () => {
  it.each([
    ['listener', { role: 'listener', emailVerified: true }],
    ['unverified', { role: 'listener', emailVerified: false }],
    ['creator', { role: 'creator', emailVerified: true }],
    ['institution', { role: 'institution', institutionId: expect.any(String) }],
    ['moderator', { role: 'moderator', emailVerified: true }],
  ] as const)('creates the %s login', async (name, expectedUser) => {
    const { user } = await api.call(endpoints.signIn, { body: TEST_LOGINS[name] });
    expect(user).toMatchObject(expectedUser);
  });

  it.each(DEMO_EXPERIENCES)('publishes $slug with its reviews and badges', async (demo) => {
    expect(await api.call(endpoints.getExperience, { params: { id: demo.id } })).toMatchObject({
      title: demo.title,
      stopCount: demo.stops.length,
      ratingCount: demo.reviews.length,
      exclusive: demo.exclusive,
      official: demo.creator.institution !== undefined,
    });
  });
});
