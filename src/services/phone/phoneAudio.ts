import { createAudioPlayer, setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { Platform } from 'react-native';

import type { AudioMetadata, AudioService } from '../audio';
import { PLAYBACK_AUDIO_MODE } from '../audioMode';
import { createChime } from './chime';
import { loadTrack, type TrackPlayback } from './trackPlayback';

/** Without this, iOS gives up the session at each pause and may refuse it back while locked. */
const PLAYER_OPTIONS = { keepAudioSessionActive: true };

export function createPhoneAudio(): AudioService {
  const player = createAudioPlayer(null, PLAYER_OPTIONS);
  let playback: TrackPlayback | null = null;
  let trackMetadata: AudioMetadata | null = null;
  let rate = 1;
  let hasLockScreenControls = false;

  function applyRate(): void {
    player.setPlaybackRate(rate, 'high');
  }

  // The lock-screen controls must not start a track that failed or, on iOS, whose tour has ended.
  player.addListener('playbackStatusUpdate', ({ playing }) => {
    if (playing && !playback?.isActive()) player.pause();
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
        // iOS otherwise infers a live stream from the unknown duration of a loading track.
        isLiveStream: false,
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
    playChime: createChime(PLAYER_OPTIONS),
  };
}
