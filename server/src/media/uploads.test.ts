import { readdir } from 'node:fs/promises';
import { request, type ClientRequest } from 'node:http';
import { join } from 'node:path';

import { getThumbnailUrl, LIMITS } from '@cobbletale/domain';
import sharp from 'sharp';
import { afterAll, describe, expect, it } from 'vitest';

import { createUploadBody } from '../../test/catalogue';
import {
  createAdts,
  createImage,
  createMp2,
  createMp3,
  createMp3OfSize,
  readFixture,
} from '../../test/mediaFixtures';
import { startTestServer } from '../../test/testServer';
import { QUOTA_BYTES } from './storeMedia';
import { media } from './tables';

const server = await startTestServer();
const owner = await server.createUser();
afterAll(server.close);

const POLLING = { timeout: 30_000 };

function uploadFile(content: Buffer, fileName?: string, type?: string) {
  return server.call('uploadMedia', { body: createUploadBody(content, fileName, type) }, owner);
}

function getUploadRefusal(content: Buffer, user = owner) {
  return server.getRefusal(
    'uploadMedia',
    { body: createUploadBody(content, 'story.mp3', 'audio/mpeg') },
    user,
  );
}

async function downloadFile(url: string) {
  return Buffer.from(await (await fetch(url)).arrayBuffer());
}

async function readStoredCopy(content: Buffer) {
  return downloadFile((await uploadFile(content)).url);
}

async function countFilesOnDisk() {
  const entries = await readdir(server.mediaDir, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).length;
}

async function readTopLeftPixel(image: Buffer) {
  const [red = 0, green = 0, blue = 0] = await sharp(image).raw().toBuffer();
  return { red, green, blue };
}

function startUpload(contentLength: number): ClientRequest {
  const headers = {
    Authorization: `Bearer ${owner.token}`,
    'Content-Type': 'multipart/form-data; boundary=part',
    'Content-Length': contentLength,
  };
  const upload = request(`${server.url}/media`, { method: 'POST', headers, agent: false });
  // Each test ends by destroying its request.
  upload.on('error', () => undefined);
  upload.write(
    '--part\r\nContent-Disposition: form-data; name="file"; filename="story.mp3"\r\n\r\n',
  );
  upload.write(createMp3(60));
  return upload;
}

describe('an audio upload', () => {
  it.each([
    ['MP3', createMp3(42), 42, 'audio/mpeg'],
    ['raw AAC', createAdts(17), 17, 'audio/mp4'],
    ['raw AAC cut within a frame', createAdts(17).subarray(0, -2), 17, 'audio/mp4'],
    ['M4A', readFixture('tagged.m4a'), 10, 'audio/mp4'],
  ])(
    'of %s is judged by content, not by name or MIME type',
    async (_format, content, audioSec, contentType) => {
      const uploaded = await uploadFile(content, 'photo.jpg', 'image/jpeg');
      expect(uploaded).toMatchObject({ kind: 'audio', audioSec });
      expect((await fetch(uploaded.url, { method: 'HEAD' })).headers.get('Content-Type')).toBe(
        contentType,
      );
    },
  );

  it.each([5.04, 1200])('of %d s is within the limits', async (durationSec) => {
    expect(await uploadFile(createMp3(durationSec))).toMatchObject({
      audioSec: Math.round(durationSec),
    });
  });

  it('of exactly the size limit is accepted', async () => {
    expect(await uploadFile(createMp3OfSize(LIMITS.audioBytes.max))).toMatchObject({
      audioSec: 1042,
    });
  });

  it.each(['tagged.mp3', 'tagged.m4a'])('loses the tags of %s', async (fileName) => {
    const original = readFixture(fileName);
    expect(original.includes('Ada Example')).toBe(true);
    expect((await readStoredCopy(original)).includes('Ada Example')).toBe(false);
  });

  it("moves an M4A's index ahead of its samples", async () => {
    const stored = await readStoredCopy(readFixture('tagged.m4a'));
    expect(stored.toString('latin1').match(/moov|mdat/g)).toEqual(['moov', 'mdat']);
  });
});

