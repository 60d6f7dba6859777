import { getThumbnailUrl, LIMITS } from '@cobbletale/domain';
import sharp, { type Metadata, type ResizeOptions } from 'sharp';

import { decodeHeic } from './mediaTasks';
import type { ReceivedFile } from './receiveUpload';
import { createDamagedRefusal, createUploadRefusal, refuseIfDamaged } from './uploadRefusals';

const ACCEPTED_FORMATS = ['JPEG', 'PNG', 'WebP', 'HEIC'];
const PHOTO_SIZE: ResizeOptions = {
  width: 2048,
  height: 2048,
  fit: 'inside',
  withoutEnlargement: true,
};
const THUMBNAIL_SIZE: ResizeOptions = { ...PHOTO_SIZE, width: 720, height: 1280 };
/** Effort 2 takes under half the time of the default, for files a few percent larger. */
const PHOTO_ENCODING = { quality: 80, effort: 2 };
const THUMBNAIL_ENCODING = { ...PHOTO_ENCODING, quality: 72 };

// Each file is read once, and the cache would keep deleted uploads open.
sharp.cache(false);

export type ConvertedPhoto = {
  kind: 'photo';
  extension: 'webp';
  /** The thumbnail is at `getThumbnailUrl(path)`. */
  path: string;
  bytes: number;
  thumbnailBytes: number;
  width: number;
  height: number;
};

type ImageHeader = { format: string; pixelCount: number };

function getFormatName({ format, compression }: Metadata): string {
  if (format === 'heif') return compression === 'av1' ? 'AVIF' : 'HEIC';
  return format === 'webp' ? 'WebP' : format.toUpperCase();
}

function createPhotoSizeRefusal(limit: number, unit: 'bytes' | 'pixels', format?: string): Error {
  return createUploadRefusal(
    'photo_too_large',
    `This photo exceeds ${limit} ${unit}. Export a smaller copy.`,
    { value: format, limit },
  );
}

function assertPhotoBytes(file: ReceivedFile, format?: string): void {
  if (file.bytes > LIMITS.photoBytes.max)
    throw createPhotoSizeRefusal(LIMITS.photoBytes.max, 'bytes', format);
}

/** Null when the file has no image signature. Throws a refusal when it has one but no valid header. */
export async function readImageHeader(file: ReceivedFile): Promise<ImageHeader | null> {
  try {
    const metadata = await sharp(file.path, { limitInputPixels: false, failOn: 'none' }).metadata();
    return { format: getFormatName(metadata), pixelCount: metadata.width * metadata.height };
  } catch (error) {
    if (String(error).includes('unsupported image format')) return null;
    assertPhotoBytes(file);
    throw createDamagedRefusal();
  }
}

async function encodePhoto(inputPath: string): Promise<ConvertedPhoto> {
  // Cameras write JPEGs that decode whole but with warnings, on which sharp fails by default.
  const { data, info } = await sharp(inputPath, { autoOrient: true, failOn: 'error' })
    .resize(PHOTO_SIZE)
    .flatten({ background: 'white' })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  const pixels = sharp(data, { raw: { width, height, channels } });
  const path = `${inputPath}.webp`;
  const [photo, thumbnail] = await Promise.all([
    pixels.clone().webp(PHOTO_ENCODING).toFile(path),
    pixels.clone().resize(THUMBNAIL_SIZE).webp(THUMBNAIL_ENCODING).toFile(getThumbnailUrl(path)),
  ]);
  return {
    kind: 'photo',
    extension: 'webp',
    path,
    bytes: photo.size,
    thumbnailBytes: thumbnail.size,
    width,
    height,
  };
}

/** sharp reads a HEIC's header but not its pixels. */
async function encodeHeic(inputPath: string): Promise<ConvertedPhoto> {
  const outputPath = `${inputPath}.png`;
  await decodeHeic({ inputPath, outputPath, resizeOptions: PHOTO_SIZE });
  return encodePhoto(outputPath);
}

/** Checks a photo and writes it and its thumbnail as upright sRGB WebP with no metadata. */
export async function convertPhoto(
  file: ReceivedFile,
  { format, pixelCount }: ImageHeader,
): Promise<ConvertedPhoto> {
  if (!ACCEPTED_FORMATS.includes(format)) {
    throw createUploadRefusal(
      'photo_format_unsupported',
      `This image's format is ${format}. Export it as JPEG or PNG.`,
      { value: format },
    );
  }
  assertPhotoBytes(file, format);
  if (pixelCount > LIMITS.photoPixels.max)
    throw createPhotoSizeRefusal(LIMITS.photoPixels.max, 'pixels', format);
  return refuseIfDamaged(
    format === 'HEIC' ? encodeHeic(file.path) : encodePhoto(file.path),
    format,
  );
}
