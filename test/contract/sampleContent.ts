import { randomUUID } from 'node:crypto';

import type { Draft, EndpointInput, Endpoints } from '@cobbletale/domain';

import type { ContractClient } from './contractClient';

export const AUDIO_FILE = 'castro/flag.mp3';
export const PHOTO_FILE = 'castro/flag.webp';

type DraftFields = Partial<EndpointInput<Endpoints['saveDraft']>['body']>;

const mediaByOwner = new WeakMap<ContractClient, { audioUrl: string; photoUrl: string }>();

/** Uploads once per owner, because the server re-encodes each photo. */
export async function getSampleMedia(owner: ContractClient) {
  const media = mediaByOwner.get(owner) ?? {
    audioUrl: (await owner.upload(AUDIO_FILE)).url,
    photoUrl: (await owner.upload(PHOTO_FILE)).url,
  };
  mediaByOwner.set(owner, media);
  return media;
}

/** Saves a publishable route with two stops, 556 m apart. */
export async function saveSampleDraft(owner: ContractClient, fields: DraftFields = {}) {
  const { audioUrl, photoUrl } = await getSampleMedia(owner);
  return owner.call('saveDraft', {
    params: { id: randomUUID() },
    body: {
      type: 'route',
      title: 'Harbour walk',
      coverUrl: photoUrl,
      stops: [
        { id: randomUUID(), title: 'Crane', number: 1, lat: 10, lng: 20, audioUrl },
        { id: randomUUID(), title: 'Pier', number: 2, lat: 10.005, lng: 20, audioUrl },
      ],
      revision: 0,
      writeId: randomUUID(),
      ...fields,
    },
  });
}

export function editDraft(owner: ContractClient, draft: Draft, fields: DraftFields) {
  return owner.call('saveDraft', {
    params: { id: draft.id },
    body: { ...draft, writeId: randomUUID(), ...fields },
  });
}

export function publishDraft(owner: ContractClient, { id, revision }: Draft) {
  return owner.call('publishExperience', { params: { id }, body: { revision } });
}

export async function publishSample(owner: ContractClient, fields?: DraftFields) {
  return publishDraft(owner, await saveSampleDraft(owner, fields));
}

export function saveReview(author: ContractClient, experienceId: string, stars: number) {
  return author.call('saveReview', {
    params: { id: experienceId },
    body: { stars, text: 'Vivid' },
  });
}