describe('a photo upload', () => {
  it('is resized, with a thumbnail', async () => {
    const uploaded = await uploadFile(await createImage(4096, 1024).jpeg().toBuffer());
    const thumbnail = await downloadFile(getThumbnailUrl(uploaded.url));
    expect(uploaded).toMatchObject({ kind: 'photo', width: 2048, height: 512 });
    expect(await sharp(thumbnail).metadata()).toMatchObject({
      format: 'webp',
      width: 720,
      height: 180,
    });
  });

  it('is turned upright', async () => {
    const sideways = await createImage(40, 30).withMetadata({ orientation: 6 }).jpeg().toBuffer();
    expect(await uploadFile(sideways)).toMatchObject({ width: 30, height: 40 });
  });

  it('of HEIC is decoded', async () => {
    const stored = await readStoredCopy(readFixture('redAndBlue.heic'));
    expect(await sharp(stored).metadata()).toMatchObject({ width: 128, height: 64 });
    expect((await readTopLeftPixel(stored)).red).toBeGreaterThan(200);
  });

  it('loses its EXIF position', async () => {
    const exif = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '38/1 42/1 50/1' } };
    const stored = await readStoredCopy(await createImage().withExif(exif).jpeg().toBuffer());
    expect((await sharp(stored).metadata()).exif).toBeUndefined();
  });

  it('shows transparency as white', async () => {
    const stored = await readStoredCopy(await createImage().ensureAlpha(0).png().toBuffer());
    expect(await readTopLeftPixel(stored)).toEqual({ red: 255, green: 255, blue: 255 });
  });
});

