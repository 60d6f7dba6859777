import type { mediaEndpoints, UploadedMedia } from '@cobbletale/domain';

import type { ServerContext } from '../context';
import type { Handlers } from '../http/handlers';
import { convertUpload, type ConvertedMedia } from './convertUpload';
import { withWorkDirectory } from './mediaFiles';
import { toMediaUrl } from './mediaKeys';
import { receiveUpload } from './receiveUpload';
import { assertWithinQuota, storeMedia } from './storeMedia';

function toUploadedMedia(url: string, converted: ConvertedMedia): UploadedMedia {
  const { kind, bytes } = converted;
  return kind === 'audio'
    ? { kind, url, bytes, audioSec: converted.audioSec }
    : { kind, url, bytes, width: converted.width, height: converted.height };
}

export function createMediaHandlers(context: ServerContext): Handlers<typeof mediaEndpoints> {
  return {
    async uploadMedia({ caller, request, response }) {
      await assertWithinQuota(context.db, caller.id);
      return withWorkDirectory(context.settings.mediaDir, async (workDirectory) => {
        const converted = await convertUpload(
          await receiveUpload(request, response, workDirectory),
        );
        const key = await storeMedia(context, caller.id, converted);
        return toUploadedMedia(toMediaUrl(context.publicUrl, key), converted);
      });
    },
  };
}
