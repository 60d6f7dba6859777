import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp, { type OverlayOptions } from 'sharp';

import { NIGHT } from './colour';
import { createRadialGradient, getDefinitions } from './paint';
import { createRandom } from './random';
import { createElement, drawRect, HEIGHT, type Svg, WIDTH } from './svg';

type Size = { width: number; height: number };

export type Picture = {
  /** The output file's name, without `.webp`. */
  name: string;
  draw: () => Svg;
  /** The canvas region to render; its height follows from the output's aspect ratio. */
  crop?: { x: number; y: number; width: number };
  /** Output pixels; 1200×900 by default. */
  size?: Size;
};

const SUPERSAMPLING = 2;
const BLOOM_THRESHOLD = 175;
const BLOOM_GAIN = 0.75;
const BLOOM_SIGMA = 16;
const GRAIN_AMPLITUDE = 7;
const WEBP_QUALITY = 80;

function createDocument(
  { draw, crop = { x: 0, y: 0, width: WIDTH } }: Picture,
  size: Size,
): string {
  const cropHeight = (crop.width * size.height) / size.width;
  const vignette = createRadialGradient(
    [
      [0.55, NIGHT, 0],
      [1, NIGHT, 0.45],
    ],
    [0.5, 0.48],
    0.75,
  );
  const body = [draw(), drawRect([crop.x, crop.y], crop.width, cropHeight, vignette)];
  const attributes = {
    xmlns: 'http://www.w3.org/2000/svg',
    width: size.width * SUPERSAMPLING,
    height: size.height * SUPERSAMPLING,
    viewBox: `${crop.x} ${crop.y} ${crop.width} ${cropHeight}`,
  };
  return createElement('svg', attributes, [createElement('defs', {}, getDefinitions()), body]);
}

function createGrain(size: Size): OverlayOptions {
  const random = createRandom(1);
  const input = Buffer.alloc(size.width * size.height * 3);
  for (let offset = 0; offset < input.length; offset += 3) {
    input.fill(128 + random.getNumber(-GRAIN_AMPLITUDE, GRAIN_AMPLITUDE), offset, offset + 3);
  }
  return { input, raw: { ...size, channels: 3 }, blend: 'overlay' };
}

/** Writes `picture` as WebP, with bloom and grain, and returns the file's size in bytes. */
export async function renderPicture(picture: Picture, outputPath: string): Promise<number> {
  const size = picture.size ?? { width: WIDTH, height: HEIGHT };
  const raw = { ...size, channels: 3 } as const;
  const document = Buffer.from(createDocument(picture, size));
  const pixels = await sharp(document, { unlimited: true })
    .resize(size)
    .flatten({ background: NIGHT })
    .raw()
    .toBuffer();
  // sharp applies blur before linear within one pipeline, so the threshold needs its own pass.
  const highlights = await sharp(pixels, { raw })
    .linear(BLOOM_GAIN, -BLOOM_THRESHOLD * BLOOM_GAIN)
    .toBuffer();
  const bloom = await sharp(highlights, { raw }).blur(BLOOM_SIGMA).toBuffer();
  await mkdir(path.dirname(outputPath), { recursive: true });
  const output = await sharp(pixels, { raw })
    .composite([{ input: bloom, raw, blend: 'screen' }, createGrain(size)])
    .removeAlpha()
    .webp({ quality: WEBP_QUALITY, smartSubsample: true })
    .toFile(outputPath);
  return output.size;
}
