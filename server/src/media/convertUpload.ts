import { LIMITS } from '@cobbletale/domain';
import pLimit from 'p-limit';

import { convertAudio, createAudioSizeRefusal, type ConvertedAudio } from './convertAudio';
import { convertPhoto, readImageHeader, type ConvertedPhoto } from './convertPhoto';
import { identifyTracks } from './mediaTasks';
import type { ReceivedFile } from './receiveUpload';
import { createUploadRefusal, refuseIfDamaged } from './uploadRefusals';

export type ConvertedMedia = ConvertedAudio | ConvertedPhoto;

/** Bounds the CPU and memory that uploads take from other requests. */
const MAX_PARALLEL_CONVERSIONS = 2;
const limitConversions = pLimit(MAX_PARALLEL_CONVERSIONS);

async function convertByContent(file: ReceivedFile): Promise<ConvertedMedia> {
  const imageHeader = await readImageHeader(file);
  if (imageHeader) return convertPhoto(file, imageHeader);

  const tracks = await refuseIfDamaged(identifyTracks(file.path)).catch((error: unknown) => {
    // An oversized M4A was cut short before its index, and is not damaged.
    throw file.bytes > LIMITS.audioBytes.max ? createAudioSizeRefusal() : error;
  });
  if (tracks) return convertAudio(file, tracks);
  throw createUploadRefusal(
    'file_unrecognised',
    'This is not a recording or a photo. Use MP3, AAC, JPEG, PNG, WebP or HEIC.',
  );
}

/** Judges `file` by its content alone, and writes its stored form beside it. Throws a refusal. */
export async function convertUpload(file: ReceivedFile): Promise<ConvertedMedia> {
  if (file.bytes === 0)
    throw createUploadRefusal('file_empty', 'This file is empty. Export it again.');
  return limitConversions(() => convertByContent(file));
}
