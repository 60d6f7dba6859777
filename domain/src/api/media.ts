import { z } from 'zod';

import { countSchema } from './common';
import type { Endpoint } from './endpoint';

export const UPLOAD_FIELD_NAME = 'file';

const uploadedMediaSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('audio'),
    url: z.string(),
    bytes: countSchema,
    audioSec: countSchema,
  }),
  z.object({
    kind: z.literal('photo'),
    url: z.string(),
    bytes: countSchema,
    width: countSchema,
    height: countSchema,
  }),
]);
export type UploadedMedia = z.infer<typeof uploadedMediaSchema>;

export const mediaEndpoints = {
  uploadMedia: {
    method: 'POST',
    path: '/media',
    access: 'user',
    status: 201,
    summary: 'Upload one audio file or photo as the multipart field `file`',
    response: uploadedMediaSchema,
  },
} as const satisfies Record<string, Endpoint>;
