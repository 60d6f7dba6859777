import { createAudioPlayer, type AudioPlayer, type AudioPlayerOptions } from 'expo-audio';
import { Platform } from 'react-native';

import chimeAsset from '../../../assets/chime.mp3';
import type { AudioService } from '../audio';

const CHIME_TIMEOUT_MS = 2000;

function playToEnd(player: AudioPlayer): Promise<void> {
  return new Promise((resolve) => {
    function finishChime(): void {
      clearTimeout(timer);
      subscription.remove();
      player.pause();
      resolve();
    }
    const timer = setTimeout(finishChime, CHIME_TIMEOUT_MS);
    const subscription = player.addListener('playbackStatusUpdate', ({ didJustFinish, error }) => {
      if (didJustFinish || error) finishChime();
    });
    try {
      player.play();
    } catch {
      // iOS refused the audio session. The vibration and the notification still signal the arrival.
      finishChime();
    }
  });
}

/** Returns the function that plays the arrival chime on a player with `playerOptions`. */
export function createChime(playerOptions: AudioPlayerOptions): AudioService['playChime'] {
  if (Platform.OS === 'android') {
    // Each player has a media session, and headset buttons go to the session that played last.
    // Releasing the chime's leaves them to the offered story.
    return async () => {
      const player = createAudioPlayer(chimeAsset, playerOptions);
      await playToEnd(player);
      player.remove();
      player.release();
    };
  }

  const player = createAudioPlayer(chimeAsset, playerOptions);
  return async () => {
    await playToEnd(player);
    void player.seekTo(0);
  };
}