describe('a refused upload', () => {
  const padTo = (content: Buffer, bytes: number) => Buffer.concat([content], bytes);
  const cutInHalf = (content: Buffer) => content.subarray(0, content.length / 2);
  const createJpeg = () => createImage(800, 800).jpeg().toBuffer();

  async function createJpegHeaderOfSize(sidePx: number) {
    const jpeg = await createJpeg();
    const frameHeaderIndex = jpeg.indexOf('ffc0', 0, 'hex');
    jpeg.writeUInt16BE(sidePx, frameHeaderIndex + 5);
    jpeg.writeUInt16BE(sidePx, frameHeaderIndex + 7);
    return jpeg;
  }

  it.each<[string, string, string | undefined, () => Buffer | Promise<Buffer>]>([
    ['an empty file', 'file_empty', undefined, () => Buffer.alloc(0)],
    ['renamed text', 'file_unrecognised', undefined, () => Buffer.from('Notes for the first stop')],
    [
      'a playlist',
      'file_unrecognised',
      undefined,
      () => Buffer.from('#EXTM3U\n#EXTINF:9,\nstory.mp3\n'),
    ],
    ['WAV', 'audio_format_unsupported', 'WAV', () => readFixture('silence.wav')],
    [
      'a 40 MB WAV',
      'audio_format_unsupported',
      'WAV',
      () => padTo(readFixture('silence.wav'), 40e6),
    ],
    ['FLAC', 'audio_format_unsupported', 'FLAC', () => readFixture('silence.flac')],
    ['Opus', 'audio_format_unsupported', 'Opus', () => readFixture('silence.ogg')],
    ['ALAC', 'audio_format_unsupported', 'ALAC', () => readFixture('lossless.m4a')],
    ['MPEG Layer II', 'audio_format_unsupported', 'MP2', () => createMp2(6)],
    ['a video', 'file_is_video', 'MP4', () => readFixture('video.mp4')],
    ['4.97 s of audio', 'audio_too_short', 'MP3', () => createMp3(4.97)],
    ['1,201 s of audio', 'audio_too_long', 'MP3', () => createMp3(1201)],
    [
      'audio one byte too large',
      'audio_too_large',
      'MP3',
      () => createMp3OfSize(LIMITS.audioBytes.max + 1),
    ],
    [
      'half an M4A with no index',
      'file_damaged',
      undefined,
      () => cutInHalf(readFixture('tagged.m4a')),
    ],
    [
      'half an M4A with its index',
      'file_damaged',
      'AAC',
      async () => cutInHalf(await readStoredCopy(readFixture('tagged.m4a'))),
    ],
    ['GIF', 'photo_format_unsupported', 'GIF', () => createImage().gif().toBuffer()],
    ['half a JPEG', 'file_damaged', 'JPEG', async () => cutInHalf(await createJpeg())],
    [
      'a photo one byte too large',
      'photo_too_large',
      'JPEG',
      async () => padTo(await createJpeg(), LIMITS.photoBytes.max + 1),
    ],
    ['121 megapixels', 'photo_too_large', 'JPEG', () => createJpegHeaderOfSize(11_000)],
  ])('of %s gives %s and leaves no file', async (_name, code, format, createContent) => {
    const content = await createContent();
    const fileCount = await countFilesOnDisk();
    const refusal = await getUploadRefusal(content);
    expect([refusal.code, refusal.details?.[0]?.value]).toEqual([code, format]);
    expect(await countFilesOnDisk()).toBe(fileCount);
  });

  it('names the file field when the body has none', async () => {
    const refusal = await server.getRefusal('uploadMedia', { body: {} }, owner);
    expect(refusal).toMatchObject({ code: 'invalid_input', details: [{ field: 'file' }] });
  });

  it('leaves nothing on disk after a dropped connection', async () => {
    const fileCount = await countFilesOnDisk();
    const upload = startUpload(1_000_000);
    await expect.poll(countFilesOnDisk, POLLING).toBe(fileCount + 1);
    upload.destroy();
    await expect.poll(() => readdir(join(server.mediaDir, 'incoming')), POLLING).toEqual([]);
    expect(await countFilesOnDisk()).toBe(fileCount);
  });

  it('of a gigabyte is answered before its body is sent', async () => {
    const upload = startUpload(1e9);
    const status = await new Promise((resolve) =>
      upload.on('response', ({ statusCode }) => resolve(statusCode)),
    );
    upload.destroy();
    expect(status).toBe(413);
  });

  it('follows once the account has filled its quota', async () => {
    const user = await server.createUser();
    const rows = Array.from({ length: 10 }, (_, index) => ({
      key: `${index}.mp3`,
      ownerId: user.id,
      kind: 'audio' as const,
      bytes: QUOTA_BYTES / 10,
    }));
    await server.db.insert(media).values(rows);
    expect(await getUploadRefusal(createMp3(6), user)).toMatchObject({ code: 'quota_exceeded' });
  });
});

describe('a stored file', () => {
  it('is immutable and readable from any origin', async () => {
    const { headers } = await fetch((await uploadFile(createMp3(6))).url, { method: 'HEAD' });
    expect(Object.fromEntries(headers)).toMatchObject({
      'cache-control': 'public, max-age=31536000, immutable',
      'access-control-allow-origin': '*',
      'cross-origin-resource-policy': 'cross-origin',
    });
  });

  it('serves a byte range', async () => {
    const { url, bytes } = await uploadFile(createMp3(6));
    const response = await fetch(url, { headers: { Range: 'bytes=10-19' } });
    expect([response.status, response.headers.get('Content-Range')]).toEqual([
      206,
      `bytes 10-19/${bytes}`,
    ]);
  });

  it('answers 416 to a range past its end', async () => {
    const { url, bytes } = await uploadFile(createMp3(6));
    expect((await fetch(url, { headers: { Range: `bytes=${bytes}-` } })).status).toBe(416);
  });

  it.each([`${'0'.repeat(32)}.mp3`, 'incoming', '..%2Fincoming'])(
    'named %s is not found',
    async (fileName) => {
      expect((await fetch(`${server.url}/media/${fileName}`)).status).toBe(404);
    },
  );
});
