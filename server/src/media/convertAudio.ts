import { stat } from 'node:fs/promises';

import { LIMITS } from '@cobbletale/domain';

import { remuxAudio, type Tracks } from './mediaTasks';
import type { ReceivedFile } from './receiveUpload';
import { createDamagedRefusal, createUploadRefusal, refuseIfDamaged } from './uploadRefusals';

/** A recorder that stops itself at the limit overshoots by a few frames. */
const MAX_DURATION_SEC = LIMITS.audioSec.max + 0.5;
const MAX_MISSING_SEC = 1;
/** The error of summing packet durations, which must not fail a recording of exactly the minimum. */
const ROUNDING_SEC = 1e-6;

const FORMAT_BY_CODEC = new Map([
  ['aac', 'AAC'],
  ['mp3', 'MP3'],
  ['mp2', 'MP2'],
  ['mp1', 'MP1'],
  ['alac', 'ALAC'],
  ['flac', 'FLAC'],
  ['opus', 'Opus'],
  ['vorbis', 'Vorbis'],
  ['ac3', 'AC-3'],
  ['eac3', 'E-AC-3'],
  ['samr', 'AMR'],
]);

export type ConvertedAudio = {
  kind: 'audio';
  extension: 'mp3' | 'm4a';
  path: string;
  bytes: number;
  audioSec: number;
};

function getFormatName({ container, audioCodec }: Tracks): string {
  return FORMAT_BY_CODEC.get(audioCodec ?? '') ?? (container === 'WAVE' ? 'WAV' : container);
}

function assertAudioAccepted(file: ReceivedFile, tracks: Tracks): void {
  const value = getFormatName(tracks);
  if (tracks.hasVideo) {
    throw createUploadRefusal('file_is_video', 'This is a video. Export its sound as MP3 or AAC.', {
      value: tracks.container,
    });
  }
  if (tracks.audioCodec !== 'aac' && tracks.audioCodec !== 'mp3') {
    throw createUploadRefusal(
      'audio_format_unsupported',
      `This is ${value} audio. Export it as MP3 or AAC.`,
      { value },
    );
  }
  if (file.bytes > LIMITS.audioBytes.max) throw createAudioSizeRefusal(value);
}

export function createAudioSizeRefusal(format?: string): Error {
  const limit = LIMITS.audioBytes.max;
  return createUploadRefusal(
    'audio_too_large',
    `This audio file exceeds ${limit} bytes. Export it at a lower bit rate.`,
    { value: format, limit },
  );
}

function assertDuration(durationSec: number, declaredSec: number | null, format: string): void {
  const { min, max } = LIMITS.audioSec;
  if (durationSec > MAX_DURATION_SEC) {
    throw createUploadRefusal(
      'audio_too_long',
      `This audio is longer than ${max} s. Split it between stops.`,
      { value: format, limit: max },
    );
  }
  if (declaredSec !== null && declaredSec - durationSec > MAX_MISSING_SEC)
    throw createDamagedRefusal(format);
  if (durationSec + ROUNDING_SEC < min) {
    throw createUploadRefusal(
      'audio_too_short',
      `This audio is shorter than ${min} s. Record a longer take.`,
      { value: format, limit: min },
    );
  }
}

/** Checks a recording and rewrites it without its tags, which can name a person or a position. */
export async function convertAudio(file: ReceivedFile, tracks: Tracks): Promise<ConvertedAudio> {
  assertAudioAccepted(file, tracks);
  const format = getFormatName(tracks);
  const extension = tracks.audioCodec === 'aac' ? 'm4a' : 'mp3';
  const path = `${file.path}.${extension}`;
  const { durationSec, declaredSec } = await refuseIfDamaged(
    remuxAudio({ inputPath: file.path, outputPath: path, maxDurationSec: MAX_DURATION_SEC }),
    format,
  );
  assertDuration(durationSec, declaredSec, format);
  const audioSec = Math.min(Math.round(durationSec), LIMITS.audioSec.max);
  return { kind: 'audio', extension, path, bytes: (await stat(path)).size, audioSec };
}
