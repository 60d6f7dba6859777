import { createAudioPlayer } from 'expo-audio';
import pLimit from 'p-limit';

import { listPendingUploads, putMedia, type LocalDraft } from '@/authoring/localDraft';
import { getMediaUri } from '@/authoring/mediaFiles';
import type { FileStore } from '@/services/files';

const LOAD_TIMEOUT_MS = 3000;
/** Phones limit how many decoders are open at once. */
const MAX_OPEN_PLAYER_COUNT = 4;

/** Resolves to null when the phone cannot open `uri`. */
function readDurationSec(uri: string | null): Promise<number | null> {
  return new Promise((resolve) => {
    const player = createAudioPlayer(uri);
    function releasePlayer(durationSec: number | null): void {
      clearTimeout(timer);
      subscription.remove();
      player.remove();
      player.release();
      resolve(durationSec);
    }
    const timer = setTimeout(() => releasePlayer(null), LOAD_TIMEOUT_MS);
    const subscription = player.addListener('playbackStatusUpdate', ({ duration, error }) => {
      if (error) releasePlayer(null);
      else if (duration > 0) releasePlayer(Math.round(duration));
    });
  });
}

/** `draft` with the phone's own length for each audio file that the server has not measured. */
export async function estimateAudioLengths(
  files: FileStore,
  draft: LocalDraft,
): Promise<LocalDraft> {
  const unmeasured = listPendingUploads(draft).filter(
    ({ kind, audioSec }) => kind === 'audio' && audioSec === null,
  );
  const limit = pLimit(MAX_OPEN_PLAYER_COUNT);
  const estimated = await Promise.all(
    unmeasured.map(async (media) => ({
      ...media,
      audioSec: await limit(readDurationSec, getMediaUri(files, media)),
    })),
  );
  return putMedia(draft, estimated);
}
