import { rm } from 'node:fs/promises';
import { basename, join } from 'node:path';

import {
  getPrintPath,
  LABEL_SIZES,
  PRINT_ITEMS,
  type PrintChoice,
  type PrintItem,
} from '@cobbletale/domain';
import { afterAll, describe, expect, it } from 'vitest';

import { publishTestExperience, type DraftOverrides } from '../../test/catalogue';
import { createMuseumGuide, listStopNumbers } from '../../test/museumGuides';
import { decodeLabel, decodeQrCode, readPdfPages, readPdfText } from '../../test/pdfReader';
import { startTestServer } from '../../test/testServer';
import { getStoredPath } from '../media/mediaFiles';

const PUBLIC_URL = 'https://walks.example.com';

const server = await startTestServer({ publicUrl: PUBLIC_URL });
afterAll(server.close);

async function createKit(overrides?: DraftOverrides) {
  const owner = await server.createUser();
  const experience = await publishTestExperience(server, owner, overrides);
  const headers = { Authorization: `Bearer ${owner.token}` };
  const requestPdf = (item: PrintItem, options?: Partial<PrintChoice>) =>
    fetch(server.url + getPrintPath({ id: experience.id, item, paper: 'a4', ...options }), {
      headers,
    });
  const downloadPdf = async (item: PrintItem, options?: Partial<PrintChoice>) =>
    Buffer.from(await (await requestPdf(item, options)).arrayBuffer());
  return { owner, experience, link: `${PUBLIC_URL}/e/${experience.id}`, requestPdf, downloadPdf };
}

const kit = await createKit(createMuseumGuide([305, 12, 4, 7, 1]));

describe.each(PRINT_ITEMS)('the %s PDF', (item) => {
  it.each([
    ['a4', { width: 595, height: 842 }],
    ['letter', { width: 612, height: 792 }],
  ] as const)('is on %s paper', async (paper, size) => {
    const pages = await readPdfPages(await kit.downloadPdf(item, { paper }));
    expect(pages.at(-1)).toMatchObject(size);
  });

  it('keeps markup, quotes and line breaks as text', async () => {
    const { downloadPdf } = await createKit({ title: '<b>"É"</b>\r\n) Tj \\ &amp;' });
    expect(await readPdfText(await downloadPdf(item))).toContain('<b>"É"</b> ) Tj \\ &amp;');
  });
});

describe('labels', () => {
  it('are four to a sheet, in number order', async () => {
    const pages = await readPdfPages(await kit.downloadPdf('labels'));
    expect(pages.map(({ text }) => text.match(/(?<=Object )\d+/g))).toEqual([
      ['1', '4', '7', '12'],
      ['305'],
    ]);
  });

  it('are fifteen to a sheet when small', async () => {
    const { downloadPdf } = await createKit(createMuseumGuide(listStopNumbers(16)));
    const pages = await readPdfPages(await downloadPdf('labels', { size: 'small' }));
    expect(pages.map(({ text }) => text.match(/Object \d+/g)?.length)).toEqual([15, 1]);
  });

  it('are limited to the requested stops', async () => {
    const text = await readPdfText(await kit.downloadPdf('labels', { stops: [305, 4] }));
    expect(text.match(/(?<=Object )\d+/g)).toEqual(['4', '305']);
  });

  it.each([[[4, 5]], [[]]])('are refused for the stops %j', async (stops) => {
    expect((await kit.requestPdf('labels', { stops })).status).toBe(422);
  });

  it.each(LABEL_SIZES)('name the venue when %s', async (size) => {
    expect(await readPdfText(await kit.downloadPdf('labels', { size }))).toContain('Tile Museum');
  });

  it.each(LABEL_SIZES)('each link to their stop by number when %s', async (size) => {
    const pdf = await kit.downloadPdf('labels', { size });
    for (const [index, number] of [1, 4, 7, 12, 305].entries()) {
      expect(await decodeLabel(pdf, index, size)).toBe(`${kit.link}/${number}`);
    }
  });

  it.each(LABEL_SIZES)("link to a route's stop by id when %s", async (size) => {
    const { experience, link, downloadPdf } = await createKit();
    expect(await decodeLabel(await downloadPdf('labels', { paper: 'letter', size }), 1, size)).toBe(
      `${link}/${experience.stops[1]!.id}`,
    );
  });

  it.each([
    ['es', 'Escanea y escucha'],
    ['fr', 'Scannez, écoutez'],
    ['it', 'Scan to listen'],
  ])('of an experience in %s read "%s"', async (language, prompt) => {
    const { downloadPdf } = await createKit({ language });
    expect(await readPdfText(await downloadPdf('labels'))).toContain(prompt);
  });
});

