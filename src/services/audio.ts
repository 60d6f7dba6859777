import type { AudioReport } from '@cobbletale/domain';

/** What the lock screen shows. */
export type AudioMetadata = { title: string; artist: string; artworkUrl?: string };

export type AudioTrack = { uri: string; startSec: number; metadata: AudioMetadata };

/** Receives the reports about one track. Pauses and resumes that the app asked for are not reported. */
export type AudioListener = {
  onReady: () => void;
  onReport: (report: AudioReport) => void;
};

/** The one player of stories. Calls made while a track loads apply once it has loaded. */
export type AudioService = {
  /** Claims the audio session and the lock screen. Call it while the app is visible. */
  activate: (metadata: AudioMetadata) => Promise<void>;
  deactivate: () => void;
  /** Replaces the track. The new one starts paused. */
  load: (track: AudioTrack, listener: AudioListener) => void;
  play: () => void;
  pause: () => void;
  seek: (positionSec: number) => void;
  setRate: (rate: number) => void;
  /** Full volume with the earpiece off. No platform lets an app take sound off headphones. */
  preferLoudspeaker: () => void;
  /** Resolves when the chime has ended. */
  playChime: () => Promise<void>;
};
