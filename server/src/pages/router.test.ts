import { randomUUID } from 'node:crypto';

import { afterAll, describe, expect, it } from 'vitest';

import {
  createDraftEdit,
  publishTestDraft,
  publishTestExperience,
  saveTestDraft,
  uploadPhoto,
} from '../../test/catalogue';
import { createMuseumGuide, listStopNumbers } from '../../test/museumGuides';
import { startTestServer } from '../../test/testServer';
import { hideExperience } from '../experiences/lifecycle';

const PUBLIC_URL = 'https://walks.example.com';
const MAX_PAGE_BYTES = 30_000;

const server = await startTestServer({ publicUrl: PUBLIC_URL });
afterAll(server.close);

const owner = await server.createUser();
const photoUrl = await uploadPhoto(server, owner);
const route = await publishTestExperience(server, owner, { description: 'Down to\nthe river.' });
const guide = await publishTestExperience(server, owner, {
  ...createMuseumGuide([12, 4, 305]),
  language: 'it',
});

async function fetchPage(path: string, headers = {}) {
  const response = await fetch(server.url + path, { headers, redirect: 'manual' });
  return { status: response.status, headers: response.headers, html: await response.text() };
}

function getMetaContent(html: string, name: string) {
  return new RegExp(`<meta \\w+="${name}" content="([^"]*)">`).exec(html)?.[1];
}

describe("an experience's page", () => {
  it('has link-preview tags with absolute URLs', async () => {
    const { html } = await fetchPage(`/e/${route.id}`);
    const names = ['og:title', 'og:description', 'og:url', 'og:image'];
    expect(names.map((name) => getMetaContent(html, name))).toEqual([
      'A test walk',
      'Down to the river.',
      `${PUBLIC_URL}/e/${route.id}`,
      route.coverUrl.replace('.webp', '-small.webp'),
    ]);
  });

  it("links a route's stops by id", async () => {
    const { html } = await fetchPage(`/e/${route.id}`);
    expect(html).toContain(`href="/e/${route.id}/${route.stops[1]!.id}"`);
  });

  it("links a museum's stops by number", async () => {
    expect((await fetchPage(`/e/${guide.id}`)).html).toContain(`href="/e/${guide.id}/305"`);
  });

  it('shows a new rating at once', async () => {
    const { id } = await publishTestExperience(server, owner);
    await fetchPage(`/e/${id}`);
    await server.call(
      'saveReview',
      { params: { id }, body: { stars: 4 } },
      await server.createUser(),
    );
    expect((await fetchPage(`/e/${id}`)).html).toMatch(/4\.0<.*1 review</s);
  });

  it('accepts an upper-case id, a trailing slash and tracking parameters', async () => {
    expect((await fetchPage(`/e/${route.id.toUpperCase()}/?utm_source=mail`)).status).toBe(200);
  });

  it('sets no cookie', async () => {
    expect((await fetchPage(`/e/${route.id}`)).headers.getSetCookie()).toEqual([]);
  });

  it('allows no script and no other origin', async () => {
    const policy = (await fetchPage(`/e/${route.id}`)).headers.get('Content-Security-Policy');
    expect(policy).toMatch(/^default-src 'none'(;(?!script)[\w-]+ '(self|none)')+$/);
  });
});

