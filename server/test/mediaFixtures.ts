import { readFileSync } from 'node:fs';

import sharp, { type Sharp } from 'sharp';

function repeatFrame(start: number[], frameBytes: number, frameCount: number): Buffer {
  const frame = Buffer.alloc(frameBytes);
  frame.set(start);
  return Buffer.alloc(frameBytes * frameCount, frame);
}

/** Silent MPEG-2.5 Layer III at 8 kHz and 8 kbit/s, in frames of 72 ms. */
export function createMp3(durationSec: number): Buffer {
  return repeatFrame([0xff, 0xe3, 0x18, 0xc4], 72, Math.round(durationSec / 0.072));
}

/** Silent MPEG-1 Layer III at 48 kHz and 192 kbit/s, cut to exactly `bytes`. */
export function createMp3OfSize(bytes: number): Buffer {
  return repeatFrame([0xff, 0xfb, 0xb4, 0xc4], 576, Math.ceil(bytes / 576)).subarray(0, bytes);
}

/** Silent MPEG-1 Layer II at 48 kHz and 32 kbit/s, in frames of 24 ms. */
export function createMp2(durationSec: number): Buffer {
  return repeatFrame([0xff, 0xfd, 0x14, 0xc4], 96, Math.round(durationSec / 0.024));
}

/** Silent mono AAC-LC at 44.1 kHz, in ADTS frames of 1,024 samples. */
export function createAdts(durationSec: number): Buffer {
  const frame = [0xff, 0xf1, 0x50, 0x40, 0x01, 0x7f, 0xfc, 0x01, 0x40, 0x20, 0x07];
  return repeatFrame(frame, frame.length, Math.round((durationSec * 44_100) / 1024));
}

export function createImage(width = 40, height = 30): Sharp {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

/** The files in `fixtures/` are synthetic: silence, a tone, or flat colours. */
export function readFixture(fileName: string): Buffer {
  return readFileSync(new URL(`fixtures/${fileName}`, import.meta.url));
}
