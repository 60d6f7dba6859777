import { randomUUID } from 'node:crypto';

import {
  UPLOAD_FIELD_NAME,
  type Draft,
  type EndpointInput,
  type Endpoints,
  type Experience,
} from '@cobbletale/domain';

import type { ApiClient } from './apiClient';
import { createImage, createMp3 } from './mediaFixtures';

type Owner = { token: string };
type DraftBody = EndpointInput<Endpoints['saveDraft']>['body'];
export type DraftOverrides = Partial<DraftBody>;

export function createUploadBody(content: Uint8Array, fileName = 'upload', type = ''): FormData {
  const body = new FormData();
  body.set(UPLOAD_FIELD_NAME, new Blob([new Uint8Array(content)], { type }), fileName);
  return body;
}

/** Returns the URL. */
export async function uploadAudio(
  client: ApiClient,
  owner: Owner,
  durationSec = 6,
): Promise<string> {
  const body = createUploadBody(createMp3(durationSec));
  return (await client.call('uploadMedia', { body }, owner)).url;
}

/** Returns the URL. */
export async function uploadPhoto(client: ApiClient, owner: Owner): Promise<string> {
  const body = createUploadBody(await createImage().png().toBuffer());
  return (await client.call('uploadMedia', { body }, owner)).url;
}

/** Saves a new two-stop route that can be published. A stop in `overrides` gets audio by default. */
export async function saveTestDraft(
  client: ApiClient,
  owner: Owner,
  overrides: DraftOverrides = {},
): Promise<Draft> {
  const [coverUrl, audioUrl] = await Promise.all([
    uploadPhoto(client, owner),
    uploadAudio(client, owner),
  ]);
  const stops = overrides.stops ?? [
    { id: randomUUID(), title: 'The fountain', lat: 38.7139, lng: -9.1394 },
    { id: randomUUID(), title: 'The arch', lat: 38.7084, lng: -9.1368 },
  ];
  const body: DraftBody = {
    type: 'route',
    title: 'A test walk',
    city: 'Lisbon',
    coverUrl,
    revision: 0,
    writeId: randomUUID(),
    ...overrides,
    stops: stops.map((stop) => ({ audioUrl, ...stop })),
  };
  return client.call('saveDraft', { params: { id: randomUUID() }, body }, owner);
}

/** The `saveDraft` input that applies `changes` on top of `draft`. */
export function createDraftEdit(
  draft: Draft,
  changes: DraftOverrides = {},
): EndpointInput<Endpoints['saveDraft']> {
  return { params: { id: draft.id }, body: { ...draft, writeId: randomUUID(), ...changes } };
}

export function publishTestDraft(
  client: ApiClient,
  owner: Owner,
  { id, revision }: Draft,
): Promise<Experience> {
  return client.call('publishExperience', { params: { id }, body: { revision } }, owner);
}

export async function publishTestExperience(
  client: ApiClient,
  owner: Owner,
  overrides?: DraftOverrides,
): Promise<Experience> {
  return publishTestDraft(client, owner, await saveTestDraft(client, owner, overrides));
}
