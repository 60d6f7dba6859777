import type { AudioMode } from 'expo-audio';

/** `setAudioModeAsync` resets omitted fields, so every caller starts from this whole mode. */
export const PLAYBACK_AUDIO_MODE: Partial<AudioMode> = {
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  // Lock-screen controls need exclusive audio.
  interruptionMode: 'doNotMix',
  allowsRecording: false,
  shouldRouteThroughEarpiece: false,
};
