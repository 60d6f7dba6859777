import { endpoints, LIMITS } from '@cobbletale/domain';

import type { ApiClient } from '@/api/client';

/** `version` is null when the experience is unpublished, hidden or deleted. */
export type PublishedVersion = { id: string; version: number | null };

export async function fetchPublishedVersions(
  api: ApiClient,
  experienceIds: readonly string[],
): Promise<PublishedVersion[]> {
  const batchSize = LIMITS.versionLookupIds.max;
  const versions: PublishedVersion[] = [];
  for (let offset = 0; offset < experienceIds.length; offset += batchSize) {
    const ids = experienceIds.slice(offset, offset + batchSize).join(',');
    versions.push(...(await api.call(endpoints.listExperienceVersions, { query: { ids } })).items);
  }
  return versions;
}
