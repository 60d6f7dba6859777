import {
  createAudioPlayer,
  setAudioModeAsync,
  setIsAudioActiveAsync,
  type AudioPlayer,
} from 'expo-audio';
import { Platform } from 'react-native';

import chimeAsset from '../../../assets/chime.mp3';
import type { AudioMetadata, AudioService } from '../audio';
import { PLAYBACK_AUDIO_MODE } from '../audioMode';
import { loadTrack, type TrackPlayback } from './trackPlayback';

const CHIME_TIMEOUT_MS = 2000;
/** Without this, iOS gives up the session at each pause and may refuse it back while locked. */
const PLAYER_OPTIONS = { keepAudioSessionActive: true };

function playToEnd(player: AudioPlayer): Promise<void> {
  return new Promise((resolve) => {
    function finishChime(): void {
      clearTimeout(timer);
      subscription.remove();
      player.pause();
      void player.seekTo(0);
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

export function createPhoneAudio(): AudioService {
  const player = createAudioPlayer(null, PLAYER_OPTIONS);
  const chimePlayer = createAudioPlayer(chimeAsset, PLAYER_OPTIONS);
  let playback: TrackPlayback | null = null;
  let trackMetadata: AudioMetadata | null = null;
  let rate = 1;
  let hasLockScreenControls = false;

  function applyRate(): void {
    player.setPlaybackRate(rate, 'high');
  }

  // On iOS the lock-screen controls outlive a tour, and must not restart its last story.
  player.addListener('playbackStatusUpdate', ({ playing }) => {
    if (playing && !playback) player.pause();
  });

  return {
    async activate(metadata) {
      await Promise.all([setAudioModeAsync(PLAYBACK_AUDIO_MODE), setIsAudioActiveAsync(true)]);
      // Each activation on iOS stacks another set of handlers, so it happens once per process.
      if (hasLockScreenControls) return;
      hasLockScreenControls = true;
      player.setActiveForLockScreen(true, trackMetadata ?? metadata, {
        showSeekForward: true,
        showSeekBackward: true,
      });
    },
    deactivate() {
      playback?.release();
      playback = null;
      trackMetadata = null;
      player.pause();
      if (Platform.OS === 'ios') {
        // Lets other apps resume. It rejects while the chime still sounds, which needs no handling.
        setIsAudioActiveAsync(false).catch(() => undefined);
      } else {
        player.setActiveForLockScreen(false);
        hasLockScreenControls = false;
      }
    },
    load(track, listener) {
      playback?.release();
      playback = loadTrack({ player, track, listener, applyRate });
      trackMetadata = track.metadata;
      if (hasLockScreenControls) player.updateLockScreenMetadata(track.metadata);
    },
    play: () => playback?.play(),
    pause: () => playback?.pause(),
    seek: (positionSec) => playback?.seek(positionSec),
    setRate(nextRate) {
      rate = nextRate;
      applyRate();
    },
    preferLoudspeaker() {
      player.volume = 1;
      void setAudioModeAsync(PLAYBACK_AUDIO_MODE);
    },
    playChime: () => playToEnd(chimePlayer),
  };
}