describe("a stop's page", () => {
  it("plays that stop's audio from this origin", async () => {
    const stop = route.stops[1]!;
    const { html } = await fetchPage(`/e/${route.id}/${stop.id}`);
    expect(html).toMatch(
      new RegExp(`>The arch</h1>.*<audio [^>]*src="${new URL(stop.audioUrl).pathname}"`, 's'),
    );
  });

  it("has its chrome in the visitor's language and marks the content's own", async () => {
    const { html } = await fetchPage(`/e/${guide.id}/12`, { 'Accept-Language': 'de, fr-CA;q=0.8' });
    expect(html).toMatch(/<html lang="fr">.*Étape 12.*<h1 [^>]*lang="it"/s);
  });

  it('shows an edit only once it is published', async () => {
    const draft = await saveTestDraft(server, owner, createMuseumGuide([1, 2]));
    await publishTestDraft(server, owner, draft);
    const stops = draft.stops.map((stop) => ({ ...stop, title: 'Renamed' }));
    const edit = await server.call('saveDraft', createDraftEdit(draft, { stops }), owner);
    expect((await fetchPage(`/e/${draft.id}/1`)).html).not.toContain('Renamed');

    await publishTestDraft(server, owner, edit);
    expect((await fetchPage(`/e/${draft.id}/1`)).html).toContain('Renamed');
  });

  it('offers the other stops when a linked one is gone', async () => {
    const { status, html } = await fetchPage(`/e/${route.id}/${randomUUID()}`);
    expect(status).toBe(404);
    expect(html).toMatch(/no longer part of this experience.*The fountain/s);
  });

  it('is under 30 kB uncompressed with every field at its limit', async () => {
    const createText = (length: number) => 'Tiles of the café. '.repeat(300).slice(0, length);
    const { id } = await publishTestExperience(
      server,
      owner,
      createMuseumGuide([1, 2, 3], {
        title: createText(80),
        text: createText(5000),
        directions: createText(300),
        photoUrls: Array(5).fill(photoUrl),
        photoCaptions: Array(5).fill(createText(140)),
        callouts: Array(5).fill({ kind: 'history', text: createText(300) }),
        quiz: {
          question: createText(160),
          options: [57, 58, 59, 60].map(createText),
          answerIndex: 0,
          explanation: createText(200),
        },
      }),
    );
    expect(Buffer.byteLength((await fetchPage(`/e/${id}/2`)).html)).toBeLessThan(MAX_PAGE_BYTES);
  });
});

describe('the number box', () => {
  const submitNumber = (number: string) =>
    fetchPage(`/e/${guide.id}?${new URLSearchParams({ number })}`);

  it.each(['12', ' 012 ', '００１２'])('takes "%s" to stop 12', async (number) => {
    expect((await submitNumber(number)).headers.get('Location')).toBe(`/e/${guide.id}/12`);
  });

  it.each([
    ['99', 'No stop 99<'],
    ['1', 'No stop 1<'],
    ['1012', 'No stop 1012<'],
    ['twelve', 'using digits only'],
    ['1.2', 'using digits only'],
    ['', 'using digits only'],
  ])('answers "%s" with "%s"', async (number, message) => {
    expect((await submitNumber(number)).html).toContain(message);
  });
});

describe('a guide with 999 stops', async () => {
  const { id } = await publishTestExperience(
    server,
    owner,
    createMuseumGuide(listStopNumbers(999)),
  );

  it.each(['', '?page=12', '/500'])('stays under 30 kB at "%s"', async (suffix) => {
    expect(Buffer.byteLength((await fetchPage(`/e/${id}${suffix}`)).html)).toBeLessThan(
      MAX_PAGE_BYTES,
    );
  });

  it('lists each stop once across its pages', async () => {
    const numbers: number[] = [];
    let path: string | undefined = `/e/${id}`;
    while (path) {
      const { html } = await fetchPage(path);
      numbers.push(...Array.from(html.matchAll(/>Object (\d+)</g), ([, number]) => Number(number)));
      path = /rel="next" href="([^"]+)"/.exec(html)?.[1];
    }
    expect(numbers).toEqual(listStopNumbers(999));
  });
});

describe('anything that is not published', async () => {
  const unknownPage = await fetchPage(`/e/${randomUUID()}`);

  async function publishAndVisit() {
    const { id } = await publishTestExperience(server, owner, createMuseumGuide([1, 2]));
    await fetchPage(`/e/${id}/1`);
    return id;
  }

  const idFactories = {
    draft: async () => (await saveTestDraft(server, owner)).id,
    async unpublished() {
      const id = await publishAndVisit();
      await server.call('unpublishExperience', { params: { id } }, owner);
      return id;
    },
    async hidden() {
      const id = await publishAndVisit();
      await server.db.transaction((tx) => hideExperience(tx, id, 'other'));
      return id;
    },
    async deleted() {
      const id = await publishAndVisit();
      await server.call('deleteExperience', { params: { id } }, owner);
      return id;
    },
    malformed: async () => 'not-an-id',
    undecodable: async () => '%E0',
  };

  it.each(Object.entries(idFactories))(
    'is the same 404 as an unknown id: %s',
    async (_name, createId) => {
      const id = await createId();
      for (const path of [`/e/${id}`, `/e/${id}/1`, `/e/${id}?number=1`]) {
        const page = await fetchPage(path, { Authorization: `Bearer ${owner.token}` });
        expect(page).toMatchObject({ status: 404, html: unknownPage.html });
      }
    },
  );

  it('is explained in plain words', () => {
    expect(unknownPage.html).toContain('There is no story here');
  });
});
