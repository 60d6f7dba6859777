import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { LIMITS } from '../limits';
import { countCharacters } from '../text';
import { applyBulkImport, type BulkImportResult, type ImportedFile } from './bulkImport';
import { appendStop, createBlankContent } from './draftEdits';
import { listDraftMedia } from './draftMedia';
import { inferFileKind } from './fileKinds';
import { parseFileName } from './fileNames';

function importNames(names: string[], content = createBlankContent('museum_guide', 'en')) {
  const files = names.map((name) => ({
    name,
    value: name,
    kind: inferFileKind(name) as ImportedFile['kind'],
  }));
  return applyBulkImport(content, files, {
    createId: randomUUID,
    earlierNames: listDraftMedia(content),
  });
}

function listStopLabels({ content }: BulkImportResult) {
  return content.stops.map(({ number, title }) => `${number} ${title}`);
}

describe('parseFileName', () => {
  it.each([
    '12 - Astrolabe.mp3',
    '12 – Astrolabe .MP3',
    '012_astrolabe.m4a',
    '0012. Astrolabe.aac',
    '12.Astrolabe.mp3',
    '12) Astrolabe',
    '[12] Astrolabe.mp3',
    '12Astrolabe.mp3',
    'Stop 12 - Astrolabe.mp3',
    'Étape 12 : Astrolabe.mp3',
    'Nº12 Astrolabe.mp3',
    '#12 Astrolabe.mp3.mp3',
    '１２　Astrolabe.mp3',
    '12%20-%20Astrolabe.mp3',
    'Copy of 12 Astrolabe.mp3',
    'Room 2 - 12 - Astrolabe.mp3',
    'audioguide-12-astrolabe.mp3',
    '12 Astrolabe (1).mp3',
    '012_FR_Astrolabe.mp3',
    '12_astrolabe_EN_FINAL_v2.mp3',
  ])('reads %j', (name) => {
    expect(parseFileName(name)).toEqual({ number: 12, title: 'Astrolabe' });
  });

  it.each([
    ['4-brass-ring-dial.mp3', 4, 'Brass ring dial'],
    ['4 - Saint-Denis.mp3', 4, 'Saint-Denis'],
    ['4 - 1906 earthquake.mp3', 4, '1906 earthquake'],
    ['4 Cafe\u0301 de St. Paul.mp3', 4, 'Café de St. Paul'],
    ['4_El_juicio_final.mp3', 4, 'El juicio final'],
    ['4 EL JUICIO FINAL.mp3', 4, 'EL JUICIO FINAL'],
    ['4 German V2.mp3', 4, 'German V2'],
    ['Copy of a Roman bust.mp3', null, 'Copy of a Roman bust'],
    ['4_DE_GAULLE.mp3', 4, 'DE GAULLE'],
    ['4.mp3', 4, ''],
    ['4b.jpg', 4, ''],
    ['1906 Earthquake.mp3', null, '1906 Earthquake'],
    ['18th-century room.mp3', null, '18th-century room'],
    ['3D model.mp3', null, '3D model'],
    ['12-05-2024 Memo.m4a', null, '12-05-2024 Memo'],
  ])('reads %j as number %j and title %j', (name, number, title) => {
    expect(parseFileName(name)).toEqual({ number, title });
  });

  it('truncates a long title at a word boundary', () => {
    expect(parseFileName(`4 - ${'Portrait, '.repeat(12)}.mp3`).title).toBe(
      `${'Portrait, '.repeat(7)}Portrait…`,
    );
  });

  it('never returns a title past the limit', () => {
    fc.assert(
      fc.property(
        fc.string({ unit: fc.constantFrom('a', 'é', '🙂', ' '), minLength: 70, maxLength: 200 }),
        (text) => {
          expect(countCharacters(parseFileName(`${text}.mp3`).title)).toBeLessThanOrEqual(
            LIMITS.stopTitle.max,
          );
        },
      ),
    );
  });
});

