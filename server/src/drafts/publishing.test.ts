import { randomUUID } from 'node:crypto';

import { afterAll, describe, expect, it } from 'vitest';

import {
  createDraftEdit,
  publishTestDraft,
  publishTestExperience,
  saveTestDraft,
  uploadPhoto,
  type DraftOverrides,
} from '../../test/catalogue';
import { startTestServer } from '../../test/testServer';

const server = await startTestServer();
const owner = await server.createUser();
afterAll(server.close);

function getPublishRefusal({ id, revision }: { id: string; revision: number }, user = owner) {
  return server.getRefusal('publishExperience', { params: { id }, body: { revision } }, user);
}

async function editPublishedExperience(changes: DraftOverrides) {
  const draft = await saveTestDraft(server, owner);
  const published = await publishTestDraft(server, owner, draft);
  return {
    published,
    edited: await server.call('saveDraft', createDraftEdit(draft, changes), owner),
  };
}

describe('publishing', () => {
  it('computes the distance, duration and start', async () => {
    // 0.01° of latitude is 1,112 m, which is 14.8 min of walking; the audio adds 0.2 min.
    const stops = [
      { id: randomUUID(), title: 'South', lat: 41.9, lng: 12.5 },
      { id: randomUUID(), title: 'North', lat: 41.91, lng: 12.5 },
    ];
    expect(await publishTestExperience(server, owner, { stops })).toMatchObject({
      distanceM: 1112,
      durationMin: 16,
      startLat: 41.9,
      startLng: 12.5,
    });
  });

  it('ignores computed fields that the client sends', async () => {
    const forged = {
      title: 'Forged',
      version: 9,
      exclusive: true,
      ratingAvg: 5,
      ratingCount: 50,
      ownerId: randomUUID(),
    };
    expect(await publishTestExperience(server, owner, forged)).toMatchObject({
      version: 1,
      exclusive: false,
      ratingAvg: 0,
      ratingCount: 0,
      ownerId: owner.id,
    });
  });

  it('lists each distinct file with its exact size', async () => {
    const photoUrls = [await uploadPhoto(server, owner)];
    const stops = [1, 2].map((number) => ({ id: randomUUID(), title: 'Case', number, photoUrls }));
    const { files } = await publishTestExperience(server, owner, { type: 'museum_guide', stops });
    const servedFiles = await Promise.all(
      files.map(async ({ url }) => ({
        url,
        bytes: (await (await fetch(url)).arrayBuffer()).byteLength,
      })),
    );
    expect(files).toHaveLength(5);
    expect(files).toEqual(servedFiles);
  });

  it('accepts a start whose coordinates are next to zero', async () => {
    const stops = [5e-324, 1].map((degrees) => ({
      id: randomUUID(),
      title: 'Buoy',
      lat: degrees,
      lng: degrees,
    }));
    expect(await publishTestExperience(server, owner, { stops })).toMatchObject({
      startLat: 0,
      startLng: 0,
    });
  });

  it('takes a guide of 999 stops', async () => {
    const stops = Array.from({ length: 999 }, (_, index) => ({
      id: randomUUID(),
      number: index + 1,
      title: `Object ${index + 1}`,
      text: 'x'.repeat(5000),
    }));
    const guide = await publishTestExperience(server, owner, { type: 'museum_guide', stops });
    expect(guide.stops.map(({ id }) => id)).toEqual(stops.map(({ id }) => id));
  });

  it.each([
    ['listener', 'creator'],
    ['moderator', 'moderator'],
  ] as const)('leaves a %s as a %s', async (role, expectedRole) => {
    const user = await server.createUser({ role });
    await publishTestExperience(server, user);
    expect(await server.call('getAccount', {}, user)).toMatchObject({ role: expectedRole });
  });

  it('names the verified institution of an official experience', async () => {
    const curator = await server.createUser({ institutionName: 'Tile Museum' });
    expect(await publishTestExperience(server, curator, { official: true })).toMatchObject({
      official: true,
      creatorName: 'Tile Museum',
    });
  });
});

describe('publishing is refused', () => {
  it('without a verified e-mail address', async () => {
    const user = await server.createUser({ emailVerified: false });
    expect(await getPublishRefusal(await saveTestDraft(server, user), user)).toMatchObject({
      status: 403,
      code: 'email_unverified',
    });
  });

  it('as official without a verified institution', async () => {
    const draft = await saveTestDraft(server, owner, { official: true });
    expect(await getPublishRefusal(draft)).toMatchObject({ code: 'institution_unverified' });
  });

  it('at a revision that is not the latest', async () => {
    const draft = await saveTestDraft(server, owner);
    await server.call('saveDraft', createDraftEdit(draft), owner);
    expect(await getPublishRefusal(draft)).toMatchObject({ code: 'revision_conflict' });
  });

  it('with every fault, each naming its stop', async () => {
    const stop = { id: randomUUID(), title: 'The arch', lat: 1, lng: 1, audioUrl: null };
    expect(
      await getPublishRefusal(await saveTestDraft(server, owner, { stops: [stop] })),
    ).toMatchObject({
      code: 'publish_checks_failed',
      details: [
        { code: 'too_few_stops' },
        {
          code: 'stop_audio_missing',
          field: 'stops.0.audioUrl',
          stopId: stop.id,
          stopTitle: 'The arch',
        },
      ],
    });
  });
});

describe('editing a published experience', () => {
  it('shows listeners nothing until it is published', async () => {
    const { published } = await editPublishedExperience({ title: 'A new title' });
    expect(await server.call('getExperience', { params: published })).toEqual(published);
  });

  it('keeps the published version when publishing fails', async () => {
    const { published, edited } = await editPublishedExperience({ stops: [] });
    await getPublishRefusal(edited);
    expect(await server.call('getExperience', { params: published })).toEqual(published);
  });

  it('raises the version once, however often the request is repeated', async () => {
    const { edited } = await editPublishedExperience({ title: 'A new title' });
    const replies = await Promise.all([1, 2, 3].map(() => publishTestDraft(server, owner, edited)));
    expect(replies.map(({ version }) => version)).toEqual([2, 2, 2]);
  });

  it('keeps the version when nothing changed', async () => {
    const { published, edited } = await editPublishedExperience({});
    expect(await publishTestDraft(server, owner, edited)).toEqual(published);
  });
});
