import { createWriteStream } from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream';
import { finished } from 'node:stream/promises';
import { setTimeout as delay } from 'node:timers/promises';
import { promisify } from 'node:util';

import { LIMITS, UPLOAD_FIELD_NAME } from '@cobbletale/domain';
import type { Request, Response } from 'express';
import multer, { MulterError, type StorageEngine } from 'multer';
import pLimit from 'p-limit';

import { createUploadRefusal, isServerFailure } from './uploadRefusals';

const MAX_FILE_BYTES = Math.max(LIMITS.audioBytes.max, LIMITS.photoBytes.max);
/** Up to this size, an oversized file is read so that its refusal can name its format. */
const MAX_REQUEST_BYTES = 4 * MAX_FILE_BYTES;
const STALL_TIMEOUT_MS = 60_000;
const MULTIPART_LIMITS = { fileSize: MAX_FILE_BYTES, files: 1, fields: 10, fieldSize: 1000 };

/** A file over `MAX_FILE_BYTES` is cut short there, and its `bytes` is `Infinity`. */
export type ReceivedFile = { path: string; bytes: number };

/** With 64 kB chunks, this is still faster than the worker can convert audio. */
const CHUNK_INTERVAL_MS = 1;
const limitChunks = pLimit(1);

/** All uploads share one chunk for each interval, so fast ones cannot delay other requests. */
async function* paceChunks(chunks: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
  for await (const chunk of chunks) {
    await limitChunks(() => delay(CHUNK_INTERVAL_MS));
    yield chunk;
  }
}

function assertRequestSize(request: Request): void {
  if (Number(request.get('Content-Length')) > MAX_REQUEST_BYTES) {
    const message = `Audio may have ${LIMITS.audioBytes.max} bytes and a photo ${LIMITS.photoBytes.max}.`;
    throw createUploadRefusal('payload_too_large', message, { limit: MAX_FILE_BYTES });
  }
}

function createIncompleteRefusal(request: Request): Error {
  return request.readableAborted
    ? createUploadRefusal('upload_interrupted', 'The connection closed before the file ended')
    : createUploadRefusal(
        'invalid_input',
        `The body must be complete multipart/form-data with one file, named "${UPLOAD_FIELD_NAME}"`,
      );
}

/** Streams the request's file into `workDirectory`. Only a stalled upload times out. */
export async function receiveUpload(
  request: Request,
  response: Response,
  workDirectory: string,
): Promise<ReceivedFile> {
  assertRequestSize(request);
  if (request.readableAborted) throw createIncompleteRefusal(request);

  const path = join(workDirectory, 'received');
  const fileStream = createWriteStream(path);
  const closed = finished(fileStream).catch(() => undefined);
  // Multer's disk storage would delete an oversized file before its format is known.
  const storage: StorageEngine = {
    _handleFile(_request, file, callback) {
      pipeline(file.stream, paceChunks, fileStream, (error) => callback(error));
    },
    _removeFile: (_request, _file, callback) => callback(null),
  };
  const readMultipart = promisify(
    multer({ storage, limits: MULTIPART_LIMITS }).single(UPLOAD_FIELD_NAME),
  );

  const { socket } = request;
  socket.setTimeout(STALL_TIMEOUT_MS);
  try {
    await readMultipart(request, response);
  } catch (error) {
    if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE')
      return { path, bytes: Infinity };
    throw isServerFailure(error) ? error : createIncompleteRefusal(request);
  } finally {
    socket.setTimeout(0);
    fileStream.destroy();
    await closed;
  }
  if (!request.file) throw createIncompleteRefusal(request);
  return { path, bytes: fileStream.bytesWritten };
}