describe('applyBulkImport', () => {
  it('orders stops by number, and gives unnumbered files the next free ones', () => {
    const result = importNames(['Memo 10.m4a', '10 Lens.mp3', 'Memo 2.m4a', '2 Log.mp3']);
    expect(listStopLabels(result)).toEqual(['2 Log', '10 Lens', '11 Memo 2', '12 Memo 10']);
  });

  it.each([
    [
      ['MM_008_Log_EN.mp3', 'MM_012_Lens_EN.mp3'],
      ['8 Log', '12 Lens'],
    ],
    [
      ['Navy 8 Log.mp3', 'Navy 12 Lens.mp3', 'navy 20 Oar.mp3'],
      ['8 Log', '12 Lens', '20 Oar'],
    ],
  ])('reads the number after the series prefix of %j', (names, expected) => {
    expect(listStopLabels(importNames(names))).toEqual(expected);
  });

  it('keeps a number that is part of a title', () => {
    expect(listStopLabels(importNames(['Apollo 11 capsule.mp3', 'Apollo 13 filter.mp3']))).toEqual([
      '1 Apollo 11 capsule',
      '2 Apollo 13 filter',
    ]);
  });

  it('applies the series prefix of an earlier import', () => {
    const { content } = importNames(['Navy 8 Log.mp3', 'Navy 12 Lens.mp3', 'Navy 20 Oar.mp3']);
    expect(listStopLabels(importNames(['Navy 30 Bell.mp3'], content))).toContain('30 Bell');
  });

  it('inserts a later file into a guide that is in number order', () => {
    const { content } = importNames(['1 Log.mp3', '3 Oar.mp3']);
    expect(listStopLabels(importNames(['2 Lens.mp3'], content))).toEqual([
      '1 Log',
      '2 Lens',
      '3 Oar',
    ]);
  });

  it('keeps an order that the creator chose', () => {
    const { content } = importNames(['1 Log.mp3', '3 Oar.mp3']);
    const reversed = { ...content, stops: [...content.stops].reverse() };
    expect(listStopLabels(importNames(['2 Lens.mp3'], reversed))).toEqual([
      '3 Oar',
      '1 Log',
      '2 Lens',
    ]);
  });

  it('skips a master that has an export beside it', () => {
    expect(importNames(['1 Log.flac', '1 Log.mp3']).skipped).toEqual([
      { name: '1 Log.flac', code: 'stop_has_audio', number: 1 },
    ]);
  });

  it.each(['01_log.m4a', '1 Log corrected.mp3', 'Log.mp3'])(
    'offers %j as a replacement for the audio of stop 1',
    (name) => {
      const { content } = importNames(['1 Log.mp3']);
      expect(importNames([name], content).replacements).toEqual([
        { stopId: content.stops[0]!.id, value: name },
      ]);
    },
  );

  it('does not offer a master as a replacement', () => {
    const { content } = importNames(['1 Log.mp3']);
    expect(importNames(['1 Log.wav'], content).skipped).toMatchObject([{ code: 'stop_has_audio' }]);
  });

  it('appends a second batch that is numbered from 1 to a route', () => {
    const { content } = importNames(['1 Log.mp3'], createBlankContent('route', 'en'));
    expect(listStopLabels(importNames(['1 Oar.mp3'], content))).toEqual(['1 Log', '1 Oar']);
  });

  it('skips a photo whose number two stops share', () => {
    expect(importNames(['12 Globe.mp3', '12 Stand.mp3', '12b.jpg']).skipped).toEqual([
      { name: '12b.jpg', code: 'ambiguous_stop_number', number: 12 },
    ]);
  });

  it('reports the number that no stop has', () => {
    expect(importNames(['1 Log.mp3', '77 case.jpg']).skipped).toEqual([
      { name: '77 case.jpg', code: 'unknown_stop_number', number: 77 },
    ]);
  });

  it('joins a photo by title when two stops share its number', () => {
    const { stops } = importNames(['12a Globe.mp3', '12b Stand.mp3', '12a Globe.jpg']).content;
    expect(stops.map((stop) => stop.photoUrls)).toEqual([['12a Globe.jpg'], []]);
  });

  it('never replaces an existing script', () => {
    const { content } = importNames(['1 Log.mp3', '1.txt']);
    expect(importNames(['1 Log.txt'], content).skipped).toEqual([
      { name: '1 Log.txt', code: 'stop_has_script', number: 1 },
    ]);
  });

  it('joins photos to the stop with their number', () => {
    const { stops } = importNames(['12b.jpg', '1 Log.mp3', '12 Lens.mp3', '012.HEIC']).content;
    expect(stops.map((stop) => stop.photoUrls)).toEqual([[], ['012.HEIC', '12b.jpg']]);
  });

  it('fills an existing stop that has no audio', () => {
    const content = appendStop(createBlankContent('route', 'en'), 'pinned', { lat: 1, lng: 2 });
    expect(importNames(['1 Log.mp3'], content).content.stops).toMatchObject([
      { id: 'pinned', title: 'Log', audioUrl: '1 Log.mp3' },
    ]);
  });

  it('never replaces existing audio', () => {
    const { content } = importNames(['1 New.mp3'], importNames(['1 Old.mp3']).content);
    expect(listDraftMedia(content)).toEqual(['1 Old.mp3']);
  });

  it('skips a sixth photo', () => {
    const photos = [1, 2, 3, 4, 5, 6].map((index) => `1-${index}.jpg`);
    expect(importNames(['1.mp3', ...photos]).skipped).toEqual([
      { name: '1-6.jpg', code: 'too_many_photos', number: 1 },
    ]);
  });

  it('skips audio past the stop limit of a route', () => {
    const names = Array.from({ length: 201 }, (_, index) => `${index + 1}.mp3`);
    expect(importNames(names, createBlankContent('route', 'en')).skipped).toEqual([
      { name: '201.mp3', code: 'too_many_stops', number: 201 },
    ]);
  });

  it('either attaches or lists every file, exactly once', () => {
    fc.assert(
      fc.property(
        fc.uniqueArray(fc.stringMatching(/^[0-3]?[ a-c]{0,2}\.(mp3|jpg)$/), { maxLength: 30 }),
        (names) => {
          const { content, skipped } = importNames(names);
          expect([...listDraftMedia(content), ...skipped.map(({ name }) => name)].sort()).toEqual(
            [...names].sort(),
          );
        },
      ),
    );
  });
});
