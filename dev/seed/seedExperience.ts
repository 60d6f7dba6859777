import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';

import { endpoints } from '@cobbletale/domain';

import type { ApiClient } from '@/api/client';

import { listDemoFiles, toDraftContent } from '../demo/demoDrafts';
import type { DemoExperience } from '../demo/demoTypes';

export function getDemoMediaPath(file: string): string {
  return fileURLToPath(new URL(`../demo/media/${file}`, import.meta.url));
}

/** Uploads, saves and publishes `demo` through the public API, as `owner`. */
export async function publishDemoExperience(owner: ApiClient, demo: DemoExperience): Promise<void> {
  const urlsByFile = new Map<string, string>();
  for (const file of listDemoFiles(demo)) {
    urlsByFile.set(file, (await owner.upload(getDemoMediaPath(file))).url);
  }

  const params = { id: demo.id };
  const { items: creations } = await owner.call(endpoints.listCreations, {});
  const { revision } = await owner.call(endpoints.saveDraft, {
    params,
    body: {
      ...toDraftContent(demo, (file) => urlsByFile.get(file) ?? file),
      revision: creations.find(({ id }) => id === demo.id)?.revision ?? 0,
      writeId: randomUUID(),
    },
  });
  await owner.call(endpoints.publishExperience, { params, body: { revision } });
}
