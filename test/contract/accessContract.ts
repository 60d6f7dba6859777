import { randomUUID } from 'node:crypto';

import { endpoints, type Access, type EndpointName } from '@cobbletale/domain';
import { describe, expect } from 'vitest';

import type { ContractClient } from './contractClient';
import { it } from './contractContext';
import { publishSample } from './sampleContent';

/** Asserts that each endpoint with one of `accessLevels` refuses `client` with `code`. */
async function expectRefusals(client: ContractClient, accessLevels: Access[], code: string) {
  const params = { id: randomUUID(), experienceId: randomUUID() };
  for (const name of Object.keys(endpoints) as EndpointName[]) {
    if (!accessLevels.includes(endpoints[name].access)) continue;
    await expect(client.callUntyped(name, { params }), name).rejects.toMatchObject({ code });
  }
}

export function describeAccess() {
  describe('access', () => {
    it('refuses a guest on each signed-in endpoint', async ({ guest }) => {
      await expectRefusals(guest, ['user', 'moderator'], 'unauthenticated');
    });

    it('refuses a creator on each moderator endpoint', async ({ owner }) => {
      await expectRefusals(owner, ['moderator'], 'forbidden');
    });

    it('ignores an unknown token on a public read', async ({ owner, createClient }) => {
      const { id } = await publishSample(owner);
      const experience = await createClient('unknown').call('getExperience', { params: { id } });
      expect(experience.id).toBe(id);
    });
  });
}