describe('the poster', () => {
  it('links to the experience', async () => {
    expect(await decodeQrCode(await kit.downloadPdf('poster'), 0)).toBe(kit.link);
  });

  async function openPrintedAddress(poster: Buffer) {
    const path = /(?<=Or type walks\.example\.com)\/g\/\d+/.exec(await readPdfText(poster))?.[0];
    return fetch(`${server.url}${path}`, { redirect: 'manual' });
  }

  it('prints a short address that leads to the experience', async () => {
    const response = await openPrintedAddress(await kit.downloadPdf('poster'));
    expect(response.headers.get('Location')).toBe(`/e/${kit.experience.id}`);
  });

  it('prints a short address that gives the usual 404 page once unpublished', async () => {
    const { experience, owner, downloadPdf } = await createKit();
    const poster = await downloadPdf('poster');
    await server.call('unpublishExperience', { params: { id: experience.id } }, owner);
    const expectedPage = await (await fetch(`${server.url}/e/unknown`)).text();
    expect(await (await openPrintedAddress(poster)).text()).toBe(expectedPage);
  });
});

describe('the booklet', () => {
  it('loses no word of a transcript that spans pages', async () => {
    const words = listStopNumbers(600).map((number) => `word${number}`);
    const { downloadPdf } = await createKit(createMuseumGuide([1, 2], { text: words.join(' ') }));
    const text = await readPdfText(await downloadPdf('booklet'));
    expect(text.match(/word\d+/g)).toEqual([...words, ...words]);
  });

  it('says when a stop has no transcript', async () => {
    expect(await readPdfText(await kit.downloadPdf('booklet'))).toContain(
      'Object 4 No transcript.',
    );
  });

  it('has directions, call-outs and the quiz', async () => {
    const { downloadPdf } = await createKit(
      createMuseumGuide([1, 2], {
        directions: 'Room 2.',
        text: 'A panel.',
        callouts: [{ kind: 'look_for', text: 'A blue bird.' }],
        quiz: {
          question: 'When?',
          options: ['1755', '1855'],
          answerIndex: 1,
          explanation: 'It is dated.',
        },
      }),
    );
    expect(await readPdfText(await downloadPdf('booklet'))).toContain(
      'Room 2. A panel. Look for A blue bird. Family quiz When? A. 1755 B. 1855 Answer: B. It is dated.',
    );
  });

  it("links to a stop from the stop's heading", async () => {
    const region = { left: 0.7, top: 0, width: 0.3, height: 0.17 };
    expect(await decodeQrCode(await kit.downloadPdf('booklet'), 1, region)).toBe(`${kit.link}/1`);
  });
});

describe('the print route', () => {
  it('names the file with only the words of the title', async () => {
    const { requestPdf } = await createKit({ title: '../"Tiles";\r\nSet-Cookie: <a>' });
    expect((await requestPdf('labels')).headers.get('Content-Disposition')).toMatch(
      /^attachment; filename="?Tiles-Set-Cookie-a-labels-a4\.pdf"?$/,
    );
  });

  it('refuses an unpublished experience, whose codes would not open', async () => {
    const { experience, owner, requestPdf } = await createKit();
    await server.call('unpublishExperience', { params: { id: experience.id } }, owner);
    expect((await requestPdf('labels')).status).toBe(404);
  });

  it('aborts the download when drawing fails part-way', async () => {
    const { experience, downloadPdf } = await createKit();
    await rm(join(server.mediaDir, getStoredPath(basename(experience.coverUrl))));
    await expect(downloadPdf('poster')).rejects.toThrow();
  });

  it('refuses the 31st PDF in a row', async () => {
    const { requestPdf, downloadPdf } = await createKit();
    await Promise.all(Array.from({ length: 30 }, () => downloadPdf('labels')));
    expect((await requestPdf('labels')).status).toBe(429);
  });

  it('serves a small PDF while a large one is being drawn', async () => {
    const largeKit = await createKit(createMuseumGuide(listStopNumbers(999)));
    const { body } = await largeKit.requestPdf('labels');
    const abortController = new AbortController();
    const largeDownload = body!.pipeTo(new WritableStream(), { signal: abortController.signal });

    const firstFinished = await Promise.race([
      largeDownload.then(() => 'large'),
      kit.downloadPdf('labels').then(() => 'small'),
    ]);
    abortController.abort();

    expect(firstFinished).toBe('small');
  });
});
